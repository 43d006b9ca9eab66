"""Each test process migrates its own database on the server at DATABASE_URL."""

import os
from contextlib import contextmanager
from urllib.parse import urlsplit
from uuid import uuid4

import psycopg
import pytest
from psycopg.rows import dict_row

from safety_alert.database import migrate_database
from safety_alert.models.metadata import load_metadata

SERVER_URL = urlsplit(os.environ.get("DATABASE_URL", "postgresql://localhost"))


def build_database_url(name):
    return f"postgresql://{SERVER_URL.netloc}/{name}?{SERVER_URL.query}".removesuffix("?")


@contextmanager
def create_temporary_database():
    name = f"safety_alert_test_{uuid4().hex}"
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {name}")
        try:
            yield build_database_url(name)
        finally:
            connection.execute(f"DROP DATABASE {name} WITH (FORCE)")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        migrate_database(url)
        yield url


@pytest.fixture
def unmigrated_database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def shared_connection(database_url):
    with psycopg.connect(database_url, autocommit=True, row_factory=dict_row) as connection:
        yield connection


@pytest.fixture
def database(shared_connection):
    """A psycopg connection to the test database, reset to its state after migration."""
    deletions = [f'DELETE FROM "{table.name}"' for table in reversed(load_metadata().sorted_tables)]
    shared_connection.execute("; ".join([*deletions, "INSERT INTO site DEFAULT VALUES"]))
    return shared_connection


@pytest.fixture
def count_rows(database):
    return lambda table: database.execute(f"SELECT count(*) FROM {table}").fetchone()["count"]
