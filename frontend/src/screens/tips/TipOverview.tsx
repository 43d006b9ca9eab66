import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TipPhotoTile } from './TipPhotoTile';
import {
  Announcement,
  AppText,
  IconButton,
  InfoRow,
  NoticeBanner,
  SurfaceCard,
} from '../../components/common';
import { TipFact } from '../../components/tips/TipFact';
import { TipHeading } from '../../components/tips/TipHeading';
import { describeRefusal, STATUS_TEXTS } from '../../components/tips/tipTexts';
import { useNow } from '../../hooks/useNow';
import type { TipRefresh } from '../../hooks/useTips';
import { spacing } from '../../theme';
import type { TipView } from '../../types/tips';
import { formatAge } from '../../utils/time';

/** What the user reported, and how far the tip has come. */
export function TipOverview({ tip, refresh }: { tip: TipView; refresh: TipRefresh }): ReactElement {
  const now = useNow(60_000);
  const status = STATUS_TEXTS[tip.status];
  return (
    <>
      {tip.refusalCode && (
        <NoticeBanner
          tone="danger"
          title={status.detail}
          message={`${describeRefusal(tip.refusalCode)} Edit the tip and submit it again.`}
        />
      )}
      <SurfaceCard style={styles.report}>
        <Announcement message={status.label} />
        <TipHeading tip={tip} now={now} />
        <AppText selectable>{tip.text}</AppText>
        {tip.photos.length > 0 && (
          <View style={styles.photos}>
            {tip.photos.map((photo, index) => (
              <TipPhotoTile
                key={photo.path}
                tipId={tip.id}
                photo={photo}
                label={`Photo ${index + 1}`}
              />
            ))}
          </View>
        )}
        <View style={styles.facts}>
          <TipFact
            icon={tip.anonymous ? 'visibility-off' : 'person'}
            label={tip.anonymous ? 'Anonymous: your name isn’t stored' : 'With your name'}
          />
          <TipFact
            icon={tip.hasLocation ? 'place' : 'location-off'}
            label={tip.hasLocation ? 'Location attached' : 'No location attached'}
          />
        </View>
      </SurfaceCard>
      {tip.status !== 'refused' && (
        <SurfaceCard>
          <InfoRow icon={status.icon} tone={status.tone} title="Status" detail={status.detail} />
          {tip.checkedAt !== null && (
            <InfoRow
              icon="notifications-off"
              tone="neutral"
              title={`Checked ${formatAge(tip.checkedAt, now)}`}
              detail="You aren’t notified about anonymous tips."
              trailing={
                <IconButton
                  icon="refresh"
                  label="Check for replies"
                  tone="primary"
                  disabled={refresh.isRefreshing}
                  onPress={refresh.startRefresh}
                />
              }
            />
          )}
        </SurfaceCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  report: { gap: spacing.md },
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  facts: { gap: spacing.xs },
});
