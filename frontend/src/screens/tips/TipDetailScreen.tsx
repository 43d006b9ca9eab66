import { type ReactElement, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { RefusedTipActions } from './RefusedTipActions';
import { StaleTipsNotice } from './StaleTipsNotice';
import { TipAnswerForm } from './TipAnswerForm';
import { TipLoadFailure } from './TipLoadFailure';
import { TipOverview } from './TipOverview';
import { TipReplyList } from './TipReplyList';
import { ScreenLayout, SkeletonList, StateMessage } from '../../components/common';
import { useTipRefresh, useTips, useTipSyncState } from '../../hooks/useTips';
import type { ScreenProps } from '../../types/navigation';
import { AppHeader } from '../shared/AppHeader';

export function TipDetailScreen({ navigation, route }: ScreenProps<'TipDetail'>): ReactElement {
  const { tipId } = route.params;
  const tip = useTips().find(({ id }) => id === tipId);
  const refresh = useTipRefresh(tipId);
  const { isSyncing } = useTipSyncState();
  const scrollRef = useRef<ScrollView>(null);
  const lastShownReplyId = useRef<string>(undefined);

  function scrollToNewReply(): void {
    const lastReplyId = tip?.replies.at(-1)?.id;
    if (lastReplyId !== lastShownReplyId.current) scrollRef.current?.scrollToEnd();
    lastShownReplyId.current = lastReplyId;
  }

  function renderFooter(): ReactElement | null {
    if (tip?.status === 'refused') return <RefusedTipActions tipId={tipId} />;
    const canAnswer = tip && tip.replies.length > 0 && tip.status !== 'closed';
    return canAnswer ? <TipAnswerForm key={tipId} tip={tip} /> : null;
  }

  function renderBody(): ReactElement {
    if (tip) {
      return (
        <>
          {tip.status !== 'refused' && <StaleTipsNotice refresh={refresh} />}
          <TipOverview tip={tip} refresh={refresh} />
          <TipReplyList replies={tip.replies} onLayout={scrollToNewReply} />
        </>
      );
    }
    if (isSyncing) return <SkeletonList rowCount={2} label="Loading your tip" />;
    if (refresh.hasFailed) return <TipLoadFailure refresh={refresh} />;
    return (
      <StateMessage
        icon="search-off"
        title="This tip isn’t here"
        message="It was deleted, or it belongs to another account."
        action={{ label: 'See your tips', onPress: () => navigation.popTo('Tips') }}
      />
    );
  }

  return (
    <ScreenLayout
      scrollRef={scrollRef}
      header={<AppHeader title="Your tip" />}
      footer={renderFooter()}
      refreshing={refresh.isRefreshing}
      onRefresh={refresh.startRefresh}
    >
      {renderBody()}
    </ScreenLayout>
  );
}
