import type { ReactElement } from 'react';

import { OpenPanicScreen } from './OpenPanicScreen';
import { PanicCountdownScreen } from './PanicCountdownScreen';
import { PanicEndingScreen } from './PanicEndingScreen';
import { PanicSummaryScreen } from './PanicSummaryScreen';
import { QueuedPanicScreen } from './QueuedPanicScreen';
import { useAutoClose } from '../../hooks/useAutoClose';
import { usePanicStage } from '../../hooks/usePanic';

/** One route for every stage, so that the screen always matches the stored state. */
export function PanicScreen(): ReactElement | null {
  const stage = usePanicStage();
  useAutoClose(stage.name === 'idle');

  switch (stage.name) {
    case 'countdown':
      return <PanicCountdownScreen deadline={stage.countdown.deadline} />;
    case 'queued':
      return (
        <QueuedPanicScreen
          entryId={stage.operation.triggerId}
          startedAt={stage.operation.startedAt}
        />
      );
    case 'open':
      return <OpenPanicScreen event={stage.event} />;
    case 'ending':
      return <PanicEndingScreen entryId={stage.entryId} />;
    case 'ended':
      return <PanicSummaryScreen event={stage.event} />;
    case 'idle':
      return null;
  }
}
