import asyncio

import pytest


@pytest.fixture
def count_escalations_after(clock, run_jobs, outbox):
    async def count_escalations_after(**duration):
        clock.advance_time(**duration)
        await run_jobs()
        return len(outbox.list_webhooks("panic.escalated"))

    return count_escalations_after


async def test_unanswered_panic_escalates_every_30_seconds(phone, count_escalations_after):
    await phone.raise_panic()

    counts = [await count_escalations_after(seconds=seconds) for seconds in (29, 1, 29, 1)]

    assert counts == [0, 1, 1, 2]


async def test_escalation_delay_is_a_site_setting(phone, database, count_escalations_after):
    database.execute("UPDATE site SET escalation_seconds = 10")
    await phone.raise_panic()

    assert await count_escalations_after(seconds=10) == 1


async def test_escalation_is_visible_to_the_user(phone, count_escalations_after):
    await phone.raise_panic()

    await count_escalations_after(seconds=30)

    assert (await phone.get_json("/panics/current"))["escalatedAt"] == phone.get_time()


async def test_escalation_is_mailed(phone, outbox, count_escalations_after):
    await phone.raise_panic()

    await count_escalations_after(seconds=30)

    assert outbox.list_mails()[-1]["subject"] == "Unanswered panic: Sam Carter"


@pytest.mark.parametrize("action", ["acknowledge", "resolve"])
async def test_answered_panic_does_not_escalate(phone, dispatcher, count_escalations_after, action):
    panic = await phone.raise_panic()

    await dispatcher.post(f"/console/panics/{panic['id']}/{action}")

    assert await count_escalations_after(minutes=5) == 0


async def test_cancelled_panic_does_not_escalate(phone, count_escalations_after):
    await phone.raise_panic(endedAt=phone.get_time())

    assert await count_escalations_after(minutes=5) == 0


async def test_trigger_after_acknowledgement_restarts_escalation(
    phone, dispatcher, count_escalations_after
):
    panic = await phone.raise_panic()
    await dispatcher.post(f"/console/panics/{panic['id']}/acknowledge")

    await phone.raise_panic()

    assert await count_escalations_after(seconds=30) == 1


async def test_second_press_does_not_delay_escalation(phone, clock, count_escalations_after):
    await phone.raise_panic()
    clock.advance_time(seconds=20)

    await phone.raise_panic()

    assert await count_escalations_after(seconds=10) == 1


async def test_concurrent_jobs_escalate_once_after_an_outage(phone, clock, run_jobs, outbox):
    await phone.raise_panic()
    clock.advance_time(minutes=10)

    await asyncio.gather(run_jobs(), run_jobs(), run_jobs())

    assert len(outbox.list_webhooks("panic.escalated")) == 1
