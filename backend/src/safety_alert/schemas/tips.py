from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from safety_alert.models.chat import SenderRole
from safety_alert.models.tips import TipCategory, TipState
from safety_alert.schemas.accounts import UserSummary
from safety_alert.schemas.base import ApiModel, ItemPage, Latitude, Longitude, PageQuery
from safety_alert.schemas.message_text import MessageText, TipText

LookupToken = Annotated[str, StringConstraints(pattern=r"^[!-~]{32,128}$")]


class TipSubmission(ApiModel):
    id: UUID
    category: TipCategory
    text: TipText
    anonymous: bool
    lookup_token: LookupToken | None = None
    """Random, and different for each tip. Required for an anonymous tip, otherwise ignored."""
    lat: Latitude | None = None
    lng: Longitude | None = None

    @model_validator(mode="after")
    def require_dependent_fields(self) -> Self:
        if self.anonymous and self.lookup_token is None:
            raise ValueError("lookupToken is required when anonymous is true")
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must be given together")
        return self


class TipLookup(ApiModel):
    lookup_token: LookupToken


class TipQuestion(ApiModel):
    id: UUID
    text: MessageText


class TipAnswer(TipQuestion):
    lookup_token: LookupToken | None = None
    """Required for an anonymous tip."""


class TipStateChange(ApiModel):
    state: TipState


class TipQuery(PageQuery):
    state: list[TipState] = Field(default_factory=list, max_length=len(TipState))
    """Repeat the parameter for several states. All states by default."""


class TipReply(ApiModel):
    id: UUID
    sender_role: SenderRole
    """`user` is the tip's author."""
    text: str
    sent_at: datetime


class Tip(ApiModel):
    id: UUID
    user_id: UUID | None
    anonymous: bool
    category: TipCategory
    text: str
    photo_urls: list[str]
    """Paths on this server. They need the same credentials as the tip."""
    lat: float | None
    lng: float | None
    state: TipState
    replies: list[TipReply]
    """Oldest first."""
    created_at: datetime
    updated_at: datetime


class ConsoleTip(Tip):
    user: UserSummary | None


class TipPage(ItemPage[Tip]):
    pass


class ConsoleTipPage(ItemPage[ConsoleTip]):
    pass
