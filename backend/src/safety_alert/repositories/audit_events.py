from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from safety_alert.models.audit import AuditEventRow
from safety_alert.repositories.pagination import RowPage, fetch_page
from safety_alert.schemas.accounts import AuditEventQuery


async def list_audit_events(
    session: AsyncSession, query: AuditEventQuery
) -> RowPage[AuditEventRow]:
    statement = select(AuditEventRow)
    if query.actor_id is not None:
        statement = statement.where(AuditEventRow.actor_id == query.actor_id)
    if query.target_id is not None:
        statement = statement.where(AuditEventRow.target_id == query.target_id)
    if query.action is not None:
        statement = statement.where(AuditEventRow.action == query.action)
    return await fetch_page(session, statement, (AuditEventRow.at, AuditEventRow.id), query)
