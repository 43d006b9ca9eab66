import asyncio

import pytest

from safety_alert.rate_limits import RateLimit
from safety_alert.services import sessions
from tests.support.callers import Caller


@pytest.fixture
def rotate_token(post_refresh):
    async def rotate_token(refresh_token):
        return (await post_refresh(refresh_token)).json()["refreshToken"]

    return rotate_token


async def test_refresh_returns_a_valid_access_token(employee, post_refresh, app):
    tokens = (await post_refresh(employee.refresh_token)).json()

    response = await Caller(app, token=tokens["accessToken"]).get("/me")

    assert response.json()["id"] == employee.id


async def test_refresh_token_survives_repeated_lost_responses(employee, post_refresh):
    responses = [await post_refresh(employee.refresh_token) for _ in range(5)]

    assert [response.status_code for response in responses] == [200] * 5


async def test_concurrent_refreshes_return_the_same_successor(employee, rotate_token):
    successors = await asyncio.gather(*(rotate_token(employee.refresh_token) for _ in range(5)))

    assert len(set(successors)) == 1


async def test_refresh_token_ends_when_its_successor_is_used(employee, rotate_token, post_refresh):
    await rotate_token(await rotate_token(employee.refresh_token))

    assert (await post_refresh(employee.refresh_token)).status_code == 401


async def test_refresh_extends_the_session(employee, rotate_token, post_refresh, clock):
    clock.advance_time(days=89)
    successor = await rotate_token(employee.refresh_token)
    clock.advance_time(days=89)

    assert (await post_refresh(successor)).status_code == 200


async def test_session_expires_after_90_days_without_a_refresh(employee, post_refresh, clock):
    clock.advance_time(days=90)

    assert (await post_refresh(employee.refresh_token)).status_code == 401


@pytest.mark.parametrize(("days", "expected_count"), [(89, 1), (90, 0)])
async def test_job_deletes_only_expired_sessions(
    employee, clock, run_jobs, count_rows, days, expected_count
):
    clock.advance_time(days=days)

    await run_jobs()

    assert count_rows("user_sessions") == expected_count


async def test_refresh_limit_is_per_session(employee, other_employee, post_refresh, monkeypatch):
    monkeypatch.setattr(sessions, "REFRESH_RATE_LIMIT", RateLimit("refreshes", per_minute=1))

    callers = [employee, employee, other_employee]
    responses = [await post_refresh(caller.refresh_token) for caller in callers]

    assert [response.status_code for response in responses] == [200, 429, 200]


async def test_sign_out_invalidates_the_access_token(employee, post_sign_out):
    await post_sign_out(employee.refresh_token)

    assert (await employee.get("/me")).status_code == 401


async def test_sign_out_works_after_a_lost_refresh_response(
    employee, rotate_token, post_sign_out, post_refresh
):
    successor = await rotate_token(employee.refresh_token)

    await post_sign_out(employee.refresh_token)

    assert (await post_refresh(successor)).status_code == 401


async def test_repeated_sign_outs_succeed(employee, post_sign_out):
    responses = await asyncio.gather(*(post_sign_out(employee.refresh_token) for _ in range(3)))

    assert [response.status_code for response in responses] == [204] * 3


async def test_sign_out_accepts_an_unknown_token(post_sign_out):
    assert (await post_sign_out("unknown")).status_code == 204
