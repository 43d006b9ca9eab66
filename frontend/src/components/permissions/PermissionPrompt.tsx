import type { ReactElement } from 'react';

import type { PermissionText } from './permissionTexts';
import type { PermissionState } from '../../adapters/permissions';
import { ActionButton, ButtonRow, InfoRow, SurfaceCard } from '../common';

interface PermissionPromptProps {
  text: PermissionText;
  state: PermissionState | undefined;
  isSkipped: boolean;
  onAllow: () => void;
  onSkip: () => void;
}

export function PermissionPrompt({
  text,
  state,
  isSkipped,
  onAllow,
  onSkip,
}: PermissionPromptProps): ReactElement {
  const { icon, title, reason } = text;
  if (state === 'granted') {
    return (
      <SurfaceCard>
        <InfoRow icon="check" tone="success" title={title} detail="Allowed" />
      </SurfaceCard>
    );
  }
  if (isSkipped) {
    return (
      <SurfaceCard>
        <InfoRow
          icon={icon}
          tone="neutral"
          title={title}
          detail="Skipped. You can allow it later in Settings."
        />
      </SurfaceCard>
    );
  }
  const allowLabel = state === 'blocked' ? 'Open settings' : 'Allow';
  return (
    <SurfaceCard>
      <InfoRow icon={icon} title={title} detail={reason} />
      <ButtonRow>
        <ActionButton
          compact
          variant="text"
          tone="neutral"
          label="Skip"
          aria-label={`Skip: ${title}`}
          onPress={onSkip}
        />
        <ActionButton
          compact
          variant="tinted"
          label={allowLabel}
          aria-label={`${allowLabel}: ${title}`}
          onPress={onAllow}
        />
      </ButtonRow>
    </SurfaceCard>
  );
}
