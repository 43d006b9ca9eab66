import { type ReactElement, useState } from 'react';

import type { PermissionKind } from '../../adapters/permissions';
import { ActionButton, AppText, ScreenLayout } from '../../components/common';
import { PermissionPrompt } from '../../components/permissions/PermissionPrompt';
import { PERMISSION_TEXTS } from '../../components/permissions/permissionTexts';
import { useDevicePermissions } from '../../hooks/useDevicePermissions';
import { useAppServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../types/navigation';
import { AppHeader } from '../shared/AppHeader';

export function PermissionRequestScreen({ navigation }: ScreenProps<'Permissions'>): ReactElement {
  const { permissions, session } = useAppServices();
  const states = useDevicePermissions();
  const [skippedKinds, setSkippedKinds] = useState<PermissionKind[]>([]);

  function openHome(): void {
    void session.account.saveState({ hasSeenPermissions: true });
    navigation.replace('Tabs');
  }

  return (
    <ScreenLayout
      header={<AppHeader title="Get set up" isRootScreen />}
      footer={<ActionButton label="Continue" onPress={openHome} />}
    >
      <AppText tone="secondary">
        Allow these now, so nothing slows you down in an emergency.
      </AppText>
      {PERMISSION_TEXTS.map((text) => (
        <PermissionPrompt
          key={text.kind}
          text={text}
          state={states[text.kind]}
          isSkipped={skippedKinds.includes(text.kind)}
          onAllow={() => permissions.requestPermission(text.kind)}
          onSkip={() => setSkippedKinds([...skippedKinds, text.kind])}
        />
      ))}
    </ScreenLayout>
  );
}
