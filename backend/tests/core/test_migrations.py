from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.runtime.migration import MigrationContext
from sqlalchemy import NullPool, create_engine

from safety_alert.database import build_alembic_config, build_engine_url, migrate_database
from safety_alert.models.metadata import load_metadata


def list_schema_differences(database_url):
    with create_engine(build_engine_url(database_url), poolclass=NullPool).connect() as connection:
        return compare_metadata(MigrationContext.configure(connection), load_metadata())


def test_migrations_produce_the_schema_of_the_models(unmigrated_database_url):
    migrate_database(unmigrated_database_url)

    assert list_schema_differences(unmigrated_database_url) == []


def test_migrations_run_up_down_and_up(unmigrated_database_url):
    migrate_database(unmigrated_database_url)
    command.downgrade(build_alembic_config(unmigrated_database_url), "base")
    migrate_database(unmigrated_database_url)

    assert list_schema_differences(unmigrated_database_url) == []
