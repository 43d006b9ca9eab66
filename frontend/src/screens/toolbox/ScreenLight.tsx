import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton, AppText, ScreenLayout } from '../../components/common';
import { WakeLock } from '../../components/toolbox/WakeLock';
import { useDevicePermissions } from '../../hooks/useDevicePermissions';
import { type ThemeTokens, lightColors } from '../../theme';
import { AppThemeContext } from '../../theme/appTheme';
import { AppHeader } from '../shared/AppHeader';

interface ScreenLightProps {
  reason: 'noPermission' | 'unavailable';
  /** The stop button of an alarm that is sounding. */
  alarmControl: ReactNode;
  onRequestCameraAccess: () => void;
  onTurnOff: () => void;
}

const WHITE_THEME: ThemeTokens = {
  isDark: false,
  colors: { ...lightColors, page: lightColors.card },
};

const REASON_TEXTS = {
  noPermission: 'The torch needs camera access, and takes no pictures.',
  unavailable: 'This phone’s torch isn’t available.',
};

/** The fallback for the torch: a screen that is white in both colour schemes. */
export function ScreenLight({
  reason,
  alarmControl,
  onRequestCameraAccess,
  onTurnOff,
}: ScreenLightProps): ReactElement {
  const { camera } = useDevicePermissions();
  return (
    <AppThemeContext value={WHITE_THEME}>
      <WakeLock />
      <ScreenLayout
        header={<AppHeader title="Light" />}
        footer={
          <>
            <ActionButton
              label="Turn off light"
              icon="flashlight-off"
              variant="outline"
              onPress={onTurnOff}
            />
            {alarmControl}
          </>
        }
        contentStyle={styles.content}
      >
        <AppText variant="bodySmall" tone="secondary" align="center">
          {REASON_TEXTS[reason]} Turn up the screen’s brightness for more light.
        </AppText>
        {reason === 'noPermission' && (
          <ActionButton
            compact
            variant="text"
            label={camera === 'blocked' ? 'Open settings' : 'Allow camera'}
            onPress={onRequestCameraAccess}
          />
        )}
      </ScreenLayout>
    </AppThemeContext>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'flex-end' },
});
