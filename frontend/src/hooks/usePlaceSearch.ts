import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useContent } from './useContent';
import { useUserServices } from './useServices';
import { searchPlaces } from '../services/api/placeApi';
import type { MapPoint } from '../types/generated';
import { matchesQuery } from '../utils/mapPoints';

const DEBOUNCE_MS = 250;

interface PlaceSearch {
  places: MapPoint[];
  isSearching: boolean;
  hasFailed: boolean;
}

/** Until the server answers, and when it cannot, `places` are the matching stored map points. */
export function usePlaceSearch(query: string): PlaceSearch {
  const { httpClient } = useUserServices().scope;
  const storedPoints = useContent('/map-points').body?.items ?? [];
  const [debouncedQuery, setDebouncedQuery] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(query), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [query]);

  const { data, isPending, isError } = useQuery({
    queryKey: ['/places', query],
    queryFn: () => searchPlaces(httpClient, query),
    enabled: query === debouncedQuery,
    // The query text is personal, and the cache outlives the session.
    gcTime: 0,
  });

  return {
    places: data ?? storedPoints.filter(({ name }) => matchesQuery(name, query)),
    isSearching: isPending,
    hasFailed: isError,
  };
}
