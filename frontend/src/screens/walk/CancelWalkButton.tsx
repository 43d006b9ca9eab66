import type { ReactElement } from 'react';

import { ActionButton } from '../../components/common';
import { useUserServices } from '../../hooks/useServices';

export function CancelWalkButton({ walkId }: { walkId: string }): ReactElement {
  const walkService = useUserServices().walk;
  return (
    <ActionButton
      compact
      variant="text"
      tone="neutral"
      label="Cancel walk"
      onPress={() => walkService.finishWalk(walkId, 'end')}
    />
  );
}
