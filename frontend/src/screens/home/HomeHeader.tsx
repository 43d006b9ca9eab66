import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Announcement, AppText, PanicPill, StatusPill } from '../../components/common';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useSite } from '../../hooks/useContent';
import { useNow } from '../../hooks/useNow';
import { usePanicPress } from '../../hooks/usePanic';
import { useUserServices } from '../../hooks/useServices';
import { maxFontScales, spacing } from '../../theme';

function getGreeting(hour: number): string {
  if (hour >= 5 && hour < 12) return 'Good morning';
  return hour >= 12 && hour < 18 ? 'Good afternoon' : 'Good evening';
}

/** Directories also write names as "Carter, Sam". */
function getGivenName(displayName: string): string | undefined {
  return displayName.split(', ').at(-1)?.split(' ')[0];
}

/** `showsPanicPill` keeps Panic one tap away when cards push the large button off the screen. */
export function HomeHeader({ showsPanicPill }: { showsPanicPill: boolean }): ReactElement {
  const { user } = useUserServices().scope;
  const siteName = useSite()?.name ?? 'Safety Alert';
  const greeting = getGreeting(new Date(useNow(60_000)).getHours());
  const isOnline = useIsOnline();
  const pressPanic = usePanicPress();
  return (
    <View style={styles.header}>
      <View style={styles.statusRow}>
        <AppText
          variant="detail"
          tone="secondary"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScales.heading}
          style={styles.siteName}
        >
          {siteName}
        </AppText>
        {!isOnline && <StatusPill tone="warning" icon="cloud-off" label="Offline" />}
        {showsPanicPill && <PanicPill onPress={pressPanic} />}
      </View>
      <AppText variant="title" numberOfLines={2} maxFontSizeMultiplier={maxFontScales.screenTitle}>
        {greeting}, {getGivenName(user.displayName)}
      </AppText>
      <Announcement message={isOnline ? null : 'You’re offline'} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.page, paddingTop: spacing.sm },
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 28 },
  siteName: { flex: 1 },
});
