import { type ReactElement, useState } from 'react';

import { ActionButton, ButtonRow, ConfirmDialog } from '../../components/common';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useUserServices } from '../../hooks/useServices';

export function RefusedTipActions({ tipId }: { tipId: string }): ReactElement {
  const navigation = useAppNavigation();
  const { tips } = useUserServices();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteTip(): void {
    setIsConfirming(false);
    navigation.goBack();
    void tips.discardTip(tipId);
  }

  return (
    <>
      <ButtonRow>
        <ActionButton
          label="Delete"
          variant="outline"
          tone="danger"
          onPress={() => setIsConfirming(true)}
        />
        <ActionButton
          label="Edit tip"
          icon="edit"
          onPress={() => navigation.push('ReportTip', { tipId })}
        />
      </ButtonRow>
      <ConfirmDialog
        visible={isConfirming}
        icon="delete"
        tone="danger"
        title="Delete this tip?"
        message="Security hasn’t received it, and you won’t be able to get it back."
        confirmLabel="Yes, delete it"
        onConfirm={deleteTip}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
