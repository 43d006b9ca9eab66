from collections.abc import Sequence

from sqlalchemy import ARRAY, ColumnElement, Text, any_, delete, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from safety_alert.integrations.push_messages import PushRecipient
from safety_alert.models.accounts import DeviceRow, UserRow
from safety_alert.models.panics import PanicRow
from safety_alert.schemas.outbox import PushPayload


async def list_all_device_tokens(session: AsyncSession) -> Sequence[str]:
    return (await session.scalars(select(DeviceRow.token))).all()


async def list_push_recipients(session: AsyncSession, payload: PushPayload) -> list[PushRecipient]:
    is_open_panic = (PanicRow.user_id == DeviceRow.user_id) & PanicRow.resolved_at.is_(None)
    statement = (
        select(DeviceRow.token, DeviceRow.platform, PanicRow.id.is_not(None))
        .join(UserRow, UserRow.id == DeviceRow.user_id)
        .outerjoin(PanicRow, is_open_panic)
        .where(UserRow.deactivated_at.is_(None))
    )
    if payload.user_id is not None:
        statement = statement.where(DeviceRow.user_id == payload.user_id)
    if payload.tokens is not None:
        statement = statement.where(_match_tokens(payload.tokens))
    return [PushRecipient(*row) for row in await session.execute(statement)]


async def delete_device_tokens(session: AsyncSession, tokens: list[str]) -> None:
    await session.execute(delete(DeviceRow).where(_match_tokens(tokens)))


def _match_tokens(tokens: list[str]) -> ColumnElement[bool]:
    """One array parameter compiles faster than an IN list with a parameter per token."""
    return DeviceRow.token == any_(literal(tokens, ARRAY(Text)))
