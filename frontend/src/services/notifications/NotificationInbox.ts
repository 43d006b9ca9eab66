import type { ContentSync } from '../content/ContentSync';
import type { PanicService } from '../panic/PanicService';
import type { UserFeature } from '../user/UserFeature';
import type { UserScope } from '../user/UserScope';

export class NotificationInbox implements UserFeature {
  constructor(
    readonly scope: UserScope,
    readonly panic: PanicService,
    readonly contentSync: ContentSync,
  ) {}

  startFeature(): void {}
}
