"""Sends the requests of the app's panic, walk, share and timer flows."""

from datetime import timedelta
from math import degrees
from uuid import uuid4

import pytest

from safety_alert.geo import EARTH_RADIUS_M

DESTINATION = {"destLabel": "South Gate", "destLat": 52.2, "destLng": 0.125}


def read_json(response):
    assert response.is_success, response.text
    return response.json()


class Phone:
    """`post_with_id` and `post_pings` return the response. Other requests must succeed."""

    def __init__(self, caller, friend, clock):
        self.caller = caller
        self.friend = friend
        self.clock = clock
        self.clock_skew = timedelta(0)

    def get_time(self, **offset):
        time = self.clock.get_time() + self.clock_skew + timedelta(**offset)
        return time.isoformat().replace("+00:00", "Z")

    def build_ping(self, distance_m=300, **fields):
        """Return a ping `distance_m` north of DESTINATION."""
        return {
            "id": str(uuid4()),
            "lat": DESTINATION["destLat"] + degrees(distance_m / EARTH_RADIUS_M),
            "lng": DESTINATION["destLng"],
            "accuracyM": 8,
            "at": self.get_time(),
            **fields,
        }

    async def get_json(self, path):
        return read_json(await self.caller.get(path))

    async def post_json(self, path, body=None):
        return read_json(await self.caller.post(path, json=body))

    async def post_with_id(self, path, **fields):
        return await self.caller.post(path, json={"id": str(uuid4()), **fields})

    async def raise_panic(self, **fields):
        fields = {"startedAt": self.get_time(), "sentAt": self.get_time(), **fields}
        return read_json(await self.post_with_id("/panics", **fields))

    async def resolve_panic(self, panic, **fields):
        body = {"endedAt": self.get_time(), "sentAt": self.get_time(), **fields}
        return await self.post_json(f"/panics/{panic['id']}/resolve", body)

    async def post_pings(self, parent_type, parent, pings, **fields):
        body = {"parentType": parent_type, "parentId": parent["id"], "pings": pings, **fields}
        return await self.caller.post("/pings", json=body)

    async def send_next_ping(self, parent_type, parent, distance_m=300, **fields):
        """Advance the clock by 5 s, send one ping and return `parentState`."""
        self.clock.advance_time(seconds=5)
        pings = [self.build_ping(distance_m, **fields)]
        return read_json(await self.post_pings(parent_type, parent, pings))["parentState"]

    async def create_walk(self, **fields):
        fields = {"friendContact": "+447700900123", "channel": "sms", **fields}
        return read_json(await self.post_with_id("/walks", **fields))

    async def start_walk(self):
        walk = await self.create_walk()
        read_json(await self.friend.post(f"{walk['url']}/accept"))
        return await self.post_json(f"/walks/{walk['id']}/start", DESTINATION)

    async def create_share(self, **fields):
        defaults = {"recipient": "alex@example.com", "channel": "email", "durationMinutes": 15}
        return read_json(await self.post_with_id("/shares", **defaults | fields))

    async def start_timer(self, **fields):
        fields = {"durationMinutes": 30, "note": "Plant room B", **fields}
        return read_json(await self.post_with_id("/safety-timers", **fields))


@pytest.fixture
def phone(employee, anonymous_caller, clock):
    return Phone(employee, anonymous_caller, clock)


@pytest.fixture
def other_phone(other_employee, anonymous_caller, clock):
    return Phone(other_employee, anonymous_caller, clock)
