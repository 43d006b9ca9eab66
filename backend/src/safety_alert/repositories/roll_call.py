"""Joins active users, the roster and check-ins into one row per person."""

from collections.abc import AsyncIterator, Iterable, Sequence
from functools import cache
from itertools import chain
from typing import Any
from uuid import UUID

from sqlalchemy import (
    CTE,
    Case,
    Select,
    Subquery,
    Text,
    bindparam,
    case,
    cast,
    exists,
    false,
    func,
    null,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from safety_alert.models.accounts import UserRow
from safety_alert.models.check_ins import CheckInRow, CheckInStatus
from safety_alert.models.content import RosterEntryRow
from safety_alert.schemas.check_ins import NO_RESPONSE, RollCallStatus

_IS_ACTIVE = UserRow.deactivated_at.is_(None)
_HAS_SAME_ORG_USER_ID = UserRow.org_user_id == RosterEntryRow.org_user_id
_HAS_SAME_EMAIL = UserRow.email == RosterEntryRow.email


async def resolve_person_id(session: AsyncSession, person_id: UUID) -> UUID | None:
    """Return the id under which a user or roster entry appears in a roll call, if it does."""
    if await session.scalar(select(UserRow.id).where(UserRow.id == person_id, _IS_ACTIVE)):
        return person_id
    statement: Select[UUID] = (
        select(func.coalesce(UserRow.id, RosterEntryRow.id))
        .outerjoin_from(
            RosterEntryRow, UserRow, _IS_ACTIVE & (_HAS_SAME_ORG_USER_ID | _HAS_SAME_EMAIL)
        )
        .where(RosterEntryRow.id == person_id)
    )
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
def _build_people() -> Subquery:
    """Return each active user with their roster entries, and each entry that matches no user."""
    id_match, email_match = aliased(RosterEntryRow), aliased(RosterEntryRow)
    users = (
        select(
            UserRow.id,
            UserRow.display_name,
            func.coalesce(UserRow.email, id_match.email).label("email"),
            func.coalesce(UserRow.phone, id_match.phone, email_match.phone).label("phone"),
            func.coalesce(id_match.department, email_match.department).label("department"),
            true().label("has_account"),
            id_match.id.label("entry_id_by_org_user_id"),
            email_match.id.label("entry_id_by_email"),
        )
        .outerjoin_from(UserRow, id_match, id_match.org_user_id == UserRow.org_user_id)
        .outerjoin(email_match, email_match.email == UserRow.email)
        .where(_IS_ACTIVE)
    )
    roster_only = select(
        RosterEntryRow.id,
        RosterEntryRow.display_name,
        RosterEntryRow.email,
        RosterEntryRow.phone,
        RosterEntryRow.department,
        false(),
        null(),
        null(),
    ).where(
        ~exists().where(_IS_ACTIVE, _HAS_SAME_ORG_USER_ID),
        ~exists().where(_IS_ACTIVE, _HAS_SAME_EMAIL),
    )
    return users.union_all(roster_only).subquery()


@cache
def _build_roll_call() -> CTE:
    """Return one `RollCallItem` per person, for the bound parameter `notification_id`."""
    people = _build_people()
    check_ins = select(CheckInRow).where(CheckInRow.notification_id == bindparam("notification_id"))
    # Only dispatch answers for a roster entry. That answer stands until the user has their own.
    entry_check_ins = check_ins.where(CheckInRow.recorded_by.is_not(None))
    answers = [check_ins.subquery(), entry_check_ins.subquery(), entry_check_ins.subquery()]
    person_ids = [people.c.id, people.c.entry_id_by_org_user_id, people.c.entry_id_by_email]
    statement = select(
        people.c.id.label("personId"),
        people.c.display_name.label("displayName"),
        people.c.email,
        people.c.phone,
        people.c.department,
        people.c.has_account.label("hasAccount"),
        func.coalesce(cast(_select_first_answer(answers, "status"), Text), NO_RESPONSE).label(
            "status"
        ),
        _select_first_answer(answers, "answered_at").label("answeredAt"),
        _select_first_answer(answers, "recorded_by").label("recordedBy"),
    ).select_from(people)
    for answer, person_id in zip(answers, person_ids, strict=True):
        statement = statement.outerjoin(answer, answer.c.person_id == person_id)
    return statement.cte("roll_call")


def _select_first_answer(answers: Sequence[Subquery], column_name: str) -> Case[Any]:
    return case(*((answer.c.person_id.is_not(None), answer.c[column_name]) for answer in answers))
