from alembic import context
from sqlalchemy import NullPool, create_engine, func, select

from safety_alert.config import DatabaseSettings, load_settings
from safety_alert.database import CONNECTION_OPTIONS, build_engine_url
from safety_alert.models.metadata import load_metadata

database_url = (
    context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
)
engine = create_engine(
    build_engine_url(database_url), connect_args=CONNECTION_OPTIONS, poolclass=NullPool
)

with engine.begin() as connection:
    # Serialises hosts that migrate at the same time.
    connection.execute(select(func.pg_advisory_xact_lock(func.hashtext("safety_alert.migrations"))))
    context.configure(connection=connection, target_metadata=load_metadata())
    context.run_migrations()
