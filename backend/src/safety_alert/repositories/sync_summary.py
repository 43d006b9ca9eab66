from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, RowMapping, Uuid, bindparam, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from safety_alert.models.chat import ChatThreadRow
from safety_alert.models.shares import ShareRow
from safety_alert.models.timers import TimerRow
from safety_alert.models.tips import TipRow
from safety_alert.models.walks import WalkRow
from safety_alert.repositories.shares import IS_ACTIVE_SHARE

_USER_ID = func.unnest(bindparam("user_ids", type_=ARRAY(Uuid))).column_valued("caller_id")
_SELECT_FLAGS = select(
    _USER_ID.label("user_id"),
    exists().where(WalkRow.user_id == _USER_ID, WalkRow.ended_at.is_(None)).label("has_open_walk"),
    exists().where(ShareRow.user_id == _USER_ID, IS_ACTIVE_SHARE).label("has_active_shares"),
    exists()
    .where(TimerRow.user_id == _USER_ID, TimerRow.ended_at.is_(None))
    .label("has_open_timer"),
    exists().where(TipRow.user_id == _USER_ID).label("has_named_tips"),
    exists().where(ChatThreadRow.user_id == _USER_ID).label("has_chat_threads"),
)


async def map_record_flags(
    session: AsyncSession, user_ids: Collection[UUID], now: datetime
) -> dict[UUID, RowMapping]:
    """Return the `has_*` fields of `SyncSummary` for each user."""
    result = await session.execute(_SELECT_FLAGS, {"user_ids": list(user_ids), "now": now})
    return {flags["user_id"]: flags for flags in result.mappings()}
