"""The transaction and the caller of a request."""

from collections.abc import AsyncIterator, Sequence
from typing import Annotated, Any

from fastapi import Depends, Request
from fastapi.security import HTTPBearer

from safety_alert.errors import UnauthenticatedError
from safety_alert.models.accounts import Role
from safety_alert.rate_limits import RateLimit
from safety_alert.runtime import Runtime, Transaction
from safety_alert.services.authentication import authenticate_token
from safety_alert.services.principals import Principal

EMPLOYEE_RATE_LIMIT = RateLimit("requests", per_minute=1200)
CONSOLE_RATE_LIMIT = RateLimit("console requests", per_minute=12_000)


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


class _RoleGuard(HTTPBearer):
    """Extends the scheme, because FastAPI spends more on a nested dependency than this does."""

    def __init__(self, roles: Sequence[Role], rate_limit: RateLimit | None) -> None:
        super().__init__(
            scheme_name="HTTPBearer", auto_error=False, description="An access token or an API key"
        )
        self._roles = roles
        self._rate_limit = rate_limit

    async def __call__(self, request: Request) -> Principal:  # type: ignore[override]
        credentials = await super().__call__(request)
        if credentials is None:
            raise UnauthenticatedError("Authorization header with a bearer token is required")
        runtime = await get_runtime(request)
        principal = await authenticate_token(runtime, credentials.credentials)
        principal.require_any_role(*self._roles)
        if self._rate_limit is not None:
            runtime.rate_limiter.record_use(self._rate_limit, principal.id)
        return principal


def require_roles(*roles: Role, rate_limit: RateLimit | None) -> Any:
    """Return a dependency that yields the caller if it has any of `roles`."""
    return Depends(_RoleGuard(roles, rate_limit))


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
