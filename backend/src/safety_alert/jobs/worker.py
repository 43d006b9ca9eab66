"""The Celery worker. Its threads only wait: attempts share one event loop and database pool."""

import asyncio
import logging
from threading import Thread
from uuid import UUID

from celery.signals import setup_logging

from safety_alert.jobs.broker import DELIVERY_TASK_NAME, create_celery_app
from safety_alert.logs import configure_logging
from safety_alert.repositories.deliveries import Attempt
from safety_alert.runtime import Runtime
from safety_alert.services.deliveries import MAX_CONCURRENT_ATTEMPTS_PER_KEY
from safety_alert.services.delivery_attempts import create_delivery_client, run_attempt
from safety_alert.services.webhooks import MAX_WEBHOOK_COUNT

logger = logging.getLogger(__name__)

# Two kinds of mail and six kinds of push.
MAIL_AND_PUSH_KEY_COUNT = 8
# Enough for every concurrency key to reach its limit, so no attempt waits for a thread.
THREAD_COUNT = (MAX_WEBHOOK_COUNT + MAIL_AND_PUSH_KEY_COUNT) * MAX_CONCURRENT_ATTEMPTS_PER_KEY


def run_worker(runtime: Runtime) -> int:
    """Consume messages until SIGTERM or SIGINT, and return the exit status."""
    loop = asyncio.new_event_loop()
    Thread(target=loop.run_forever, name="delivery-event-loop", daemon=True).start()
    client = create_delivery_client()
    app = create_celery_app(runtime.settings)

    @app.task(name=DELIVERY_TASK_NAME)
    def run_delivery_attempt(delivery_id: str, attempt_number: int) -> None:
        attempt = Attempt(UUID(delivery_id), attempt_number)
        try:
            asyncio.run_coroutine_threadsafe(run_attempt(runtime, client, attempt), loop).result()
        except Exception:
            # Celery's own report would quote the exception's message, which can hold the payload.
            logger.exception("delivery %s is repeated when its lease expires", delivery_id)

    # Celery leaves logging alone when this signal has a receiver.
    setup_logging.connect(lambda **_arguments: configure_logging(), weak=False)
    worker = app.Worker(
        pool="threads",
        concurrency=THREAD_COUNT,
        quiet=True,
        without_gossip=True,
        without_heartbeat=True,
        without_mingle=True,
        ready_callback=lambda _consumer: logger.info("worker is ready"),
    )
    worker.start()
    return worker.exitcode or 0
