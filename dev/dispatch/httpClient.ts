import axios, { type AxiosRequestConfig, type Method } from 'axios';

import { loadConfig } from './config';

export const TIMEOUT_MS = 10_000;
const PAGE_SIZE = 500;

interface Page<Item> {
  items: Item[];
  nextCursor?: string | null;
}

/** Calls the route at `path` under /console and returns the response body. */
export async function callConsole<Body>(
  method: Method,
  path: string,
  options: Pick<AxiosRequestConfig, 'data' | 'params' | 'responseType'> = {},
): Promise<Body> {
  const { apiUrl, apiKey } = loadConfig();
  const response = await axios.request<Body>({
    ...options,
    method,
    baseURL: apiUrl,
    url: `/console${path}`,
    headers: { Authorization: `Bearer ${apiKey}` },
    paramsSerializer: { indexes: null },
    timeout: TIMEOUT_MS,
  });
  return response.data;
}

export async function fetchAllItems<Item>(path: string, filter: object = {}): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null | undefined;
  do {
    const params = { ...filter, cursor, limit: PAGE_SIZE };
    const page: Page<Item> = await callConsole('GET', path, { params });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
