import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useUserServices } from './useServices';
import { buildInitialDraft } from '../services/tips/TipDrafts';
import { buildTipViews } from '../services/tips/tipViews';
import { NEW_TIP_DRAFT_KEY, type TipSyncState } from '../store/tipStore';
import type { TipDraft, TipView } from '../types/tips';

export interface TipRefresh {
  /** Whether a refresh that the user asked for is running. */
  isRefreshing: boolean;
  hasFailed: boolean;
  startRefresh: () => void;
}

export function useTips(): TipView[] {
  const { records, tokens, outbox } = useUserServices().tips;
  return buildTipViews({
    ...useStore(records.store),
    ...useStore(tokens.store),
    tipEntries: useStore(outbox.tipQueue.store).entries,
    answerEntries: useStore(outbox.answerQueue.store).entries,
    attempts: { ...useStore(outbox.tipQueue.attempts), ...useStore(outbox.answerQueue.attempts) },
  });
}

/** Counts the tips that were refused, have a refused answer or have an unanswered question. */
export function useTipAttentionCount(): number {
  return useTips().filter(({ attentionReason }) => attentionReason !== null).length;
}

/** Returns the draft that edits a refused tip or, without `refusedTipId`, the draft of a new tip. */
export function useTipDraft(refusedTipId?: string): { draftKey: string; draft: TipDraft } {
  const { drafts, outbox } = useUserServices().tips;
  const draftKey = refusedTipId ?? NEW_TIP_DRAFT_KEY;
  const storedDraft = useStore(drafts.store, ({ draftsByKey }) => draftsByKey[draftKey]);
  const entry = useStore(outbox.tipQueue.store).entries.find(({ id }) => id === refusedTipId);
  return { draftKey, draft: storedDraft ?? buildInitialDraft(entry) };
}

export function useTipSyncState(): TipSyncState {
  return useStore(useUserServices().tips.syncStore);
}

export function useTipListRefresh(): TipRefresh {
  const { tips } = useUserServices();
  const { lastOutcome } = useTipSyncState();
  const refresh = useMutation({ mutationFn: () => tips.refreshAllTips() });
  return {
    isRefreshing: refresh.isPending,
    hasFailed: refresh.isError || lastOutcome === 'failed',
    startRefresh: () => refresh.mutate(),
  };
}

/** Also refreshes the tip on mount, without a spinner. */
export function useTipRefresh(tipId: string): TipRefresh {
  const { tips } = useUserServices();
  const { lastOutcome } = useTipSyncState();
  const checkedAt = useStore(tips.tokens.store).checkedAtByTipId[tipId];
  const { mutate, isPending, isError, submittedAt, variables } = useMutation({
    mutationFn: (_trigger: 'mount' | 'user') => tips.refreshTip(tipId),
  });
  useEffect(() => mutate('mount'), [mutate, tipId]);
  return {
    isRefreshing: isPending && variables === 'user',
    hasFailed: checkedAt ? isError && checkedAt <= submittedAt : lastOutcome === 'failed',
    startRefresh: () => mutate('user'),
  };
}
