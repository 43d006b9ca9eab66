import { useMutation } from '@tanstack/react-query';

import { useAppNavigation } from './useAppNavigation';
import { useAppServices } from './useServices';
import type { LinkMessage } from '../types/recipient';

export interface LinkSender {
  /** Opens the SMS or mail composer. The app cannot know whether the message is then sent. */
  composeMessage: (message: LinkMessage) => void;
  shareMessage: (message: LinkMessage) => void;
  /** Whether the device had no app for the latest message. */
  hasFailed: boolean;
}

export function useLinkSender(): LinkSender {
  const { links } = useAppServices().adapters;
  const navigation = useAppNavigation();
  const { mutate, isError } = useMutation({
    mutationFn: (openApp: () => Promise<void>) => openApp(),
  });

  return {
    composeMessage({ recipient: { channel, address }, subject, body }) {
      // After a slow response, the composer must not cover a panic that started meanwhile.
      if (!navigation.isFocused()) return;
      if (channel === 'sms') mutate(() => links.openSmsComposer(address, body));
      else mutate(() => links.openMailComposer(address, subject, body));
    },
    shareMessage: ({ body }) => mutate(() => links.openShareSheet(body)),
    hasFailed: isError,
  };
}
