import { type ReactElement, useRef } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

import { PositionPreview } from './PositionPreview';
import { ShareCard } from './ShareCard';
import { canMeasurePosition } from '../../adapters/location';
import {
  ActionButton,
  ChoiceChips,
  type ChoiceOption,
  NoticeBanner,
  ScreenLayout,
  SectionLabel,
} from '../../components/common';
import { ComposerFailureNotice } from '../../components/forms/ComposerFailureNotice';
import { RecipientFields } from '../../components/forms/RecipientFields';
import { StoppedShareCard } from '../../components/share/StoppedShareCard';
import { useDevicePermissions } from '../../hooks/useDevicePermissions';
import { useLinkSender } from '../../hooks/useLinkSender';
import { useRecipientForm } from '../../hooks/useRecipientForm';
import { useAppServices, useUserServices } from '../../hooks/useServices';
import { useDraftDuration, useShares } from '../../hooks/useShares';
import type { ShareDuration } from '../../types/share';
import { buildShareMessage } from '../../utils/recipients';
import { AppHeader } from '../shared/AppHeader';
import { FriendLocationNotice } from '../shared/FriendLocationNotice';

const DURATION_OPTIONS: ChoiceOption<ShareDuration>[] = [
  { value: 15, label: '15 min' },
  { value: 60, label: '1 hour' },
  { value: 240, label: '4 hours' },
];

export function ShareLocationScreen(): ReactElement {
  const { contactPicker } = useAppServices().adapters;
  const shareService = useUserServices().shares;
  const shares = useShares();
  const durationMinutes = useDraftDuration();
  const hasLocation = canMeasurePosition(useDevicePermissions().locationAvailability);
  const linkSender = useLinkSender();
  const scrollRef = useRef<ScrollView>(null);
  const { form, submitForm, isSubmitting, failureReason } = useRecipientForm(
    shareService.draft,
    async (recipient) => {
      Keyboard.dismiss();
      const { url } = await shareService.startShare(recipient, durationMinutes);
      scrollRef.current?.scrollTo({ y: 0 });
      linkSender.composeMessage(buildShareMessage(recipient, url));
    },
  );

  return (
    <ScreenLayout
      header={<AppHeader title="Share Location" />}
      scrollRef={scrollRef}
      footer={
        <>
          {failureReason !== null && (
            <NoticeBanner tone="danger" title="Link not sent." message={failureReason} />
          )}
          <ActionButton
            icon="send"
            label="Send link"
            disabled={!hasLocation}
            loading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <FriendLocationNotice />
      {linkSender.hasFailed && <ComposerFailureNotice />}
      <PositionPreview hasLocation={hasLocation} />
      {shares.length > 0 && <SectionLabel>Open shares</SectionLabel>}
      {shares.map((share) =>
        share.isStopping ? (
          <StoppedShareCard key={share.id} recipient={share.recipient} />
        ) : (
          <ShareCard key={share.id} share={share} linkSender={linkSender} />
        ),
      )}
      <SectionLabel>{shares.length > 0 ? 'Share with someone else' : 'Share with'}</SectionLabel>
      <RecipientFields form={form} contactPicker={contactPicker} />
      <SectionLabel>For how long?</SectionLabel>
      <ChoiceChips
        label="Duration"
        options={DURATION_OPTIONS}
        value={durationMinutes}
        onChange={(value) => shareService.draft.setState({ durationMinutes: value })}
      />
    </ScreenLayout>
  );
}
