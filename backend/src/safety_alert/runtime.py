"""The resources of one process, and the unit of work that services receive."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable, Sequence
from contextlib import AbstractAsyncContextManager, asynccontextmanager
from dataclasses import dataclass, field
from datetime import datetime
from functools import partial
from typing import Any

from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker

from safety_alert.batcher import Batcher, ItemT, ResultT
from safety_alert.clock import Clock
from safety_alert.config import Settings
from safety_alert.database import create_database_engine
from safety_alert.deferred_writes import DeferredWrites
from safety_alert.rate_limits import RateLimiter


@dataclass(frozen=True)
class Transaction:
    """One request, batch, socket event, job or command. Services never commit it."""

    session: AsyncSession
    now: datetime
    settings: Settings
    rate_limiter: RateLimiter
    deferred_writes: DeferredWrites = field(default_factory=DeferredWrites)


BatchFunction = Callable[[Transaction, Sequence[ItemT]], Awaitable[Sequence[ResultT]]]


class Runtime:
    def __init__(self, settings: Settings, clock: Clock) -> None:
        self.settings = settings
        self.clock = clock
        self.engine = create_database_engine(settings)
        self.rate_limiter = RateLimiter(clock)
        self._session_factory = async_sessionmaker(expire_on_commit=False)
        self._autocommit_engine = self.engine.execution_options(isolation_level="AUTOCOMMIT")
        self._batchers: dict[object, Batcher[Any, Any]] = {}

    def begin_transaction(self) -> AbstractAsyncContextManager[Transaction]:
        """Commit when the block ends, or roll back when it raises."""
        return self._open_session(self.engine)

    def begin_read(self) -> AbstractAsyncContextManager[Transaction]:
        """For a block that neither writes nor locks. Saves the round trips of BEGIN and COMMIT.

        It sees the same rows: at READ COMMITTED, each statement takes its own snapshot anyway.
        """
        return self._open_session(self._autocommit_engine)

    async def write_in_batch(self, function: BatchFunction[ItemT, ResultT], item: ItemT) -> ResultT:
        """Pass `item` to `function` with those of concurrent callers, and return after the commit.

        The caller must hold no connection: a pool full of such callers would block their batch.
        """
        return await self._get_batcher(function, self.engine).process_item(item)

    async def read_in_batch(self, function: BatchFunction[ItemT, ResultT], item: ItemT) -> ResultT:
        """Like `write_in_batch`, for a `function` that neither writes nor locks."""
        return await self._get_batcher(function, self._autocommit_engine).process_item(item)

    async def aclose(self) -> None:
        await self.engine.dispose()

    def _get_batcher(
        self, function: BatchFunction[ItemT, ResultT], engine: AsyncEngine
    ) -> Batcher[ItemT, ResultT]:
        if function not in self._batchers:
            self._batchers[function] = Batcher(partial(self._run_batch, function, engine))
        return self._batchers[function]

    async def _run_batch(
        self, function: BatchFunction[ItemT, ResultT], engine: AsyncEngine, items: Sequence[ItemT]
    ) -> Sequence[ResultT]:
        async with self._open_session(engine) as transaction:
            return await function(transaction, items)

    @asynccontextmanager
    async def _open_session(self, engine: AsyncEngine) -> AsyncIterator[Transaction]:
        session = self._session_factory(bind=engine)
        transaction = Transaction(session, self.clock.get_time(), self.settings, self.rate_limiter)
        try:
            yield transaction
            await transaction.deferred_writes.execute_writes(session)
            # This releases the connection, so the cost of `close` is paid only after an error.
            await session.commit()
        except BaseException:
            await asyncio.shield(session.close())
            raise
