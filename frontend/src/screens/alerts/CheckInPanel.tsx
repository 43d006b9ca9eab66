import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckInAnswerCard } from '../../components/alerts/CheckInAnswerCard';
import { CheckInButtons } from '../../components/alerts/CheckInButtons';
import { ActionButton, ButtonRow } from '../../components/common';
import { useCheckIn } from '../../hooks/useCheckIn';
import { useAlertTime } from '../../hooks/useNotifications';
import { usePanicPress } from '../../hooks/usePanic';
import { useUserServices } from '../../hooks/useServices';
import { spacing } from '../../theme';
import type { CheckInStatus } from '../../types/generated';
import type { InboxEntry } from '../../types/notifications';
import { isActiveNotification } from '../../utils/notifications';
import { CallSecurityButton } from '../shared/CallSecurityButton';

/** Asks for an answer while the alert is active. A given answer can be changed at any time. */
export function CheckInPanel({ entry }: { entry: InboxEntry }): ReactElement | null {
  const { checkIns, notifications } = useUserServices();
  const checkIn = useCheckIn(entry);
  const now = useAlertTime();
  const pressPanic = usePanicPress();
  const [isChanging, setIsChanging] = useState(false);

  function submitAnswer(status: CheckInStatus): void {
    notifications.announcer.stopAlarm(entry.notification.id);
    checkIns.submitAnswer(entry.notification.id, status);
    setIsChanging(false);
  }

  if (!checkIn && !isActiveNotification(entry.notification, now)) return null;
  if (!checkIn || isChanging) return <CheckInButtons onAnswer={submitAnswer} />;

  const needsHelp = checkIn.status === 'needHelp';
  return (
    <View style={styles.container}>
      <CheckInAnswerCard checkIn={checkIn} now={now} />
      {(needsHelp || checkIn.delivery === 'refused') && (
        <ButtonRow>
          {needsHelp && (
            <ActionButton
              variant="outline"
              tone="danger"
              icon="crisis-alert"
              label="Start Panic"
              onPress={pressPanic}
            />
          )}
          <CallSecurityButton />
        </ButtonRow>
      )}
      <ActionButton
        variant="text"
        label={checkIn.delivery === 'refused' ? 'Answer again' : 'Change my answer'}
        onPress={() => setIsChanging(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
