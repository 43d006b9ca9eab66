import type { ReactElement, ReactNode } from 'react';

import { OffSiteNotice } from './OffSiteNotice';
import { ActionButton, ButtonRow, EmergencyLayout, EmergencyTopBar } from '../../components/common';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useUnreadChatCount } from '../../hooks/useChat';
import { useUserServices } from '../../hooks/useServices';
import { PanicAlertBanner } from '../alerts/PanicAlertBanner';
import { CallSecurityButton } from '../shared/CallSecurityButton';

interface ActivePanicLayoutProps {
  stage: 'live' | 'queued';
  status: string;
  head: ReactNode;
  isCallUrgent: boolean;
  children: ReactNode;
}

/** The frame of a queued or open panic. Its three buttons never need scrolling. */
export function ActivePanicLayout({
  stage,
  status,
  head,
  isCallUrgent,
  children,
}: ActivePanicLayoutProps): ReactElement {
  const navigation = useAppNavigation();
  const { panic } = useUserServices();
  const unreadCount = useUnreadChatCount();

  const footer = (
    <>
      <CallSecurityButton label={isCallUrgent ? 'Call security now' : 'Call security'} />
      <ButtonRow>
        <ActionButton
          variant={unreadCount > 0 ? 'filled' : 'outline'}
          icon="chat"
          label={unreadCount > 0 ? `Chat · ${unreadCount} new` : 'Open chat'}
          onPress={() => navigation.navigate('Chat')}
        />
        <ActionButton
          tone="success"
          icon="check-circle"
          label="I’m safe"
          onPress={() => panic.markSafe()}
        />
      </ButtonRow>
    </>
  );

  return (
    <EmergencyLayout
      stage={stage}
      topBar={<EmergencyTopBar status={status} onBack={navigation.goBack} />}
      head={head}
      footer={footer}
    >
      <OffSiteNotice />
      <PanicAlertBanner />
      {children}
    </EmergencyLayout>
  );
}
