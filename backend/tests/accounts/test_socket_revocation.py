from tests.support.callers import Caller
from tests.support.polling import wait_until

CONSOLE_PATH = "/console/socket.io"


async def wait_for_disconnect(socket):
    return await wait_until(lambda: not socket.connected)


async def test_sign_out_closes_only_the_sockets_of_that_session(
    app, post_grant, post_sign_out, connect_socket
):
    kept_session, ended_session = [(await post_grant()).json() for _ in range(2)]
    kept_socket = await connect_socket(Caller(app, token=kept_session["accessToken"]))
    ended_socket = await connect_socket(Caller(app, token=ended_session["accessToken"]))

    await post_sign_out(ended_session["refreshToken"])

    assert await wait_for_disconnect(ended_socket)
    assert kept_socket.connected


async def test_deactivation_closes_sockets_in_every_process(
    administrator, dispatcher, console_socket, connect_socket, start_server
):
    phone_socket = await connect_socket(dispatcher, url=await start_server())

    await administrator.post(f"/console/users/{dispatcher.id}/deactivate")

    assert await wait_for_disconnect(console_socket)
    assert await wait_for_disconnect(phone_socket)


async def test_revoking_a_role_closes_only_the_console_socket(
    dispatcher, console_socket, connect_socket, run_command
):
    phone_socket = await connect_socket(dispatcher)

    await run_command("revoke-role", dispatcher.id, "dispatcher")

    assert await wait_for_disconnect(console_socket)
    assert phone_socket.connected


async def test_revoking_an_api_key_closes_its_socket(
    create_api_caller, connect_socket, run_command
):
    caller = await create_api_caller("dispatcher")
    socket = await connect_socket(caller, CONSOLE_PATH)

    await run_command("revoke-api-key", caller.id)

    assert await wait_for_disconnect(socket)


async def test_reconnected_listener_applies_a_revocation_that_it_missed(
    dispatcher, create_api_caller, connect_socket, database
):
    kept_socket = await connect_socket(await create_api_caller("dispatcher"), CONSOLE_PATH)
    revoked_socket = await connect_socket(dispatcher, CONSOLE_PATH)

    database.execute("UPDATE users SET granted_roles = '{}'")
    database.execute(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        " WHERE datname = current_database() AND starts_with(query, 'LISTEN')"
    )

    assert await wait_for_disconnect(revoked_socket)
    assert kept_socket.connected
