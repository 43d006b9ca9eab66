import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CancelWalkButton } from './CancelWalkButton';
import { WalkTimeLeft } from './WalkTimeLeft';
import {
  ActionButton,
  ButtonRow,
  InitialsAvatar,
  NoticeBanner,
  PulsingHalo,
  ScreenLayout,
  StatusText,
  useIsCompactWindow,
} from '../../components/common';
import { CHANNEL_ICONS } from '../../components/forms/channelOptions';
import { ComposerFailureNotice } from '../../components/forms/ComposerFailureNotice';
import { useIsOnline } from '../../hooks/useConnectivity';
import type { LinkSender } from '../../hooks/useLinkSender';
import { spacing } from '../../theme';
import type { WalkDetails } from '../../types/walk';
import { buildWalkMessage, formatRecipient } from '../../utils/recipients';
import { AppHeader } from '../shared/AppHeader';

interface WalkWaitingScreenProps extends WalkDetails {
  linkSender: LinkSender;
}

export function WalkWaitingScreen({
  walk,
  friend,
  linkSender,
}: WalkWaitingScreenProps): ReactElement {
  const isOnline = useIsOnline();
  const avatarSize = useIsCompactWindow() ? 56 : 96;
  const message = buildWalkMessage(friend, walk.url);
  return (
    <ScreenLayout
      header={<AppHeader title="Friend Walk" />}
      footer={
        <>
          <ButtonRow>
            <ActionButton
              variant="tinted"
              icon={CHANNEL_ICONS[friend.channel]}
              label="Send again"
              onPress={() => linkSender.composeMessage(message)}
            />
            <ActionButton
              variant="tinted"
              icon="share"
              label="Share link"
              onPress={() => linkSender.shareMessage(message)}
            />
          </ButtonRow>
          <CancelWalkButton walkId={walk.id} />
        </>
      }
    >
      {linkSender.hasFailed && <ComposerFailureNotice />}
      {!isOnline && (
        <NoticeBanner
          tone="warning"
          icon="cloud-off"
          title="No connection."
          message="You’ll see the answer once you’re back online."
        />
      )}
      <View style={styles.status}>
        <PulsingHalo size={avatarSize} tone="primary">
          <InitialsAvatar name={friend.name ?? ''} size={avatarSize} />
        </PulsingHalo>
        <WalkTimeLeft walk={walk} />
        <StatusText
          title="Waiting for your friend"
          message={`Check that your message to ${formatRecipient(friend)} was sent. They can’t see you until you start.`}
        />
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
});
