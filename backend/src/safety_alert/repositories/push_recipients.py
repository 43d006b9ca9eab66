from sqlalchemy import ARRAY, ColumnElement, Text, any_, delete, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from safety_alert.integrations.push_messages import PushRecipient
from safety_alert.models.accounts import DeviceRow, UserRow
from safety_alert.models.panics import PanicRow
from safety_alert.schemas.outbox import PushPayload


async def list_token_ranges(session: AsyncSession, size: int) -> list[tuple[str, str | None]]:
    """Divide the device tokens into adjoining ranges of `size`. The last range has no end."""
    index = func.row_number().over(order_by=DeviceRow.token) - 1
    tokens = select(DeviceRow.token, index.label("token_index")).subquery()
    first_tokens = await session.scalars(
        select(tokens.c.token).where(tokens.c.token_index % size == 0).order_by(tokens.c.token)
    )
    starts = first_tokens.all()
    return list(zip(starts, [*starts[1:], None], strict=False))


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
    if payload.token_range is not None:
        start_token, end_token = payload.token_range
        statement = statement.where(DeviceRow.token >= start_token)
        if end_token is not None:
            statement = statement.where(DeviceRow.token < end_token)
    return [PushRecipient(*row) for row in await session.execute(statement)]


async def delete_device_tokens(session: AsyncSession, tokens: list[str]) -> None:
    await session.execute(delete(DeviceRow).where(_match_tokens(tokens)))


def _match_tokens(tokens: list[str]) -> ColumnElement[bool]:
    """One array parameter compiles faster than an IN list with a parameter per token."""
    return DeviceRow.token == any_(literal(tokens, ARRAY(Text)))
