import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../../theme';
import { AppText, Icon, type IconName } from '../common';

interface TipFactProps {
  icon: IconName;
  label: string;
  /** Colours the line and makes it bold. */
  tone?: Tone;
}

/** A short line with a small icon. */
export function TipFact({ icon, label, tone }: TipFactProps): ReactElement {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={16} tone={tone ?? 'secondary'} />
      <AppText variant={tone ? 'label' : 'detail'} tone={tone ?? 'secondary'} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%', gap: spacing.xs },
  label: { flexShrink: 1 },
});
