import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_TEXTS, STATUS_TEXTS } from './tipTexts';
import { spacing } from '../../theme';
import type { TipView } from '../../types/tips';
import { formatDayAndTime } from '../../utils/time';
import { AppText, IconCircle, StatusPill } from '../common';

/** The category, time and status of a tip. The status wraps below when the row is narrow. */
export function TipHeading({ tip, now }: { tip: TipView; now: number }): ReactElement {
  const category = CATEGORY_TEXTS[tip.category];
  const status = STATUS_TEXTS[tip.status];
  return (
    <View style={styles.heading}>
      <View style={styles.category}>
        <IconCircle icon={category.icon} />
        <View style={styles.titles}>
          <AppText variant="rowTitle">{category.label}</AppText>
          <AppText variant="detail" tone="secondary">
            {formatDayAndTime(tip.createdAt, now)}
          </AppText>
        </View>
      </View>
      <StatusPill label={status.label} icon={status.icon} tone={status.tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  category: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: spacing.md },
  titles: { flexShrink: 1 },
});
