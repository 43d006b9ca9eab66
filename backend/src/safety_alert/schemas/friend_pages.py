from datetime import datetime

from safety_alert.models.panics import PanicResolver, PanicState, TriggerSource
from safety_alert.models.shares import ShareState
from safety_alert.models.walks import WalkState
from safety_alert.schemas.base import ApiModel, ItemList


class SiteOffset(ApiModel):
    distance_m: float
    bearing_degrees: float
    """From the site, clockwise from north."""


class LinkPosition(ApiModel):
    lat: float
    lng: float
    accuracy_m: float | None
    located_at: datetime
    battery_level: float | None
    site_offset: SiteOffset | None
    """Null until the site has a position."""


class LinkDestination(ApiModel):
    label: str
    lat: float
    lng: float
    distance_left_m: float | None


class LinkPanic(ApiModel):
    state: PanicState
    source: TriggerSource
    """Of the latest trigger."""
    is_escalated: bool
    resolved_by: PanicResolver | None


class LinkStatus(ApiModel):
    user_name: str
    server_time: datetime
    expires_at: datetime
    position: LinkPosition | None = None
    last_ping_received_at: datetime | None = None
    signal_lost: bool = False
    """True when the server has received no ping for 3 minutes."""


class WalkLinkStatus(LinkStatus):
    """Holds coordinates only in the states `active` and `alerted`."""

    state: WalkState
    ended_at: datetime | None
    has_started: bool
    panic: LinkPanic | None
    destination: LinkDestination | None = None


class ShareLinkStatus(LinkStatus):
    state: ShareState


class WalkTrail(ItemList[tuple[float, float]]):
    """[lat, lng] pairs, oldest first."""


class LinkSite(ApiModel):
    """What a page shows of the site."""

    name: str | None
    security_phone: str | None
