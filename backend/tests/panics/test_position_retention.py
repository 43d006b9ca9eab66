import pytest

LATITUDE = 12.34567


@pytest.fixture
async def panic(phone, outbox):
    """A panic, a walk and a share each hold LATITUDE."""
    pings = [phone.build_ping(lat=LATITUDE)]
    await phone.post_pings("walk", await phone.start_walk(), pings)
    await phone.post_pings("share", await phone.create_share(), pings)
    return await phone.raise_panic(location=pings[0])


def list_tables_with_position(database):
    tables = ["audit_events", "panic_triggers", "panics", "pings", "shares", "walks"]
    return [
        table
        for table in tables
        if str(LATITUDE) in str(database.execute(f"SELECT * FROM {table}").fetchall())
    ]


async def test_positions_are_kept_for_30_days(panic, clock, run_jobs, database):
    clock.advance_time(days=30, seconds=-1)

    await run_jobs()

    assert list_tables_with_position(database) == ["panics", "pings", "shares", "walks"]


async def test_every_copy_of_a_position_is_deleted_after_30_days(panic, clock, run_jobs, database):
    clock.advance_time(days=30)

    await run_jobs()

    assert list_tables_with_position(database) == []


async def test_old_position_is_not_copied_to_the_outbox(phone, panic, clock, outbox):
    clock.advance_time(days=20)

    await phone.resolve_panic(panic)

    assert outbox.list_webhooks("panic.resolved")[0]["lastLat"] is None


async def test_late_ping_does_not_extend_the_retention(phone, panic, clock, run_jobs, database):
    older_ping = phone.build_ping(at=phone.get_time(seconds=-5))
    clock.advance_time(days=20)
    await phone.post_pings("panic", panic, [older_ping])
    clock.advance_time(days=10)

    await run_jobs()

    assert list_tables_with_position(database) == []
