import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LocationAvailability } from '../../adapters/location';
import { ActionButton, AppText, StatusPill } from '../../components/common';
import { PanicButton } from '../../components/home/PanicButton';
import { useIsDispatchOnline, useIsOnline } from '../../hooks/useConnectivity';
import { useDevicePermissions } from '../../hooks/useDevicePermissions';
import { usePanicPress } from '../../hooks/usePanic';
import { useAppServices } from '../../hooks/useServices';
import { spacing } from '../../theme';

const CAPTIONS: Record<LocationAvailability, string> = {
  precise: 'Sends your location to site security',
  approximate: 'Sends only your rough area to site security',
  denied: 'Alerts site security, without your location',
  servicesOff: 'Alerts site security, without your location',
};

export function HomePanicSection({ buttonSize }: { buttonSize: number }): ReactElement {
  const { permissions } = useAppServices();
  const { locationAvailability = 'precise' } = useDevicePermissions();
  const isOnline = useIsOnline();
  const isDispatchOnline = useIsDispatchOnline();
  return (
    <View style={styles.section}>
      <PanicButton size={buttonSize} onPress={usePanicPress()} />
      <AppText variant="bodySmall" tone="secondary" align="center">
        {isOnline
          ? CAPTIONS[locationAvailability]
          : 'Offers a call now, and sends when you reconnect'}
      </AppText>
      <View style={styles.dispatchStatus}>
        {isDispatchOnline === true && <StatusPill tone="success" label="Dispatch is online" />}
        {isDispatchOnline === false && <StatusPill tone="warning" label="No dispatcher online" />}
      </View>
      {locationAvailability !== 'precise' && (
        <ActionButton
          compact
          variant="text"
          icon="my-location"
          label={
            locationAvailability === 'approximate' ? 'Turn on precise location' : 'Turn on location'
          }
          onPress={() => permissions.enableLocation()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
  },
  // Reserves the pill's height, so that Panic does not move when the status arrives.
  dispatchStatus: { minHeight: 28 },
});
