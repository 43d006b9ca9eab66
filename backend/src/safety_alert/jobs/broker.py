"""The Celery broker. Its messages hold only ids, and a lost one is published again."""

from collections.abc import Sequence
from typing import Any

from celery import Celery
from kombu.transport import get_transport_cls

from safety_alert.config import Settings
from safety_alert.database import CONNECTION_OPTIONS, build_engine_url
from safety_alert.repositories.deliveries import Attempt

DELIVERY_TASK_NAME = "safety_alert.run_delivery_attempt"
# Keeps a worker that starts before the servers after an outage from sending an expired push.
MESSAGE_TTL_SECONDS = 300
DATABASE_POLLING_INTERVAL_SECONDS = 0.1

REDIS_TRANSPORT_OPTIONS = {"socket_connect_timeout": 3, "socket_timeout": 3, "max_retries": 0}
DATABASE_TRANSPORT_OPTIONS = {
    "connect_args": {**CONNECTION_OPTIONS, "options": "-c statement_timeout=3s"},
    "pool_size": 1,
    "pool_pre_ping": True,
    "max_retries": 0,
}


def create_celery_app(settings: Settings) -> Celery:
    engine_url = build_engine_url(settings.database_url).render_as_string(hide_password=False)
    broker_url = settings.celery_broker_url or f"sqla+{engine_url}"
    transport_options: dict[str, Any] = REDIS_TRANSPORT_OPTIONS
    is_database_broker = broker_url.startswith("sqla+")
    # Loaded now, because the import would otherwise compete with the first panic.
    transport_class: Any = get_transport_cls("sqla" if is_database_broker else "redis")
    if is_database_broker:
        transport_options = DATABASE_TRANSPORT_OPTIONS
        # The default is 1 s. This transport passes its options to `create_engine`, which
        # rejects `polling_interval`.
        transport_class.polling_interval = DATABASE_POLLING_INTERVAL_SECONDS

    app = Celery("safety_alert", broker=broker_url, set_as_current=False)
    app.conf.update(
        broker_transport_options=transport_options,
        broker_connection_max_retries=None,
        broker_connection_retry_on_startup=True,
        task_default_queue="safety_alert_deliveries",
        task_acks_late=True,
        task_ignore_result=True,
        task_publish_retry=False,
        worker_enable_remote_control=False,
        worker_prefetch_multiplier=1,
    )
    return app


def publish_attempts(app: Celery, attempts: Sequence[Attempt]) -> None:
    """Blocks until the broker answers or times out, so call it in a thread."""
    with app.connection_for_write() as connection:
        for attempt in attempts:
            app.send_task(
                DELIVERY_TASK_NAME,
                args=(str(attempt.delivery_id), attempt.number),
                connection=connection,
                expires=MESSAGE_TTL_SECONDS,
            )


def check_broker(settings: Settings) -> None:
    """Raise unless the broker accepts a command. Blocks as `publish_attempts` does."""
    app = create_celery_app(settings)
    with app.connection_for_write() as connection:
        app.amqp.queues[app.conf.task_default_queue].declare(channel=connection.default_channel)
