import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../../theme';
import { AppText, SectionLabel, SurfaceCard } from '../common';

interface AlertMessageCardProps {
  label: string;
  message: string;
  time?: string;
  tone?: Tone;
  /** Uses larger type, for the message that the user must act on. */
  isProminent?: boolean;
}

export function AlertMessageCard({
  label,
  message,
  time,
  tone,
  isProminent = false,
}: AlertMessageCardProps): ReactElement {
  return (
    <SurfaceCard tone={tone}>
      <View style={styles.heading}>
        <SectionLabel style={styles.label}>{label}</SectionLabel>
        {time ? (
          <AppText variant="detail" tone="secondary">
            {time}
          </AppText>
        ) : null}
      </View>
      <AppText variant={isProminent ? 'lead' : 'body'}>{message}</AppText>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  label: { marginTop: 0, flexShrink: 1 },
});
