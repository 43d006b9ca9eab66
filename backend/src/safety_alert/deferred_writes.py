"""Sends a transaction's new rows and notifications in one round trip, without the ORM."""

from collections import defaultdict
from collections.abc import Callable
from functools import cache

from sqlalchemy import ARRAY, Executable, Insert, Table, Text, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from safety_alert.json_rows import build_row_insert, encode_rows
from safety_alert.models.base import Base

EVENT_CHANNEL = "safety_alert_events"

# Has the signature of `build_row_insert`.
InsertBuilder = Callable[[str, Table], Insert]
_RowGroup = tuple[InsertBuilder, Table]


class DeferredWrites:
    """Executed before the commit. Until then no query sees them, and no savepoint undoes them."""

    def __init__(self) -> None:
        self._rows: defaultdict[_RowGroup, list[Base]] = defaultdict(list)
        self._payloads: list[str] = []

    def add_row(self, row: Base, build_insert: InsertBuilder = build_row_insert) -> None:
        """`row` stays outside the session, so column defaults do not apply."""
        self._rows[build_insert, row.__table__].append(row)

    def add_notification(self, payload: str) -> None:
        """PostgreSQL sends `payload` to EVENT_CHANNEL only if the transaction commits."""
        self._payloads.append(payload)

    async def execute_writes(self, session: AsyncSession) -> None:
        if not self._rows and not self._payloads:
            return
        statement = _build_statement(tuple(self._rows))
        parameters: dict[str, object] = {"payloads": self._payloads}
        for index, rows in enumerate(self._rows.values()):
            parameters[f"rows_{index}"] = encode_rows(map(_get_column_values, rows))
        self._rows, self._payloads = defaultdict(list), []
        await (await session.connection()).execute(statement, parameters)


def _get_column_values(row: Base) -> dict[str, object]:
    return {name: value for name, value in vars(row).items() if name in row.__table__.c}


@cache
def _build_statement(groups: tuple[_RowGroup, ...]) -> Executable:
    inserts = [
        build_insert(f"rows_{index}", table).cte()
        for index, (build_insert, table) in enumerate(groups)
    ]
    payloads = func.unnest(bindparam("payloads", type_=ARRAY(Text)))
    return select(func.pg_notify(EVENT_CHANNEL, payloads)).add_cte(*inserts)
