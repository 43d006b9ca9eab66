"""HTTP clients for each kind of caller."""

from uuid import uuid4

import httpx
import pytest

from safety_alert.models.accounts import Role, UserRow
from safety_alert.services.api_keys import create_api_key
from safety_alert.services.audit import SystemActor
from safety_alert.services.sessions import start_session


class Caller(httpx.AsyncClient):
    def __init__(self, app, principal_id=None, token=None, refresh_token=None):
        super().__init__(
            transport=httpx.ASGITransport(app),
            base_url="https://safety.example.com",
            headers={"Authorization": f"Bearer {token}"} if token else {},
        )
        self.id = principal_id and str(principal_id)
        self.token = token
        self.refresh_token = refresh_token


@pytest.fixture
def anonymous_caller(app):
    """A caller without credentials."""
    return Caller(app)


@pytest.fixture
def create_user(app, runtime):
    async def create_user(display_name="Test Employee", roles=(), **columns):
        subject = uuid4().hex
        columns = {"org_user_id": subject, "email": f"{subject}@example.com", **columns}
        async with runtime.begin_transaction() as transaction:
            user = UserRow(
                issuer=runtime.settings.oidc_issuer,
                display_name=display_name,
                granted_roles=[str(role) for role in roles],
                created_at=transaction.now,
                **columns,
            )
            transaction.session.add(user)
            await transaction.session.flush()
            tokens = start_session(transaction, user.id)
        return Caller(app, user.id, tokens.access_token, tokens.refresh_token)

    return create_user


@pytest.fixture
def create_api_caller(app, runtime):
    async def create_api_caller(role, name="Fire panel"):
        async with runtime.begin_transaction() as transaction:
            row, key = create_api_key(transaction, SystemActor.COMMAND_LINE, name, Role(role))
        return Caller(app, row.id, key)

    return create_api_caller


@pytest.fixture
async def employee(create_user):
    return await create_user("Sam Carter", email="sam@example.com")


@pytest.fixture
async def other_employee(create_user):
    return await create_user("Priya Nair", email="priya@example.com")


@pytest.fixture
async def dispatcher(create_user):
    return await create_user("Dana Okafor", [Role.DISPATCHER], email="dana@example.com")


@pytest.fixture
async def administrator(create_user):
    return await create_user("Ada Lindqvist", [Role.ADMINISTRATOR], email="ada@example.com")
