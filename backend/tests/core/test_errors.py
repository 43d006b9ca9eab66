from uuid import UUID

import pytest

from safety_alert.routers.dependencies import EMPLOYEE_RATE_LIMIT
from safety_alert.routers.http_app import DEFAULT_MAX_BODY_BYTE_COUNT


@pytest.fixture
async def throttled_employee(employee, runtime):
    async with runtime.begin_transaction() as transaction:
        for _ in range(EMPLOYEE_RATE_LIMIT.per_minute):
            transaction.rate_limiter.record_use(EMPLOYEE_RATE_LIMIT, UUID(employee.id))
    return employee


async def test_error_body_carries_the_request_id(anonymous_caller):
    response = await anonymous_caller.get("/unknown")

    assert response.json() == {
        "code": "not_found",
        "message": "Not Found",
        "requestId": response.headers["X-Request-Id"],
    }


async def test_oversized_body_is_refused_with_the_error_body(employee):
    response = await employee.put("/me/devices", json={"token": "x" * DEFAULT_MAX_BODY_BYTE_COUNT})

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


async def test_unexpected_exception_reveals_no_details(app, anonymous_caller):
    @app.get("/failure")
    async def raise_error():
        raise RuntimeError("internal detail")

    response = await anonymous_caller.get("/failure")

    assert (response.status_code, response.json()["message"]) == (500, "unexpected server error")


async def test_request_beyond_the_rate_limit_is_refused(throttled_employee):
    response = await throttled_employee.get("/dispatch/status")

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")


async def test_rate_limit_applies_per_user(throttled_employee, other_employee):
    assert (await other_employee.get("/dispatch/status")).status_code == 200


async def test_rate_limit_resets_after_a_minute(throttled_employee, clock):
    clock.advance_time(minutes=1)

    assert (await throttled_employee.get("/dispatch/status")).status_code == 200
