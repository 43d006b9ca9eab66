"""The resources of one process, and the unit of work that services receive."""

from collections.abc import AsyncIterator
from contextlib import AbstractAsyncContextManager, asynccontextmanager
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker

from safety_alert.clock import Clock
from safety_alert.config import Settings
from safety_alert.database import create_database_engine
from safety_alert.rate_limits import RateLimiter


@dataclass(frozen=True)
class Transaction:
    """One request, socket event, job or command. Services never commit it."""

    session: AsyncSession
    now: datetime
    settings: Settings
    rate_limiter: RateLimiter


class Runtime:
    def __init__(self, settings: Settings, clock: Clock) -> None:
        self.settings = settings
        self.clock = clock
        self.engine = create_database_engine(settings)
        self._session_factory = async_sessionmaker(expire_on_commit=False)
        self._autocommit_engine = self.engine.execution_options(isolation_level="AUTOCOMMIT")
        self._rate_limiter = RateLimiter(clock)

    def begin_transaction(self) -> AbstractAsyncContextManager[Transaction]:
        """Commit when the block ends, or roll back when it raises."""
        return self._open_session(self.engine)

    def begin_read(self) -> AbstractAsyncContextManager[Transaction]:
        """For a block that neither writes nor locks. Saves the round trips of BEGIN and COMMIT.

        It sees the same rows: at READ COMMITTED, each statement takes its own snapshot anyway.
        """
        return self._open_session(self._autocommit_engine)

    async def aclose(self) -> None:
        await self.engine.dispose()

    @asynccontextmanager
    async def _open_session(self, engine: AsyncEngine) -> AsyncIterator[Transaction]:
        async with self._session_factory(bind=engine) as session:
            yield Transaction(session, self.clock.get_time(), self.settings, self._rate_limiter)
            await session.commit()
