from typing import TypeVar
from uuid import UUID

from safety_alert.errors import IdConflictError, NotFoundError
from safety_alert.models.pings import PingParentRow
from safety_alert.models.timers import TimerRow

OwnedRowT = TypeVar("OwnedRowT", bound=PingParentRow | TimerRow)


def require_owner(row: OwnedRowT | None, user_id: UUID, record_name: str) -> OwnedRowT:
    """Return `row`. Another user's row gives the same error as a missing one."""
    if row is None or row.user_id != user_id:
        raise NotFoundError(f"id: no such {record_name}")
    return row


def require_same_creator(row: OwnedRowT, user_id: UUID, request_id: UUID) -> OwnedRowT:
    """Return `row`, which an earlier create request with `request_id` stored."""
    if row.user_id != user_id:
        raise IdConflictError(request_id)
    return row
