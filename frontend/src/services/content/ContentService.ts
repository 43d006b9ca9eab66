import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type QueryFunction } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { FileAdapter } from '../../adapters/files';
import type {
  EmergencyContactList,
  MapPointList,
  ResourceList,
  Site,
  SitePlan,
  SyncSummary,
} from '../../types/generated';
import { fetchIfChanged, type TaggedBody } from '../api/conditionalFetch';
import { UnreachableError } from '../api/errors';
import type { HttpClient } from '../api/httpClient';
import { createFileStorage } from '../storage/fileStorage';

/** Published content by route. It holds nothing personal, so it outlives a session. */
export interface ContentBodies {
  '/site': Site;
  '/contacts': EmergencyContactList;
  '/map-points': MapPointList;
  '/site-plan': SitePlan;
  '/resources': ResourceList;
}

export type ContentPath = keyof ContentBodies;

const CONTENT_PATHS: ContentPath[] = [
  '/site',
  '/contacts',
  '/map-points',
  '/site-plan',
  '/resources',
];

interface ContentQuery<Path extends ContentPath> {
  queryKey: ['content', Path];
  queryFn: QueryFunction<TaggedBody<ContentBodies[Path]>>;
}

function isCurrentCopy(
  path: ContentPath,
  { body, etag }: TaggedBody<object>,
  { site, contentEtags }: SyncSummary,
): boolean {
  return path === '/site' ? shallow(body, { ...body, ...site }) : etag === contentEtags[path];
}

export class ContentService {
  readonly queryClient = new QueryClient({
    defaultOptions: {
      // The reported connectivity can be wrong, so requests are never paused for it.
      queries: { networkMode: 'always', retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  readonly store = createStore(() => ({ hasWriteFailed: false }));

  private restoration: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly publicClient: HttpClient,
    private readonly files: FileAdapter,
  ) {}

  /** Loads the cached content, and stores each later change. Never rejects. */
  async restoreCache(): Promise<void> {
    const storage = createFileStorage(this.files);
    const options = {
      queryClient: this.queryClient,
      persister: createAsyncStoragePersister({
        storage: {
          ...storage,
          setItem: async (key, value) => {
            const [write] = await Promise.allSettled([storage.setItem(key, value)]);
            this.store.setState({ hasWriteFailed: write.status === 'rejected' });
          },
        },
        key: 'content',
        throttleTime: 0,
      }),
    };
    // The default `maxAge` drops content after 24 h.
    this.restoration = Promise.allSettled([
      persistQueryClientRestore({ ...options, maxAge: Infinity }),
    ]);
    await this.restoration;
    // `persistQueryClient` would not subscribe after a failed restoration.
    persistQueryClientSubscribe({
      ...options,
      dehydrateOptions: {
        // The default drops content after one failed refetch.
        shouldDehydrateQuery: ({ queryKey, state }) =>
          queryKey[0] === 'content' && state.data !== undefined,
      },
    });
  }

  buildQuery<Path extends ContentPath>(path: Path, httpClient: HttpClient): ContentQuery<Path> {
    const queryKey: ['content', Path] = ['content', path];
    return {
      queryKey,
      queryFn: async () => {
        const cached = this.queryClient.getQueryData<TaggedBody<ContentBodies[Path]>>(queryKey);
        const current =
          (await fetchIfChanged<ContentBodies[Path]>(httpClient, path, cached?.etag)) ?? cached;
        if (!current) throw new UnreachableError(`${path}: status 304 without a cached body`);
        return current;
      },
    };
  }

  async fetchContent<Path extends ContentPath>(
    path: Path,
    httpClient: HttpClient,
  ): Promise<ContentBodies[Path]> {
    await this.restoration;
    return (await this.queryClient.fetchQuery(this.buildQuery(path, httpClient))).body;
  }

  /** Downloads each path that differs from `summary`. */
  async syncContent(httpClient: HttpClient, summary: SyncSummary): Promise<void> {
    await this.restoration;
    const { hasWriteFailed } = this.store.getState();
    const syncPath = async (path: ContentPath): Promise<void> => {
      const state = this.queryClient.getQueryState<TaggedBody<object>>(['content', path]);
      if (!state?.data || !isCurrentCopy(path, state.data, summary)) {
        await this.fetchContent(path, httpClient);
      } else if (state.status === 'error' || hasWriteFailed) {
        // Clears the error and writes the cache again.
        this.queryClient.setQueryData(['content', path], state.data);
      }
    };
    await Promise.all(CONTENT_PATHS.map(syncPath));
  }

  /** Puts each path into the state of a failed download. Never rejects. */
  async reportFailure(error: unknown): Promise<void> {
    const failingClient: HttpClient = () => Promise.reject(error);
    await Promise.allSettled(CONTENT_PATHS.map((path) => this.fetchContent(path, failingClient)));
  }

  fetchSite(): Promise<Site> {
    return this.fetchContent('/site', this.publicClient);
  }
}
