import type { SessionTokens } from './auth/SessionTokens';
import { ChatService } from './chat/ChatService';
import { ContentSync } from './content/ContentSync';
import type { DeviceServices } from './deviceServices';
import { LocationTracker } from './location/LocationTracker';
import { CheckInService } from './notifications/CheckInService';
import { NotificationInbox } from './notifications/NotificationInbox';
import { PushRegistration } from './notifications/PushRegistration';
import { PanicService } from './panic/PanicService';
import { DispatchPresence } from './realtime/DispatchPresence';
import { ShareService } from './share/ShareService';
import { SafetyTimerService } from './timer/SafetyTimerService';
import { TipService } from './tips/TipService';
import { UserScope } from './user/UserScope';
import { WalkService } from './walk/WalkService';
import type { User } from '../types/generated';

/** The services of one session. The next user gets new ones, so no state can leak between them. */
export interface UserServices {
  scope: UserScope;
  panic: PanicService;
  tracker: LocationTracker;
  notifications: NotificationInbox;
  checkIns: CheckInService;
  timer: SafetyTimerService;
  walk: WalkService;
  shares: ShareService;
  chat: ChatService;
  tips: TipService;
  dispatchPresence: DispatchPresence;
  pushRegistration: PushRegistration;
  contentSync: ContentSync;
}

export async function createUserServices(
  device: DeviceServices,
  user: User,
  tokens: SessionTokens,
): Promise<UserServices> {
  const scope = new UserScope(device, user, tokens);
  const tracker = new LocationTracker(scope);
  const panic = new PanicService(scope, tracker);
  const contentSync = new ContentSync(scope);
  // Features start and sync in this order, the most urgent first.
  const features = {
    panic,
    tracker,
    notifications: new NotificationInbox(scope, panic, contentSync),
    checkIns: new CheckInService(scope),
    timer: new SafetyTimerService(scope, panic),
    walk: new WalkService(scope, tracker, panic),
    shares: new ShareService(scope, tracker),
    chat: new ChatService(scope),
    tips: new TipService(scope),
    dispatchPresence: new DispatchPresence(scope),
    pushRegistration: new PushRegistration(scope),
    contentSync,
  };
  await scope.startFeatures(Object.values(features));
  return { scope, ...features };
}
