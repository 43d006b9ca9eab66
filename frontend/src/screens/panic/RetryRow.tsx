import type { ReactElement } from 'react';

import { InfoRow } from '../../components/common';
import { useNow } from '../../hooks/useNow';
import { usePanicAttempt } from '../../hooks/usePanic';

export function RetryRow({ entryId }: { entryId: string }): ReactElement {
  const attempt = usePanicAttempt(entryId);
  const now = useNow(500);
  const remainingSeconds =
    attempt?.retryAt && !attempt.isSending ? Math.round((attempt.retryAt - now) / 1000) : 0;
  return (
    <InfoRow
      icon="sync"
      tone="warning"
      title={remainingSeconds > 0 ? `Trying again in ${remainingSeconds} s` : 'Trying now'}
      detail="Keep the app open if you can"
    />
  );
}
