import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { StatusText } from './StatusText';
import { useIsCompactWindow } from './useWindowClass';
import { spacing } from '../../theme';

interface EmergencyHeadProps {
  icon: IconName;
  /** Announced whenever it changes. */
  title: string;
  message: string;
}

/** The centred icon, title and message for the `head` slot of `EmergencyLayout`. */
export function EmergencyHead({ icon, title, message }: EmergencyHeadProps): ReactElement {
  const isCompact = useIsCompactWindow();
  return (
    <View style={styles.head}>
      {!isCompact && <IconCircle icon={icon} variant="translucent" size={88} />}
      <StatusText title={title} message={message} inverse />
    </View>
  );
}

const styles = StyleSheet.create({
  head: { alignItems: 'center', gap: spacing.lg },
});
