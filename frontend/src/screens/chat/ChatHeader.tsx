import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '../../components/common';
import { useIsDispatchOnline, useIsOnline } from '../../hooks/useConnectivity';
import { useSecurityCall } from '../../hooks/useDialer';
import { spacing } from '../../theme';
import { AppHeader } from '../shared/AppHeader';

function formatDispatchStatus(isOnline: boolean, isDispatchOnline: boolean | null): string {
  if (!isOnline) return 'No connection';
  if (isDispatchOnline === null) return 'Connecting…';
  return isDispatchOnline ? 'Online' : 'No dispatcher online';
}

/** The dispatch status, with a prompt to call while nobody can read a message. */
export function ChatHeader(): ReactElement {
  const isOnline = useIsOnline();
  const isDispatchOnline = useIsDispatchOnline();
  const callSecurity = useSecurityCall();
  return (
    <>
      <AppHeader title="Dispatch" subtitle={formatDispatchStatus(isOnline, isDispatchOnline)} />
      {(!isOnline || isDispatchOnline === false) && callSecurity && (
        <ActionButton
          compact
          variant="tinted"
          tone="warning"
          icon="call"
          label="Urgent? Call security"
          onPress={callSecurity}
          style={styles.prompt}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { marginHorizontal: spacing.page, marginTop: spacing.xs },
});
