import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { ActionButton, type ButtonAction } from './ActionButton';
import { Announcement } from './Announcement';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { radii, spacing, type Tone, useAppTheme } from '../../theme';

interface NoticeBannerProps {
  message: string;
  /** A bold lead-in on the same line, such as "Signal lost." */
  title?: string;
  tone?: Tone;
  /** Defaults to the icon of `tone`. */
  icon?: IconName;
  action?: ButtonAction;
  /** Spoken instead of the visible text; set it when `message` contains a ticking value. */
  announcement?: string;
  style?: StyleProp<ViewStyle>;
}

const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'info',
  danger: 'error',
  success: 'check-circle',
  warning: 'warning',
  neutral: 'info',
};

/** An inline note or error with an optional action; screen readers announce it. */
export function NoticeBanner({
  message,
  title,
  tone = 'warning',
  icon = TONE_ICONS[tone],
  action,
  announcement = title ? `${title} ${message}` : message,
  style,
}: NoticeBannerProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.banner, { backgroundColor: colors.tones[tone].tint }, style]}>
      <Announcement message={announcement} />
      <View style={styles.notice}>
        <Icon name={icon} size={20} tone={tone} />
        <AppText role="alert" variant="bodySmall" tone={tone} style={styles.message}>
          {title ? <AppText variant="label" tone={tone}>{`${title} `}</AppText> : null}
          {message}
        </AppText>
      </View>
      {action && <ActionButton {...action} variant="text" tone={tone} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.md,
    borderRadius: radii.note,
  },
  // The action wraps below the message when it would leave less than `flexBasis` for it.
  notice: {
    flexDirection: 'row',
    flexGrow: 1,
    flexBasis: 190,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  message: { flex: 1 },
  action: { maxWidth: '100%' },
});
