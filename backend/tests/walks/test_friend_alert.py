import asyncio

import pytest

from safety_alert.services.link_status import LINK_READ_RATE_LIMIT


@pytest.fixture
async def alerted_walk(phone, anonymous_caller, outbox):
    walk = await phone.start_walk()
    await phone.send_next_ping("walk", walk, lat=10)
    await anonymous_caller.post(f"{walk['url']}/alert")
    return walk


async def test_alert_raises_a_panic_at_the_last_position(phone, alerted_walk):
    panic = await phone.get_json("/panics/current")

    assert (panic["triggers"][0]["source"], panic["lastLat"]) == ("friend", 10)


async def test_alert_is_pushed_silently(alerted_walk, outbox):
    push = outbox.list_pushes()[-1]

    assert (push["data"]["kind"], push["sound"]) == ("panic", "none")


async def test_concurrent_taps_record_one_trigger(phone, anonymous_caller, count_rows):
    walk = await phone.start_walk()

    responses = await asyncio.gather(
        *(anonymous_caller.post(f"{walk['url']}/alert") for _ in range(4))
    )

    assert [response.json()["state"] for response in responses] == ["alerted"] * 4
    assert count_rows("panic_triggers") == 1


async def test_rate_limited_link_can_still_alert(phone, anonymous_caller, runtime):
    walk = await phone.start_walk()
    async with runtime.begin_transaction() as transaction:
        for _ in range(LINK_READ_RATE_LIMIT.per_minute):
            transaction.rate_limiter.record_use(LINK_READ_RATE_LIMIT, walk["token"])
    assert (await anonymous_caller.get(f"{walk['url']}/status")).status_code == 429

    assert (await anonymous_caller.post(f"{walk['url']}/alert")).json()["state"] == "alerted"


async def test_walk_pings_feed_the_panic(phone, alerted_walk):
    await phone.send_next_ping("walk", alerted_walk, lat=20)

    assert (await phone.get_json("/panics/current"))["lastLat"] == 20


async def test_resolving_the_panic_ends_the_walk(phone, alerted_walk):
    await phone.resolve_panic(await phone.get_json("/panics/current"))

    assert (await phone.get_json(f"/walks/{alerted_walk['id']}"))["state"] == "ended"


async def test_ending_the_walk_leaves_the_panic_open(phone, alerted_walk):
    await phone.post_json(f"/walks/{alerted_walk['id']}/end")

    assert (await phone.get_json("/panics/current"))["state"] == "sent"


async def test_concurrent_pings_and_resolution_do_not_deadlock(phone, dispatcher, alerted_walk):
    panic = await phone.get_json("/panics/current")

    responses = await asyncio.gather(
        dispatcher.post(f"/console/panics/{panic['id']}/resolve"),
        *(phone.post_pings("walk", alerted_walk, [phone.build_ping()]) for _ in range(20)),
    )

    assert all(response.is_success for response in responses)
