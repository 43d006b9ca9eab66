from contextlib import aclosing
from uuid import uuid4

import pytest

from safety_alert.openapi import build_openapi_document
from safety_alert.runtime import Runtime

METRICS_TOKEN = "metrics-token-with-at-least-32-bytes"


@pytest.fixture
def extra_variables():
    return {"METRICS_TOKEN": METRICS_TOKEN}


@pytest.fixture
def scrape_metrics(anonymous_caller):
    async def scrape_metrics():
        headers = {"Authorization": f"Bearer {METRICS_TOKEN}"}
        lines = (await anonymous_caller.get("/metrics", headers=headers)).text.splitlines()
        samples = [line.rsplit(" ", 1) for line in lines if line.startswith("safety_alert_")]
        return {name.removeprefix("safety_alert_"): float(value) for name, value in samples}

    return scrape_metrics


@pytest.mark.parametrize("extra_variables", [{}])
async def test_route_does_not_exist_without_the_setting(administrator):
    assert (await administrator.get("/metrics")).status_code == 404


async def test_missing_token_is_refused(anonymous_caller):
    assert (await anonymous_caller.get("/metrics")).status_code == 401


async def test_access_token_is_refused(administrator):
    assert (await administrator.get("/metrics")).status_code == 401


def test_route_is_not_in_the_openapi_document():
    assert "/metrics" not in build_openapi_document()["paths"]


async def test_age_of_an_unacknowledged_panic_is_reported(scrape_metrics, employee, clock):
    await employee.post("/panics", json={"id": str(uuid4()), "startedAt": clock.time.isoformat()})

    clock.advance_time(seconds=45)

    assert (await scrape_metrics())['panics_oldest_age_seconds{state="sent"}'] == 45


async def test_pending_deliveries_are_counted_by_channel(scrape_metrics, dispatcher):
    alert = {"id": str(uuid4()), "title": "Ice", "body": "Take care.", "severity": "info"}
    await dispatcher.post("/console/notifications", json=alert)

    metrics = await scrape_metrics()

    assert metrics['deliveries{channel="push",state="pending"}'] == 1
    assert metrics['deliveries{channel="mail",state="pending"}'] == 0


async def test_responses_are_counted_by_route(scrape_metrics, employee):
    name = 'http_responses_total{method="GET",route="/me",status="200"}'
    previous_count = (await scrape_metrics()).get(name, 0)

    await employee.get("/me")

    assert (await scrape_metrics())[name] == previous_count + 1


async def test_unreachable_database_is_reported(scrape_metrics, app, settings, clock, closed_port):
    settings.database_url = f"postgresql://127.0.0.1:{closed_port}/safety"

    async with aclosing(Runtime(settings, clock)) as app.state.runtime:
        assert (await scrape_metrics())["database_up"] == 0
