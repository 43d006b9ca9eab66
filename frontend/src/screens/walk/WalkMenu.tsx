import { type ReactElement, useState } from 'react';

import { ActionSheet, IconButton, type SheetAction } from '../../components/common';
import { CHANNEL_ICONS } from '../../components/forms/channelOptions';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { LinkSender } from '../../hooks/useLinkSender';
import { useUserServices } from '../../hooks/useServices';
import type { WalkDetails } from '../../types/walk';
import { buildWalkMessage, formatRecipient } from '../../utils/recipients';

interface WalkMenuProps extends WalkDetails {
  linkSender: LinkSender;
}

export function WalkMenu({ walk, friend, linkSender }: WalkMenuProps): ReactElement {
  const walkService = useUserServices().walk;
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const message = buildWalkMessage(friend, walk.url);
  const actions: SheetAction[] = [
    {
      label: 'Back to Home',
      detail: 'Your walk carries on',
      icon: 'home',
      onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
    },
    {
      label: 'Send again',
      detail: formatRecipient(friend),
      icon: CHANNEL_ICONS[friend.channel],
      onPress: () => linkSender.composeMessage(message),
    },
    {
      label: 'Share link',
      detail: 'Anyone with it can watch',
      icon: 'share',
      onPress: () => linkSender.shareMessage(message),
    },
    {
      label: 'End walk',
      detail: 'Stop sharing without arriving',
      icon: 'stop',
      tone: 'danger',
      onPress: () => walkService.finishWalk(walk.id, 'end'),
    },
  ];
  return (
    <>
      <IconButton icon="more-vert" label="Walk options" onPress={() => setIsOpen(true)} />
      <ActionSheet
        visible={isOpen}
        title="Your walk"
        cancelLabel="Close"
        actions={actions}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
}
