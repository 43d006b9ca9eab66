"""What must hold after 1,000 panics, tips and chat messages were sent through every fault."""

from collections import Counter
from operator import attrgetter

import pytest
from PIL import Image

from deploy.tests.faults.workload import Kind, select_ids

# The first test includes the run.
pytestmark = pytest.mark.timeout(900)

WEBHOOK_EVENTS = [(Kind.PANIC, "panic.created"), (Kind.TIP, "tip.created")]


def read_photo_size(path):
    with Image.open(path) as photo:
        # Fails on a truncated file.
        photo.load()
        return photo.size


@pytest.mark.parametrize("kind", Kind)
@pytest.mark.parametrize("fault_name", ["servers", "postgres"])
def test_crash_interrupted_a_commit_of_every_kind(run, fault_name, kind):
    assert run.injector.interruption_counts[fault_name, kind] > 0


@pytest.mark.parametrize("fault_name", ["panic server", "worker", "redis"])
def test_killed_process_had_work_in_flight(run, fault_name):
    assert run.injector.interruption_counts[fault_name] > 0


@pytest.mark.parametrize("kind", Kind)
def test_proxy_dropped_responses_of_every_kind(run, kind):
    assert run.proxy.dropped_ids & select_ids(run.records, kind)


def test_phones_received_a_confirmation_of_every_record(run):
    assert run.phones.ids_by_outcome["confirmed"] == {record.id for record in run.records}


@pytest.mark.parametrize("kind", Kind)
def test_no_record_is_lost(run, fetch_rows, kind):
    stored_ids = {record_id for (record_id,) in fetch_rows(f"SELECT id::text FROM {kind}")}

    assert select_ids(run.records, kind) - stored_ids == set()


def test_no_panic_is_duplicated(fetch_rows):
    """Each phone pressed Panic once. A repeat would be stored as a second trigger."""
    query = """
        SELECT DISTINCT count(*) FROM panic_triggers
        JOIN panics ON panics.id = panic_id GROUP BY user_id
    """

    assert fetch_rows(query) == [(1,)]


@pytest.mark.parametrize("kind", [Kind.TIP, Kind.CHAT_MESSAGE])
def test_no_text_is_duplicated(fetch_rows, kind):
    assert fetch_rows(f"SELECT DISTINCT count(*) FROM {kind} GROUP BY text") == [(1,)]


@pytest.mark.parametrize(
    ("kind", "time_column"), [(Kind.TIP, "created_at"), (Kind.CHAT_MESSAGE, "sent_at")]
)
def test_records_of_each_phone_keep_their_order(run, fetch_rows, kind, time_column):
    sent_records = {record.text: record for record in run.records if record.kind is kind}

    rows = fetch_rows(f"SELECT text FROM {kind} ORDER BY {time_column}")

    # The sort is stable, so it keeps the order within each phone.
    key = attrgetter("phone_name")
    stored_records = [sent_records[text] for (text,) in rows]
    assert sorted(stored_records, key=key) == sorted(sent_records.values(), key=key)


def test_every_tip_has_its_own_photos(run, fetch_rows, upload_directory):
    stored_sizes = {
        tip_id: [read_photo_size(upload_directory / f"photos/{name}.jpg") for name in photo_ids]
        for tip_id, photo_ids in fetch_rows("SELECT id::text, photo_ids FROM tips")
    }

    assert stored_sizes == {tip.id: tip.photo_sizes for tip in run.records if tip.kind is Kind.TIP}


def test_no_file_is_orphaned(fetch_rows, upload_directory):
    photo_names = {name for (name,) in fetch_rows("SELECT unnest(photo_ids) || '.jpg' FROM tips")}

    assert {path.name for path in upload_directory.rglob("*.*")} - photo_names == set()


@pytest.mark.parametrize(("kind", "event_type"), WEBHOOK_EVENTS)
def test_every_webhook_is_delivered_at_least_once(run, kind, event_type):
    events = [event for event in run.receiver.answered_events if event["type"] == event_type]

    assert {event["data"]["id"] for event in events} == select_ids(run.records, kind)


@pytest.mark.parametrize(("kind", "event_type"), WEBHOOK_EVENTS)
def test_repeated_request_queues_no_second_webhook(run, fetch_rows, kind, event_type):
    delivery_counts = Counter(name for (name,) in fetch_rows("SELECT kind FROM deliveries"))

    assert delivery_counts[event_type] == len(select_ids(run.records, kind))


def test_panics_reach_the_dispatcher_while_redis_is_down(run):
    sent_ids = run.injector.panic_ids_sent_without_redis

    assert set() < sent_ids <= run.injector.panic_ids_announced_without_redis
