from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from safety_alert.models.deliveries import DeliveryChannel, DeliveryRow, DeliveryState
from safety_alert.models.panics import PanicRow, PanicState


class Backlog(NamedTuple):
    row_count: int
    oldest_time: datetime


async def summarize_open_panics(session: AsyncSession) -> dict[PanicState, Backlog]:
    rows = await session.execute(
        select(PanicRow.state, func.count(), func.min(PanicRow.received_at))
        .where(PanicRow.resolved_at.is_(None))
        .group_by(PanicRow.state)
    )
    return {state: Backlog(row_count, time) for state, row_count, time in rows}


async def summarize_deliveries(
    session: AsyncSession, states: Sequence[DeliveryState]
) -> dict[tuple[DeliveryChannel, DeliveryState], Backlog]:
    columns = (DeliveryRow.channel, DeliveryRow.state)
    rows = await session.execute(
        select(*columns, func.count(), func.min(DeliveryRow.created_at))
        .where(DeliveryRow.state.in_(states))
        .group_by(*columns)
    )
    return {(channel, state): Backlog(row_count, time) for channel, state, row_count, time in rows}
