import type { DeviceAdapters } from '../../frontend/src/adapters';
import { createSessionStores } from '../../frontend/src/services/auth/sessionStores';
import type { SessionResponse } from '../../frontend/src/types/generated';

/** Leaves a simulated phone in the state that follows sign-in and the Permissions screen. */
export async function storeSession(
  adapters: DeviceAdapters,
  { user, accessToken, refreshToken }: SessionResponse,
): Promise<void> {
  const { account, credentials } = createSessionStores(adapters);
  await Promise.all([account.loadState(), credentials.loadState()]);
  await account.saveState({ user, hasSeenPermissions: true });
  await credentials.saveState({ tokens: { accessToken, refreshToken } });
}
