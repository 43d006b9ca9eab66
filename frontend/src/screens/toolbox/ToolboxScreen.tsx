import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenLight } from './ScreenLight';
import { ActionButton, AppText, NoticeBanner, ScreenLayout } from '../../components/common';
import { AlarmConfirmation } from '../../components/toolbox/AlarmConfirmation';
import { ToolTile } from '../../components/toolbox/ToolTile';
import { WakeLock } from '../../components/toolbox/WakeLock';
import { useAppServices } from '../../hooks/useServices';
import { type ToolboxAlarm, useToolboxAlarm } from '../../hooks/useToolboxAlarm';
import { useTorch } from '../../hooks/useTorch';
import { spacing } from '../../theme';
import type { ScreenProps } from '../../types/navigation';
import { AppHeader } from '../shared/AppHeader';

const ALARM_DETAILS: Record<ToolboxAlarm['status'], string> = {
  off: 'Attract attention',
  confirming: 'Confirm below',
  sounding: 'On. Tap to stop',
  failed: 'Not sounding',
};

/** The footer never scrolls away, so a sounding alarm always has a visible stop button. */
function renderAlarmFooter(alarm: ToolboxAlarm): ReactElement | null {
  switch (alarm.status) {
    case 'off':
      return null;
    case 'confirming':
      return <AlarmConfirmation onConfirm={alarm.startAlarm} onCancel={alarm.cancelConfirmation} />;
    case 'sounding':
      return (
        <ActionButton
          label="Stop alarm"
          icon="volume-off"
          tone="danger"
          onPress={alarm.stopAlarm}
        />
      );
    case 'failed':
      return (
        <NoticeBanner
          tone="danger"
          message="Couldn’t play the alarm."
          action={{ label: 'Try again', onPress: alarm.startAlarm }}
        />
      );
  }
}

export function ToolboxScreen({ navigation }: ScreenProps<'Toolbox'>): ReactElement {
  const { Torch } = useAppServices().adapters;
  const torch = useTorch();
  const alarm = useToolboxAlarm();
  const isTorchOn = torch.status === 'on';
  const isAlarmOn = alarm.status === 'sounding';

  if (torch.status === 'noPermission' || torch.status === 'unavailable') {
    return (
      <ScreenLight
        reason={torch.status}
        alarmControl={isAlarmOn && renderAlarmFooter(alarm)}
        onRequestCameraAccess={torch.requestCameraAccess}
        onTurnOff={torch.turnOffTorch}
      />
    );
  }

  return (
    <ScreenLayout header={<AppHeader title="Toolbox" />} footer={renderAlarmFooter(alarm)}>
      {isTorchOn && (
        <>
          <Torch onUnavailable={torch.reportUnavailable} />
          <WakeLock />
        </>
      )}
      <View style={styles.grid}>
        <ToolTile
          title="Torch"
          detail={isTorchOn ? 'On. Tap to turn off' : 'Light your way'}
          icon="flashlight-on"
          isOn={isTorchOn}
          onPress={isTorchOn ? torch.turnOffTorch : torch.turnOnTorch}
        />
        <ToolTile
          title="Loud alarm"
          detail={ALARM_DETAILS[alarm.status]}
          icon="campaign"
          tone="danger"
          isOn={isAlarmOn}
          onPress={isAlarmOn ? alarm.stopAlarm : alarm.requestConfirmation}
        />
        <ToolTile
          title="Share my location"
          detail="Send a live map"
          icon="share-location"
          onPress={() => navigation.navigate('ShareLocation')}
        />
        <ToolTile
          title="Contacts"
          detail="Call for help"
          icon="call"
          onPress={() => navigation.navigate('Contacts')}
        />
      </View>
      <AppText variant="detail" tone="secondary" align="center">
        The alarm plays at your media volume and doesn’t alert security. It stops, like the torch,
        when you open another screen.
      </AppText>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
