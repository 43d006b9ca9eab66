import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { IconButton, type IconName, PanicPill, StatusPill } from '../common';

interface AlertTopBarProps {
  label: string;
  icon: IconName;
  onPanic: () => void;
  onClose: () => void;
}

/** The fixed bar of the emergency screen. With large text the status wraps below the buttons. */
export function AlertTopBar({ label, icon, onPanic, onClose }: AlertTopBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <StatusPill variant="translucent" icon={icon} label={label.toUpperCase()} />
      <View style={styles.buttons}>
        <PanicPill inverse onPress={onPanic} />
        <IconButton variant="translucent" icon="close" label="Close" onPress={onClose} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    gap: spacing.xs,
  },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginStart: 'auto' },
});
