from uuid import UUID

from safety_alert.errors import ConflictError, NotFoundError
from safety_alert.models.accounts import UserRow
from safety_alert.repositories import users
from safety_alert.repositories.devices import list_device_tokens
from safety_alert.repositories.sessions import delete_user_sessions
from safety_alert.runtime import Transaction
from safety_alert.schemas.accounts import ConsoleUser, ConsoleUserPage, User, UserQuery, UserSummary
from safety_alert.services.access_changes import publish_access_change
from safety_alert.services.audit import record_audit_event
from safety_alert.services.principals import Principal, get_user_roles
from safety_alert.services.shares import revoke_user_shares


async def get_user(transaction: Transaction, user_id: UUID) -> User:
    user = _require_user(await users.find_user(transaction.session, user_id), user_id)
    return User(
        **dict(UserSummary.model_validate(user)),
        org_user_id=user.org_user_id,
        roles=sorted(get_user_roles(user)),
        created_at=user.created_at,
        device_tokens=await list_device_tokens(transaction.session, user_id),
    )


async def list_users(transaction: Transaction, query: UserQuery) -> ConsoleUserPage:
    page = await users.list_users(transaction.session, query)
    items = [_build_console_user(user) for user in page.items]
    return ConsoleUserPage(items=items, next_cursor=page.next_cursor)


async def deactivate_user(
    transaction: Transaction, administrator: Principal, user_id: UUID
) -> ConsoleUser:
    if user_id == administrator.id:
        raise ConflictError("id: administrators cannot deactivate themselves")
    user = await lock_existing_user(transaction, user_id)
    if user.deactivated_at is None:
        user.deactivated_at = transaction.now
        await delete_user_sessions(transaction.session, user_id)
        await revoke_user_shares(transaction, user_id)
        record_audit_event(transaction, administrator, "user.deactivated", user_id)
        publish_access_change(transaction, user_id)
    return _build_console_user(user)


async def reactivate_user(
    transaction: Transaction, administrator: Principal, user_id: UUID
) -> ConsoleUser:
    user = await lock_existing_user(transaction, user_id)
    if user.deactivated_at is not None:
        user.deactivated_at = None
        record_audit_event(transaction, administrator, "user.reactivated", user_id)
    return _build_console_user(user)


async def lock_existing_user(transaction: Transaction, user_id: UUID) -> UserRow:
    return _require_user(await users.find_and_lock_user(transaction.session, user_id), user_id)


async def resolve_user_id(transaction: Transaction, id_or_email: str) -> UUID:
    try:
        return UUID(id_or_email)
    except ValueError:
        matches = await users.list_users_by_email(transaction.session, id_or_email)
    if not matches:
        raise NotFoundError(f"no user has the e-mail {id_or_email}; they must sign in once first")
    if len(matches) > 1:
        ids = ", ".join(str(user.id) for user in matches)
        raise ConflictError(f"several users have the e-mail {id_or_email}; pass one id: {ids}")
    return matches[0].id


def _require_user(user: UserRow | None, user_id: UUID) -> UserRow:
    if user is None:
        raise NotFoundError(f"user {user_id} does not exist")
    return user


def _build_console_user(user: UserRow) -> ConsoleUser:
    return ConsoleUser(
        **dict(UserSummary.model_validate(user)),
        org_user_id=user.org_user_id,
        roles=sorted(get_user_roles(user)),
        created_at=user.created_at,
        deactivated_at=user.deactivated_at,
    )
