import type { ReactElement } from 'react';

import type { EmergencySoundMode } from '../../adapters/localNotifications';
import type { PermissionKind } from '../../adapters/permissions';
import { InfoRow, NoticeBanner, SurfaceCard } from '../../components/common';
import { PERMISSION_TEXTS } from '../../components/permissions/permissionTexts';
import { useDevicePermissions, usePushStatus } from '../../hooks/useDevicePermissions';
import { useAppServices } from '../../hooks/useServices';

const SOUND_DESCRIPTIONS: Record<EmergencySoundMode, string> = {
  overridesSilentMode: 'Plays even in silent mode',
  followsSilentMode: 'In silent mode, plays only while the app is open',
  muted: 'Plays only while the app is open',
};

export function PermissionSettings(): ReactElement {
  const { adapters, permissions } = useAppServices();
  const states = useDevicePermissions();
  const isPushUnavailable = usePushStatus() === 'unavailable';
  const soundMode =
    isPushUnavailable || states.notifications !== 'granted'
      ? 'muted'
      : (states.emergencySoundMode ?? 'muted');
  const openSystemSettings = (): Promise<void> => adapters.permissions.openSystemSettings();

  function describeProblem(kind: PermissionKind): string | null {
    if (states[kind] !== 'granted') return 'Not allowed. Tap to turn on.';
    if (kind !== 'location') return null;
    if (states.locationAvailability === 'servicesOff')
      return 'Location is switched off on this phone';
    return states.locationAvailability === 'approximate'
      ? 'Approximate only. Tap to make it precise.'
      : null;
  }

  return (
    <SurfaceCard>
      {PERMISSION_TEXTS.map(({ kind, icon, title }) => {
        const problem = describeProblem(kind);
        return (
          <InfoRow
            key={kind}
            icon={icon}
            tone={problem ? 'warning' : 'success'}
            title={title}
            detail={problem ?? 'Allowed'}
            onPress={
              states[kind] === 'granted'
                ? openSystemSettings
                : () => permissions.requestPermission(kind)
            }
          />
        );
      })}
      <InfoRow
        icon="volume-up"
        tone={soundMode === 'overridesSilentMode' ? 'success' : 'warning'}
        title="Emergency alarm"
        detail={SOUND_DESCRIPTIONS[soundMode]}
        onPress={openSystemSettings}
      />
      {isPushUnavailable && (
        <NoticeBanner
          tone="warning"
          message="This phone couldn’t be set up for notifications. Alerts arrive only while the app is open."
        />
      )}
    </SurfaceCard>
  );
}
