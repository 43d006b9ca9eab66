import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import { useAppServices } from './useServices';

type SilentStatus = 'off' | 'confirming' | 'failed';

export interface ToolboxAlarm {
  status: SilentStatus | 'sounding';
  requestConfirmation: () => void;
  cancelConfirmation: () => void;
  startAlarm: () => Promise<void>;
  stopAlarm: () => Promise<void>;
}

/** The alarm stops when its screen loses focus, because the next screen may have no stop button. */
export function useToolboxAlarm(): ToolboxAlarm {
  const { alarm } = useAppServices();
  const isSounding = useStore(alarm.store, ({ source }) => source !== null);
  const [silentStatus, setSilentStatus] = useState<SilentStatus>('off');

  useFocusEffect(
    useCallback(
      () => () => {
        setSilentStatus('off');
        // An emergency alert that opens over the toolbox keeps its own alarm.
        if (alarm.store.getState().source === 'toolbox') void alarm.stopAlarm();
      },
      [alarm],
    ),
  );

  async function startAlarm(): Promise<void> {
    setSilentStatus('off');
    if (!(await alarm.startAlarm('toolbox'))) setSilentStatus('failed');
  }

  return {
    status: isSounding ? 'sounding' : silentStatus,
    requestConfirmation: () => setSilentStatus('confirming'),
    cancelConfirmation: () => setSilentStatus('off'),
    startAlarm,
    stopAlarm: () => alarm.stopAlarm(),
  };
}
