import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { maxFontScales, sizes, spacing } from '../../theme';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Shows the Back button. Without it the title is larger, as on tab screens. */
  onBack?: () => void;
  /** Controls at the end of the header, usually `PanicPill`. */
  trailing?: ReactNode;
}

/** The bar for the `header` slot of `ScreenLayout`. */
export function ScreenHeader({
  title,
  subtitle,
  onBack,
  trailing,
}: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="arrow-back" label="Back" onPress={onBack} style={styles.back} />}
      <View style={styles.titles}>
        <AppText
          variant={onBack ? 'header' : 'title'}
          numberOfLines={2}
          maxFontSizeMultiplier={maxFontScales.screenTitle}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="detail"
            tone="secondary"
            numberOfLines={2}
            maxFontSizeMultiplier={maxFontScales.heading}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.button,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.xs,
  },
  // Aligns the glyph, not its touch target, with the page margin.
  back: { marginStart: -spacing.md },
  titles: { flex: 1 },
});
