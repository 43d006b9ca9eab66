import gzip
import os
import subprocess
from pathlib import Path

import psycopg
import pytest

from safety_alert.models.metadata import load_metadata
from tests.support.database import build_database_url

SCRIPT_DIRECTORY = Path(__file__).parents[1] / "scripts"


def run_script(name, argument, variables):
    return subprocess.run(
        [SCRIPT_DIRECTORY / name, argument],
        env={**os.environ, **variables},
        capture_output=True,
        text=True,
    )


def fetch_row(variables, query, *parameters):
    with psycopg.connect(variables["DATABASE_URL"]) as connection:
        return connection.execute(query, parameters).fetchone()


def read_tip_photo(variables, tip_id):
    [photo_id] = fetch_row(variables, "SELECT photo_ids[1] FROM tips WHERE id = %s", tip_id)
    return Path(variables["UPLOAD_DIRECTORY"], "photos", f"{photo_id}.jpg").read_bytes()


@pytest.fixture
def create_backup(stack, variables, tmp_path):
    def create_backup():
        result = run_script("backup.sh", tmp_path / "backups", variables)
        assert result.returncode == 0, result.stderr
        return Path(result.stdout.strip())

    return create_backup


@pytest.fixture
def empty_host(unmigrated_database_url, tmp_path):
    return {"DATABASE_URL": unmigrated_database_url, "UPLOAD_DIRECTORY": str(tmp_path / "uploads")}


async def test_panic_is_restored_without_its_position(send_panic, create_backup, empty_host):
    panic = await send_panic()

    run_script("restore.sh", create_backup(), empty_host).check_returncode()

    query = "SELECT state, last_lat, last_lng FROM panics WHERE id = %s"
    assert fetch_row(empty_host, query, panic["id"]) == ("sent", None, None)


async def test_tip_is_restored_with_its_photo(send_tip, create_backup, variables, empty_host):
    tip = await send_tip()

    run_script("restore.sh", create_backup(), empty_host).check_returncode()

    assert read_tip_photo(empty_host, tip["id"]) == read_tip_photo(variables, tip["id"])


async def test_backup_holds_no_copy_of_a_position(receiver, send_panic, create_backup):
    receiver.status_code = 503
    panic = await send_panic()

    dump = gzip.decompress((create_backup() / "database.sql.gz").read_bytes()).decode()

    assert panic["id"] in dump
    assert str(panic["lastLat"]) not in dump
    assert str(panic["lastLng"]) not in dump


def test_schema_has_no_latitude_column_that_the_backup_overlooks():
    erased_columns = {"pings.lat", "panics.last_lat", "walks.last_lat", "shares.last_lat"}
    kept_columns = {"site.lat", "map_points.lat", "tips.lat", "walks.dest_lat"}

    columns = {str(column) for table in load_metadata().sorted_tables for column in table.columns}

    assert {name for name in columns if name.endswith("lat")} == erased_columns | kept_columns


def test_restore_refuses_a_database_with_tables(create_backup, variables):
    result = run_script("restore.sh", create_backup(), variables)

    assert result.returncode == 1
    assert "expected an empty database" in result.stderr


def test_truncated_backup_restores_nothing(create_backup, empty_host):
    dump_path = create_backup() / "database.sql.gz"
    dump_path.write_bytes(dump_path.read_bytes()[:-500])

    result = run_script("restore.sh", dump_path.parent, empty_host)

    assert result.returncode == 1
    assert fetch_row(empty_host, "SELECT to_regclass('users')") == (None,)


def test_failed_backup_leaves_no_directory(variables, tmp_path):
    missing_database = {**variables, "DATABASE_URL": build_database_url("safety_alert_missing")}

    result = run_script("backup.sh", tmp_path, missing_database)

    assert (result.returncode, list(tmp_path.iterdir())) == (1, [])
