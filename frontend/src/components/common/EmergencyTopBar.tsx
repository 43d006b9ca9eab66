import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { StatusPill } from './StatusPill';
import { sizes, spacing } from '../../theme';

interface EmergencyTopBarProps {
  /** The pill's label, such as "LIVE · 0:12". */
  status: string;
  onBack: () => void;
}

/** The Back button and a centred status for the `topBar` slot of `EmergencyLayout`. */
export function EmergencyTopBar({ status, onBack }: EmergencyTopBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={styles.leading}>
        <IconButton variant="translucent" icon="arrow-back" label="Back" onPress={onBack} />
      </View>
      <StatusPill label={status} variant="translucent" style={styles.status} />
      <View style={styles.spacer} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  leading: { flex: 1, minWidth: sizes.touchTarget + spacing.xs, alignItems: 'flex-start' },
  status: { flexShrink: 1 },
  spacer: { flex: 1 },
});
