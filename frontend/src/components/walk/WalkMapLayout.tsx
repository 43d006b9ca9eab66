import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { EdgePadding } from '../../adapters/siteMap';
import { radii, shadows, spacing, useAppTheme } from '../../theme';
import { SurfaceCard } from '../common';

interface WalkMapLayoutProps {
  renderMap: (edgePadding: EdgePadding) => ReactNode;
  /** The content of the top card. It scrolls when large text leaves too little room. */
  status: ReactNode;
  /** The content of the bottom sheet, which is always on screen. */
  children: ReactNode;
}

/** A full-screen map between a floating status card and a bottom sheet. */
export function WalkMapLayout({ renderMap, status, children }: WalkMapLayoutProps): ReactElement {
  const { colors, isDark } = useAppTheme();
  const insets = useSafeAreaInsets();
  const [top, setTop] = useState(0);
  const [bottom, setBottom] = useState(0);
  return (
    <View style={styles.screen}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <View style={StyleSheet.absoluteFill}>{renderMap({ top, bottom })}</View>
      <View
        style={[styles.status, { paddingTop: insets.top + spacing.md }]}
        onLayout={({ nativeEvent }) => setTop(nativeEvent.layout.height)}
      >
        <SurfaceCard floating style={styles.card}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.cardContent}>
            {status}
          </ScrollView>
        </SurfaceCard>
      </View>
      <View
        style={[
          styles.sheet,
          { backgroundColor: colors.card, paddingBottom: insets.bottom + spacing.xl },
        ]}
        onLayout={({ nativeEvent }) => setBottom(nativeEvent.layout.height)}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'space-between', gap: spacing.sm },
  status: { flexShrink: 1, paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
  card: { flexShrink: 1, paddingVertical: spacing.md },
  cardContent: { gap: spacing.sm },
  sheet: {
    gap: spacing.lg,
    padding: spacing.page,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: shadows.floating,
  },
});
