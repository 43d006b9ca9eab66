from safety_alert.errors import ConflictError, InvalidInputError
from safety_alert.models.accounts import Role, UserRow
from safety_alert.runtime import Transaction
from safety_alert.services.access_changes import publish_access_change
from safety_alert.services.audit import Actor, SystemActor, record_audit_event
from safety_alert.services.principals import get_user_roles
from safety_alert.services.users import lock_existing_user, resolve_user_id


async def grant_role(
    transaction: Transaction, actor: Actor, id_or_email: str, role: Role
) -> UserRow:
    user = await _lock_role_holder(transaction, id_or_email, role)
    if role not in user.granted_roles:
        user.granted_roles = [*user.granted_roles, role.value]
        record_audit_event(transaction, actor, "role.granted", user.id, {"role": role})
        publish_access_change(transaction, user.id)
    return user


async def revoke_role(
    transaction: Transaction, actor: Actor, id_or_email: str, role: Role
) -> UserRow:
    """Also removes a role from a group, until a sign-in whose claims name that group again."""
    user = await _lock_role_holder(transaction, id_or_email, role)
    current_roles = get_user_roles(user)
    if role is Role.DISPATCHER and Role.ADMINISTRATOR in current_roles:
        raise ConflictError("role: administrator includes dispatcher; revoke administrator first")
    if role in current_roles:
        user.granted_roles = [name for name in user.granted_roles if name != role]
        user.group_roles = [name for name in user.group_roles if name != role]
        record_audit_event(transaction, actor, "role.revoked", user.id, {"role": role})
        publish_access_change(transaction, user.id)
    return user


def set_group_roles(transaction: Transaction, user: UserRow, roles: list[str]) -> None:
    if roles == user.group_roles:
        return
    user.group_roles = roles
    record_audit_event(
        transaction, SystemActor.IDENTITY_PROVIDER, "role.synchronized", user.id, {"roles": roles}
    )
    publish_access_change(transaction, user.id)


async def _lock_role_holder(transaction: Transaction, id_or_email: str, role: Role) -> UserRow:
    if role is Role.EMPLOYEE:
        raise InvalidInputError("role: every active user is an employee")
    return await lock_existing_user(transaction, await resolve_user_id(transaction, id_or_email))
