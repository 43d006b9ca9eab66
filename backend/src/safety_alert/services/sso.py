from safety_alert.config import Settings
from safety_alert.errors import ForbiddenError, InvalidInputError
from safety_alert.integrations.oidc import exchange_code
from safety_alert.integrations.oidc_discovery import get_provider_metadata
from safety_alert.models.accounts import UserRow
from safety_alert.rate_limits import RateLimit
from safety_alert.repositories.site import get_site
from safety_alert.repositories.users import upsert_user
from safety_alert.runtime import Transaction
from safety_alert.schemas.accounts import SessionResponse, SsoConfiguration, SsoRequest
from safety_alert.services import identity_claims
from safety_alert.services.roles import set_group_roles
from safety_alert.services.sessions import start_session
from safety_alert.services.users import get_user

APP_REDIRECT_URI = "com.corporatesafetyalert.app://auth/callback"
BASE_SCOPES = ["openid", "profile", "email"]
# Counted per client address, which a whole site may share.
SIGN_IN_RATE_LIMIT = RateLimit("sign-ins", per_minute=20_000)


async def get_sso_configuration(settings: Settings) -> SsoConfiguration | None:
    """Return None while the identity provider's discovery document is unavailable."""
    metadata = await get_provider_metadata(settings.oidc_issuer)
    if metadata is None:
        return None
    callback_url = f"{settings.public_base_url}/auth/callback"
    return SsoConfiguration(
        issuer=settings.oidc_issuer,
        authorization_endpoint=metadata.authorization_endpoint,
        client_id=settings.oidc_client_id,
        scopes=[*BASE_SCOPES, *settings.oidc_extra_scopes],
        redirect_uri=callback_url if callback_url in settings.oidc_redirect_uris else None,
    )


async def sign_in_user(
    transaction: Transaction, grant: SsoRequest, client_address: str | None
) -> SessionResponse:
    settings = transaction.settings
    transaction.rate_limiter.record_use(SIGN_IN_RATE_LIMIT, client_address)
    if grant.redirect_uri not in settings.oidc_redirect_uris:
        raise InvalidInputError("redirectUri: must be one of OIDC_REDIRECT_URIS")
    # A transaction takes its connection at the first query. No query may precede this call, or a
    # slow provider would exhaust the pool that panics need.
    claims = await exchange_code(settings, grant)
    identity_claims.require_configured_claim(settings, claims)

    user = await _store_profile(transaction, claims)
    if user.deactivated_at is not None:
        raise ForbiddenError("user is deactivated", code="account_deactivated")
    set_group_roles(transaction, user, identity_claims.read_group_roles(settings, claims))
    tokens = start_session(transaction, user.id)
    return SessionResponse(
        access_token=tokens.access_token,
        refresh_token=tokens.refresh_token,
        user=await get_user(transaction, user.id),
    )


async def _store_profile(transaction: Transaction, claims: identity_claims.Claims) -> UserRow:
    site = await get_site(transaction.session)
    return await upsert_user(
        transaction.session,
        issuer=transaction.settings.oidc_issuer,
        org_user_id=str(claims["sub"]),
        display_name=identity_claims.read_display_name(claims),
        email=identity_claims.read_email(claims),
        phone=identity_claims.read_phone(claims, site.phone_region),
        created_at=transaction.now,
    )
