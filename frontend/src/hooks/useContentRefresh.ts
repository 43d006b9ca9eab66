import { useMutation } from '@tanstack/react-query';

import { useOptionalUserServices } from './useServices';
import type { HttpClient } from '../services/api/httpClient';

export interface ContentRefresh {
  isRefreshing: boolean;
  /** Never rejects. Undefined while signed out, when only the stored copy is available. */
  refreshContent: (() => Promise<void>) | undefined;
}

/** Tracks a refresh that the user requested, as opposed to one in the background. */
export function useContentRefresh(
  fetchContent: (httpClient: HttpClient) => Promise<unknown>,
): ContentRefresh {
  const httpClient = useOptionalUserServices()?.scope.httpClient;
  const { isPending, mutateAsync } = useMutation({ mutationFn: fetchContent });
  return {
    isRefreshing: isPending,
    refreshContent:
      httpClient &&
      (async () => {
        await Promise.allSettled([mutateAsync(httpClient)]);
      }),
  };
}
