import { SENDER_FACTORIES, type Sender, type WorkloadRecord } from './senders';
import { createFakeDevice } from '../../../dev/fakes/createFakeDevice';
import { SessionTokens } from '../../../frontend/src/services/auth/SessionTokens';
import { createDeviceServices } from '../../../frontend/src/services/deviceServices';
import { UserScope } from '../../../frontend/src/services/user/UserScope';
import type { User } from '../../../frontend/src/types/generated';

/** Starts a session with the app's own HTTP client, socket and retry timer, and one feature. */
export async function startPhone(
  apiUrl: string,
  { kind, userId, refreshToken }: WorkloadRecord,
): Promise<Sender> {
  const device = createDeviceServices(createFakeDevice().adapters, { apiUrl, platform: 'ios' });
  // Every phone must refresh first, so the faults hit token rotation too.
  const tokens = new SessionTokens({ accessToken: 'expired', refreshToken }, device.publicClient, {
    onRotated: async () => {},
    onExpired: () => {
      console.error(`The server refused the refresh token of userId ${userId}.`);
      process.exit(1);
    },
  });
  const scope = new UserScope(device, { id: userId } as User, tokens);
  const sender = SENDER_FACTORIES[kind](scope);
  await scope.startFeatures(sender.features);
  return sender;
}
