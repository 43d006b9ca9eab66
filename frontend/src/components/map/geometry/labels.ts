import { type Camera, toScreenOffset } from './camera';
import type { ProjectedFeature } from './features';
import { type Bounds, createBounds, intersectsBounds, type Size, type Vector } from './projection';

export interface FeatureLabel extends Size {
  featureIndex: number;
  text: string;
  position: Vector;
  /** Vertical shift in pixels that clears the markers and other labels. */
  offsetY: number;
}

export const LABEL_LINE_HEIGHT = 14;
export const MAX_LABEL_LINE_COUNT = 2;

/** An upper estimate for the label font, which avoids measuring each label. */
const CHARACTER_WIDTH = 7.2;
const MAX_LINE_LENGTH = 14;
const MARKER_SIZE: Size = { width: 36, height: 36 };
const CANDIDATE_OFFSETS = [0, 7, -7, 14, -14, 21, -21, 28, -28, 35];
/** A feature is labelled once it spans this multiple of its label's width. */
const MIN_POLYGON_RATIO = 0.55;
const MIN_LINE_RATIO = 5;

function estimateLabelSize(text: string): Size {
  if (text.length <= MAX_LINE_LENGTH) {
    return { width: (text.length + 1) * CHARACTER_WIDTH, height: LABEL_LINE_HEIGHT };
  }
  const lineLengths = [...text.matchAll(/ |$/g)].map(({ index }) =>
    Math.max(index, text.length - index - 1),
  );
  return {
    width: (Math.min(...lineLengths, 1.5 * MAX_LINE_LENGTH) + 1) * CHARACTER_WIDTH,
    height: MAX_LABEL_LINE_COUNT * LABEL_LINE_HEIGHT,
  };
}

function getLongestSide({ left, top, right, bottom }: Bounds): number {
  return Math.max(right - left, bottom - top);
}

/** Returns the labels of `features` that fit without touching a marker or each other. */
export function layOutLabels(
  features: readonly ProjectedFeature[],
  markerPositions: readonly Vector[],
  camera: Camera,
): FeatureLabel[] {
  const labels: FeatureLabel[] = [];
  const occupiedBounds = markerPositions.map((position) =>
    createBounds(toScreenOffset(camera, position), MARKER_SIZE),
  );
  // Reverse drawing order gives buildings priority over the lawns and roads beneath them.
  for (const { index, name, labelPosition, bounds, isPolygon } of [...features].reverse()) {
    if (!name || !labelPosition) continue;
    const size = estimateLabelSize(name);
    const minRatio = isPolygon ? MIN_POLYGON_RATIO : MIN_LINE_RATIO;
    if (getLongestSide(bounds) * camera.scale < size.width * minRatio) continue;

    const { x, y } = toScreenOffset(camera, labelPosition);
    const getLabelBounds = (offset: number): Bounds => createBounds({ x, y: y + offset }, size);
    // A label that no longer touches its feature would appear to name a neighbour.
    const maxOffset = ((bounds.bottom - bounds.top) * camera.scale + size.height) / 2;
    const offsetY = CANDIDATE_OFFSETS.filter((offset) => Math.abs(offset) <= maxOffset).find(
      (offset) => !occupiedBounds.some((other) => intersectsBounds(other, getLabelBounds(offset))),
    );
    if (offsetY === undefined) continue;
    occupiedBounds.push(getLabelBounds(offsetY));
    labels.push({ featureIndex: index, text: name, position: labelPosition, offsetY, ...size });
  }
  return labels;
}
