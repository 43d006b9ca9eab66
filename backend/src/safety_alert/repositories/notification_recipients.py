from sqlalchemy import exists, func, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from safety_alert.models.accounts import DeviceRow, UserRow
from safety_alert.models.content import RosterEntryRow


async def list_emails_without_device(session: AsyncSession) -> list[str]:
    """Return one address for each active user or roster-only person whom no push can reach."""
    has_same_org_user_id = UserRow.org_user_id == RosterEntryRow.org_user_id
    user_emails = (
        select(func.coalesce(UserRow.email, RosterEntryRow.email).label("email"))
        .outerjoin_from(UserRow, RosterEntryRow, has_same_org_user_id)
        .where(UserRow.deactivated_at.is_(None), ~exists().where(DeviceRow.user_id == UserRow.id))
    )
    roster_emails = select(RosterEntryRow.email).where(
        ~exists().where(has_same_org_user_id),
        ~exists().where(UserRow.email == RosterEntryRow.email),
    )
    email = union(user_emails, roster_emails).subquery().c.email
    return list(await session.scalar(select(func.array_agg(email)).where(email.is_not(None))) or [])
