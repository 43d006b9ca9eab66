import { type ReactElement, useState } from 'react';

import { ActionButton, ConfirmDialog, NoticeBanner } from '../../components/common';
import { useAppServices } from '../../hooks/useServices';
import { useSignOutCheck } from '../../hooks/useSignOutCheck';

export function SignOutSection(): ReactElement {
  const { session } = useAppServices();
  const { blocker, warnings } = useSignOutCheck();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      {blocker !== null && <NoticeBanner tone="warning" icon="lock" message={blocker} />}
      <ActionButton
        variant="outline"
        tone="danger"
        icon="logout"
        label="Sign out"
        disabled={blocker !== null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming && blocker === null}
        tone="danger"
        icon="logout"
        title="Sign out?"
        message="You won’t get alerts or be able to use Panic until you sign in again. Your personal data is removed from this phone."
        confirmLabel="Yes, sign out"
        cancelLabel="Stay signed in"
        onConfirm={() => session.signOut()}
        onCancel={() => setIsConfirming(false)}
      >
        {warnings.map((warning) => (
          <NoticeBanner key={warning} tone="warning" message={warning} />
        ))}
      </ConfirmDialog>
    </>
  );
}
