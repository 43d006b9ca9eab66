import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii, shadows, spacing, type Tone, useAppTheme } from '../../theme';
import { AppText, IconCircle, type IconName, PressableScale } from '../common';

interface ToolTileProps {
  title: string;
  /** Says what a tap does and, for a tool that is on, that it is on. */
  detail: string;
  icon: IconName;
  tone?: Tone;
  isOn?: boolean;
  onPress: () => void;
}

/** Below this width, measured in unscaled text, two tiles no longer fit side by side. */
const MIN_TWO_COLUMN_WIDTH = 270;
const MIN_TALL_WINDOW_HEIGHT = 750;

/** A tile for a wrapping row. */
export function ToolTile({
  title,
  detail,
  icon,
  tone = 'primary',
  isOn = false,
  onPress,
}: ToolTileProps): ReactElement {
  const { colors } = useAppTheme();
  const { width, height, fontScale } = useWindowDimensions();
  const { fill } = colors.tones[tone];
  return (
    <PressableScale
      aria-label={`${title}. ${detail}`}
      onPress={() => onPress()}
      style={[
        styles.tile,
        {
          flexBasis: width / fontScale < MIN_TWO_COLUMN_WIDTH ? '100%' : '40%',
          paddingVertical: height < MIN_TALL_WINDOW_HEIGHT ? spacing.lg : 2 * spacing.xxl,
          backgroundColor: isOn ? fill : colors.card,
          borderColor: isOn ? fill : colors.border,
        },
      ]}
    >
      <IconCircle icon={icon} tone={tone} variant={isOn ? 'translucent' : 'tinted'} size={64} />
      <View style={styles.text}>
        <AppText variant="rowTitle" tone={isOn ? 'onFill' : 'default'} align="center">
          {title}
        </AppText>
        <AppText variant="detail" tone={isOn ? 'onFill' : 'secondary'} align="center">
          {detail}
        </AppText>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.card,
    boxShadow: shadows.card,
  },
  text: { alignSelf: 'stretch', gap: 2 },
});
