import type { PointSearch } from '../../hooks/usePointSearch';
import type { MapPoint, SitePlan } from '../../types/generated';
import type { LocationFix } from '../../types/geo';

export interface MapContent {
  points: readonly MapPoint[];
  /** Undefined until a download has succeeded; the points are usable without it. */
  sitePlan: SitePlan | undefined;
  /** Whether the latest download of the points or the plan failed. */
  hasFailed: boolean;
  /** Whether the latest download could not be written to the device. */
  hasWriteFailed: boolean;
  isRefreshing: boolean;
  refreshContent: () => Promise<void>;
}

export interface PaneProps {
  content: MapContent;
  search: PointSearch;
  fix: LocationFix | null;
}
