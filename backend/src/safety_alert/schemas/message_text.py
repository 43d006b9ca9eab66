"""Text that people type. A wrong length has its own error code, so that a client can explain it."""

from typing import Annotated

from pydantic import AfterValidator, Field

from safety_alert.errors import InvalidInputError
from safety_alert.schemas.base import TrimmedText

MIN_TIP_LENGTH = 10
MAX_TIP_LENGTH = 2000
MAX_MESSAGE_LENGTH = 1000


def _build_length_validator(min_length: int, max_length: int) -> AfterValidator:
    def validate_length(value: str) -> str:
        # Multipart encoders turn LF into CRLF after the client has counted the characters.
        text = value.replace("\r\n", "\n")
        if min_length <= len(text) <= max_length:
            return text
        raise InvalidInputError(
            f"text: must have {min_length} to {max_length} characters, got {len(text)}",
            code="text_too_short" if len(text) < min_length else "text_too_long",
        )

    return AfterValidator(validate_length)


TipText = Annotated[
    TrimmedText,
    _build_length_validator(MIN_TIP_LENGTH, MAX_TIP_LENGTH),
    Field(json_schema_extra={"minLength": MIN_TIP_LENGTH, "maxLength": MAX_TIP_LENGTH}),
]
MessageText = Annotated[
    TrimmedText,
    _build_length_validator(1, MAX_MESSAGE_LENGTH),
    Field(json_schema_extra={"minLength": 1, "maxLength": MAX_MESSAGE_LENGTH}),
]
