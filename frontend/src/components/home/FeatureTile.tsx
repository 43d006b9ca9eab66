import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radii, spacing, useAppTheme } from '../../theme';
import { AppText, IconCircle, type IconName, PressableScale } from '../common';

export interface Feature {
  label: string;
  icon: IconName;
  onPress: () => void;
  /** A count on the icon; `description` follows it in the accessible name. */
  badge?: { count: number; description: string };
}

interface FeatureTileProps extends Feature {
  isProminent?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function FeatureTile({
  label,
  icon,
  onPress,
  badge,
  isProminent = false,
  style,
}: FeatureTileProps): ReactElement {
  const { colors } = useAppTheme();
  const hasBadge = badge !== undefined && badge.count > 0;
  return (
    <PressableScale
      aria-label={hasBadge ? `${label}, ${badge.count} ${badge.description}` : label}
      onPress={onPress}
      style={[styles.tile, style]}
    >
      <View>
        <IconCircle icon={icon} size={isProminent ? 48 : 40} />
        {hasBadge && (
          <View
            style={[
              styles.badge,
              { backgroundColor: colors.tones.danger.fill, borderColor: colors.card },
            ]}
          >
            <AppText variant="caption" tone="onFill" align="center" maxFontSizeMultiplier={1.3}>
              {badge.count}
            </AppText>
          </View>
        )}
      </View>
      <AppText variant={isProminent ? 'label' : 'caption'} align="center">
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: spacing.sm },
  badge: {
    position: 'absolute',
    top: -6,
    left: 30,
    minWidth: 24,
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderWidth: 2,
    borderRadius: radii.pill,
  },
});
