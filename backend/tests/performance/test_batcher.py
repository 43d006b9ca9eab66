import asyncio

import pytest
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from safety_alert.batcher import MAX_BATCH_SIZE, Batcher
from tests.support.polling import wait_until


class RecordingBatcher(Batcher):
    """Doubles numbers. An exception in a batch is raised, and an event in a batch blocks it."""

    def __init__(self):
        super().__init__(self.double_numbers)
        self.batches = []

    async def double_numbers(self, items):
        self.batches.append(list(items))
        for item in items:
            if isinstance(item, Exception):
                raise item
            if isinstance(item, asyncio.Event):
                await item.wait()
        return [item * 2 if isinstance(item, int) else None for item in items]

    async def process_together(self, *items):
        return await asyncio.gather(*map(self.process_item, items), return_exceptions=True)


@pytest.fixture
def batcher():
    return RecordingBatcher()


async def test_concurrent_callers_get_their_own_results_from_one_batch(batcher):
    assert await batcher.process_together(1, 2, 3) == [2, 4, 6]
    assert batcher.batches == [[1, 2, 3]]


async def test_batch_size_is_limited(batcher):
    await batcher.process_together(*range(MAX_BATCH_SIZE + 1))

    assert [len(batch) for batch in batcher.batches] == [MAX_BATCH_SIZE, 1]


async def test_error_reaches_only_the_caller_that_caused_it(batcher):
    error = LookupError()

    assert await batcher.process_together(1, error, 3) == [2, error, 6]


async def test_exhausted_pool_is_not_retried_for_each_item(batcher):
    await batcher.process_together(1, PoolTimeoutError())

    assert len(batcher.batches) == 1


async def test_blocked_batch_does_not_block_the_next(batcher):
    release = asyncio.Event()
    blocked_caller = asyncio.create_task(batcher.process_item(release))
    await wait_until(lambda: batcher.batches)

    assert await batcher.process_item(1) == 2
    release.set()
    await blocked_caller


async def test_cancelled_caller_does_not_cancel_its_batch(batcher):
    release = asyncio.Event()
    cancelled_caller = asyncio.create_task(batcher.process_item(release))
    other_caller = asyncio.create_task(batcher.process_item(1))
    await wait_until(lambda: batcher.batches)

    cancelled_caller.cancel()
    release.set()

    assert await other_caller == 2
