import type { ReactElement } from 'react';

import { ShareStatusRow } from './ShareStatusRow';
import { ActionButton, ButtonRow, IconButton, SurfaceCard } from '../../components/common';
import type { LinkSender } from '../../hooks/useLinkSender';
import { useUserServices } from '../../hooks/useServices';
import type { ListedShare } from '../../types/share';
import { buildShareMessage, formatRecipient } from '../../utils/recipients';

interface ShareCardProps {
  share: ListedShare;
  linkSender: LinkSender;
}

export function ShareCard({ share, linkSender }: ShareCardProps): ReactElement {
  const shareService = useUserServices().shares;
  const recipientLabel = formatRecipient(share.recipient);
  const message = buildShareMessage(share.recipient, share.url);
  return (
    <SurfaceCard>
      <ShareStatusRow
        share={share}
        trailing={
          <IconButton
            icon="share"
            tone="primary"
            label={`Share link: ${recipientLabel}`}
            onPress={() => linkSender.shareMessage(message)}
          />
        }
      />
      <ButtonRow>
        <ActionButton
          compact
          variant="tinted"
          label="Send again"
          aria-label={`Send again to ${recipientLabel}`}
          onPress={() => linkSender.composeMessage(message)}
        />
        <ActionButton
          compact
          variant="tinted"
          tone="danger"
          label="Stop"
          aria-label={`Stop sharing with ${recipientLabel}`}
          onPress={() => shareService.stopShare(share.id)}
        />
      </ButtonRow>
    </SurfaceCard>
  );
}
