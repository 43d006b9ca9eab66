from collections.abc import Sequence
from dataclasses import asdict, dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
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
    columns = asdict(answer)
    is_change = CheckInRow.status != answer.status
    # A slow device clock must never discard a request for help.
    if answer.status is not CheckInStatus.NEED_HELP:
        is_change &= CheckInRow.answered_at <= answer.answered_at
    if answer.device_answered_at is None:
        del columns["device_answered_at"]
    else:
        is_change &= CheckInRow.device_answered_at.is_distinct_from(answer.device_answered_at)
    return await session.scalar(
        insert(CheckInRow)
        .values(notification_id=notification_id, person_id=person_id, **columns)
        .on_conflict_do_update(
            index_elements=["notification_id", "person_id"], set_=columns, where=is_change
        )
        .returning(CheckInRow)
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
