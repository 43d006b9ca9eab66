"""Converts phone numbers, as people type them, to the form that is stored and dialled."""

import re
from typing import NamedTuple

import phonenumbers

SHORT_CODE_PATTERN = re.compile(r"[0-9]{2,6}")


class DialableNumber(NamedTuple):
    phone: str
    extension: str | None


def parse_e164_number(text: str, region: str | None) -> DialableNumber:
    """Parse an international number, or a national number of `region`. Raises ValueError."""
    try:
        number = phonenumbers.parse(text, region)
    except phonenumbers.NumberParseException:
        number = None
    if (
        number is None
        or phonenumbers.is_possible_number_with_reason(number)
        != phonenumbers.ValidationResult.IS_POSSIBLE
    ):
        national_form = f"a national number of {region}" if region else "set the site's phoneRegion"
        raise ValueError(
            f"must be a complete phone number: use +<country code>, or {national_form}"
        )
    phone = phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
    return DialableNumber(phone, number.extension)


def parse_dialable_number(text: str, region: str | None) -> DialableNumber:
    """Like `parse_e164_number`, but a short code such as 911 stays unchanged."""
    if SHORT_CODE_PATTERN.fullmatch(text):
        return DialableNumber(text, extension=None)
    return parse_e164_number(text, region)
