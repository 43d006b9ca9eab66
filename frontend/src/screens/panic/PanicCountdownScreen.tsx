import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { canMeasurePosition } from '../../adapters/location';
import {
  ActionButton,
  Announcement,
  AppText,
  StatusPill,
  useIsNarrowWindow,
} from '../../components/common';
import { CountdownDial } from '../../components/panic/CountdownDial';
import { PANIC_COUNTDOWN_MS } from '../../config/panic';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useDevicePermissions } from '../../hooks/useDevicePermissions';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useNow } from '../../hooks/useNow';
import { useAppServices, useUserServices } from '../../hooks/useServices';
import { emergencyColors, maxFontScales, spacing } from '../../theme';
import { PanicAlertBanner } from '../alerts/PanicAlertBanner';

function ignoreBackPress(): void {}

export function PanicCountdownScreen({ deadline }: { deadline: number }): ReactElement {
  const { panic } = useUserServices();
  const { haptics } = useAppServices().adapters;
  const remainingSeconds = Math.max(1, Math.ceil((deadline - useNow(100)) / 1000));
  const heightRatio = useIsNarrowWindow() ? 0.23 : 0.32;
  const dialSize = Math.min(256, useWindowDimensions().height * heightRatio);
  const content = canMeasurePosition(useDevicePermissions().locationAvailability)
    ? 'Your name and live location'
    : 'Your name, but not your location,';
  const sendTime = useIsOnline() ? 'when the count ends' : 'as soon as there’s a connection';

  useEffect(() => haptics.playHaptic('light'), [haptics, remainingSeconds]);

  // Android's back button must neither cancel by accident nor hide a running countdown.
  useHardwareBack(ignoreBackPress);

  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="light" />
      <Announcement message="Alerting security in 3 seconds. Cancel is at the bottom of the screen." />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.heading}>
          <AppText
            variant="display"
            tone="onFill"
            align="center"
            maxFontSizeMultiplier={maxFontScales.screenTitle}
          >
            Alerting security
          </AppText>
          <AppText tone="onFillSecondary" align="center">
            {content} will be sent {sendTime}.
          </AppText>
        </View>
        <View style={styles.dial}>
          <CountdownDial
            size={dialSize}
            remainingSeconds={remainingSeconds}
            totalSeconds={PANIC_COUNTDOWN_MS / 1000}
          />
          <StatusPill variant="translucent" icon="volume-off" label="This app stays silent" />
        </View>
        <PanicAlertBanner />
      </ScrollView>
      <ActionButton
        variant="inverse"
        tone="neutral"
        icon="close"
        label="Cancel"
        onPress={() => panic.cancelCountdown()}
        style={styles.cancel}
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: emergencyColors.countdown },
  content: { flexGrow: 1, justifyContent: 'space-evenly', gap: spacing.xl, padding: spacing.page },
  heading: { alignSelf: 'center', maxWidth: 300, gap: spacing.md },
  dial: { alignItems: 'center', gap: spacing.xxxl },
  cancel: { minHeight: 64, margin: spacing.page, marginTop: spacing.sm },
});
