from datetime import UTC, datetime

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from safety_alert.jobs import accounts, deliveries, notifications, panics, timers, tips, walks
from safety_alert.jobs.periodic_job import run_job
from safety_alert.runtime import Runtime

PERIODIC_JOBS = [
    *timers.JOBS,
    *panics.JOBS,
    *walks.JOBS,
    *notifications.JOBS,
    *tips.JOBS,
    *accounts.JOBS,
    *deliveries.JOBS,
]


def create_scheduler(runtime: Runtime) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC)
    for job in PERIODIC_JOBS:
        scheduler.add_job(
            run_job,
            "interval",
            args=[runtime, job],
            name=job.function.__name__,
            seconds=job.interval_seconds,
            # Applies deadlines that passed while no process was running.
            next_run_time=datetime.now(UTC),
            # By default APScheduler skips a run that is more than 1 s late.
            misfire_grace_time=None,
        )
    return scheduler


async def run_all_jobs(runtime: Runtime) -> None:
    """Apply every deadline that is due, without waiting for the scheduler."""
    for job in PERIODIC_JOBS:
        await run_job(runtime, job)
