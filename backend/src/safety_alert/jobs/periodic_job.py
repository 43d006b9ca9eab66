from collections.abc import Awaitable, Callable
from dataclasses import dataclass

from safety_alert.runtime import Runtime, Transaction


@dataclass(frozen=True)
class PeriodicJob:
    """Runs in every server process, so `function` claims rows with FOR UPDATE SKIP LOCKED."""

    function: Callable[[Transaction], Awaitable[None]]
    interval_seconds: int


async def run_job(runtime: Runtime, job: PeriodicJob) -> None:
    async with runtime.begin_transaction() as transaction:
        await job.function(transaction)
