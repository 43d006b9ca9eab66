from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import (
    ARRAY,
    Executable,
    RowMapping,
    Uuid,
    any_,
    bindparam,
    case,
    func,
    select,
    update,
)
from sqlalchemy.ext.asyncio import AsyncSession

from safety_alert.json_rows import build_row_insert, encode_rows
from safety_alert.models.accounts import UserRow
from safety_alert.models.check_ins import CheckInRow, CheckInStatus
from safety_alert.models.content import RosterEntryRow


@dataclass(frozen=True)
class CheckInAnswer:
    notification_id: UUID
    person_id: UUID
    status: CheckInStatus
    answered_at: datetime
    device_answered_at: datetime | None = None
    recorded_by: str | None = None


def _build_upsert() -> Executable:
    statement = build_row_insert("answers", CheckInRow.__table__)
    answer = statement.excluded
    # A slow device clock must never discard a request for help.
    is_in_order = (answer.status == CheckInStatus.NEED_HELP) | (
        CheckInRow.answered_at <= answer.answered_at
    )
    is_replay = (CheckInRow.device_answered_at == answer.device_answered_at).is_(True)
    device_time = func.coalesce(answer.device_answered_at, CheckInRow.device_answered_at)
    return select(CheckInRow).from_statement(
        statement.on_conflict_do_update(
            index_elements=["notification_id", "person_id"],
            set_={
                "status": answer.status,
                "answered_at": answer.answered_at,
                "device_answered_at": device_time,
                "recorded_by": answer.recorded_by,
            },
            where=(CheckInRow.status != answer.status) & is_in_order & ~is_replay,
        ).returning(CheckInRow.__table__)
    )


_UPSERT = _build_upsert()
_SELECT_WITH_PEOPLE = (
    select(
        CheckInRow.__table__,
        *(
            case((UserRow.id.is_(None), RosterEntryRow.__table__.c[name]), else_=column).label(name)
            for name, column in UserRow.__table__.c["display_name", "email", "phone"].items()
        ),
    )
    .outerjoin(UserRow, UserRow.id == CheckInRow.person_id)
    .outerjoin(RosterEntryRow, RosterEntryRow.id == CheckInRow.person_id)
    .where(CheckInRow.id == any_(bindparam("check_in_ids", type_=ARRAY(Uuid))))
    .where(UserRow.id.is_not(None) | RosterEntryRow.id.is_not(None))
)


async def upsert_check_ins(
    session: AsyncSession, answers: Sequence[CheckInAnswer]
) -> list[CheckInRow | None]:
    """Return the stored row of each answer, or None for one that is a repeat or is out of date.

    PostgreSQL refuses two answers of one person to one notification.
    """
    parameters = {"answers": encode_rows({"id": uuid4(), **vars(answer)} for answer in answers)}
    rows = await session.scalars(_UPSERT, parameters)
    rows_by_key = {(row.notification_id, row.person_id): row for row in rows}
    return [rows_by_key.get((answer.notification_id, answer.person_id)) for answer in answers]


async def renew_help_request(
    session: AsyncSession, check_in_id: UUID, answered_at: datetime
) -> None:
    await session.execute(
        update(CheckInRow)
        .filter_by(id=check_in_id, status=CheckInStatus.NEED_HELP)
        .where(CheckInRow.answered_at < answered_at)
        .values(answered_at=answered_at)
    )


async def list_check_ins_with_people(
    session: AsyncSession, check_in_ids: Sequence[UUID]
) -> Sequence[RowMapping]:
    """Omits the answer of a person who was removed from the roster."""
    result = await session.execute(_SELECT_WITH_PEOPLE, {"check_in_ids": check_in_ids})
    return result.mappings().all()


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
