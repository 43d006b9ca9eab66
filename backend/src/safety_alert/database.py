from alembic import command
from alembic.config import Config
from sqlalchemy import URL, event, make_url
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

from safety_alert.config import DatabaseSettings
from safety_alert.stale_connections import reject_stale_connection

POOL_TIMEOUT_SECONDS = 8

# Keepalives detect a connection that a network fault dropped without closing it.
CONNECTION_OPTIONS = {
    "connect_timeout": "5",
    "keepalives_idle": "5",
    "keepalives_interval": "2",
    "keepalives_count": "3",
    "options": "-c timezone=UTC",
}


def build_engine_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(settings: DatabaseSettings) -> AsyncEngine:
    engine = create_async_engine(
        build_engine_url(settings.database_url),
        connect_args=CONNECTION_OPTIONS,
        pool_size=settings.database_pool_size,
        max_overflow=0,
        # The connection that was used last has the most prepared statements and cached plans.
        pool_use_lifo=True,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # Parameters hold coordinates and tokens, and exception messages reach the log.
        hide_parameters=True,
    )
    # Without it, the first panic after a database restart fails on a stale connection.
    event.listen(engine.sync_engine, "checkout", reject_stale_connection)
    return engine


def build_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "safety_alert:migrations")
    return config


def migrate_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")
