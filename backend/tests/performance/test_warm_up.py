import psycopg

from safety_alert.deferred_writes import EVENT_CHANNEL
from safety_alert.models.base import Base
from safety_alert.services.warm_up import warm_up_urgent_paths


def read_all_tables(database):
    return {name: database.execute(f"TABLE {name}").fetchall() for name in Base.metadata.tables}


async def test_warm_up_succeeds(runtime, caplog):
    await warm_up_urgent_paths(runtime)

    assert caplog.messages == []


async def test_warm_up_stores_nothing(runtime, database):
    expected_rows = read_all_tables(database)

    await warm_up_urgent_paths(runtime)

    assert read_all_tables(database) == expected_rows


async def test_warm_up_notifies_nobody(runtime, database_url):
    with psycopg.connect(database_url, autocommit=True) as listener:
        listener.execute(f"LISTEN {EVENT_CHANNEL}")

        await warm_up_urgent_paths(runtime)

        listener.execute(f"NOTIFY {EVENT_CHANNEL}, 'sentinel'")
        assert [item.payload for item in listener.notifies(stop_after=1)] == ["sentinel"]
