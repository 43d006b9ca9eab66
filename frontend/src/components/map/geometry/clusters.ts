import { projectCoordinates, type Vector } from './projection';
import { sizes } from '../../../theme';
import type { MapPoint } from '../../../types/generated';
import { CATEGORY_ORDER } from '../pointCategories';

export interface PointCluster {
  /** The point whose marker is drawn. */
  point: MapPoint;
  position: Vector;
  /** The points whose markers would overlap that of `point`. */
  hiddenPoints: MapPoint[];
  isSelected: boolean;
}

const NEIGHBOR_CELLS = [0, -1, 1].flatMap((x) => [0, -1, 1].map((y) => ({ x, y })));

/** Groups `points` so that markers are a touch target apart. The selected point is never hidden. */
export function clusterPoints(
  points: readonly MapPoint[],
  scale: number,
  selectedPointId?: string | null,
): PointCluster[] {
  const spacing = sizes.touchTarget / scale;
  // A grid of `spacing` limits the search for an overlapping marker to nine cells.
  const clustersByCell = new Map<string, PointCluster[]>();
  const getPriority = (point: MapPoint): number =>
    point.id === selectedPointId ? -1 : CATEGORY_ORDER.indexOf(point.category);

  for (const point of [...points].sort(
    (first, second) => getPriority(first) - getPriority(second),
  )) {
    const position = projectCoordinates(point);
    const column = Math.floor(position.x / spacing);
    const row = Math.floor(position.y / spacing);
    const overlappingCluster = NEIGHBOR_CELLS.flatMap(
      ({ x, y }) => clustersByCell.get(`${column + x},${row + y}`) ?? [],
    ).find(({ position: { x, y } }) => Math.hypot(x - position.x, y - position.y) < spacing);

    if (overlappingCluster) {
      overlappingCluster.hiddenPoints.push(point);
    } else {
      const cellKey = `${column},${row}`;
      const cluster = {
        point,
        position,
        hiddenPoints: [],
        isSelected: point.id === selectedPointId,
      };
      clustersByCell.set(cellKey, [...(clustersByCell.get(cellKey) ?? []), cluster]);
    }
  }
  return [...clustersByCell.values()].flat();
}
