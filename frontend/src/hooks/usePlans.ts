import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { ContentResult } from './useContent';
import { useContentRefresh } from './useContentRefresh';
import { useAppServices } from './useServices';
import type { StoredImage } from '../components/markdown/markdownContext';
import { getImageName } from '../services/content/PlanService';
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

/** Returns the images of `plan` that are on the device. */
export function useStoredImages(plan: PlanDocument | undefined): StoredImage[] {
  const service = useAppServices().plans;
  const imageNames = useStore(service.store, (state) => state.imageNames);
  return useMemo(
    () =>
      (plan?.images ?? [])
        .filter(({ url }) => imageNames.includes(getImageName(url)))
        .map((image) => ({ ...image, uri: service.getImageUri(getImageName(image.url)) })),
    [plan, imageNames, service],
  );
}

/** Returns whether the text and every image of `plan` have been written to the device. */
export function useIsPlanSaved(plan: PlanDocument | undefined): boolean {
  const hasWriteFailed = useStore(useAppServices().plans.store, (state) => state.hasWriteFailed);
  const storedImages = useStoredImages(plan);
  return !hasWriteFailed && storedImages.length === plan?.images.length;
}
