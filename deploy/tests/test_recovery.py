import signal

from tests.support.polling import wait_until


def list_panic_ids(receiver):
    return [event["data"]["id"] for event in receiver.events]


def expire_leases(connection):
    """Replaces a wait of up to 30 s."""
    connection.execute(
        "UPDATE deliveries SET lease_expires_at = now() WHERE lease_expires_at > now()"
    )


async def test_worker_on_redis_delivers_a_webhook(receiver, send_panic):
    panic = await send_panic()

    assert await wait_until(lambda: list_panic_ids(receiver)) == [panic["id"]]


async def test_webhook_is_delivered_after_a_broker_outage(
    stack, receiver, send_panic, shared_connection
):
    stack.stop_process("redis", signal.SIGKILL)
    panic = await send_panic()
    await wait_until(
        lambda: "publishing deliveries failed" in "".join(map(stack.read_log, stack.processes))
    )

    stack.start_processes("redis")
    expire_leases(shared_connection)

    assert panic["id"] in await wait_until(lambda: list_panic_ids(receiver), timeout_seconds=60)


async def test_attempt_of_a_killed_worker_is_repeated(
    stack, receiver, send_panic, shared_connection
):
    receiver.is_hanging = True
    panic = await send_panic()
    await wait_until(lambda: receiver.events)

    stack.stop_process("worker", signal.SIGKILL)
    receiver.is_hanging = False
    stack.start_processes("worker")
    expire_leases(shared_connection)

    assert await wait_until(lambda: list_panic_ids(receiver)[1:]) == [panic["id"]]


async def test_panic_is_stored_while_the_priority_process_hangs(stack, send_panic):
    process = stack.processes["priority"]
    process.send_signal(signal.SIGSTOP)
    try:
        assert (await send_panic())["state"] == "sent"
    finally:
        process.send_signal(signal.SIGCONT)


async def test_panic_reaches_dispatch_without_the_priority_process(
    stack, connect_socket, administrator, send_panic
):
    stack.stop_process("priority", signal.SIGKILL)
    console_socket = await connect_socket(administrator, "/console/socket.io")

    panic = await send_panic()

    assert (await console_socket.receive_event("panic:new"))["id"] == panic["id"]
