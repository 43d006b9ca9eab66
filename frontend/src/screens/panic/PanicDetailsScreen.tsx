import type { ReactElement } from 'react';

import { PanicDetailsForm } from './PanicDetailsForm';
import { useAutoClose } from '../../hooks/useAutoClose';
import { usePanicStage } from '../../hooks/usePanic';

export function PanicDetailsScreen(): ReactElement | null {
  const stage = usePanicStage();
  useAutoClose(stage.name !== 'open');
  return stage.name === 'open' ? <PanicDetailsForm event={stage.event} /> : null;
}
