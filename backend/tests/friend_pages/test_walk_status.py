import pytest


async def get_status(anonymous_caller, walk):
    return (await anonymous_caller.get(f"{walk['url']}/status")).json()


async def test_status_has_the_distance_left(phone, anonymous_caller):
    walk = await phone.start_walk()

    await phone.send_next_ping("walk", walk, distance_m=180)

    assert (await get_status(anonymous_caller, walk))["destination"][
        "distanceLeftM"
    ] == pytest.approx(180)


async def test_status_has_distance_and_bearing_from_the_site(phone, anonymous_caller, database):
    database.execute("UPDATE site SET lat = 52.2, lng = 0.125")
    walk = await phone.start_walk()

    await phone.send_next_ping("walk", walk, distance_m=-3000)

    offset = (await get_status(anonymous_caller, walk))["position"]["siteOffset"]
    assert offset == pytest.approx({"distanceM": 3000, "bearingDegrees": 180})


@pytest.mark.parametrize(("seconds", "is_lost"), [(179, False), (180, True)])
async def test_signal_is_lost_after_3_minutes(phone, anonymous_caller, clock, seconds, is_lost):
    walk = await phone.start_walk()
    await phone.send_next_ping("walk", walk)

    clock.advance_time(seconds=seconds)

    assert (await get_status(anonymous_caller, walk))["signalLost"] is is_lost
    assert ("Signal lost" in (await anonymous_caller.get(walk["url"])).text) is is_lost


async def test_signal_is_lost_when_no_ping_ever_arrives(phone, anonymous_caller, clock):
    walk = await phone.start_walk()

    clock.advance_time(minutes=3)

    assert (await get_status(anonymous_caller, walk))["signalLost"]


async def test_resent_fix_keeps_the_signal(phone, anonymous_caller, clock):
    walk = await phone.start_walk()
    pings = [phone.build_ping()]
    await phone.post_pings("walk", walk, pings)
    clock.advance_time(minutes=10)

    await phone.post_pings("walk", walk, pings)

    assert not (await get_status(anonymous_caller, walk))["signalLost"]


async def test_trail_lists_accurate_fixes_oldest_first(phone, anonymous_caller):
    walk = await phone.start_walk()
    for lat, accuracy_m in [(10, 5), (20, 500), (30, 5)]:
        await phone.send_next_ping("walk", walk, lat=lat, lng=1, accuracyM=accuracy_m)

    response = await anonymous_caller.get(f"{walk['url']}/trail")

    assert response.json() == {"items": [[10, 1], [30, 1]]}


async def test_friend_sees_a_panic_that_the_walker_raises(phone, anonymous_caller):
    walk = await phone.start_walk()

    await phone.raise_panic()

    assert "Sam Carter pressed Panic." in (await anonymous_caller.get(walk["url"])).text


async def test_friend_sees_the_acknowledgement(phone, anonymous_caller, dispatcher):
    walk = await phone.start_walk()
    await anonymous_caller.post(f"{walk['url']}/alert")
    panic = await phone.get_json("/panics/current")

    await dispatcher.post(f"/console/panics/{panic['id']}/acknowledge")

    assert "Security has acknowledged." in (await anonymous_caller.get(walk["url"])).text


async def test_friend_does_not_see_a_panic_after_the_walk(phone, anonymous_caller):
    walk = await phone.start_walk()
    await phone.post_json(f"/walks/{walk['id']}/arrive")

    await phone.raise_panic()

    assert (await get_status(anonymous_caller, walk))["panic"] is None


@pytest.mark.parametrize(
    ("action", "heading"), [("arrive", "Sam Carter has arrived"), ("end", "ended without arrival")]
)
async def test_page_says_how_the_walk_ended(phone, anonymous_caller, action, heading):
    walk = await phone.start_walk()

    await phone.post_json(f"/walks/{walk['id']}/{action}")

    assert heading in (await anonymous_caller.get(walk["url"])).text
