import pytest

from safety_alert.services.shares import MAX_ACTIVE_SHARE_COUNT

REQUEST = {"recipient": "alex@example.com", "channel": "email", "durationMinutes": 15}


async def test_share_is_listed_until_it_expires(phone, clock):
    await phone.create_share(durationMinutes=15)
    long_share = await phone.create_share(durationMinutes=240)

    clock.advance_time(minutes=15)

    assert await phone.get_json("/shares") == {"items": [long_share]}


async def test_repeat_returns_the_stored_share(phone):
    share = await phone.create_share()

    assert await phone.create_share(id=share["id"], durationMinutes=60) == share


async def test_id_of_another_user_is_refused(phone, other_phone):
    share = await phone.create_share()

    response = await other_phone.post_with_id("/shares", id=share["id"], **REQUEST)

    assert response.json()["code"] == "id_conflict"


@pytest.mark.parametrize(("field", "value"), [("durationMinutes", 30), ("recipient", "alex")])
async def test_invalid_field_is_refused_by_name(phone, field, value):
    response = await phone.post_with_id("/shares", **REQUEST | {field: value})

    assert response.json()["message"].startswith(f"{field}:")


async def test_number_of_active_shares_is_limited(phone):
    for _ in range(MAX_ACTIVE_SHARE_COUNT):
        await phone.create_share()

    response = await phone.post_with_id("/shares", **REQUEST)

    assert response.json()["code"] == "too_many_shares"


async def test_link_follows_the_position(phone, anonymous_caller):
    share = await phone.create_share()

    await phone.send_next_ping("share", share, lat=10)
    await phone.send_next_ping("share", share, lat=20)

    assert (await anonymous_caller.get(f"{share['url']}/status")).json()["position"]["lat"] == 20


async def test_expired_share_stores_no_ping(phone, clock, count_rows):
    share = await phone.create_share()
    clock.advance_time(minutes=15)

    assert (await phone.send_next_ping("share", share), count_rows("pings")) == ("expired", 0)


async def test_revoked_share_stores_no_ping(phone, count_rows):
    share = await phone.create_share()
    await phone.post_json(f"/shares/{share['id']}/revoke")

    assert (await phone.send_next_ping("share", share), count_rows("pings")) == ("revoked", 0)


async def test_share_of_another_user_cannot_be_revoked(phone, other_employee):
    share = await phone.create_share()

    assert (await other_employee.post(f"/shares/{share['id']}/revoke")).status_code == 404


async def test_unknown_revoked_and_expired_links_look_the_same(phone, anonymous_caller, clock):
    expired_share = await phone.create_share()
    revoked_share = await phone.create_share(durationMinutes=60)
    await phone.post_json(f"/shares/{revoked_share['id']}/revoke")
    clock.advance_time(minutes=15)

    urls = [expired_share["url"], revoked_share["url"], f"/s/{'a' * 32}", "/s/%00"]
    responses = [await anonymous_caller.get(url) for url in urls]

    [(status_code, html)] = {(response.status_code, response.text) for response in responses}
    assert status_code == 404
    assert "Link expired" in html
