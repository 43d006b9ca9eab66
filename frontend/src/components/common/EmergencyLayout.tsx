import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenFooter } from './ScreenFooter';
import { useScrollOverflow } from './useScrollOverflow';
import { emergencyColors, type EmergencyStage, radii, spacing, useAppTheme } from '../../theme';

interface EmergencyLayoutProps {
  /** Selects the colour of the head. */
  stage: EmergencyStage;
  /** A fixed row above the head, for controls that must never scroll away. */
  topBar: ReactNode;
  /** Content on the colour, usually `EmergencyHead`. It scrolls with the sheet. */
  head: ReactNode;
  /** Cards on the sheet. */
  children: ReactNode;
  /** The vital buttons, which are always on screen. */
  footer: ReactNode;
}

/** The root of an emergency screen: a coloured head, a rounded sheet and a fixed footer. */
export function EmergencyLayout({
  stage,
  topBar,
  head,
  children,
  footer,
}: EmergencyLayoutProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const { isOverflowing, scrollProps } = useScrollOverflow(spacing.sm);
  return (
    <View
      style={[styles.fill, { backgroundColor: emergencyColors[stage], paddingTop: insets.top }]}
    >
      <StatusBar style="light" />
      <View style={styles.topBar}>{topBar}</View>
      <ScrollView
        {...scrollProps}
        bounces={false}
        style={styles.fill}
        contentContainerStyle={styles.scrollContent}
      >
        <View style={styles.head}>{head}</View>
        <View style={[styles.sheet, { backgroundColor: colors.page }]}>{children}</View>
      </ScrollView>
      <View style={{ backgroundColor: colors.page, paddingBottom: insets.bottom }}>
        <ScreenFooter hasDivider={isOverflowing}>{footer}</ScreenFooter>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.xs,
  },
  scrollContent: { flexGrow: 1 },
  head: { gap: spacing.md, padding: spacing.page, paddingTop: spacing.sm },
  sheet: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.page,
    paddingBottom: spacing.sm,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});
