import type { QueueEntry } from '../../store/queueStore';
import type { FinishOperation, StoredWalkState } from '../../store/walkStore';
import type { FriendWalk, WalkState } from '../../types/generated';
import type { WalkOutcome, WalkStage } from '../../types/walk';

/** A walk's rank never decreases. */
const STATE_RANKS: Record<WalkState, number> = {
  invited: 0,
  accepted: 1,
  active: 2,
  alerted: 3,
  declined: 4,
  expired: 4,
  arrived: 4,
  ended: 4,
};

export function isOutdatedWalk(walk: FriendWalk, knownWalk: FriendWalk): boolean {
  return walk.id === knownWalk.id
    ? STATE_RANKS[walk.state] < STATE_RANKS[knownWalk.state]
    : Date.parse(walk.invitedAt) < Date.parse(knownWalk.invitedAt);
}

export function deriveWalkStage(
  { walk, invitation, isOverdue, isSummaryDismissed }: StoredWalkState,
  entries: QueueEntry<FinishOperation>[],
): WalkStage {
  if (!walk) return { name: 'idle' };
  const name = invitation?.id === walk.id ? invitation.friend.name : null;
  const details = { walk, friend: { channel: walk.channel, address: walk.friendContact, name } };
  if (walk.endedAt !== null || isOverdue) {
    if (isSummaryDismissed) return { name: 'idle' };
    return { name: 'closed', outcome: deriveOutcome(walk), ...details };
  }
  const finish = entries.find(({ id }) => id === walk.id)?.payload.finish;
  if (finish) return { name: 'finishing', finish, ...details };
  if (walk.state === 'invited') return { name: 'waiting', ...details };
  return { name: walk.state === 'accepted' ? 'destination' : 'active', ...details };
}

/** An open state means that the deadline passed before the server could be asked. */
function deriveOutcome({ state, startedAt, endedAt, expiresAt }: FriendWalk): WalkOutcome {
  switch (state) {
    case 'invited':
    case 'accepted':
      return 'expired';
    case 'active':
    case 'alerted':
      return 'timedOut';
    case 'ended':
      if (startedAt === null) return 'cancelled';
      return endedAt === expiresAt ? 'timedOut' : 'ended';
    default:
      return state;
  }
}
