import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { type ContentRefresh, useContentRefresh } from './useContentRefresh';
import { useAppServices, useOptionalUserServices } from './useServices';
import type { ContentBodies, ContentPath } from '../services/content/ContentService';
import type { Site } from '../types/generated';

export interface ContentResult<Body> extends ContentRefresh {
  /** The stored copy; undefined until a download has succeeded. */
  body: Body | undefined;
  isLoading: boolean;
  /** Whether the latest download failed. */
  hasFailed: boolean;
  /** Whether `body` could not be written to the device. */
  hasWriteFailed: boolean;
}

export function useContent<Path extends ContentPath>(
  path: Path,
): ContentResult<ContentBodies[Path]> {
  const { content, publicClient } = useAppServices();
  const httpClient = useOptionalUserServices()?.scope.httpClient;
  const hasWriteFailed = useStore(content.store, (state) => state.hasWriteFailed);
  // ContentSync decides when to fetch, so mounting a screen sends no request.
  const query = useQuery({
    ...content.buildQuery(path, httpClient ?? publicClient),
    enabled: false,
  });
  const refresh = useContentRefresh(() => query.refetch());

  return {
    body: query.data?.body,
    isLoading: query.isLoading,
    hasFailed: query.isError,
    hasWriteFailed,
    ...refresh,
  };
}

export function useSite(): Site | undefined {
  return useContent('/site').body;
}
