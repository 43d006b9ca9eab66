"""What a dispatcher does with panics. Each response that holds a position is audited."""

from collections.abc import Iterable
from uuid import UUID

from safety_alert.errors import NotFoundError
from safety_alert.models.panics import PanicResolver, PanicRow, PanicState
from safety_alert.repositories import panics, pings
from safety_alert.runtime import Transaction
from safety_alert.schemas.base import PageQuery
from safety_alert.schemas.panics import ConsolePanicEvent, ConsolePanicPage, OpenFilterQuery
from safety_alert.schemas.pings import LocationPingPage
from safety_alert.services.location_audit import record_location_views
from safety_alert.services.panic_messages import send_panic_push
from safety_alert.services.panic_states import mark_acknowledged, mark_resolved
from safety_alert.services.principals import Principal
from safety_alert.services.walk_states import lock_user_and_walk


async def list_panics(
    transaction: Transaction, dispatcher: Principal, query: OpenFilterQuery
) -> ConsolePanicPage:
    page = await panics.list_panics(transaction.session, query)
    await _audit_positions(transaction, dispatcher, page.items)
    return ConsolePanicPage.model_validate(page)


async def get_panic(
    transaction: Transaction, dispatcher: Principal, panic_id: UUID
) -> ConsolePanicEvent:
    return await _disclose_panic(transaction, dispatcher, await _get_panic(transaction, panic_id))


async def list_pings(
    transaction: Transaction, dispatcher: Principal, panic_id: UUID, query: PageQuery
) -> LocationPingPage:
    panic = await _get_panic(transaction, panic_id)
    page = await pings.list_panic_pings(transaction.session, panic.id, query)
    if page.items:
        await record_location_views(transaction, [dispatcher], [panic.id])
    return LocationPingPage.model_validate(page)


async def acknowledge_panic(
    transaction: Transaction, dispatcher: Principal, panic_id: UUID
) -> ConsolePanicEvent:
    panic = await _lock_panic(transaction, panic_id)
    if panic.state is not PanicState.ACKNOWLEDGED:
        mark_acknowledged(transaction, dispatcher, panic)
        send_panic_push(
            transaction, panic, "Security has seen your alert", "A dispatcher acknowledged it."
        )
    return await _disclose_panic(transaction, dispatcher, panic)


async def resolve_panic(
    transaction: Transaction, dispatcher: Principal, panic_id: UUID
) -> ConsolePanicEvent:
    panic = await _lock_panic(transaction, panic_id)
    if panic.resolved_at is None:
        await mark_resolved(transaction, dispatcher, panic, PanicResolver.DISPATCH, transaction.now)
        send_panic_push(
            transaction, panic, "Security closed your alert", "Press Panic if you still need help."
        )
    return await _disclose_panic(transaction, dispatcher, panic)


async def _get_panic(transaction: Transaction, panic_id: UUID) -> PanicRow:
    panic = await panics.find_panic(transaction.session, panic_id)
    if panic is None:
        raise NotFoundError("id: no such panic")
    return panic


async def _lock_panic(transaction: Transaction, panic_id: UUID) -> PanicRow:
    panic = await _get_panic(transaction, panic_id)
    await lock_user_and_walk(transaction, panic.user_id)
    # The panic can have changed while this transaction waited for the lock.
    return await _get_panic(transaction, panic_id)


async def _disclose_panic(
    transaction: Transaction, dispatcher: Principal, panic: PanicRow
) -> ConsolePanicEvent:
    await _audit_positions(transaction, dispatcher, [panic])
    return ConsolePanicEvent.model_validate(panic)


async def _audit_positions(
    transaction: Transaction, dispatcher: Principal, rows: Iterable[PanicRow]
) -> None:
    panic_ids = [panic.id for panic in rows if panic.last_lat is not None]
    await record_location_views(transaction, [dispatcher], panic_ids)
