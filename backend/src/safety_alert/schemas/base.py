"""The base class and field types of every request, response and socket payload."""

from datetime import UTC, datetime
from typing import Annotated, Generic, TypeVar

from pydantic import AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

ItemT = TypeVar("ItemT")

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 500

# PostgreSQL cannot store NUL. Lengths count Unicode code points after trimming.
TrimmedText = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[^\x00]*$")]
ShortText = Annotated[TrimmedText, Field(min_length=1, max_length=200)]
Latitude = Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False)]
Longitude = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False)]
Timestamp = Annotated[
    AwareDatetime, Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(3000, 1, 1, tzinfo=UTC))
]


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        use_attribute_docstrings=True,
        json_schema_serialization_defaults_required=True,
    )


class ItemList(ApiModel, Generic[ItemT]):
    """A complete list. Subclass it, so that the OpenAPI schema gets a plain name."""

    items: list[ItemT]


class ItemPage(ItemList[ItemT], Generic[ItemT]):
    """One page of a list. Subclass it, so that the OpenAPI schema gets a plain name."""

    next_cursor: str | None


class PageQuery(ApiModel):
    """Query parameters of a paged list. Subclass it to add filters."""

    cursor: ShortText | None = None
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class ErrorResponse(ApiModel):
    code: str
    message: str
    request_id: str | None
