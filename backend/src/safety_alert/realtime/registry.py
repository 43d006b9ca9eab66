from safety_alert.realtime import (
    accounts,
    chat,
    check_ins,
    listener,
    notifications,
    panics,
    pings,
    presence,
    timers,
    tips,
    walks,
)

SOCKET_ROUTERS = [
    accounts.router,
    chat.router,
    check_ins.router,
    listener.router,
    notifications.router,
    panics.router,
    pings.router,
    presence.router,
    timers.router,
    tips.router,
    walks.router,
]
