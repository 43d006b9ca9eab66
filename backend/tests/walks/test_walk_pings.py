import pytest


@pytest.mark.parametrize(
    ("distances_m", "expected_state"),
    [
        ([49.9], "active"),
        ([49.9, 49.9], "arrived"),
        ([50.1, 50.1], "active"),
        ([10, 80, 10], "active"),
        ([10, 80, 10, 10], "arrived"),
    ],
)
async def test_two_consecutive_pings_within_50_m_arrive(phone, distances_m, expected_state):
    walk = await phone.start_walk()

    states = [await phone.send_next_ping("walk", walk, distance_m) for distance_m in distances_m]

    assert states[-1] == expected_state


@pytest.mark.parametrize(
    ("accuracy_m", "expected_state"), [(50, "arrived"), (51, "active"), (None, "active")]
)
async def test_only_accurate_fixes_count(phone, accuracy_m, expected_state):
    walk = await phone.start_walk()
    await phone.send_next_ping("walk", walk, 10)

    assert await phone.send_next_ping("walk", walk, 10, accuracyM=accuracy_m) == expected_state


@pytest.mark.parametrize("age_seconds", [0, 1], ids=["repeated", "out of order"])
async def test_fix_that_is_not_newer_does_not_count(phone, age_seconds):
    walk = await phone.start_walk()
    await phone.send_next_ping("walk", walk, 10)

    state = await phone.send_next_ping("walk", walk, 10, at=phone.get_time(seconds=-age_seconds))

    assert state == "active"


async def test_one_batch_can_arrive(phone):
    walk = await phone.start_walk()
    pings = [phone.build_ping(10, at=phone.get_time(seconds=-age)) for age in (0, 5)]

    response = await phone.post_pings("walk", walk, pings)

    assert response.json() == {"parentState": "arrived"}


async def test_open_panic_suspends_automatic_arrival(phone):
    walk = await phone.start_walk()
    await phone.raise_panic()

    states = [await phone.send_next_ping("walk", walk, 10) for _ in range(3)]

    assert states == ["active"] * 3


async def test_no_ping_is_stored_before_the_start(phone, count_rows):
    walk = await phone.create_walk()

    assert (await phone.send_next_ping("walk", walk), count_rows("pings")) == ("invited", 0)


async def test_no_ping_is_stored_after_the_time_limit(phone, clock, count_rows):
    walk = await phone.start_walk()
    clock.advance_time(hours=4)

    assert (await phone.send_next_ping("walk", walk), count_rows("pings")) == ("ended", 0)


async def test_invalid_coordinate_is_refused_by_field_name(phone):
    response = await phone.post_pings("walk", await phone.start_walk(), [phone.build_ping(lat=91)])

    assert response.json()["message"].startswith("pings.0.lat:")
