import type { ReactElement } from 'react';

import { ActionButton } from '../../components/common';
import { usePanicPress } from '../../hooks/usePanic';

export function PanicExitButtons({ onDone }: { onDone: () => void }): ReactElement {
  return (
    <>
      <ActionButton
        variant="outline"
        tone="danger"
        icon="crisis-alert"
        label="I still need help"
        onPress={usePanicPress()}
      />
      <ActionButton label="Done" onPress={onDone} />
    </>
  );
}
