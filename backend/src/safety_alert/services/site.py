from safety_alert.errors import InvalidInputError
from safety_alert.phone_numbers import parse_dialable_number
from safety_alert.repositories.site import get_site
from safety_alert.runtime import Transaction
from safety_alert.schemas.site import PublicSiteSettings, Site, SiteSettings, SiteSettingsInput
from safety_alert.services.audit import Actor, record_audit_event
from safety_alert.services.sso import get_sso_configuration


async def get_public_site(transaction: Transaction) -> Site:
    # Before the first query, so that a slow identity provider holds no database connection.
    sso = await get_sso_configuration(transaction.settings)
    settings = PublicSiteSettings.model_validate(await get_site(transaction.session))
    return Site(**dict(settings), sso=sso)


async def get_site_settings(transaction: Transaction) -> SiteSettings:
    return SiteSettings.model_validate(await get_site(transaction.session))


async def update_site_settings(
    transaction: Transaction, actor: Actor, settings: SiteSettingsInput
) -> SiteSettings:
    region = settings.phone_region
    values = settings.model_dump(by_alias=False, exclude_none=True) | {
        "security_phone": _parse_direct_number("securityPhone", settings.security_phone, region),
        "emergency_phone": _parse_direct_number("emergencyPhone", settings.emergency_phone, region),
    }
    site = await get_site(transaction.session)
    for column, value in values.items():
        setattr(site, column, value)
    record_audit_event(transaction, actor, "site.updated")
    return SiteSettings.model_validate(site)


def _parse_direct_number(field: str, text: str, region: str) -> str:
    try:
        number = parse_dialable_number(text, region)
    except ValueError as error:
        raise InvalidInputError(f"{field}: {error}") from None
    if number.extension:
        raise InvalidInputError(f"{field}: must be a direct number, without an extension")
    return number.phone
