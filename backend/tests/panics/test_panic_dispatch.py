import pytest

from tests.support.polling import wait_until


@pytest.fixture
async def panic_path(phone, outbox):
    panic = await phone.raise_panic(location=phone.build_ping())
    return f"/console/panics/{panic['id']}"


@pytest.fixture
def list_location_viewers(database):
    query = "SELECT actor_name FROM audit_events WHERE action = 'panic.location_viewed'"
    return lambda: [row["actor_name"] for row in database.execute(query)]


async def test_acknowledgement_reaches_the_user(dispatcher, panic_path, employee_socket):
    await dispatcher.post(f"{panic_path}/acknowledge")

    assert (await employee_socket.receive_event("panic:ack"))["state"] == "acknowledged"


async def test_resolution_by_dispatch_is_attributed_to_dispatch(dispatcher, panic_path):
    response = await dispatcher.post(f"{panic_path}/resolve")

    assert response.json()["resolvedBy"] == "dispatch"


@pytest.mark.parametrize("action", ["acknowledge", "resolve"])
async def test_repeated_action_sends_one_silent_push(dispatcher, panic_path, outbox, action):
    await dispatcher.post(f"{panic_path}/{action}")
    await dispatcher.post(f"{panic_path}/{action}")

    assert [push["sound"] for push in outbox.list_pushes()] == ["none"]


async def test_resolved_panic_cannot_be_acknowledged(dispatcher, panic_path):
    await dispatcher.post(f"{panic_path}/resolve")

    response = await dispatcher.post(f"{panic_path}/acknowledge")

    assert response.json()["code"] == "invalid_transition"


async def test_new_trigger_needs_a_new_acknowledgement(phone, dispatcher, panic_path):
    await dispatcher.post(f"{panic_path}/acknowledge")

    panic = await phone.raise_panic()

    assert (panic["state"], panic["acknowledgedAt"]) == ("sent", None)


async def test_new_trigger_announces_an_acknowledged_panic_again(
    phone, dispatcher, console_socket, panic_path, outbox
):
    await console_socket.receive_event("panic:new")
    await dispatcher.post(f"{panic_path}/acknowledge")

    await phone.raise_panic()

    assert len((await console_socket.receive_event("panic:new"))["triggers"]) == 2
    assert len(outbox.list_webhooks("panic.created")) == len(outbox.list_mails()) == 2


async def test_open_filter_omits_resolved_panics(other_phone, dispatcher, panic_path):
    open_panic = await other_phone.raise_panic()
    await dispatcher.post(f"{panic_path}/resolve")

    response = await dispatcher.get("/console/panics?open=true")

    assert [panic["id"] for panic in response.json()["items"]] == [open_panic["id"]]


@pytest.mark.parametrize("path_template", ["/console/panics", "{}", "{}/pings"])
async def test_repeated_reads_of_a_position_are_audited_once(
    dispatcher, panic_path, list_location_viewers, path_template
):
    await dispatcher.get(path_template.format(panic_path))
    await dispatcher.get(path_template.format(panic_path))

    assert list_location_viewers() == ["Dana Okafor"]


async def test_position_sent_to_a_console_socket_is_audited(
    console_socket, panic_path, list_location_viewers
):
    assert set(await wait_until(list_location_viewers)) == {"Dana Okafor"}
