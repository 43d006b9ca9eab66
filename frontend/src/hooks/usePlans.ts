import { useStore } from 'zustand';

import type { ContentResult } from './useContent';
import { useContentRefresh } from './useContentRefresh';
import { useAppServices } from './useServices';
import type { PlanDocument } from '../types/generated';

export function usePlans(): ContentResult<PlanDocument[]> {
  const service = useAppServices().plans;
  const { plans, hasFailed, hasWriteFailed } = useStore(service.store);
  const refresh = useContentRefresh((httpClient) => service.refreshPlans(httpClient));
  return {
    body: plans,
    isLoading: plans === undefined && refresh.isRefreshing,
    hasFailed,
    hasWriteFailed,
    ...refresh,
  };
}

/** Returns undefined when the plan is withdrawn or not downloaded yet. */
export function usePlan(planId: string | null | undefined): PlanDocument | undefined {
  return useStore(useAppServices().plans.store, ({ plans }) =>
    plans?.find(({ id }) => id === planId),
  );
}
