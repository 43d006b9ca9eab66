import type { ReactElement } from 'react';
import { StyleSheet, type TextProps } from 'react-native';

import { AppText } from './AppText';
import { spacing } from '../../theme';

/** A small heading in capitals above a group of cards or controls. */
export function SectionLabel({
  children,
  style,
}: Pick<TextProps, 'children' | 'style'>): ReactElement {
  return (
    <AppText role="heading" variant="section" tone="secondary" style={[styles.label, style]}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // Sets the label closer to its own group than to the one above.
  label: { marginTop: spacing.sm },
});
