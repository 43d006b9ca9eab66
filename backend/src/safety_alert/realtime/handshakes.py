"""Authenticates the handshakes of one process."""

import asyncio

from pydantic import ValidationError

from safety_alert.errors import UnauthenticatedError, UnavailableError
from safety_alert.runtime import Runtime
from safety_alert.schemas.base import ApiModel, TrimmedText
from safety_alert.services.authentication import authenticate_token
from safety_alert.services.principals import Principal

# Below Engine.IO's heartbeat timeout of 45 s. python-socketio never calls the disconnect handler
# of a socket whose heartbeat times out just as its handshake is accepted.
HANDSHAKE_TIMEOUT_SECONDS = 30


class Handshake(ApiModel):
    token: TrimmedText


class HandshakeAuthenticator:
    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        # Half of the pool stays free, so a relay never queues behind thousands of handshakes.
        self._semaphore = asyncio.Semaphore(runtime.settings.database_pool_size // 2)
        self._access_version = 0

    def invalidate_pending_results(self) -> None:
        """Call it on each access change, which cannot close a socket that is not registered yet."""
        self._access_version += 1

    async def authenticate_handshake(self, auth: object) -> Principal:
        """The caller must register the socket before it next yields to the event loop."""
        try:
            handshake = Handshake.model_validate(auth)
        except ValidationError:
            raise UnauthenticatedError("auth.token is required") from None
        try:
            async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS), self._semaphore:
                return await self._load_current_principal(handshake.token)
        except TimeoutError:
            raise UnavailableError(f"handshake exceeded {HANDSHAKE_TIMEOUT_SECONDS} s") from None

    async def _load_current_principal(self, token: str) -> Principal:
        while True:
            access_version = self._access_version
            async with self._runtime.begin_read() as transaction:
                principal = await authenticate_token(transaction, token)
            if access_version == self._access_version:
                return principal
