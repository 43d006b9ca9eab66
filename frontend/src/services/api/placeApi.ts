import type { HttpClient } from './httpClient';
import type { MapPoint, MapPointList } from '../../types/generated';

export async function searchPlaces(httpClient: HttpClient, query: string): Promise<MapPoint[]> {
  return (await httpClient<MapPointList>({ url: '/places', params: { q: query } })).data.items;
}
