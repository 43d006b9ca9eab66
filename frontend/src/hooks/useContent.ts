import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useAppServices, useOptionalUserServices } from './useServices';
import type { ContentBodies, ContentPath } from '../services/content/ContentService';
import type { Site } from '../types/generated';

export interface ContentResult<Body> {
  /** The stored copy; undefined until a download has succeeded. */
  body: Body | undefined;
  isLoading: boolean;
  /** Whether the latest download failed. */
  hasFailed: boolean;
  isRefreshing: boolean;
  /** Undefined while signed out, when only the stored copy is available. */
  refreshContent: (() => Promise<void>) | undefined;
}

export function useContent<Path extends ContentPath>(
  path: Path,
): ContentResult<ContentBodies[Path]> {
  const { content, publicClient } = useAppServices();
  const httpClient = useOptionalUserServices()?.scope.httpClient;
  const [isRefreshing, setIsRefreshing] = useState(false);
  // ContentSync decides when to fetch, so mounting a screen sends no request.
  const query = useQuery({
    ...content.buildQuery(path, httpClient ?? publicClient),
    enabled: false,
  });

  async function refreshContent(): Promise<void> {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  return {
    body: query.data?.body,
    isLoading: query.isLoading,
    hasFailed: query.isError,
    isRefreshing,
    refreshContent: httpClient && refreshContent,
  };
}

export function useSite(): Site | undefined {
  return useContent('/site').body;
}
