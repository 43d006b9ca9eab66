"""The Safety Timer, which raises a panic unless its user cancels it in time."""

from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from safety_alert.errors import ConflictError, InvalidInputError, InvalidTransitionError
from safety_alert.models.panics import TriggerSource
from safety_alert.models.timers import TimerRow, TimerState
from safety_alert.repositories import timers
from safety_alert.repositories.panics import find_open_panic
from safety_alert.repositories.users import lock_user
from safety_alert.runtime import Transaction
from safety_alert.schemas.accounts import UserSummary
from safety_alert.schemas.panics import OpenFilterQuery
from safety_alert.schemas.timers import (
    MAX_TIMER_MINUTES,
    ConsoleSafetyTimer,
    ConsoleTimerPage,
    SafetyTimer,
    TimerCreateRequest,
    TimerExtendRequest,
)
from safety_alert.services.audit import SystemActor
from safety_alert.services.events import publish_event
from safety_alert.services.ownership import require_owner, require_same_creator
from safety_alert.services.panic_triggers import Trigger, raise_panic
from safety_alert.services.walk_states import lock_user_and_walk


class TimerTopic(StrEnum):
    UPDATED = "timer.updated"


async def start_timer(
    transaction: Transaction, user_id: UUID, request: TimerCreateRequest
) -> SafetyTimer:
    await lock_user(transaction.session, user_id)
    if (timer := await timers.find_timer(transaction.session, request.id)) is not None:
        return build_timer(require_same_creator(timer, user_id, request.id), transaction.now)
    if (open_timer := await timers.find_open_timer(transaction.session, user_id)) is not None:
        if not _is_overdue(open_timer, transaction.now):
            raise ConflictError(f"timer {open_timer.id} is running", code="timer_already_running")
        await _expire_timer(transaction, open_timer)
    timer = TimerRow(
        id=request.id,
        user_id=user_id,
        state=TimerState.RUNNING,
        note=request.note,
        started_at=transaction.now,
        expires_at=transaction.now + timedelta(minutes=request.duration_minutes),
    )
    transaction.session.add(timer)
    publish_event(transaction, TimerTopic.UPDATED, timer.id, user_id)
    return build_timer(timer, transaction.now)


async def extend_timer(
    transaction: Transaction, user_id: UUID, timer_id: UUID, request: TimerExtendRequest
) -> SafetyTimer:
    await lock_user(transaction.session, user_id)
    timer = await _get_own_timer(transaction, user_id, timer_id)
    if request.id == timer.id:
        raise InvalidInputError("id: must be new for each extension, not the id of the timer")
    if request.id not in timer.extension_ids:
        _require_running(timer, transaction.now)
        expires_at = timer.expires_at + timedelta(minutes=request.duration_minutes)
        if expires_at - transaction.now > timedelta(minutes=MAX_TIMER_MINUTES):
            raise InvalidInputError(
                f"durationMinutes: the remaining time must not exceed {MAX_TIMER_MINUTES} minutes"
            )
        timer.expires_at = expires_at
        timer.extension_ids = [*timer.extension_ids, request.id]
        publish_event(transaction, TimerTopic.UPDATED, timer.id, user_id)
    return build_timer(timer, transaction.now)


async def cancel_timer(transaction: Transaction, user_id: UUID, timer_id: UUID) -> SafetyTimer:
    await lock_user(transaction.session, user_id)
    timer = await _get_own_timer(transaction, user_id, timer_id)
    if timer.state is not TimerState.CANCELLED:
        _require_running(timer, transaction.now)
        timer.state = TimerState.CANCELLED
        timer.ended_at = transaction.now
        publish_event(transaction, TimerTopic.UPDATED, timer.id, user_id)
    return build_timer(timer, transaction.now)


async def get_timer(transaction: Transaction, user_id: UUID, timer_id: UUID) -> SafetyTimer:
    return build_timer(await _get_own_timer(transaction, user_id, timer_id), transaction.now)


async def find_current_timer(transaction: Transaction, user_id: UUID) -> SafetyTimer | None:
    timer = await timers.find_open_timer(transaction.session, user_id)
    if timer is None or _is_overdue(timer, transaction.now):
        return None
    return build_timer(timer, transaction.now)


async def list_console_timers(transaction: Transaction, query: OpenFilterQuery) -> ConsoleTimerPage:
    page = await timers.list_timers(transaction.session, query)
    items = [build_console_timer(timer, transaction.now) for timer in page.items]
    return ConsoleTimerPage(items=items, next_cursor=page.next_cursor)


async def expire_overdue_timers(transaction: Transaction) -> None:
    for timer in await timers.claim_overdue_timers(transaction.session, transaction.now):
        await _expire_timer(transaction, timer)


def build_timer(timer: TimerRow, now: datetime) -> SafetyTimer:
    """Return the timer's state at `now`, also when the expiry job has not run yet."""
    record = SafetyTimer.model_validate(timer)
    if _is_overdue(timer, now):
        record.state = TimerState.EXPIRED
        record.ended_at = timer.expires_at
    return record


def build_console_timer(timer: TimerRow, now: datetime) -> ConsoleSafetyTimer:
    user = UserSummary.model_validate(timer.user)
    return ConsoleSafetyTimer(**dict(build_timer(timer, now)), user=user)


async def _expire_timer(transaction: Transaction, timer: TimerRow) -> None:
    walk = await lock_user_and_walk(transaction, timer.user_id)
    open_panic = await find_open_panic(transaction.session, timer.user_id)
    timer.state = TimerState.EXPIRED
    timer.ended_at = timer.expires_at
    trigger = Trigger(
        user_id=timer.user_id,
        actor=SystemActor.SCHEDULER,
        source=TriggerSource.TIMER,
        at=timer.expires_at,
        note=timer.note or None,
    )
    timer.panic_id = (await raise_panic(transaction, trigger, open_panic, walk)).id
    publish_event(transaction, TimerTopic.UPDATED, timer.id, timer.user_id)


def _is_overdue(timer: TimerRow, now: datetime) -> bool:
    return timer.state is TimerState.RUNNING and timer.expires_at <= now


def _require_running(timer: TimerRow, now: datetime) -> None:
    if timer.state is TimerState.CANCELLED:
        raise InvalidTransitionError("timer is cancelled")
    if timer.state is TimerState.EXPIRED or _is_overdue(timer, now):
        raise ConflictError("timer has expired; resolve its panic instead", code="timer_expired")


async def _get_own_timer(transaction: Transaction, user_id: UUID, timer_id: UUID) -> TimerRow:
    return require_owner(await timers.find_timer(transaction.session, timer_id), user_id, "timer")
