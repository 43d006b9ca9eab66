"""Field types for sensor and clock values, where a fault must not fail the request."""

from typing import Annotated

from pydantic import Field, ValidationError, ValidatorFunctionWrapHandler, WrapValidator

from safety_alert.schemas.base import Timestamp


def _replace_invalid_with_none(value: object, handler: ValidatorFunctionWrapHandler) -> object:
    try:
        return handler(value)
    except ValidationError:
        return None


NONE_IF_INVALID = WrapValidator(_replace_invalid_with_none)

Accuracy = Annotated[float, Field(ge=0, allow_inf_nan=False)]
DeviceTime = Annotated[Timestamp | None, NONE_IF_INVALID]
BatteryLevel = Annotated[Annotated[float, Field(ge=0, le=1)] | None, NONE_IF_INVALID]
