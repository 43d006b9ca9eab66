import { computeDistanceM, formatDirection, formatDistance } from './geo';
import type { MapPoint, SitePlan } from '../types/generated';
import type { Coordinates, LocationFix } from '../types/geo';

export interface RelativePosition {
  distance: string;
  direction: string;
}

const MAX_PRECISE_ACCURACY_M = 100;

const nameCollator = new Intl.Collator('en-GB', { numeric: true });

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}

/** Tells whether `text` contains every word of `query`, ignoring case, accents and apostrophes. */
export function matchesQuery(text: string, query: string): boolean {
  const normalizedText = normalizeText(text);
  return normalizeText(query)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}

/** Returns `points` nearest first, or by name when `origin` is null. */
export function sortPoints(points: readonly MapPoint[], origin: Coordinates | null): MapPoint[] {
  return points
    .map((point) => ({ point, distanceM: origin ? computeDistanceM(origin, point) : 0 }))
    .sort(
      (first, second) =>
        first.distanceM - second.distanceM ||
        nameCollator.compare(first.point.name, second.point.name),
    )
    .map(({ point }) => point);
}

/** Removes the building points that `sitePlan` already labels, except `selectedPointId`. */
export function omitLabelledBuildings(
  points: readonly MapPoint[],
  sitePlan: SitePlan | undefined,
  selectedPointId: string | null,
): MapPoint[] {
  const names = new Set(sitePlan?.features.map(({ properties }) => properties.name));
  return points.filter(
    ({ id, category, name }) =>
      id === selectedPointId || category !== 'building' || !names.has(name),
  );
}

/** Returns null when `fix` is too coarse to tell which point of a site is nearest. */
export function getPreciseFix(fix: LocationFix | null): LocationFix | null {
  return fix && fix.accuracyM <= MAX_PRECISE_ACCURACY_M ? fix : null;
}

/** Within the accuracy of `fix` the direction is unknown, so it reads "nearby". */
export function formatRelativePosition(fix: LocationFix, target: Coordinates): RelativePosition {
  const distanceM = computeDistanceM(fix, target);
  return {
    distance: formatDistance(distanceM),
    direction: distanceM <= fix.accuracyM ? 'nearby' : formatDirection(fix, target),
  };
}
