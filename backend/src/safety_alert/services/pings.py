from datetime import timedelta
from uuid import UUID

from safety_alert.geo import Coordinates
from safety_alert.models.panics import PanicState
from safety_alert.models.pings import PingParentType
from safety_alert.models.shares import ShareState
from safety_alert.models.walks import WalkState
from safety_alert.rate_limits import RateLimit
from safety_alert.repositories import pings
from safety_alert.repositories.ping_ingestion import FixBatch, insert_fixes
from safety_alert.runtime import Transaction
from safety_alert.schemas.pings import PingBatchRequest
from safety_alert.services import panics, shares, walks
from safety_alert.services.device_clock import DeviceClock
from safety_alert.services.fixes import build_fix_batch, store_panic_fixes
from safety_alert.services.walk_arrival import count_arrival_pings

PING_RETENTION = timedelta(days=30)
PING_RATE_LIMIT = RateLimit("ping batches", per_minute=1200)


async def store_pings(
    transaction: Transaction, user_id: UUID, request: PingBatchRequest
) -> PanicState | WalkState | ShareState:
    """Store the batch, and return the resulting state of its parent."""
    clock = DeviceClock(request.sent_at, transaction.now)
    batch = build_fix_batch(user_id, request.pings, clock, request.battery_level)
    if request.parent_type is PingParentType.PANIC:
        return await _store_panic_pings(transaction, request.parent_id, batch)
    transaction.rate_limiter.record_use(PING_RATE_LIMIT, (user_id, request.parent_type))
    if request.parent_type is PingParentType.WALK:
        return await _store_walk_pings(transaction, request.parent_id, batch)
    return await _store_share_pings(transaction, request.parent_id, batch)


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


async def _store_walk_pings(transaction: Transaction, walk_id: UUID, batch: FixBatch) -> WalkState:
    walk = await insert_fixes(transaction.session, PingParentType.WALK, walk_id, batch)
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
    transaction: Transaction, share_id: UUID, batch: FixBatch
) -> ShareState:
    if await insert_fixes(transaction.session, PingParentType.SHARE, share_id, batch) is None:
        return (await shares.get_share(transaction, batch.user_id, share_id)).state
    return ShareState.ACTIVE
