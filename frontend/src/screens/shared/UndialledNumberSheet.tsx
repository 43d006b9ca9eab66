import type { ReactElement } from 'react';

import { ActionButton, AppText, IconCircle, ModalSheet } from '../../components/common';
import { useUndialledNumber } from '../../hooks/useDialer';
import { useAppServices } from '../../hooks/useServices';

/** Shows a number that this device could not dial. */
export function UndialledNumberSheet(): ReactElement | null {
  const { dialer } = useAppServices();
  const number = useUndialledNumber();
  if (!number) return null;
  const dismissSheet = (): void => dialer.dismissUndialledNumber();
  return (
    <ModalSheet
      visible
      title="This device couldn’t start the call"
      leading={<IconCircle icon="phone-disabled" tone="warning" size={56} />}
      onDismiss={dismissSheet}
      footer={<ActionButton label="Close" onPress={dismissSheet} />}
    >
      <AppText tone="secondary">Dial this number from any phone.</AppText>
      <AppText variant="title" selectable>
        {number}
      </AppText>
    </ModalSheet>
  );
}
