from email_validator import validate_email

from safety_alert.errors import InvalidInputError
from safety_alert.models.walks import ContactChannel
from safety_alert.phone_numbers import parse_e164_number
from safety_alert.repositories.site import get_site
from safety_alert.runtime import Transaction


async def normalize_recipient(
    transaction: Transaction, channel: ContactChannel, text: str, field_name: str
) -> str:
    """Return `text` as an e-mail address or E.164 number, or raise an error naming the field."""
    try:
        if channel is ContactChannel.EMAIL:
            return validate_email(text, check_deliverability=False).normalized
        site = await get_site(transaction.session)
        return parse_e164_number(text, site.phone_region).phone
    except ValueError as error:
        raise InvalidInputError(f"{field_name}: {error}") from None
