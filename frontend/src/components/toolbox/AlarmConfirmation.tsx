import type { ReactElement } from 'react';

import { ActionButton, ButtonRow, NoticeBanner } from '../common';

interface AlarmConfirmationProps {
  onConfirm: () => void;
  onCancel: () => void;
}

const MESSAGE = 'It’s loud, even in silent mode.';

/** Footer content instead of a dialog, whose backdrop would cover Panic. */
export function AlarmConfirmation({ onConfirm, onCancel }: AlarmConfirmationProps): ReactElement {
  return (
    <>
      <NoticeBanner
        tone="danger"
        icon="volume-up"
        message={MESSAGE}
        announcement={`${MESSAGE} Confirm at the bottom of the screen.`}
      />
      <ButtonRow>
        <ActionButton label="Cancel" variant="tinted" tone="neutral" onPress={onCancel} />
        <ActionButton label="Sound alarm" tone="danger" onPress={onConfirm} />
      </ButtonRow>
    </>
  );
}
