from uuid import uuid4

import pytest


@pytest.fixture
async def is_share_revoked(employee, database):
    share = {
        "id": str(uuid4()),
        "recipient": "friend@example.com",
        "channel": "email",
        "durationMinutes": 60,
    }
    (await employee.post("/shares", json=share)).raise_for_status()
    return lambda: database.execute("SELECT revoked FROM shares").fetchone()["revoked"]


async def test_sign_out_revokes_shares(employee, is_share_revoked, post_sign_out):
    await post_sign_out(employee.refresh_token)

    assert is_share_revoked()


async def test_deactivation_revokes_shares(employee, is_share_revoked, administrator):
    await administrator.post(f"/console/users/{employee.id}/deactivate")

    assert is_share_revoked()
