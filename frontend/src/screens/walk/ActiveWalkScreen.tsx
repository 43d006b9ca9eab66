import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActiveWalkMap } from './ActiveWalkMap';
import { RemainingDistance } from './RemainingDistance';
import { WalkMenu } from './WalkMenu';
import { WalkStatus } from './WalkStatus';
import { ActionButton, AppText, ButtonRow, NoticeBanner } from '../../components/common';
import { ComposerFailureNotice } from '../../components/forms/ComposerFailureNotice';
import { WalkMapLayout } from '../../components/walk/WalkMapLayout';
import { useLinkSender } from '../../hooks/useLinkSender';
import { usePanicPress } from '../../hooks/usePanic';
import { useUserServices } from '../../hooks/useServices';
import { spacing } from '../../theme';
import type { WalkDetails } from '../../types/walk';
import { FriendLocationNotice } from '../shared/FriendLocationNotice';

export function ActiveWalkScreen({ walk, friend }: WalkDetails): ReactElement {
  const walkService = useUserServices().walk;
  const pressPanic = usePanicPress();
  const linkSender = useLinkSender();
  const { destLat: lat, destLng: lng } = walk;
  const destination = useMemo(
    () => (lat === null || lng === null ? null : { lat, lng }),
    [lat, lng],
  );
  const isAlerted = walk.state === 'alerted';

  return (
    <WalkMapLayout
      renderMap={(edgePadding) => (
        <ActiveWalkMap destination={destination} edgePadding={edgePadding} />
      )}
      status={
        <>
          <WalkStatus
            walk={walk}
            friend={friend}
            trailing={<WalkMenu walk={walk} friend={friend} linkSender={linkSender} />}
          />
          {isAlerted && (
            <NoticeBanner
              tone="danger"
              icon="crisis-alert"
              message="Your friend has alerted security."
            />
          )}
          <FriendLocationNotice />
          {linkSender.hasFailed && <ComposerFailureNotice />}
        </>
      }
    >
      <View style={styles.summary}>
        <View style={styles.destination}>
          <AppText variant="detail" tone="secondary">
            Walking to
          </AppText>
          <AppText variant="header" numberOfLines={2}>
            {walk.destLabel}
          </AppText>
        </View>
        {destination && <RemainingDistance destination={destination} />}
      </View>
      <ButtonRow>
        <ActionButton tone="danger" icon="crisis-alert" label="Panic" onPress={pressPanic} />
        {!isAlerted && (
          <ActionButton
            tone="success"
            icon="check-circle"
            label="Arrived"
            onPress={() => walkService.finishWalk(walk.id, 'arrive')}
          />
        )}
      </ButtonRow>
    </WalkMapLayout>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  destination: { flex: 1 },
});
