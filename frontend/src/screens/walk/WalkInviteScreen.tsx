import type { ReactElement } from 'react';

import {
  ActionButton,
  AppText,
  NoticeBanner,
  ScreenLayout,
  SectionLabel,
} from '../../components/common';
import { RecipientFields } from '../../components/forms/RecipientFields';
import { WalkSteps } from '../../components/walk/WalkSteps';
import type { LinkSender } from '../../hooks/useLinkSender';
import { useRecipientForm } from '../../hooks/useRecipientForm';
import { useAppServices, useUserServices } from '../../hooks/useServices';
import { buildWalkMessage } from '../../utils/recipients';
import { AppHeader } from '../shared/AppHeader';
import { FriendLocationNotice } from '../shared/FriendLocationNotice';

export function WalkInviteScreen({ linkSender }: { linkSender: LinkSender }): ReactElement {
  const { contactPicker } = useAppServices().adapters;
  const walkService = useUserServices().walk;
  const { form, submitForm, isSubmitting, failureReason } = useRecipientForm(
    walkService.draft,
    async (friend) => {
      const { endedAt, url } = await walkService.inviteFriend(friend);
      if (endedAt === null) linkSender.composeMessage(buildWalkMessage(friend, url));
    },
  );

  return (
    <ScreenLayout
      header={<AppHeader title="Friend Walk" />}
      footer={
        <>
          {failureReason !== null && (
            <NoticeBanner tone="danger" title="Invitation not sent." message={failureReason} />
          )}
          <ActionButton
            icon="send"
            label="Send invitation"
            loading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <AppText tone="secondary">
        Walking alone? Invite a friend to watch until you get there.
      </AppText>
      <RecipientFields form={form} contactPicker={contactPicker} />
      <FriendLocationNotice />
      <SectionLabel>How it works</SectionLabel>
      <WalkSteps />
    </ScreenLayout>
  );
}
