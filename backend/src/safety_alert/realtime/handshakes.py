"""Authenticates the handshakes of one process in batches, which halves their cost."""

import asyncio
from uuid import UUID
from weakref import WeakSet

from pydantic import ValidationError

from safety_alert.errors import UnauthenticatedError, UnavailableError
from safety_alert.runtime import Runtime
from safety_alert.schemas.base import ApiModel, TrimmedText
from safety_alert.services.authentication import authenticate_tokens
from safety_alert.services.principals import Principal

# Below Engine.IO's heartbeat timeout of 45 s. python-socketio never calls the disconnect handler
# of a socket whose heartbeat times out just as its handshake is accepted.
HANDSHAKE_TIMEOUT_SECONDS = 30
# Bounds the time for which the signatures of one batch block the event loop.
MAX_BATCH_SIZE = 250


class Handshake(ApiModel):
    token: TrimmedText


class _HandshakeBatch:
    """Collects tokens until it acquires `lock`, then authenticates them together."""

    def __init__(self, runtime: Runtime, lock: asyncio.Lock) -> None:
        self.tokens: set[str] = set()
        self.changed_principal_ids: set[UUID | None] = set()
        self.has_started = False
        self.results = asyncio.create_task(self._authenticate_batch(runtime, lock))

    async def _authenticate_batch(
        self, runtime: Runtime, lock: asyncio.Lock
    ) -> dict[str, Principal | UnauthenticatedError]:
        async with lock, runtime.begin_read() as transaction:
            self.has_started = True
            return await authenticate_tokens(transaction, self.tokens)


class HandshakeAuthenticator:
    """Runs one query at a time, so a relay never queues behind thousands of handshakes."""

    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        self._lock = asyncio.Lock()
        self._newest_batch: _HandshakeBatch | None = None
        # A batch stays here for as long as a handshake refers to it.
        self._batches: WeakSet[_HandshakeBatch] = WeakSet()

    def invalidate_pending_results(self, principal_id: UUID | None) -> None:
        """Call it on an access change, which cannot close a socket that is not registered yet.

        A `principal_id` of None stands for every principal.
        """
        for batch in self._batches:
            batch.changed_principal_ids.add(principal_id)

    async def authenticate_handshake(self, auth: object) -> Principal:
        """The caller must register the socket before it next yields to the event loop."""
        try:
            handshake = Handshake.model_validate(auth)
        except ValidationError:
            raise UnauthenticatedError("auth.token is required") from None
        try:
            async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
                return await self._load_current_principal(handshake.token)
        except TimeoutError:
            raise UnavailableError(f"handshake exceeded {HANDSHAKE_TIMEOUT_SECONDS} s") from None

    async def _load_current_principal(self, token: str) -> Principal:
        while True:
            batch = self._get_open_batch()
            batch.tokens.add(token)
            # Shielded, so the timeout of one handshake does not cancel the others.
            result = (await asyncio.shield(batch.results))[token]
            if isinstance(result, UnauthenticatedError):
                raise result
            if batch.changed_principal_ids.isdisjoint({result.id, None}):
                return result

    def _get_open_batch(self) -> _HandshakeBatch:
        batch = self._newest_batch
        if batch is None or batch.has_started or len(batch.tokens) >= MAX_BATCH_SIZE:
            batch = self._newest_batch = _HandshakeBatch(self._runtime, self._lock)
            self._batches.add(batch)
        return batch
