import httpx


async def test_liveness_needs_no_credentials(anonymous_caller):
    response = await anonymous_caller.get("/health/live")

    assert response.json() == {"status": "ok"}


async def test_started_server_is_ready(server_url):
    async with httpx.AsyncClient() as client:
        response = await client.get(f"{server_url}/health/ready")

    assert response.status_code == 200


async def test_server_without_an_event_listener_is_not_ready(anonymous_caller):
    response = await anonymous_caller.get("/health/ready")

    assert response.status_code == 503


async def test_clients_are_told_to_sync_after_the_listener_reconnects(console_socket, database):
    database.execute(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        " WHERE datname = current_database() AND starts_with(query, 'LISTEN')"
    )

    assert await console_socket.receive_event("sync:required") == {}
