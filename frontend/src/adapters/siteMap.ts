import type { MapPoint, SitePlan } from '../types/generated';
import type { Coordinates, LocationFix } from '../types/geo';

/** Heights of the cards that float over the map. The camera and the controls avoid them. */
export interface EdgePadding {
  top: number;
  bottom: number;
}

export interface CameraTarget {
  /** A pan or zoom stops the camera from following `positions`; a new `id` or Recentre resumes. */
  id: string;
  /** The camera keeps all of them in view, also outside the site. Empty means the whole site. */
  positions: readonly Coordinates[];
}

/** The map fills its parent. Memoise `sitePlan`, `points` and the callbacks between fixes. */
export interface SiteMapProps {
  sitePlan?: SitePlan;
  points?: readonly MapPoint[];
  selectedPointId?: string | null;
  /** Drawn as a dot inside a circle of radius `accuracyM`. */
  userFix?: LocationFix | null;
  /** Drawn as a flag inside a circle of radius `ARRIVAL_RADIUS_M`. */
  destination?: Coordinates | null;
  /** The path walked so far, oldest position first. */
  trail?: readonly Coordinates[];
  /** Defaults to the whole site. */
  cameraTarget?: CameraTarget;
  /** The camera's position when the map has no plan, point, destination or fix to show. */
  siteCenter?: Coordinates | null;
  edgePadding?: EdgePadding;
  /** Defaults to true. False removes the gestures and controls, for a preview in a card. */
  interactive?: boolean;
  onPointPress?: (point: MapPoint) => void;
  /** Called for a tap outside every marker. */
  onMapPress?: (coordinates: Coordinates) => void;
}
