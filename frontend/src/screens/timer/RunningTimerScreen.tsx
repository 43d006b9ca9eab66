import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ReminderNotice } from './ReminderNotice';
import { RunningTimerNotice } from './RunningTimerNotice';
import {
  ActionButton,
  Announcement,
  InfoRow,
  ScreenLayout,
  SurfaceCard,
} from '../../components/common';
import { ExtendButtons } from '../../components/timer/ExtendButtons';
import { TimerDial } from '../../components/timer/TimerDial';
import { getTimerTone } from '../../components/timer/timerTone';
import {
  type TimerStageProps,
  useRemainingSeconds,
  useTimerDelivery,
} from '../../hooks/useSafetyTimer';
import { useUserServices } from '../../hooks/useServices';
import { getTimerDurationMs } from '../../utils/safetyTimers';
import { formatClockTime } from '../../utils/time';
import { AppHeader } from '../shared/AppHeader';

const DIAL_TO_WINDOW_HEIGHT_RATIO = 0.31;

export function RunningTimerScreen({ stage }: TimerStageProps<'running'>): ReactElement {
  const { timer, endsAt, operation } = stage;
  const timerService = useUserServices().timer;
  const { isSending, hasFailed } = useTimerDelivery();
  const { height: windowHeight } = useWindowDimensions();
  const remainingSeconds = useRemainingSeconds(endsAt);
  const isOverdue = remainingSeconds === 0;
  const deadlineText = `${isOverdue ? 'Ended' : 'Ends'} at ${formatClockTime(endsAt)}`;

  return (
    <ScreenLayout
      header={<AppHeader title="Safety Timer" subtitle={isOverdue ? 'Time’s up' : 'Running'} />}
      footer={
        <>
          {!isOverdue && !hasFailed && (
            <ExtendButtons
              remainingSeconds={remainingSeconds}
              disabled={operation !== undefined}
              onExtend={(minutes) => timerService.extendTimer(minutes)}
            />
          )}
          <ActionButton
            tone="success"
            icon="check-circle"
            label="I’m done"
            loading={operation?.kind === 'cancel' && isSending}
            onPress={() => timerService.cancelTimer()}
          />
        </>
      }
    >
      <Announcement message={deadlineText} />
      <RunningTimerNotice stage={stage} isOverdue={isOverdue} />
      <ReminderNotice />
      <View style={styles.dial}>
        <TimerDial
          diameter={windowHeight * DIAL_TO_WINDOW_HEIGHT_RATIO}
          tone={getTimerTone(timer, remainingSeconds)}
          remainingSeconds={remainingSeconds}
          totalSeconds={getTimerDurationMs(timer) / 1000}
        />
      </View>
      <SurfaceCard>
        <InfoRow
          icon="schedule"
          title={deadlineText}
          detail="At zero, security is alerted, even if your phone is off."
        />
        {timer.note !== '' && <InfoRow icon="notes" title="Your note" detail={timer.note} />}
      </SurfaceCard>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  dial: { flexGrow: 1, justifyContent: 'center' },
});
