import type { ReactElement } from 'react';

import { TipForm } from './TipForm';
import type { ScreenProps } from '../../types/navigation';

export function ReportTipScreen({ route }: ScreenProps<'ReportTip'>): ReactElement {
  const refusedTipId = route.params?.tipId;
  // The key resets the form when navigation changes the parameter of a mounted screen.
  return <TipForm key={refusedTipId} refusedTipId={refusedTipId} />;
}
