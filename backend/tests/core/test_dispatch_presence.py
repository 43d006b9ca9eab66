from uuid import uuid4

import pytest

from safety_alert.services.presence import LEASE_LIFETIME, report_presence


async def is_dispatch_online(caller):
    return (await caller.get("/dispatch/status")).json()["online"]


async def wait_for_status(socket, online):
    while await socket.receive_event("dispatch:status") != {"online": online}:
        pass


async def test_dispatch_is_offline_without_a_console(employee):
    assert not await is_dispatch_online(employee)


async def test_employee_learns_of_a_dispatcher_on_another_server(
    employee, employee_socket, dispatcher, connect_socket, start_server
):
    await connect_socket(dispatcher, "/console/socket.io", await start_server())

    await wait_for_status(employee_socket, online=True)

    assert await is_dispatch_online(employee)


async def test_employee_learns_that_the_last_dispatcher_left(
    employee, employee_socket, console_socket
):
    await wait_for_status(employee_socket, online=True)

    await console_socket.disconnect()

    await wait_for_status(employee_socket, online=False)
    assert not await is_dispatch_online(employee)


@pytest.mark.parametrize(("offset_seconds", "expected"), [(-1, True), (0, False)])
async def test_lease_of_a_crashed_server_expires(
    employee, runtime, clock, offset_seconds, expected
):
    async with runtime.begin_transaction() as transaction:
        await report_presence(transaction, process_id=uuid4(), has_dispatchers=True)

    clock.advance_time(seconds=LEASE_LIFETIME.total_seconds() + offset_seconds)

    assert await is_dispatch_online(employee) is expected
