import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import type { PlanDocument } from '../../types/generated';
import { formatCalendarDate } from '../../utils/time';
import { AppText, StatusPill, SurfaceCard } from '../common';

interface PlanHeadingProps {
  plan: PlanDocument;
  isSaved: boolean;
}

export function PlanHeading({ plan, isSaved }: PlanHeadingProps): ReactElement {
  return (
    <SurfaceCard style={styles.card}>
      <AppText variant="title">{plan.title}</AppText>
      <View style={styles.details}>
        <AppText variant="bodySmall" tone="secondary">
          Updated {formatCalendarDate(plan.updatedAt)}
        </AppText>
        {isSaved && <StatusPill tone="success" icon="offline-pin" label="Saved on this phone" />}
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.xs },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
