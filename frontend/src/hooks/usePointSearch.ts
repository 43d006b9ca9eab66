import { useMemo, useState } from 'react';

import {
  type CategoryFilter,
  formatPointDetail,
  POINT_CATEGORIES,
} from '../components/map/pointCategories';
import type { MapPoint } from '../types/generated';
import type { TabRoutes } from '../types/navigation';
import { matchesQuery } from '../utils/mapPoints';

interface PointSearchState {
  query: string;
  category: CategoryFilter;
  isListOpen: boolean;
  selectedPointId: string | null;
  /** Incremented when the camera must move even if the user has panned it away. */
  cameraRevision: number;
}

interface PointSearchActions {
  changeQuery: (query: string) => void;
  changeCategory: (category: CategoryFilter) => void;
  openList: () => void;
  closeList: () => void;
  selectPoint: (point: MapPoint) => void;
  clearSelection: () => void;
}

export interface PointSearch extends PointSearchState, PointSearchActions {
  matchingPoints: MapPoint[];
}

const CLOSED_LIST = { query: '', isListOpen: false };

function createState(params: TabRoutes['Map'], cameraRevision: number): PointSearchState {
  return {
    ...CLOSED_LIST,
    category: 'all',
    selectedPointId: params?.pointId ?? null,
    cameraRevision,
  };
}

function getSearchText(point: MapPoint): string {
  const { label, filterLabel } = POINT_CATEGORIES[point.category];
  return [point.name, formatPointDetail(point), label, filterLabel].join(' ');
}

/** The Map tab's filters and selection. Navigating with a `pointId` selects it and clears them. */
export function usePointSearch(points: readonly MapPoint[], params: TabRoutes['Map']): PointSearch {
  const [state, setState] = useState(createState(params, 0));
  const [appliedParams, setAppliedParams] = useState(params);
  if (params !== appliedParams) {
    setAppliedParams(params);
    if (params?.pointId) setState(createState(params, state.cameraRevision + 1));
  }

  const actions = useMemo((): PointSearchActions => {
    function mergeState(changes: Partial<PointSearchState>): void {
      setState((current) => ({ ...current, ...changes }));
    }
    return {
      changeQuery: (query) => mergeState({ query, isListOpen: true }),
      changeCategory: (category) =>
        setState((current) => ({
          ...current,
          category,
          selectedPointId: null,
          cameraRevision: current.cameraRevision + 1,
        })),
      openList: () => mergeState({ isListOpen: true }),
      closeList: () => mergeState(CLOSED_LIST),
      selectPoint: ({ id }) => mergeState({ ...CLOSED_LIST, selectedPointId: id }),
      clearSelection: () => mergeState({ selectedPointId: null }),
    };
  }, [setState]);

  const { query, category } = state;
  const matchingPoints = useMemo(
    () =>
      points
        .filter((point) => category === 'all' || point.category === category)
        .filter((point) => matchesQuery(getSearchText(point), query)),
    [points, category, query],
  );

  return { ...state, ...actions, matchingPoints };
}
