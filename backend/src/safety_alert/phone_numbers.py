"""Converts phone numbers, as people type them, to the form that is stored and dialled."""

import re
from typing import NamedTuple

import phonenumbers

SHORT_CODE_PATTERN = re.compile(r"[0-9]{2,6}")
SHORT_CODE_SEPARATOR_PATTERN = re.compile(r"[\s-]")
SHORT_CODE_PAIR_PATTERN = re.compile(r"[1-9][0-9]{1,2}\s*(/|or)\s*[0-9]{2,3}")


class DialableNumber(NamedTuple):
    phone: str
    extension: str | None


def parse_e164_number(text: str, region: str | None) -> DialableNumber:
    """Parse an international number, or a national number of `region`. Raises ValueError."""
    try:
        number = phonenumbers.parse(text, region)
    except phonenumbers.NumberParseException:
        number = None
    if number is None or not _is_complete(number) or _is_misread(text, number):
        national_form = f"a national number of {region}" if region else "set the site's phoneRegion"
        raise ValueError(
            f"must be a complete phone number: use +<country code>, or {national_form}"
        )
    phone = phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
    return DialableNumber(phone, number.extension)


def parse_dialable_number(text: str, region: str | None) -> DialableNumber:
    """Like `parse_e164_number`, but a short code such as 911 stays unchanged."""
    short_code = SHORT_CODE_SEPARATOR_PATTERN.sub("", text)
    if SHORT_CODE_PATTERN.fullmatch(short_code):
        return DialableNumber(short_code, extension=None)
    return parse_e164_number(text, region)


def _is_complete(number: phonenumbers.PhoneNumber) -> bool:
    """A number in a range that the library does not list needs a subscriber number's length."""
    length_result = phonenumbers.is_possible_number_for_type_with_reason(
        number, phonenumbers.PhoneNumberType.FIXED_LINE_OR_MOBILE
    )
    # The parser leaves the trunk prefix 0 on a number that is too short without it.
    if (
        length_result == phonenumbers.ValidationResult.IS_POSSIBLE
        and not number.italian_leading_zero
    ):
        return True
    return phonenumbers.is_valid_number(number)


def _is_misread(text: str, number: phonenumbers.PhoneNumber) -> bool:
    """The parser joins "110 / 112" into one number, and reads "999 police" as keypad digits."""
    if SHORT_CODE_PAIR_PATTERN.fullmatch(text):
        return True
    has_letters = any(map(str.isalpha, text))
    return has_letters and str(number.national_number) not in phonenumbers.normalize_digits_only(
        text
    )
