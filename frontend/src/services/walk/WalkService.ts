import type { LocationTracker } from '../location/LocationTracker';
import type { PanicService } from '../panic/PanicService';
import type { UserFeature } from '../user/UserFeature';
import type { UserScope } from '../user/UserScope';

export class WalkService implements UserFeature {
  constructor(
    readonly scope: UserScope,
    readonly tracker: LocationTracker,
    readonly panic: PanicService,
  ) {}

  startFeature(): void {}
}
