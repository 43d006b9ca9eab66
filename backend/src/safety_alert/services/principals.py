from dataclasses import dataclass
from uuid import UUID

from safety_alert.errors import ForbiddenError
from safety_alert.models.accounts import Role, UserRow
from safety_alert.repositories.users import SessionUser


@dataclass(frozen=True, slots=True)
class Principal:
    """An authenticated user or API key. `session_id` is None for an API key."""

    id: UUID
    name: str
    roles: frozenset[Role]
    session_id: UUID | None

    def has_role(self, role: Role) -> bool:
        return role in self.roles or (role is Role.DISPATCHER and Role.ADMINISTRATOR in self.roles)

    def require_any_role(self, *roles: Role) -> None:
        if not any(self.has_role(role) for role in roles):
            raise ForbiddenError(f"requires role {' or '.join(roles)}")


def get_user_roles(user: UserRow | SessionUser) -> frozenset[Role]:
    return frozenset(map(Role, [Role.EMPLOYEE, *user.granted_roles, *user.group_roles]))
