from collections.abc import Collection, Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from safety_alert.models.accounts import UserRow, UserSessionRow
from safety_alert.repositories.pagination import RowPage, fetch_page
from safety_alert.schemas.accounts import UserQuery


class SessionUser(NamedTuple):
    """The columns of `users` that authentication needs."""

    id: UUID
    display_name: str
    granted_roles: list[str]
    group_roles: list[str]


_USERS, _SESSIONS = UserRow.__table__, UserSessionRow.__table__
# Every request and handshake runs it, so it is built once and bypasses the ORM.
_SELECT_SESSION_USERS = (
    select(*_USERS.c[SessionUser._fields], _SESSIONS.c.id)
    .join_from(_USERS, _SESSIONS)
    .where(_SESSIONS.c.id == any_(bindparam("session_ids", type_=ARRAY(Uuid))))
    .where(_USERS.c.deactivated_at.is_(None))
)
_LOCK_USER = select(UserRow).filter_by(id=bindparam("user_id")).with_for_update(key_share=True)


async def find_user(session: AsyncSession, user_id: UUID) -> UserRow | None:
    return await session.get(UserRow, user_id)


async def lock_user(session: AsyncSession, user_id: UUID) -> UserRow:
    """Serialise this transaction with others that change the same user's records."""
    user = (await session.scalars(_LOCK_USER, {"user_id": user_id})).one()
    # The identity map is weak. This reference saves a panic from loading the row again.
    session.info["locked_user"] = user
    return user


async def find_and_lock_user(session: AsyncSession, user_id: UUID) -> UserRow | None:
    """Like `lock_user`, for a `user_id` that may not exist."""
    return await session.scalar(_LOCK_USER, {"user_id": user_id})


async def map_active_users_by_session(
    session: AsyncSession, session_ids: Collection[UUID]
) -> dict[UUID, SessionUser]:
    rows = await session.execute(_SELECT_SESSION_USERS, {"session_ids": list(session_ids)})
    return {session_id: SessionUser(*columns) for *columns, session_id in rows}


async def list_users_by_email(session: AsyncSession, email: str) -> Sequence[UserRow]:
    return (await session.scalars(select(UserRow).where(UserRow.email == email.lower()))).all()


async def list_users(session: AsyncSession, query: UserQuery) -> RowPage[UserRow]:
    statement = select(UserRow)
    if query.q:
        statement = statement.where(
            UserRow.display_name.icontains(query.q, autoescape=True)
            | UserRow.email.contains(query.q.lower(), autoescape=True)
        )
    return await fetch_page(session, statement, (UserRow.created_at, UserRow.id), query)


async def upsert_user(
    session: AsyncSession,
    *,
    issuer: str,
    org_user_id: str,
    display_name: str,
    email: str | None,
    phone: str | None,
    created_at: datetime,
) -> UserRow:
    """Insert the user, or update an existing user's profile. Either locks the row."""
    profile = {"display_name": display_name, "email": email, "phone": phone}
    rows = await session.scalars(
        insert(UserRow)
        .values(issuer=issuer, org_user_id=org_user_id, created_at=created_at, **profile)
        .on_conflict_do_update(index_elements=["issuer", "org_user_id"], set_=profile)
        .returning(UserRow)
    )
    return rows.one()
