from datetime import timedelta
from uuid import uuid4

import pytest


async def test_user_resolves_without_a_request_body(phone):
    panic = await phone.raise_panic()

    resolved = await phone.post_json(f"/panics/{panic['id']}/resolve")

    assert (resolved["state"], resolved["resolvedBy"]) == ("resolved", "user")


async def test_repeated_resolve_has_no_second_effect(phone, clock, outbox):
    panic = await phone.raise_panic()
    resolved = await phone.resolve_panic(panic)
    clock.advance_time(seconds=10)

    assert await phone.resolve_panic(panic) == resolved
    assert len(outbox.list_webhooks("panic.resolved")) == 1


async def test_panic_ended_before_delivery_reaches_dispatch_as_cancelled(phone, console_socket):
    await phone.raise_panic(
        startedAt=phone.get_time(minutes=-5), endedAt=phone.get_time(minutes=-4)
    )

    assert (await console_socket.receive_event("panic:new"))["state"] == "cancelled"


async def test_repeated_create_with_an_end_time_resolves_the_panic(phone):
    panic = await phone.raise_panic()

    repeat = await phone.raise_panic(id=panic["id"], endedAt=phone.get_time())

    assert repeat["state"] == "resolved"


async def test_replayed_press_does_not_reopen_the_panic_that_it_joined(phone):
    panic = await phone.raise_panic()
    press_id = str(uuid4())
    await phone.raise_panic(id=press_id)
    await phone.resolve_panic(panic)

    replay = await phone.raise_panic(id=press_id)

    assert (replay["id"], replay["state"]) == (panic["id"], "resolved")


@pytest.mark.parametrize("skew_seconds", [-7200, -20, 0, 20, 7200])
@pytest.mark.parametrize(("age_seconds", "expected_state"), [(11, "sent"), (9, "resolved")])
async def test_queued_resolve_is_ordered_against_other_triggers(
    phone, anonymous_caller, clock, skew_seconds, age_seconds, expected_state
):
    phone.clock_skew = timedelta(seconds=skew_seconds)
    walk = await phone.start_walk()
    panic = await phone.raise_panic()
    clock.advance_time(seconds=10)
    await anonymous_caller.post(f"{walk['url']}/alert")
    clock.advance_time(seconds=10)

    result = await phone.resolve_panic(panic, endedAt=phone.get_time(seconds=-age_seconds))

    assert result["state"] == expected_state


async def test_old_cancelled_press_does_not_resolve_a_newer_panic(phone):
    panic = await phone.raise_panic()

    result = await phone.raise_panic(
        startedAt=phone.get_time(minutes=-5), endedAt=phone.get_time(minutes=-4)
    )

    assert (result["id"], result["state"]) == (panic["id"], "sent")


async def test_slow_clock_ends_its_own_panic_without_a_transmission_time(phone):
    phone.clock_skew = timedelta(days=-400)
    panic = await phone.raise_panic(sentAt=None)

    assert (await phone.resolve_panic(panic, sentAt=None))["state"] == "resolved"


async def test_details_of_a_resolved_panic_are_refused(phone, employee):
    panic = await phone.resolve_panic(await phone.raise_panic())

    response = await employee.put(f"/panics/{panic['id']}/details", json={"floor": "2"})

    assert response.status_code == 409


async def test_resolve_delayed_in_transit_leaves_a_newer_press_open(phone, clock):
    panic = await phone.raise_panic()
    tap_time = phone.get_time()
    clock.advance_time(seconds=4)
    await phone.raise_panic()
    clock.advance_time(seconds=4)

    result = await phone.resolve_panic(
        panic, endedAt=tap_time, sentAt=tap_time, knownTriggerIds=[panic["id"]]
    )

    assert result["state"] == "sent"


async def test_resolve_that_knows_every_trigger_ends_the_panic(phone):
    await phone.raise_panic()
    panic = await phone.raise_panic()
    trigger_ids = [trigger["id"] for trigger in panic["triggers"]]

    result = await phone.resolve_panic(panic, knownTriggerIds=trigger_ids)

    assert result["state"] == "resolved"
