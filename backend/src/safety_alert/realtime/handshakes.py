"""Authenticates the handshakes of one process."""

import asyncio
import time
from uuid import UUID

from pydantic import ValidationError

from safety_alert.errors import UnauthenticatedError, UnavailableError
from safety_alert.runtime import Runtime
from safety_alert.schemas.base import ApiModel, TrimmedText
from safety_alert.services.authentication import authenticate_token
from safety_alert.services.principals import Principal

# Below Engine.IO's heartbeat timeout of 45 s, so the client learns why it was refused.
HANDSHAKE_TIMEOUT_SECONDS = 30
# The event loop accepts one connection per iteration, so handshakes that started at once would
# form tiny batches. One that closely follows another waits for the next multiple of this time.
START_INTERVAL_SECONDS = 0.025


class Handshake(ApiModel):
    token: TrimmedText


class HandshakeAuthenticator:
    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        self._last_arrival_time = 0.0
        # For each running lookup, the principals whose access has changed since it started.
        self._changed_ids_by_task: dict[object, set[UUID | None]] = {}

    def invalidate_pending_results(self, principal_id: UUID | None) -> None:
        """Call it on an access change, which cannot close a socket that is not registered yet.

        A `principal_id` of None stands for every principal.
        """
        for changed_ids in self._changed_ids_by_task.values():
            changed_ids.add(principal_id)

    async def authenticate_handshake(self, auth: object) -> Principal:
        """The caller must register the socket before it next yields to the event loop."""
        try:
            handshake = Handshake.model_validate(auth)
        except ValidationError:
            raise UnauthenticatedError("auth.token is required") from None
        await self._wait_for_batch()
        try:
            async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
                return await self._load_current_principal(handshake.token)
        except TimeoutError:
            raise UnavailableError(f"handshake exceeded {HANDSHAKE_TIMEOUT_SECONDS} s") from None

    async def _wait_for_batch(self) -> None:
        previous_time, self._last_arrival_time = self._last_arrival_time, time.monotonic()
        if self._last_arrival_time - previous_time < START_INTERVAL_SECONDS:
            await asyncio.sleep(-self._last_arrival_time % START_INTERVAL_SECONDS)

    async def _load_current_principal(self, token: str) -> Principal:
        task = asyncio.current_task()
        while True:
            changed_ids = self._changed_ids_by_task[task] = set()
            try:
                principal = await authenticate_token(self._runtime, token)
            finally:
                del self._changed_ids_by_task[task]
            if changed_ids.isdisjoint({principal.id, None}):
                return principal
