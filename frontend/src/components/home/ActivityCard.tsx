import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '../../theme';
import { Icon, IconCircle, type IconName, InfoRow, SurfaceCard } from '../common';

export interface ActivityCardProps {
  title: string;
  detail: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

/** Something in progress, shown on Home: an alert, a panic, a walk, a share or a timer. */
export function ActivityCard({
  title,
  detail,
  icon,
  tone,
  onPress,
}: ActivityCardProps): ReactElement {
  return (
    <SurfaceCard
      tone={tone}
      onPress={onPress}
      aria-label={`${title}. ${detail}`}
      style={styles.card}
    >
      <InfoRow
        leading={<IconCircle icon={icon} tone={tone} variant="filled" />}
        title={title}
        detail={detail}
        trailing={<Icon name="chevron-right" />}
      />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
});
