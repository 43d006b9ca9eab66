from safety_alert.schemas.base import ApiModel


class SyncRequired(ApiModel):
    """Events may have been missed: the client refetches its state."""


class DispatchStatus(ApiModel):
    online: bool
    """True while a dispatcher's console is connected to any server process."""
