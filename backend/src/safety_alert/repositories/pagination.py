"""Keyset pagination, newest first."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Generic, TypeVar
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from safety_alert.errors import InvalidInputError
from safety_alert.schemas.base import PageQuery, Timestamp

RowT = TypeVar("RowT")

_SORT_KEY = TypeAdapter(tuple[Timestamp, UUID])


@dataclass(frozen=True)
class RowPage(Generic[RowT]):
    """Has the attributes of `ItemPage`, so `model_validate` converts it."""

    items: Sequence[RowT]
    next_cursor: str | None


async def fetch_page(
    session: AsyncSession,
    statement: Select[RowT],
    sort_columns: tuple[InstrumentedAttribute[datetime], InstrumentedAttribute[UUID]],
    query: PageQuery,
) -> RowPage[RowT]:
    if query.cursor is not None:
        statement = statement.where(tuple_(*sort_columns) < _decode_cursor(query.cursor))
    time_column, id_column = sort_columns
    statement = statement.order_by(time_column.desc(), id_column.desc()).limit(query.limit + 1)
    rows = (await session.scalars(statement)).all()
    if len(rows) <= query.limit:
        return RowPage(rows, next_cursor=None)
    last_row = rows[query.limit - 1]
    sort_key = (getattr(last_row, time_column.key), getattr(last_row, id_column.key))
    return RowPage(rows[: query.limit], urlsafe_b64encode(_SORT_KEY.dump_json(sort_key)).decode())


def _decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        return _SORT_KEY.validate_json(urlsafe_b64decode(cursor))
    except ValueError:
        raise InvalidInputError("cursor: must be the nextCursor of an earlier page") from None
