"""Pays the one-time costs of a panic and an alert at start-up, in transactions that roll back.

Opening connections and compiling statements would otherwise triple the latency of the first panic.
"""

import asyncio
import logging
from contextlib import suppress
from uuid import uuid4

from safety_alert.models.accounts import UserRow
from safety_alert.models.notifications import Severity
from safety_alert.repositories.pings import find_panic_ping
from safety_alert.repositories.users import map_active_users_by_session
from safety_alert.runtime import Runtime
from safety_alert.schemas.notifications import NotificationDraft
from safety_alert.schemas.panics import PanicCreateRequest, PanicLocation
from safety_alert.services.notifications import publish_notification
from safety_alert.services.panic_dispatch import acknowledge_panic
from safety_alert.services.panics import create_panic
from safety_alert.services.principals import Principal

logger = logging.getLogger(__name__)

TIMEOUT_SECONDS = 10


class _RollbackError(Exception):
    pass


async def warm_up_urgent_paths(runtime: Runtime) -> None:
    """Stores nothing and notifies nobody. A failure is logged, and does not stop the server."""
    try:
        async with asyncio.timeout(TIMEOUT_SECONDS), asyncio.TaskGroup() as tasks:
            # Fills the pool, which would otherwise grow just as the whole site connects.
            for _ in range(runtime.settings.database_pool_size):
                tasks.create_task(_write_and_roll_back_records(runtime))
    except* Exception as errors:
        logger.warning("warm-up failed: %s", errors.exceptions[0])


async def _write_and_roll_back_records(runtime: Runtime) -> None:
    principal = Principal(uuid4(), "Warm-up", frozenset(), session_id=None)
    request = PanicCreateRequest(id=uuid4(), location=PanicLocation(lat=0, lng=0))
    with suppress(_RollbackError):
        async with runtime.begin_transaction() as transaction:
            transaction.session.add(
                UserRow(
                    id=principal.id,
                    issuer="",
                    org_user_id=str(principal.id),
                    display_name=principal.name,
                    created_at=transaction.now,
                )
            )
            await map_active_users_by_session(transaction.session, [uuid4()])
            await create_panic(transaction, principal, request)
            await find_panic_ping(transaction.session, request.id, principal.id)
            await acknowledge_panic(transaction, principal, request.id)
            draft = NotificationDraft(id=uuid4(), title="", body="", severity=Severity.INFO)
            await publish_notification(transaction, principal, draft)
            raise _RollbackError
