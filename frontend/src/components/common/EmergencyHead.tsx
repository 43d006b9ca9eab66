import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { StatusPill } from './StatusPill';
import { StatusText } from './StatusText';
import { spacing } from '../../theme';

interface EmergencyHeadProps {
  /** The pill's label, such as "LIVE · 0:12". */
  status: string;
  icon: IconName;
  /** Announced whenever it changes. */
  title: string;
  message: string;
}

/** Window height, divided by the font scale, below which the icon is omitted to fit the sheet. */
const MIN_HEIGHT_FOR_ICON = 660;

/** The centred status, icon, title and message for the `head` slot of `EmergencyLayout`. */
export function EmergencyHead({ status, icon, title, message }: EmergencyHeadProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const isIconVisible = height / fontScale >= MIN_HEIGHT_FOR_ICON;
  return (
    <View style={styles.head}>
      <StatusPill label={status} variant="translucent" />
      {isIconVisible && <IconCircle icon={icon} variant="translucent" size={88} />}
      <StatusText title={title} message={message} inverse />
    </View>
  );
}

const styles = StyleSheet.create({
  head: { alignItems: 'center', gap: spacing.lg },
});
