import type { UserFeature } from '../user/UserFeature';
import type { UserScope } from '../user/UserScope';

export class CheckInService implements UserFeature {
  constructor(readonly scope: UserScope) {}

  startFeature(): void {}
}
