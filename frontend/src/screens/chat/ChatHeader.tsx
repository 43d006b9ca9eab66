import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { NoticeBanner } from '../../components/common';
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
      {(!isOnline || isDispatchOnline === false) && (
        <NoticeBanner
          icon={isOnline ? 'schedule' : 'cloud-off'}
          title={isOnline ? 'No one can reply now.' : 'You’re offline.'}
          message="Call if it’s urgent."
          action={callSecurity && { label: 'Call', icon: 'call', onPress: callSecurity }}
          style={styles.prompt}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { marginHorizontal: spacing.page, marginTop: spacing.xs },
});
