import type { ReactNode } from 'react';

import { CheckInPanel } from './CheckInPanel';
import { useIsCompactWindow } from '../../components/common';
import type { InboxEntry } from '../../types/notifications';

/** Returns the alert's check-in panel in the slot where it fits: the footer or the scroll view. */
export function useCheckInSlots(entry: InboxEntry | undefined): {
  footer?: ReactNode;
  inline?: ReactNode;
} {
  const isCompact = useIsCompactWindow();
  if (!entry?.notification.checkInRequested) return {};
  const panel = <CheckInPanel key={entry.notification.id} entry={entry} />;
  return isCompact ? { inline: panel } : { footer: panel };
}
