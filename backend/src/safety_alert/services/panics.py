"""What an employee does with their own panic."""

from collections.abc import Sequence
from uuid import UUID

from safety_alert.errors import InvalidTransitionError
from safety_alert.models.panics import PanicResolver, PanicRow, TriggerSource
from safety_alert.models.walks import WalkRow
from safety_alert.repositories.panics import (
    find_open_panic,
    find_panic,
    find_panics_for_press,
    list_open_panics,
)
from safety_alert.runtime import Transaction
from safety_alert.schemas.panics import (
    PanicCreateRequest,
    PanicDetailsRequest,
    PanicEvent,
    PanicResolveRequest,
)
from safety_alert.schemas.pings import PingRequest
from safety_alert.services.device_clock import MAX_NETWORK_DELAY, DeviceClock
from safety_alert.services.events import publish_event
from safety_alert.services.fixes import build_fix_batch
from safety_alert.services.ownership import require_owner, require_same_creator
from safety_alert.services.panic_states import PanicTopic, mark_resolved
from safety_alert.services.panic_triggers import (
    Trigger,
    add_trigger,
    raise_panic,
    store_cancelled_panic,
)
from safety_alert.services.principals import Principal
from safety_alert.services.walk_states import lock_user_and_walk


async def create_panic(
    transaction: Transaction, employee: Principal, request: PanicCreateRequest
) -> PanicEvent:
    walk = await lock_user_and_walk(transaction, employee.id)
    panic, open_panic = await find_panics_for_press(transaction.session, request.id, employee.id)
    if panic is None:
        panic = await _store_press(transaction, employee, request, open_panic, walk)
    require_same_creator(panic, employee.id, request.id)
    if request.ended_at is not None:
        await _resolve_unless_triggered_later(transaction, employee, panic, request.id, request)
    return PanicEvent.model_validate(panic)


async def resolve_panic(
    transaction: Transaction, employee: Principal, panic_id: UUID, request: PanicResolveRequest
) -> PanicEvent:
    await lock_user_and_walk(transaction, employee.id)
    panic = await _get_own_panic(transaction, employee.id, panic_id)
    await _resolve_unless_triggered_later(transaction, employee, panic, panic_id, request)
    return PanicEvent.model_validate(panic)


async def update_details(
    transaction: Transaction, user_id: UUID, panic_id: UUID, request: PanicDetailsRequest
) -> PanicEvent:
    await lock_user_and_walk(transaction, user_id)
    panic = await _get_own_panic(transaction, user_id, panic_id)
    if panic.resolved_at is not None:
        raise InvalidTransitionError(f"details cannot change in state {panic.state}")
    panic.details = request.model_dump()
    publish_event(transaction, PanicTopic.UPDATED, panic.id, user_id)
    return PanicEvent.model_validate(panic)


async def get_panic(transaction: Transaction, user_id: UUID, panic_id: UUID) -> PanicEvent:
    return PanicEvent.model_validate(await _get_own_panic(transaction, user_id, panic_id))


async def find_current_panics(
    transaction: Transaction, user_ids: Sequence[UUID]
) -> list[PanicEvent | None]:
    rows = await list_open_panics(transaction.session, user_ids)
    panics = {row.user_id: PanicEvent.model_validate(row) for row in rows}
    return [panics.get(user_id) for user_id in user_ids]


async def has_open_panic(transaction: Transaction, user_id: UUID) -> bool:
    return await find_open_panic(transaction.session, user_id) is not None


async def _get_own_panic(transaction: Transaction, user_id: UUID, panic_id: UUID) -> PanicRow:
    return require_owner(await find_panic(transaction.session, panic_id), user_id, "panic")


async def _store_press(
    transaction: Transaction,
    employee: Principal,
    request: PanicCreateRequest,
    open_panic: PanicRow | None,
    walk: WalkRow | None,
) -> PanicRow:
    clock = DeviceClock(request.sent_at, transaction.now)
    trigger = _build_trigger(employee, request, clock)
    if request.ended_at is None:
        return await raise_panic(transaction, trigger, open_panic, walk)
    if open_panic is None:
        ended_at = clock.correct_time(request.ended_at)
        return await store_cancelled_panic(transaction, trigger, ended_at)
    await add_trigger(transaction, open_panic, trigger)
    return open_panic


def _build_trigger(employee: Principal, request: PanicCreateRequest, clock: DeviceClock) -> Trigger:
    position = None
    if (location := request.location) is not None:
        ping = PingRequest(
            id=request.id,
            lat=location.lat,
            lng=location.lng,
            accuracy_m=location.accuracy_m,
            at=location.at or request.started_at or clock.received_at,
        )
        # Not corrected by `sent_at`: on a slow clock, it would outrank later uncorrected pings.
        position = build_fix_batch(employee.id, [ping], DeviceClock(None, clock.received_at))
    return Trigger(
        id=request.id,
        user_id=employee.id,
        actor=employee,
        source=TriggerSource.PRESS,
        at=clock.convert_time(request.started_at),
        started_at=clock.correct_time(request.started_at),
        position=position,
    )


async def _resolve_unless_triggered_later(
    transaction: Transaction,
    employee: Principal,
    panic: PanicRow,
    named_trigger_id: UUID,
    request: PanicResolveRequest,
) -> None:
    """A trigger that the request names precedes the request, whatever the clocks say."""
    ended_at = DeviceClock(request.sent_at, transaction.now).convert_time(request.ended_at)
    known_ids = {named_trigger_id, *(request.known_trigger_ids or [])}
    # `ended_at` is late by the request's time in transit, during which a trigger can arrive.
    cutoff = ended_at if request.known_trigger_ids is None else ended_at - MAX_NETWORK_DELAY
    has_later_trigger = any(
        trigger.at > cutoff for trigger in panic.triggers if trigger.id not in known_ids
    )
    if panic.resolved_at is None and not has_later_trigger:
        await mark_resolved(transaction, employee, panic, PanicResolver.USER, ended_at)
