import type { PermissionKind } from '../../adapters/permissions';
import type { IconName } from '../common';

export interface PermissionText {
  kind: PermissionKind;
  icon: IconName;
  title: string;
  reason: string;
}

/** The permissions that the app asks for after sign-in, in the order in which it asks. */
export const PERMISSION_TEXTS: PermissionText[] = [
  {
    kind: 'location',
    icon: 'my-location',
    title: 'Location while using',
    reason: 'So security can find you when you press Panic, and a friend can follow your walk.',
  },
  {
    kind: 'backgroundLocation',
    icon: 'share-location',
    title: 'Background location',
    reason:
      'Helps a panic, walk or share carry on while your phone is locked. Never used otherwise.',
  },
  {
    kind: 'notifications',
    icon: 'notifications-active',
    title: 'Notifications',
    reason: 'So safety alerts reach you when the app is closed.',
  },
];
