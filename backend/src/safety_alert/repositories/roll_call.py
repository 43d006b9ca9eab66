"""Joins active users, the roster and check-ins into one row per person."""

from collections.abc import AsyncIterator, Iterable, Sequence
from functools import cache
from itertools import chain
from typing import Any
from uuid import UUID

from sqlalchemy import CTE, Select, Text, bindparam, cast, func, select, true
from sqlalchemy.dialects.postgresql import aggregate_order_by, distinct_on
from sqlalchemy.ext.asyncio import AsyncSession

from safety_alert.models.accounts import UserRow
from safety_alert.models.check_ins import CheckInRow, CheckInStatus
from safety_alert.models.content import RosterEntryRow
from safety_alert.schemas.check_ins import NO_RESPONSE, RollCallStatus

_ACTIVE_USERS = select(UserRow).where(UserRow.deactivated_at.is_(None))


async def resolve_person_id(session: AsyncSession, person_id: UUID) -> UUID | None:
    """Return the id under which a user or roster entry appears in a roll call, if it does."""
    if await session.scalar(_ACTIVE_USERS.where(UserRow.id == person_id)):
        return person_id
    roster = _build_matched_roster()
    statement: Select[UUID] = select(roster.c.person_id).where(roster.c.id == person_id)
    return await session.scalar(statement)


async def fetch_roll_call_json(
    session: AsyncSession, notification_id: UUID, status: RollCallStatus | None
) -> str:
    """Return a serialised `RollCall`. Building its items in Python would stall the event loop."""
    await _configure_planner(session)
    parameters = {"notification_id": notification_id}
    counts, items = (await session.execute(_build_json_statement(status), parameters)).one()
    return f'{{"counts":{counts},"items":{items or "[]"}}}'


async def stream_roll_call(
    session: AsyncSession, notification_id: UUID, fields: Iterable[str], batch_size: int
) -> AsyncIterator[Sequence[Sequence[Any]]]:
    """Yield batches of rows, sorted by name. `fields` are JSON names of `RollCallItem`."""
    people = _build_roll_call()
    statement = select(*(people.c[field] for field in fields)).order_by(people.c.displayName)
    await _configure_planner(session)
    result = await session.stream(statement, {"notification_id": notification_id})
    async for batch in result.partitions(batch_size):
        yield batch


async def _configure_planner(session: AsyncSession) -> None:
    # Table statistics predate the alert, so the planner expects one check-in and would choose
    # nested loops, which are quadratic here. JIT compilation takes longer than the query.
    await session.execute(
        select(
            func.set_config("enable_nestloop", "off", true()),
            func.set_config("jit", "off", true()),
            func.set_config("work_mem", "32MB", true()),
        )
    )


@cache
def _build_json_statement(status: RollCallStatus | None) -> Select[str, str]:
    people = _build_roll_call()
    counts = chain.from_iterable(
        (str(name), func.count().filter(people.c.status == str(name)))
        for name in (*CheckInStatus, NO_RESPONSE)
    )
    items = func.json_agg(aggregate_order_by(people.table_valued(), people.c.displayName)).filter(
        true() if status is None else people.c.status == str(status)
    )
    return select(cast(func.json_build_object(*counts), Text), cast(items, Text))


@cache
def _build_matched_roster() -> CTE:
    """Return the roster with `person_id`: the matching active user's id, else the entry's own."""
    id_match, email_match = _ACTIVE_USERS.subquery(), _ACTIVE_USERS.subquery()
    person_id = func.coalesce(id_match.c.id, email_match.c.id, RosterEntryRow.id)
    return (
        select(RosterEntryRow, person_id.label("person_id"))
        .select_from(RosterEntryRow)
        .outerjoin(id_match, id_match.c.org_user_id == RosterEntryRow.org_user_id)
        .outerjoin(email_match, email_match.c.email == RosterEntryRow.email)
        .cte("matched_roster")
    )


def _build_answers(roster: CTE) -> CTE:
    """Return one answer per person. One stored for the user replaces one for the roster entry."""
    person_id = func.coalesce(roster.c.person_id, CheckInRow.person_id)
    return (
        select(
            person_id.label("person_id"),
            cast(CheckInRow.status, Text).label("status"),
            CheckInRow.answered_at,
            CheckInRow.recorded_by,
        )
        .outerjoin_from(CheckInRow, roster, roster.c.id == CheckInRow.person_id)
        .where(CheckInRow.notification_id == bindparam("notification_id"))
        .ext(distinct_on(person_id))
        .order_by(person_id, roster.c.id.is_not(None), CheckInRow.answered_at.desc())
        .cte("answers")
    )


@cache
def _build_roll_call() -> CTE:
    """Return one `RollCallItem` per person, for the bound parameter `notification_id`."""
    users = _ACTIVE_USERS.subquery()
    roster = _build_matched_roster()
    # One user can match two entries: one by email and one by org_user_id.
    entries = select(roster).ext(distinct_on(roster.c.person_id)).subquery()
    answers = _build_answers(roster)
    person_id = func.coalesce(users.c.id, entries.c.person_id)
    return (
        select(
            person_id.label("personId"),
            func.coalesce(users.c.display_name, entries.c.display_name).label("displayName"),
            func.coalesce(users.c.email, entries.c.email).label("email"),
            func.coalesce(users.c.phone, entries.c.phone).label("phone"),
            entries.c.department,
            users.c.id.is_not(None).label("hasAccount"),
            func.coalesce(answers.c.status, NO_RESPONSE).label("status"),
            answers.c.answered_at.label("answeredAt"),
            answers.c.recorded_by.label("recordedBy"),
        )
        .join_from(users, entries, entries.c.person_id == users.c.id, full=True)
        .outerjoin(answers, answers.c.person_id == person_id)
        .cte("people")
    )
