import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { CheckInPanel } from './CheckInPanel';
import type { InboxEntry } from '../../types/notifications';

/** Window height, divided by the font scale, below which a fixed panel hides the instructions. */
const MIN_HEIGHT_FOR_FIXED_PANEL = 660;

/** Returns the alert's check-in panel in the slot where it fits: the footer or the scroll view. */
export function useCheckInSlots(entry: InboxEntry | undefined): {
  footer?: ReactNode;
  inline?: ReactNode;
} {
  const { height, fontScale } = useWindowDimensions();
  if (!entry?.notification.checkInRequested) return {};
  const panel = <CheckInPanel key={entry.notification.id} entry={entry} />;
  return height / fontScale >= MIN_HEIGHT_FOR_FIXED_PANEL ? { footer: panel } : { inline: panel };
}
