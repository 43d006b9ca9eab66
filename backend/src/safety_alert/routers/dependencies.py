"""The transaction and the caller of a request."""

from collections.abc import AsyncIterator
from typing import Annotated, Any

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from safety_alert.errors import UnauthenticatedError
from safety_alert.models.accounts import Role
from safety_alert.rate_limits import RateLimit
from safety_alert.runtime import Runtime, Transaction
from safety_alert.services.authentication import authenticate_token
from safety_alert.services.principals import Principal

EMPLOYEE_RATE_LIMIT = RateLimit("requests", per_minute=1200)
CONSOLE_RATE_LIMIT = RateLimit("console requests", per_minute=12_000)

bearer_scheme = HTTPBearer(auto_error=False, description="An access token or an API key")


async def get_runtime(request: Request) -> Runtime:
    runtime: Runtime = request.app.state.runtime
    return runtime


CurrentRuntime = Annotated[Runtime, Depends(get_runtime)]


async def begin_transaction(request: Request) -> AsyncIterator[Transaction]:
    runtime = await get_runtime(request)
    # Only under /console does a GET write: it audits who saw a position or a roll call.
    is_read = request.method == "GET" and not request.scope["path"].startswith("/console")
    async with runtime.begin_read() if is_read else runtime.begin_transaction() as transaction:
        yield transaction


# With the default scope, the commit would run after the client has received its response.
RequestTransaction = Annotated[Transaction, Depends(begin_transaction, scope="function")]


BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)]


async def authorize_caller(
    transaction: Transaction,
    credentials: HTTPAuthorizationCredentials | None,
    *roles: Role,
    rate_limit: RateLimit | None,
) -> Principal:
    """Return the caller if it has any of `roles`."""
    if credentials is None:
        raise UnauthenticatedError("Authorization header with a bearer token is required")
    principal = await authenticate_token(transaction, credentials.credentials)
    principal.require_any_role(*roles)
    if rate_limit is not None:
        transaction.rate_limiter.record_use(rate_limit, principal.id)
    return principal


def require_roles(*roles: Role, rate_limit: RateLimit | None) -> Any:
    """Return `authorize_caller` as a dependency."""

    async def authorize_request(
        transaction: RequestTransaction, credentials: BearerCredentials
    ) -> Principal:
        return await authorize_caller(transaction, credentials, *roles, rate_limit=rate_limit)

    return Depends(authorize_request)


Employee = Annotated[Principal, require_roles(Role.EMPLOYEE, rate_limit=EMPLOYEE_RATE_LIMIT)]
# For requests that a rate limit must never refuse, such as a panic.
UnthrottledEmployee = Annotated[Principal, require_roles(Role.EMPLOYEE, rate_limit=None)]
Dispatcher = Annotated[Principal, require_roles(Role.DISPATCHER, rate_limit=CONSOLE_RATE_LIMIT)]
Administrator = Annotated[
    Principal, require_roles(Role.ADMINISTRATOR, rate_limit=CONSOLE_RATE_LIMIT)
]
AlertPublisher = Annotated[
    Principal, require_roles(Role.DISPATCHER, Role.ALERT_SOURCE, rate_limit=CONSOLE_RATE_LIMIT)
]
