import type { PanicService } from '../panic/PanicService';
import type { UserFeature } from '../user/UserFeature';
import type { UserScope } from '../user/UserScope';

export class SafetyTimerService implements UserFeature {
  constructor(
    readonly scope: UserScope,
    readonly panic: PanicService,
  ) {}

  startFeature(): void {}
}
