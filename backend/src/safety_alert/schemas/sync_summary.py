from safety_alert.schemas.base import ApiModel
from safety_alert.schemas.realtime import DispatchStatus
from safety_alert.schemas.site import PublicSiteSettings


class SyncSummary(ApiModel):
    """What a phone has to refetch. Where a flag is false, that route has no record to return."""

    has_open_walk: bool
    """For `GET /walks/current`."""
    has_active_shares: bool
    """For `GET /shares`."""
    has_open_timer: bool
    """For `GET /safety-timers/current`."""
    has_named_tips: bool
    """For `GET /tips`."""
    has_chat_threads: bool
    """For `GET /chat/messages`."""
    dispatch_status: DispatchStatus
    site: PublicSiteSettings
    content_etags: dict[str, str]
    """The current ETag of each content route, by its path, such as `/contacts`."""
