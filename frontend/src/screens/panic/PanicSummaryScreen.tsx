import type { ReactElement } from 'react';

import { PanicExitButtons } from './PanicExitButtons';
import { InfoRow, OutcomeLayout } from '../../components/common';
import { useUserServices } from '../../hooks/useServices';
import type { PanicEvent } from '../../types/generated';
import { formatClockTime } from '../../utils/time';

const CLOSED_BY_DISPATCH = {
  title: 'Security closed your alert',
  message: 'It no longer shares your location. If you’re not safe, alert them again.',
};
const CLOSED_BY_USER = {
  title: 'Glad you’re safe',
  message: 'Your alert has ended, and it no longer shares your location.',
};

export function PanicSummaryScreen({ event }: { event: PanicEvent }): ReactElement {
  const { panic } = useUserServices();
  const { startedAt, acknowledgedAt, resolvedAt, resolvedBy } = event;
  return (
    <OutcomeLayout
      {...(resolvedBy === 'dispatch' ? CLOSED_BY_DISPATCH : CLOSED_BY_USER)}
      summary={
        <>
          <InfoRow
            icon="crisis-alert"
            tone="danger"
            title="Started"
            trailing={formatClockTime(startedAt)}
          />
          {acknowledgedAt !== null && (
            <InfoRow
              icon="support-agent"
              title="Seen by a dispatcher"
              trailing={formatClockTime(acknowledgedAt)}
            />
          )}
          {resolvedAt !== null && (
            <InfoRow
              icon="check"
              tone="success"
              title="Ended"
              trailing={formatClockTime(resolvedAt)}
            />
          )}
        </>
      }
      footer={<PanicExitButtons onDone={() => panic.dismissSummary()} />}
    />
  );
}
