from safety_alert.routers import (
    auth,
    chat,
    content,
    dispatch_status,
    friend_pages,
    health,
    me,
    metrics,
    notifications,
    panics,
    pings,
    shares,
    site,
    timers,
    tips,
    walks,
)
from safety_alert.routers.console.registry import CONSOLE_ROUTERS

# Routes are matched in this order, so the most urgent and most frequent come first.
HTTP_ROUTERS = [
    panics.router,
    pings.router,
    notifications.router,
    auth.router,
    me.router,
    site.router,
    dispatch_status.router,
    content.router,
    walks.router,
    shares.router,
    friend_pages.router,
    timers.router,
    tips.router,
    chat.router,
    metrics.router,
    *CONSOLE_ROUTERS,
    # FastAPI prepares a router when a request first passes it, so a probe prepares them all.
    health.router,
]
