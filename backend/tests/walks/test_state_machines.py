"""Drives random action sequences through the walk and panic state machines over HTTP."""

from uuid import uuid4

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.support.phone import DESTINATION, Phone

# Stated apart from the server's tables, so that a wrong entry there fails this test.
NEXT_WALK_STATES = {
    None: {"invited"},
    "invited": {"accepted", "declined", "expired", "ended"},
    "accepted": {"active", "expired", "ended"},
    "active": {"alerted", "arrived", "ended"},
    "alerted": {"ended"},
}
NEXT_PANIC_STATES = {
    None: {"sent", "cancelled"},
    "sent": {"acknowledged", "resolved"},
    "acknowledged": {"sent", "resolved"},
}
WALK_SETUP = ["invite", "accept", "start"]
ACTIONS = {
    "invite": lambda run: run.phone.post_with_id(
        "/walks", friendContact="jo@example.com", channel="email"
    ),
    "accept": lambda run: run.post_as_friend("accept"),
    "decline": lambda run: run.post_as_friend("decline"),
    "alert": lambda run: run.post_as_friend("alert"),
    "start": lambda run: run.post_as_walker("start"),
    "arrive": lambda run: run.post_as_walker("arrive"),
    "end": lambda run: run.post_as_walker("end"),
    "ping near": lambda run: run.post_ping(distance_m=10),
    "ping far": lambda run: run.post_ping(distance_m=300),
    "press": lambda run: run.phone.post_with_id("/panics"),
    "cancelled press": lambda run: run.phone.post_with_id("/panics", endedAt=run.phone.get_time()),
    "resolve": lambda run: run.phone.caller.post(f"/panics/{run.panic_id}/resolve"),
    "acknowledge": lambda run: run.post_as_dispatcher("acknowledge"),
    "close": lambda run: run.post_as_dispatcher("resolve"),
}
DELAY_SECONDS = st.sampled_from([5] * 12 + [30, 900, 4 * 3600])
STEPS = st.tuples(st.sampled_from(list(ACTIONS)), DELAY_SECONDS)


class SequenceRun:
    """One user's walks and panics, as stored after the latest step."""

    def __init__(self, phone, dispatcher, database):
        self.phone = phone
        self.dispatcher = dispatcher
        self.database = database
        self.states = {}
        self.walk = None
        self.panic_id = uuid4()

    def post_as_friend(self, action):
        return self.phone.friend.post(f"/w/{self.walk['token']}/{action}")

    def post_as_walker(self, action):
        return self.phone.caller.post(f"/walks/{self.walk['id']}/{action}", json=DESTINATION)

    def post_as_dispatcher(self, action):
        return self.dispatcher.post(f"/console/panics/{self.panic_id}/{action}")

    def post_ping(self, distance_m):
        parent = {"id": str(self.walk["id"])}
        return self.phone.post_pings("walk", parent, [self.phone.build_ping(distance_m)])

    def check_table(self, table, order_column, end_column, next_states):
        query = f"SELECT * FROM {table} WHERE user_id = %s ORDER BY {order_column}"
        rows = self.database.execute(query, [self.phone.caller.id]).fetchall()
        for row in rows:
            previous_state = self.states.get(row["id"])
            assert row["state"] in {previous_state, *next_states.get(previous_state, ())}
            assert (row[end_column] is None) == (row["state"] in next_states)
            self.states[row["id"]] = row["state"]
        assert sum(row[end_column] is None for row in rows) <= 1
        return rows

    async def check_invariants(self):
        self.walk = self.check_table("walks", "invited_at", "ended_at", NEXT_WALK_STATES)[-1]
        for panic in self.check_table("panics", "received_at", "resolved_at", NEXT_PANIC_STATES):
            assert (panic["next_escalation_at"] is not None) == (panic["state"] == "sent")
            self.panic_id = panic["id"]
        status = (await self.phone.friend.get(f"/w/{self.walk['token']}/status")).json()
        if status["state"] == "alerted":
            assert status["panic"]["state"] in {"sent", "acknowledged"}
        elif status["state"] != "active":
            assert (status["position"], status["destination"]) == (None, None)


@settings(
    derandomize=True,
    database=None,
    deadline=None,
    max_examples=30,
    # Each example has its own user, so examples can share the fixtures.
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(setup_length=st.sampled_from([3, 3, 2, 1]), steps=st.lists(STEPS, min_size=6, max_size=16))
async def test_random_actions_reach_no_invalid_state(
    create_user, anonymous_caller, dispatcher, clock, database, setup_length, steps
):
    run = SequenceRun(Phone(await create_user(), anonymous_caller, clock), dispatcher, database)

    for action, delay_seconds in [(action, 5) for action in WALK_SETUP[:setup_length]] + steps:
        clock.advance_time(seconds=delay_seconds)
        response = await ACTIONS[action](run)

        assert response.status_code in {200, 201, 404, 409}
        await run.check_invariants()
