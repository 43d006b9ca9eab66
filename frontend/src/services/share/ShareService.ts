import type { LocationTracker } from '../location/LocationTracker';
import type { UserFeature } from '../user/UserFeature';
import type { UserScope } from '../user/UserScope';

export class ShareService implements UserFeature {
  constructor(
    readonly scope: UserScope,
    readonly tracker: LocationTracker,
  ) {}

  startFeature(): void {}
}
