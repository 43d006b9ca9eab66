"""Lets concurrent requests share a transaction, which costs more than the rest of a request."""

import asyncio
from collections.abc import Awaitable, Callable, Sequence
from typing import Generic, TypeVar

from sqlalchemy.exc import TimeoutError as PoolTimeoutError

ItemT = TypeVar("ItemT")
ResultT = TypeVar("ResultT")

# Bounds the time for which one batch blocks the event loop.
MAX_BATCH_SIZE = 100
# A batch that waits for a lock or a dead connection delays the next one by at most this time.
PREDECESSOR_TIMEOUT_SECONDS = 0.05


class Batcher(Generic[ItemT, ResultT]):
    """An idle batcher starts at once. Items that arrive while a batch runs form the next one.

    `process_items` returns one result per item, in order, and must be safe to repeat.
    """

    def __init__(
        self, process_items: Callable[[Sequence[ItemT]], Awaitable[Sequence[ResultT]]]
    ) -> None:
        self._process_items = process_items
        self._waiting_items: list[ItemT] = []
        self._newest_task: asyncio.Task[Sequence[ResultT]] | None = None

    async def process_item(self, item: ItemT) -> ResultT:
        """The batch starts after this call, so it sees everything that was committed before."""
        if self._newest_task is None or len(self._waiting_items) in {0, MAX_BATCH_SIZE}:
            self._waiting_items = []
            batch = self._run_batch(self._waiting_items, self._newest_task)
            self._newest_task = asyncio.create_task(batch)
        items, index = self._waiting_items, len(self._waiting_items)
        items.append(item)
        try:
            # Shielded, so the timeout of one caller does not cancel the others.
            return (await asyncio.shield(self._newest_task))[index]
        except Exception as error:
            if len(items) == 1 or isinstance(error, PoolTimeoutError):
                raise
        # Another item may have caused the error, so each is repeated alone.
        return (await self._process_items([item]))[0]

    async def _run_batch(
        self, items: list[ItemT], predecessor: asyncio.Task[Sequence[ResultT]] | None
    ) -> Sequence[ResultT]:
        if predecessor is not None and not predecessor.done():
            await asyncio.wait([predecessor], timeout=PREDECESSOR_TIMEOUT_SECONDS)
        if self._waiting_items is items:
            self._waiting_items = []
        return await self._process_items(items)
