import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenFooter } from './ScreenFooter';
import { useScrollOverflow } from './useScrollOverflow';
import { spacing, useAppTheme } from '../../theme';

interface ScreenLayoutProps {
  /** Fixed above the body; usually a `ScreenHeader`. */
  header?: ReactNode;
  /** The body, which has the page margin and a gap of 12 between children. */
  children: ReactNode;
  /** Fixed below the body and above the keyboard. */
  footer?: ReactNode;
  /** Set to false when the body is a list or a map. */
  scrollable?: boolean;
  /** Omits the bottom safe area inset, which the tab bar already applies. */
  isTabScreen?: boolean;
  /** Enables pull to refresh on a scrollable body. */
  onRefresh?: () => void;
  refreshing?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<ScrollView>;
}

/** The root of an ordinary screen: page colour, status bar, safe areas and keyboard avoidance. */
export function ScreenLayout({
  header,
  children,
  footer,
  scrollable = true,
  isTabScreen = false,
  onRefresh,
  refreshing = false,
  contentStyle,
  scrollRef,
}: ScreenLayoutProps): ReactElement {
  const { colors, isDark } = useAppTheme();
  const insets = useSafeAreaInsets();
  const { isOverflowing, scrollProps } = useScrollOverflow(spacing.lg);
  const bottomInset = isTabScreen ? 0 : insets.bottom;
  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={refreshing}
      onRefresh={onRefresh}
      tintColor={colors.textSecondary}
      colors={[colors.tones.primary.foreground]}
      progressBackgroundColor={colors.card}
    />
  );

  // Edge-to-edge Android does not resize the window for the keyboard, so both platforms use
  // padding. The negative offset lets the keyboard cover the bottom inset.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, { backgroundColor: colors.page }]}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <View
        style={[
          styles.fill,
          {
            paddingTop: insets.top,
            paddingBottom: bottomInset,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        {header}
        {scrollable ? (
          <ScrollView
            {...scrollProps}
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            style={styles.fill}
            contentContainerStyle={[styles.body, styles.scrollContent, contentStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, styles.body, contentStyle]}>{children}</View>
        )}
        <ScreenFooter hasDivider={isOverflowing}>{footer}</ScreenFooter>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  body: { gap: spacing.md, paddingHorizontal: spacing.page, paddingTop: spacing.sm },
  scrollContent: { flexGrow: 1, paddingBottom: spacing.lg },
});
