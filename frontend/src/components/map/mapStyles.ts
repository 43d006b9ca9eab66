import type { Camera } from './geometry/camera';
import type { ProjectedFeature } from './geometry/features';
import { projectLength } from './geometry/projection';
import type { MapColors, ThemeColors } from '../../theme';
import type { SitePlanFeatureKind } from '../../types/generated';

/** The field names are those of react-native-maps' overlay props. */
export interface ShapeStyle {
  fillColor: string;
  strokeColor: string;
  strokeWidth: number;
  lineDashPattern?: number[];
}

interface FeatureAppearance {
  /** Null leaves the platform's streets visible inside the shape. */
  fill: keyof MapColors | null;
  outline: keyof MapColors;
  /** The width on the ground of a feature that is a line. */
  lineWidthM: number;
  lineDashPattern?: number[];
}

export const CAMERA_ANIMATION_MS = 360;

const DASH_PATTERN = [4, 4];
const MIN_LINE_WIDTH = 1.5;

const FEATURE_APPEARANCES: Record<SitePlanFeatureKind, FeatureAppearance> = {
  boundary: {
    fill: null,
    outline: 'buildingOutline',
    lineWidthM: 0,
    lineDashPattern: DASH_PATTERN,
  },
  lawn: { fill: 'lawn', outline: 'lawn', lineWidthM: 2 },
  water: { fill: 'water', outline: 'water', lineWidthM: 4 },
  parking: {
    fill: 'carPark',
    outline: 'buildingOutline',
    lineWidthM: 5,
    lineDashPattern: DASH_PATTERN,
  },
  path: { fill: 'road', outline: 'road', lineWidthM: 2.5 },
  road: { fill: 'road', outline: 'roadOutline', lineWidthM: 9 },
  building: { fill: 'building', outline: 'buildingOutline', lineWidthM: 1 },
};

export function getFeatureStyle(
  { kind, isPolygon }: Pick<ProjectedFeature, 'kind' | 'isPolygon'>,
  camera: Camera,
  { map }: ThemeColors,
): ShapeStyle {
  const { fill, outline, lineWidthM, lineDashPattern } = FEATURE_APPEARANCES[kind];
  const fillColor = isPolygon && fill ? map[fill] : 'transparent';
  if (isPolygon || !fill) {
    return { fillColor, strokeColor: map[outline], strokeWidth: 1.25, lineDashPattern };
  }
  const strokeWidth = Math.max(MIN_LINE_WIDTH, projectLength(lineWidthM, camera) * camera.scale);
  return { fillColor, strokeColor: map[fill], strokeWidth };
}

/** The translucent fill of the accuracy and arrival circles. */
export function getCircleFillColor({ tones }: ThemeColors): string {
  return `${tones.primary.foreground}26`;
}

export function getArrivalCircleStyle(colors: ThemeColors): ShapeStyle {
  return {
    fillColor: getCircleFillColor(colors),
    strokeColor: `${colors.tones.primary.foreground}80`,
    strokeWidth: 1.25,
    lineDashPattern: DASH_PATTERN,
  };
}

export function getTrailStyle({ tones }: ThemeColors): ShapeStyle {
  return { fillColor: 'transparent', strokeColor: tones.primary.foreground, strokeWidth: 5 };
}
