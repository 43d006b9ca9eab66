from collections.abc import Sequence
from dataclasses import dataclass, fields
from datetime import datetime
from functools import cache
from uuid import UUID, uuid4

from sqlalchemy import Executable, bindparam, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from safety_alert.models.accounts import UserRow
from safety_alert.models.check_ins import CheckInRow, CheckInStatus
from safety_alert.models.content import RosterEntryRow
from safety_alert.repositories.users import find_user


@dataclass(frozen=True)
class CheckInAnswer:
    status: CheckInStatus
    answered_at: datetime
    device_answered_at: datetime | None = None
    recorded_by: str | None = None


async def upsert_check_in(
    session: AsyncSession, notification_id: UUID, person_id: UUID, answer: CheckInAnswer
) -> CheckInRow | None:
    """Store `answer` and return its row, or return None if it is a repeat or is out of date."""
    statement = _build_upsert(
        needs_help=answer.status is CheckInStatus.NEED_HELP,
        has_device_time=answer.device_answered_at is not None,
    )
    keys = {"id": uuid4(), "notification_id": notification_id, "person_id": person_id}
    row: CheckInRow | None = await session.scalar(statement, keys | vars(answer))
    return row


@cache
def _build_upsert(*, needs_help: bool, has_device_time: bool) -> Executable:
    statement = insert(CheckInRow).values(
        {column: bindparam(column.name) for column in CheckInRow.__table__.c}
    )
    answer = statement.excluded
    columns = {field.name: answer[field.name] for field in fields(CheckInAnswer)}
    is_change = CheckInRow.status != answer.status
    # A slow device clock must never discard a request for help.
    if not needs_help:
        is_change &= CheckInRow.answered_at <= answer.answered_at
    if has_device_time:
        is_change &= CheckInRow.device_answered_at.is_distinct_from(answer.device_answered_at)
    else:
        del columns["device_answered_at"]
    return select(CheckInRow).from_statement(
        statement.on_conflict_do_update(
            index_elements=["notification_id", "person_id"], set_=columns, where=is_change
        ).returning(CheckInRow)
    )


async def renew_help_request(
    session: AsyncSession, check_in_id: UUID, answered_at: datetime
) -> None:
    await session.execute(
        update(CheckInRow)
        .filter_by(id=check_in_id, status=CheckInStatus.NEED_HELP)
        .where(CheckInRow.answered_at < answered_at)
        .values(answered_at=answered_at)
    )


async def get_check_in(session: AsyncSession, check_in_id: UUID) -> CheckInRow:
    return await session.get_one(CheckInRow, check_in_id)


async def get_person_check_in(
    session: AsyncSession, notification_id: UUID, person_id: UUID
) -> CheckInRow:
    statement = select(CheckInRow).filter_by(notification_id=notification_id, person_id=person_id)
    return (await session.scalars(statement)).one()


async def list_person_check_ins(
    session: AsyncSession, person_id: UUID, limit: int
) -> Sequence[CheckInRow]:
    statement = (
        select(CheckInRow)
        .where(CheckInRow.person_id == person_id)
        .order_by(CheckInRow.answered_at.desc())
        .limit(limit)
    )
    return (await session.scalars(statement)).all()


async def find_person(session: AsyncSession, person_id: UUID) -> UserRow | RosterEntryRow | None:
    return await find_user(session, person_id) or await session.get(RosterEntryRow, person_id)
