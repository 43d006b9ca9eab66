import type { ReactElement } from 'react';

import { PanicExitButtons } from './PanicExitButtons';
import { RetryRow } from './RetryRow';
import { InfoRow, OutcomeLayout } from '../../components/common';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSecurityCall } from '../../hooks/useDialer';

/** Shown from "I'm safe" until the server confirms it. */
export function PanicEndingScreen({ entryId }: { entryId: string }): ReactElement {
  const navigation = useAppNavigation();
  const callSecurity = useSecurityCall();
  return (
    <OutcomeLayout
      icon="sync"
      tone="warning"
      title="Telling security you’re safe"
      message="Until they get it, they may still come looking for you."
      summary={
        <>
          <RetryRow entryId={entryId} />
          {callSecurity && (
            <InfoRow
              icon="call"
              title="Call security"
              detail="Tell them yourself"
              onPress={callSecurity}
            />
          )}
        </>
      }
      footer={<PanicExitButtons onDone={navigation.goBack} />}
    />
  );
}
