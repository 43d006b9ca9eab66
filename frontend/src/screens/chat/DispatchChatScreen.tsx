import type { ReactElement } from 'react';

import { ChatComposer } from './ChatComposer';
import { ChatHeader } from './ChatHeader';
import { ChatMessages } from './ChatMessages';
import { TypingNotice } from '../../components/chat/TypingNotice';
import { ScreenLayout } from '../../components/common';
import { useIsDispatcherTyping, useReadReceipts } from '../../hooks/useChat';

export function DispatchChatScreen(): ReactElement {
  const isDispatcherTyping = useIsDispatcherTyping();
  useReadReceipts();
  return (
    <ScreenLayout scrollable={false} header={<ChatHeader />} footer={<ChatComposer />}>
      <ChatMessages />
      {isDispatcherTyping && <TypingNotice />}
    </ScreenLayout>
  );
}
