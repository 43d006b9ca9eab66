import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { AlertLabel } from './alertLabels';
import { spacing } from '../../theme';
import type { CheckInStatus } from '../../types/generated';
import type { CheckInProgress } from '../../types/notifications';
import { formatDayAndTime } from '../../utils/time';
import { Announcement, IconCircle, InfoRow, SurfaceCard } from '../common';

interface CheckInAnswerCardProps {
  checkIn: CheckInProgress;
  now: number;
}

const ANSWER_TEXTS: Record<CheckInStatus, string> = {
  safe: '“I’m safe”',
  needHelp: '“I need help”',
  offSite: '“I’m not on site”',
};

const DELIVERED_LABELS: Record<CheckInStatus, AlertLabel> = {
  safe: { label: 'You’re marked safe', tone: 'success', icon: 'check' },
  needHelp: { label: 'You’re marked as needing help', tone: 'danger', icon: 'front-hand' },
  offSite: { label: 'You’re marked off site', tone: 'primary', icon: 'location-off' },
};

function describeCheckIn(checkIn: CheckInProgress, now: number): AlertLabel & { detail: string } {
  const answer = ANSWER_TEXTS[checkIn.status];
  switch (checkIn.delivery) {
    case 'sending':
      return {
        label: `Sending ${answer}`,
        detail: 'Not confirmed yet',
        tone: 'neutral',
        icon: 'sync',
      };
    case 'queued':
      return {
        label: `${answer} not sent yet`,
        detail: 'Keep the app open. We’ll keep trying.',
        tone: 'warning',
        icon: 'cloud-off',
      };
    case 'refused':
      return {
        label: `${answer} wasn’t accepted`,
        detail: 'Answer again, or call security.',
        tone: 'danger',
        icon: 'error-outline',
      };
    case 'delivered': {
      const source = checkIn.recordedBy
        ? `Recorded by ${checkIn.recordedBy}`
        : 'Delivered to security';
      const detail = `${source} · ${formatDayAndTime(checkIn.answeredAt, now)}`;
      return { ...DELIVERED_LABELS[checkIn.status], detail };
    }
  }
}

/** The user's answer, and whether it has reached security. */
export function CheckInAnswerCard({ checkIn, now }: CheckInAnswerCardProps): ReactElement {
  const { label, detail, tone, icon } = describeCheckIn(checkIn, now);
  return (
    <SurfaceCard tone={tone} style={styles.card}>
      <Announcement message={label} />
      <InfoRow
        leading={<IconCircle icon={icon} tone={tone} variant="filled" />}
        title={label}
        detail={detail}
      />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
});
