import type { ReactElement } from 'react';

import { InfoRow } from '../../components/common';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePanicDetails } from '../../hooks/usePanic';
import type { PanicEvent } from '../../types/generated';

export function PanicDetailsRow({ event }: { event: PanicEvent }): ReactElement {
  const navigation = useAppNavigation();
  const { details, isSent } = usePanicDetails(event);
  const { building, floor, room, cannotTalk } = details;
  const summary = [
    building,
    floor && `Floor: ${floor}`,
    room && `Room: ${room}`,
    cannotTalk && 'I can’t talk',
  ]
    .filter(Boolean)
    .join(' · ');
  const deliveryTitle = isSent ? 'Details sent' : 'Details not sent yet';
  return (
    <InfoRow
      icon="edit-location-alt"
      tone={isSent ? 'primary' : 'warning'}
      title={summary ? deliveryTitle : 'Add details'}
      detail={summary || 'Building, floor, room, “I can’t talk”'}
      onPress={() => navigation.navigate('PanicDetails')}
    />
  );
}
