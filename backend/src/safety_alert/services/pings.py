from collections.abc import Sequence
from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

from safety_alert.geo import Coordinates
from safety_alert.models.panics import PanicState
from safety_alert.models.pings import PingParentType
from safety_alert.models.shares import ShareState
from safety_alert.models.walks import WalkState
from safety_alert.rate_limits import RateLimit
from safety_alert.repositories import pings
from safety_alert.repositories.ping_ingestion import FixBatch, UpdatedParent, insert_fixes
from safety_alert.runtime import Runtime, Transaction
from safety_alert.schemas.pings import PingBatchRequest
from safety_alert.services import panics, shares, walks
from safety_alert.services.device_clock import DeviceClock
from safety_alert.services.fixes import build_fix_batch, store_panic_fixes
from safety_alert.services.walk_arrival import count_arrival_pings

PING_RETENTION = timedelta(days=30)
PING_RATE_LIMIT = RateLimit("ping batches", per_minute=1200)


class _Submission(NamedTuple):
    parent_id: UUID
    batch: FixBatch


async def store_pings(
    runtime: Runtime, user_id: UUID, request: PingBatchRequest
) -> PanicState | WalkState | ShareState:
    """Store the batch, and return the resulting state of its parent."""
    clock = DeviceClock(request.sent_at, runtime.clock.get_time())
    batch = build_fix_batch(user_id, request.pings, clock, request.battery_level)
    if request.parent_type is PingParentType.PANIC:
        # Its own transaction, so that a panic never waits for a lock on another user's record.
        async with runtime.begin_transaction() as transaction:
            return await _store_panic_pings(transaction, request.parent_id, batch)
    runtime.rate_limiter.record_use(PING_RATE_LIMIT, (user_id, request.parent_type))
    submission = _Submission(request.parent_id, batch)
    if request.parent_type is PingParentType.WALK:
        return await runtime.write_in_batch(_store_walk_pings, submission)
    return await runtime.write_in_batch(_store_share_pings, submission)


async def delete_expired_positions(transaction: Transaction) -> None:
    cutoff = transaction.now - PING_RETENTION
    await pings.delete_pings_received_before(transaction.session, cutoff)
    await pings.clear_positions_received_before(transaction.session, cutoff)


async def _store_panic_pings(
    transaction: Transaction, panic_id: UUID, batch: FixBatch
) -> PanicState:
    state = await store_panic_fixes(transaction, panic_id, batch)
    if state is not None:
        return state
    panic = await panics.get_panic(transaction, batch.user_id, panic_id)
    # Pings that were buffered before a press joined an open panic carry the id of that press.
    if panic.id != panic_id:
        await store_panic_fixes(transaction, panic.id, batch)
    return panic.state


async def _store_walk_pings(
    transaction: Transaction, submissions: Sequence[_Submission]
) -> list[WalkState]:
    rows = await _insert_submissions(transaction, PingParentType.WALK, submissions)
    return [
        await _advance_walk(transaction, walk_id, batch, rows.get(walk_id))
        for walk_id, batch in submissions
    ]


async def _advance_walk(
    transaction: Transaction, walk_id: UUID, batch: FixBatch, walk: UpdatedParent | None
) -> WalkState:
    if walk is None:
        return (await walks.get_walk(transaction, batch.user_id, walk_id)).state
    if walk.state is WalkState.ALERTED:
        await store_panic_fixes(transaction, walk.panic_id, batch)
        return WalkState.ALERTED

    inserted_times = set(walk.inserted_times)
    new_fixes = [
        fix
        for fix in batch.fixes
        if fix.at in inserted_times
        and (walk.previous_located_at is None or fix.located_at >= walk.previous_located_at)
    ]
    destination = Coordinates(walk.dest_lat, walk.dest_lng)
    ping_count = count_arrival_pings(walk.arrival_ping_count, new_fixes, destination)
    if ping_count == walk.arrival_ping_count:
        return WalkState.ACTIVE
    return await walks.record_arrival_progress(transaction, batch.user_id, walk_id, ping_count)


async def _store_share_pings(
    transaction: Transaction, submissions: Sequence[_Submission]
) -> list[ShareState]:
    active_shares = await _insert_submissions(transaction, PingParentType.SHARE, submissions)
    return [
        ShareState.ACTIVE
        if share_id in active_shares
        else (await shares.get_share(transaction, batch.user_id, share_id)).state
        for share_id, batch in submissions
    ]


async def _insert_submissions(
    transaction: Transaction, parent_type: PingParentType, submissions: Sequence[_Submission]
) -> dict[UUID, UpdatedParent]:
    batches = dict(submissions)
    if len(batches) < len(submissions):
        # The batcher then repeats each submission alone.
        raise ValueError("submissions: one statement cannot update a parent twice")
    return await insert_fixes(transaction.session, parent_type, batches)
