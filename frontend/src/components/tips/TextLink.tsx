import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme';
import { AppText, type ButtonAction, Icon, PressableScale } from '../common';

/** A small text button without padding, which lines up with the text beside it. */
export function TextLink({ label, icon, onPress }: Omit<ButtonAction, 'loading'>): ReactElement {
  return (
    <PressableScale aria-label={label} onPress={() => onPress()} style={styles.link}>
      {icon && <Icon name={icon} size={18} tone="primary" />}
      <AppText variant="label" tone="primary" style={styles.label}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
  },
  label: { flexShrink: 1 },
});
