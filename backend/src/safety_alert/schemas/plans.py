from datetime import datetime
from uuid import UUID

from pydantic import Base64Bytes, Field, computed_field

from safety_alert.schemas.base import ApiModel, ItemList, ShortText
from safety_alert.schemas.content import MarkdownText

MAX_PLAN_IMAGE_COUNT = 50


class PlanImage(ApiModel):
    reference: str
    """The image's destination as written in the Markdown, not percent-encoded by a parser."""
    digest: str = Field(exclude=True)
    media_type: str
    width: int
    height: int

    @computed_field  # type: ignore[prop-decorator]
    @property
    def url(self) -> str:
        """A path on this server that needs the bearer token. Its content never changes."""
        return f"/plan-images/{self.digest}"


class PlanDocument(ApiModel):
    id: UUID
    title: str
    body: str
    """Markdown."""
    version: int
    updated_at: datetime
    images: list[PlanImage]
    """Every image in `body`."""


class PlanDocumentList(ItemList[PlanDocument]):
    pass


class PlanImageInput(ApiModel):
    reference: ShortText
    data: Base64Bytes
    """A PNG, JPEG, GIF or WebP file."""


class PlanDocumentInput(ApiModel):
    title: ShortText
    body: MarkdownText
    images: list[PlanImageInput] = Field(default=[], max_length=MAX_PLAN_IMAGE_COUNT)
    """The images in `body`. An update may omit those that the plan already has."""
