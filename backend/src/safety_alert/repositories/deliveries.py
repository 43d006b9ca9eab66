from datetime import datetime, timedelta
from functools import cache
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import (
    Executable,
    Integer,
    Interval,
    bindparam,
    delete,
    exists,
    func,
    select,
    text,
    update,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import defer

from safety_alert.models.deliveries import DeliveryRow, DeliveryState
from safety_alert.repositories.pagination import RowPage, fetch_page
from safety_alert.schemas.deliveries import DeliveryQuery

IS_PENDING = DeliveryRow.state == DeliveryState.PENDING

_START_ATTEMPT = (
    update(DeliveryRow)
    .where(DeliveryRow.id == bindparam("delivery_id"), IS_PENDING)
    .where(DeliveryRow.attempt_count == bindparam("number", type_=Integer) - 1)
    .where(DeliveryRow.lease_expires_at.is_not(None))
    .values(
        attempt_count=bindparam("number", type_=Integer),
        lease_expires_at=DeliveryRow.lease_expires_at
        + bindparam("lease_extension", type_=Interval),
    )
    .returning(DeliveryRow)
    .execution_options(synchronize_session=False)
)
_LOCK_DELIVERY = select(DeliveryRow).filter_by(id=bindparam("delivery_id")).with_for_update()
_HAS_WAITING_DELIVERY = select(
    exists().where(
        DeliveryRow.concurrency_key == bindparam("key"),
        DeliveryRow.lease_expires_at.is_(None),
        IS_PENDING,
    )
)


class Attempt(NamedTuple):
    delivery_id: UUID
    number: int


async def lease_due_deliveries(
    session: AsyncSession, now: datetime, lease_duration: timedelta, concurrency_limit: int
) -> list[Attempt]:
    """Lease the oldest due rows of each concurrency key, up to `concurrency_limit` leases each.

    Concurrent callers rank the same rows first, so SKIP LOCKED does not raise the limit.
    """
    parameters = {"now": now, "lease_end": now + lease_duration}
    rows = await session.execute(_build_lease_statement(concurrency_limit), parameters)
    return [Attempt(*row) for row in rows]


@cache
def _build_lease_statement(concurrency_limit: int) -> Executable:
    """Every process runs it just as it relays a panic or an alert, so it is built once."""
    now = bindparam("now", type_=DeliveryRow.next_attempt_at.type)
    rank = func.row_number().over(
        partition_by=DeliveryRow.concurrency_key,
        order_by=(
            DeliveryRow.lease_expires_at.desc().nulls_last(),
            DeliveryRow.next_attempt_at,
            DeliveryRow.id,
        ),
    )
    ranked_rows = (
        select(DeliveryRow.id, rank.label("rank"))
        .where(IS_PENDING, DeliveryRow.expires_at > now)
        .where((DeliveryRow.next_attempt_at <= now) | DeliveryRow.lease_expires_at.is_not(None))
        .subquery()
    )
    available_ids = (
        select(DeliveryRow.id)
        .join(ranked_rows, ranked_rows.c.id == DeliveryRow.id)
        .where(ranked_rows.c.rank <= concurrency_limit, IS_PENDING)
        .where(func.coalesce(DeliveryRow.lease_expires_at, DeliveryRow.next_attempt_at) <= now)
        .with_for_update(of=DeliveryRow, skip_locked=True)
    )
    return (
        update(DeliveryRow)
        .where(DeliveryRow.id == func.any(func.array(available_ids.scalar_subquery())))
        .values(next_attempt_at=now, lease_expires_at=bindparam("lease_end"))
        .returning(DeliveryRow.id, DeliveryRow.attempt_count + 1)
        .execution_options(synchronize_session=False)
    )


async def start_attempt(
    session: AsyncSession, attempt: Attempt, lease_extension: timedelta
) -> DeliveryRow | None:
    """Return None if `attempt` has already started, as when the broker repeats a message."""
    parameters = {**attempt._asdict(), "lease_extension": lease_extension}
    return await session.scalar(_START_ATTEMPT, parameters)


async def lock_delivery(session: AsyncSession, delivery_id: UUID) -> DeliveryRow | None:
    return await session.scalar(_LOCK_DELIVERY, {"delivery_id": delivery_id})


async def has_waiting_delivery(session: AsyncSession, concurrency_key: str) -> bool:
    return bool(await session.scalar(_HAS_WAITING_DELIVERY, {"key": concurrency_key}))


async def list_deliveries(session: AsyncSession, query: DeliveryQuery) -> RowPage[DeliveryRow]:
    statement = select(DeliveryRow).options(defer(DeliveryRow.payload))
    if query.state is not None:
        statement = statement.where(DeliveryRow.state == query.state)
    return await fetch_page(session, statement, (DeliveryRow.created_at, DeliveryRow.id), query)


async def fail_expired_deliveries(session: AsyncSession, now: datetime, default_error: str) -> None:
    expired_ids = (
        select(DeliveryRow.id)
        .where(IS_PENDING, DeliveryRow.expires_at <= now)
        .with_for_update(skip_locked=True)
    )
    await session.execute(
        update(DeliveryRow)
        .where(DeliveryRow.id.in_(expired_ids))
        .values(
            state=DeliveryState.FAILED,
            lease_expires_at=None,
            last_error=func.coalesce(DeliveryRow.last_error, default_error),
        )
    )


async def delete_deliveries_before(session: AsyncSession, cutoff: datetime) -> None:
    old_ids = (
        select(DeliveryRow.id)
        .where(DeliveryRow.created_at <= cutoff)
        .with_for_update(skip_locked=True)
    )
    await session.execute(delete(DeliveryRow).where(DeliveryRow.id.in_(old_ids)))


async def delete_consumed_broker_messages(session: AsyncSession) -> None:
    """Celery's database broker creates `kombu_message` on first use and never deletes from it."""
    if await session.scalar(select(func.to_regclass("kombu_message"))):
        await session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))
