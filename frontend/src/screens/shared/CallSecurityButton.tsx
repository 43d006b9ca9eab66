import type { ReactElement } from 'react';

import { ActionButton } from '../../components/common';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSecurityCall } from '../../hooks/useDialer';

/** Dials site security, or opens the contacts when the site has published no security number. */
export function CallSecurityButton({ label = 'Call security' }: { label?: string }): ReactElement {
  const navigation = useAppNavigation();
  const callSecurity = useSecurityCall();
  return (
    <ActionButton
      tone="danger"
      icon="call"
      label={callSecurity ? label : 'Emergency contacts'}
      onPress={callSecurity ?? (() => navigation.navigate('Contacts'))}
    />
  );
}
