"""Reads a user's profile and roles from the claims of a verified ID token."""

from collections.abc import Mapping

from safety_alert.config import Settings
from safety_alert.errors import ForbiddenError
from safety_alert.models.accounts import Role
from safety_alert.phone_numbers import parse_e164_number

Claims = Mapping[str, object]


def require_configured_claim(settings: Settings, claims: Claims) -> None:
    if settings.oidc_required_claim is None:
        return
    name, _, expected_value = settings.oidc_required_claim.partition("=")
    if expected_value not in _read_values(claims, name):
        raise ForbiddenError(
            f"ID token lacks the required value of claim {name}", code="account_not_allowed"
        )


def read_group_roles(settings: Settings, claims: Claims) -> list[str]:
    groups = set(_read_values(claims, settings.oidc_group_claim))
    groups_by_role = {
        Role.DISPATCHER: settings.oidc_dispatcher_groups,
        Role.ADMINISTRATOR: settings.oidc_administrator_groups,
    }
    return [role.value for role, names in groups_by_role.items() if groups.intersection(names)]


def read_display_name(claims: Claims) -> str:
    return (
        _read_text(claims, "name")
        or f"{_read_text(claims, 'given_name')} {_read_text(claims, 'family_name')}".strip()
        or _read_text(claims, "preferred_username")
        or read_email(claims)
        or _read_text(claims, "sub")
    )


def read_email(claims: Claims) -> str | None:
    """Ignores an address that is marked unverified, because `grant-role` finds users by e-mail."""
    if claims.get("email_verified") in (False, "false"):
        return None
    return _read_text(claims, "email").lower() or None


def read_phone(claims: Claims, region: str | None) -> str | None:
    try:
        return parse_e164_number(_read_text(claims, "phone_number"), region).phone
    except ValueError:
        return None


def _read_text(claims: Claims, name: str) -> str:
    value = claims.get(name)
    # PostgreSQL cannot store NUL.
    return value.replace("\x00", "").strip() if isinstance(value, str) else ""


def _read_values(claims: Claims, name: str) -> list[str]:
    """Providers send a single value either as a string or as an array."""
    claim = claims.get(name)
    values = claim if isinstance(claim, list) else [claim]
    return [value for value in values if isinstance(value, str)]
