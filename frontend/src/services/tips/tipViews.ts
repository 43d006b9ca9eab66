import type { DeliveryAttempt, QueueEntry } from '../../store/queueStore';
import type {
  AnonymousTipState,
  QueuedAnswer,
  QueuedTip,
  TipRecordState,
} from '../../store/tipStore';
import type { Tip } from '../../types/generated';
import type { AttentionReason, DeliveryStatus, TipReplyView, TipView } from '../../types/tips';

interface TipSources extends TipRecordState, AnonymousTipState {
  tipEntries: QueueEntry<QueuedTip>[];
  answerEntries: QueueEntry<QueuedAnswer>[];
  /** The attempts of both queues, by entry id. */
  attempts: Record<string, DeliveryAttempt>;
}

function describeDelivery(
  { id, refusal }: QueueEntry<unknown>,
  { attempts }: TipSources,
): { status: DeliveryStatus; refusalCode: string | null } {
  if (refusal) return { status: 'refused', refusalCode: refusal.code };
  return { status: attempts[id]?.isSending ? 'sending' : 'queued', refusalCode: null };
}

function buildQueuedTipView(entry: QueueEntry<QueuedTip>, sources: TipSources): TipView {
  const { photoPaths, position, ...fields } = entry.payload;
  return {
    ...fields,
    ...describeDelivery(entry, sources),
    attentionReason: entry.refusal ? 'refusedTip' : null,
    photos: photoPaths.map((path) => ({ origin: 'device', path })),
    hasLocation: position !== null,
    checkedAt: null,
    replies: [],
  };
}

function buildReplyViews(tip: Tip, sources: TipSources): TipReplyView[] {
  const unsentEntries = sources.answerEntries.filter(
    ({ id, payload }) => payload.tipId === tip.id && !tip.replies.some((reply) => reply.id === id),
  );
  return [
    ...tip.replies.map((reply): TipReplyView => ({ ...reply, status: 'sent', refusalCode: null })),
    ...unsentEntries.map((entry): TipReplyView => ({
      id: entry.id,
      senderRole: 'user',
      text: entry.payload.text,
      sentAt: entry.payload.createdAt,
      ...describeDelivery(entry, sources),
    })),
  ];
}

function findAttentionReason(tip: Tip, replies: TipReplyView[]): AttentionReason | null {
  if (replies.some(({ status }) => status === 'refused')) return 'refusedAnswer';
  const isUnanswered = replies.at(-1)?.senderRole === 'dispatcher';
  return isUnanswered && tip.state !== 'closed' ? 'question' : null;
}

function buildDeliveredTipView(tip: Tip, sources: TipSources): TipView {
  const replies = buildReplyViews(tip, sources);
  return {
    id: tip.id,
    status: tip.state,
    refusalCode: null,
    attentionReason: findAttentionReason(tip, replies),
    category: tip.category,
    text: tip.text,
    photos: tip.photoUrls.map((path) => ({ origin: 'server', path })),
    hasLocation: tip.lat !== null,
    anonymous: tip.anonymous,
    createdAt: tip.createdAt,
    checkedAt: sources.checkedAtByTipId[tip.id] ?? null,
    replies,
  };
}

/** Returns the unsent tips and then the delivered ones, each group newest first. */
export function buildTipViews(sources: TipSources): TipView[] {
  const { tipEntries, tipsById } = sources;
  return [
    ...tipEntries
      .filter(({ id }) => !(id in tipsById))
      .map((entry) => buildQueuedTipView(entry, sources))
      .reverse(),
    ...Object.values(tipsById)
      .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt))
      .map((tip) => buildDeliveredTipView(tip, sources)),
  ];
}
