import pytest
from sqlalchemy import func, select, update

from safety_alert.models.site import SiteRow


async def test_first_request_after_a_database_restart_succeeds(employee, database):
    await employee.get("/me")
    database.execute(
        "SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity"
        " WHERE datname = current_database() AND pid <> pg_backend_pid()"
    )

    assert (await employee.get("/me")).status_code == 200


async def test_read_opens_no_transaction(runtime):
    async with runtime.begin_read() as transaction:
        start_times = [await transaction.session.scalar(select(func.now())) for _ in range(2)]

    assert start_times[0] != start_times[1]


async def test_connection_of_a_read_rolls_back_a_later_transaction(runtime, database):
    async def rename_site_and_fail():
        async with runtime.begin_transaction() as transaction:
            await transaction.session.execute(update(SiteRow).values(name="Uncommitted"))
            raise LookupError

    async with runtime.begin_read() as transaction:
        await transaction.session.scalar(select(SiteRow))
    with pytest.raises(LookupError):
        await rename_site_and_fail()

    assert database.execute("SELECT name FROM site").fetchone()["name"] != "Uncommitted"


async def test_new_panic_is_written_by_one_statement(phone, record_statements):
    statements = record_statements()

    await phone.raise_panic(location=phone.build_ping())

    assert ["INSERT" in statement for statement in statements] == [False] * 5 + [True]


async def test_new_panic_is_stored_as_it_is_returned(phone):
    panic = await phone.raise_panic(location=phone.build_ping())

    assert await phone.get_json(f"/panics/{panic['id']}") == panic
