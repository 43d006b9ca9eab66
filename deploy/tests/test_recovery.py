"""Failover of the priority process. faults/ covers the loss of every other process."""

import signal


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
