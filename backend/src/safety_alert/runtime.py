"""The resources of one process, and the unit of work that services receive."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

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
        self._session_factory = async_sessionmaker(self.engine, expire_on_commit=False)
        self._rate_limiter = RateLimiter(clock)

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[Transaction]:
        """Commit when the block ends, or roll back when it raises."""
        async with self._session_factory.begin() as session:
            yield Transaction(session, self.clock.get_time(), self.settings, self._rate_limiter)

    async def aclose(self) -> None:
        await self.engine.dispose()
