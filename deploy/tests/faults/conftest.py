"""The workload runs once, on its own PostgreSQL, Redis, nginx, servers and worker."""

import asyncio

import psycopg
import pytest

from deploy.local_stack import LocalStack
from deploy.tests.faults.fault_run import run_workload
from deploy.tests.faults.postgres_cluster import run_postgres_cluster
from deploy.tests.settings import SERVER_NAMES, build_settings


@pytest.fixture(scope="module")
def run_directory(tmp_path_factory):
    """Holds the uploads and the log of every process."""
    return tmp_path_factory.mktemp("faults")


@pytest.fixture(scope="module")
def upload_directory(run_directory):
    return run_directory / "uploads"


@pytest.fixture(scope="module")
def cluster(run_directory):
    with run_postgres_cluster(run_directory / "postgres.log") as cluster:
        yield cluster


@pytest.fixture(scope="module")
def run(common_variables, cluster, run_directory, upload_directory):
    variables = {
        **common_variables,
        "DATABASE_URL": cluster.url,
        "UPLOAD_DIRECTORY": str(upload_directory),
    }
    process_names = ["redis", *SERVER_NAMES, "worker", "nginx"]
    with LocalStack(run_directory, variables, process_names=process_names) as stack:
        return asyncio.run(run_workload(cluster, stack, build_settings(variables)))


@pytest.fixture(scope="module")
def fetch_rows(run, cluster):
    with psycopg.connect(cluster.url, autocommit=True) as connection:
        yield lambda query: connection.execute(query).fetchall()
