import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { PressableScale } from './PressableScale';
import { useIsNarrowWindow } from './useWindowClass';
import { sizes, spacing, type Tone } from '../../theme';

interface InfoRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  /** The tone of the icon circle. */
  tone?: Tone;
  /** An alternative to `icon`, such as an avatar. */
  leading?: ReactNode;
  /** Short text or a node at the end of the row; replaces the chevron. */
  trailing?: ReactNode;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
  /** The accessible name when `onPress` is set; defaults to the row's text. */
  'aria-label'?: string;
}

/** An icon circle, a title and a detail line; usually a child of `SurfaceCard`. */
export function InfoRow({
  title,
  detail,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  'aria-label': ariaLabel,
}: InfoRowProps): ReactElement {
  // Large text needs the width of the leading decoration.
  const isNarrow = useIsNarrowWindow();
  const isTrailingText = typeof trailing === 'string';
  const content = (
    <>
      {!isNarrow && (icon ? <IconCircle icon={icon} tone={tone} size={36} /> : leading)}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant="rowTitle" style={styles.title}>
            {title}
          </AppText>
          {isTrailingText && (
            <AppText variant="detail" tone="secondary">
              {trailing}
            </AppText>
          )}
        </View>
        {detail ? (
          <AppText variant="detail" tone="secondary">
            {detail}
          </AppText>
        ) : null}
      </View>
      {!isTrailingText && trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <PressableScale subtle aria-label={ariaLabel} onPress={() => onPress()} style={styles.row}>
      {content}
      {trailing === undefined && <Icon name="chevron-right" tone="secondary" />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
  // Trailing text wraps below a long title instead of narrowing it.
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
});
