import { Fragment, type ReactElement } from 'react';

import { StaleTipsNotice } from './StaleTipsNotice';
import { TipLoadFailure } from './TipLoadFailure';
import {
  ActionButton,
  AppText,
  ScreenLayout,
  SectionLabel,
  SkeletonList,
  StateMessage,
} from '../../components/common';
import { TipCard } from '../../components/tips/TipCard';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useNow';
import { useTipListRefresh, useTips, useTipSyncState } from '../../hooks/useTips';
import { AppHeader } from '../shared/AppHeader';

export function TipListScreen(): ReactElement {
  const navigation = useAppNavigation();
  const tips = useTips();
  const refresh = useTipListRefresh();
  const { lastOutcome } = useTipSyncState();
  const now = useNow(60_000);
  const attentionTips = tips.filter((tip) => tip.attentionReason);
  const sections = [
    { label: 'Needs your attention', items: attentionTips },
    { label: 'Other tips', items: tips.filter((tip) => !tip.attentionReason) },
  ].filter(({ items }) => items.length > 0);

  function renderEmptyState(): ReactElement {
    if (lastOutcome === null) return <SkeletonList label="Loading your tips" />;
    if (refresh.hasFailed) return <TipLoadFailure refresh={refresh} />;
    return (
      <StateMessage
        icon="edit-note"
        title="No tips yet"
        message="Noticed something that isn’t right? Report it, and follow what happens here."
      />
    );
  }

  return (
    <ScreenLayout
      header={<AppHeader title="Your tips" />}
      footer={
        <ActionButton
          icon="add"
          label="New tip"
          variant="tinted"
          onPress={() => navigation.navigate('ReportTip', undefined, { pop: true })}
        />
      }
      refreshing={refresh.isRefreshing}
      onRefresh={refresh.startRefresh}
    >
      {tips.length === 0 ? renderEmptyState() : <StaleTipsNotice refresh={refresh} />}
      {sections.map(({ label, items }) => (
        <Fragment key={label}>
          {attentionTips.length > 0 && <SectionLabel>{label}</SectionLabel>}
          {items.map((tip) => (
            <TipCard
              key={tip.id}
              tip={tip}
              now={now}
              onPress={() => navigation.navigate('TipDetail', { tipId: tip.id })}
            />
          ))}
        </Fragment>
      ))}
      {tips.some((tip) => tip.anonymous) && (
        <AppText variant="detail" tone="secondary" align="center">
          You aren’t notified about anonymous tips. Open one, or pull down, to check for replies.
        </AppText>
      )}
    </ScreenLayout>
  );
}
