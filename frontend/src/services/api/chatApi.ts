import type { HttpClient } from './httpClient';
import type { ChatHistoryPage } from '../../types/generated';

export const CHAT_PAGE_SIZE = 50;

/** Without `cursor`, returns the latest page. Items are newest first. */
export async function fetchChatPage(
  httpClient: HttpClient,
  cursor?: string,
): Promise<ChatHistoryPage> {
  const params = { cursor, limit: CHAT_PAGE_SIZE };
  return (await httpClient<ChatHistoryPage>({ url: '/chat/messages', params })).data;
}
