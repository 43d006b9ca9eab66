import type { ReactElement } from 'react';

import { InfoRow, SurfaceCard } from '../common';

/** Explains Friend Walk on the invitation form. */
export function WalkSteps(): ReactElement {
  return (
    <SurfaceCard>
      <InfoRow icon="link" title="You send a link" detail="Your friend needs no app or account" />
      <InfoRow
        icon="visibility"
        tone="success"
        title="They follow you live"
        detail="Only from when you start until you arrive"
      />
      <InfoRow
        icon="crisis-alert"
        tone="danger"
        title="They can alert security"
        detail="If you stop or something looks wrong"
      />
    </SurfaceCard>
  );
}
