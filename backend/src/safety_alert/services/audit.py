from collections.abc import Mapping
from enum import StrEnum
from uuid import UUID, uuid4

from pydantic_core import to_jsonable_python

from safety_alert.models.audit import AuditEventRow
from safety_alert.repositories import audit_events
from safety_alert.runtime import Transaction
from safety_alert.schemas.accounts import AuditEventPage, AuditEventQuery
from safety_alert.services.principals import Principal


class SystemActor(StrEnum):
    """Actors without an account."""

    SCHEDULER = "scheduler"
    COMMAND_LINE = "command line"
    FRIEND = "friend"
    IDENTITY_PROVIDER = "identity provider"


Actor = Principal | SystemActor


def record_audit_event(
    transaction: Transaction,
    actor: Actor,
    action: str,
    target_id: UUID | None = None,
    details: Mapping[str, object] | None = None,
) -> None:
    """Record `action`, such as `panic.acknowledged`. `details` holds no secret or position."""
    transaction.deferred_writes.add_row(
        AuditEventRow(
            id=uuid4(),
            at=transaction.now,
            actor_id=actor.id if isinstance(actor, Principal) else None,
            actor_name=actor.name if isinstance(actor, Principal) else actor.value,
            action=action,
            target_id=target_id,
            details=to_jsonable_python(details or {}),
        )
    )


async def list_audit_events(transaction: Transaction, query: AuditEventQuery) -> AuditEventPage:
    page = await audit_events.list_audit_events(transaction.session, query)
    return AuditEventPage.model_validate(page)
