"""What the holder of a walk or share link can read. No function here changes a record."""

import re
from datetime import datetime, timedelta

from safety_alert.errors import NotFoundError
from safety_alert.geo import Coordinates, compute_bearing_degrees, compute_distance_m
from safety_alert.models.pings import PingParentRow
from safety_alert.models.shares import ShareRow, ShareState
from safety_alert.models.walks import WalkRow
from safety_alert.rate_limits import RateLimit
from safety_alert.repositories.panics import find_panic
from safety_alert.repositories.pings import list_walk_trail
from safety_alert.repositories.shares import find_share_by_token
from safety_alert.repositories.site import get_site
from safety_alert.repositories.walks import find_walk_by_token
from safety_alert.runtime import Transaction
from safety_alert.schemas.friend_pages import (
    LinkDestination,
    LinkPanic,
    LinkPosition,
    LinkSite,
    LinkStatus,
    ShareLinkStatus,
    SiteOffset,
    WalkLinkStatus,
    WalkTrail,
)
from safety_alert.services.shares import get_share_state
from safety_alert.services.walk_arrival import MAX_ACCURACY_M
from safety_alert.services.walk_states import TRACKED_STATES, get_walk_end_time, get_walk_state

TOKEN_PATTERN = re.compile(r"[A-Za-z0-9_-]{32}")
SIGNAL_TIMEOUT = timedelta(minutes=3)
# 4 hours of pings at 5 s.
MAX_TRAIL_LENGTH = 2880
LINK_READ_RATE_LIMIT = RateLimit("requests for one link", per_minute=3000)


class LinkExpiredError(NotFoundError):
    """One error for unknown, revoked and expired links, so that they look the same."""

    code = "link_expired"

    def __init__(self) -> None:
        super().__init__("token: link is unknown or has expired")


async def get_linked_walk(transaction: Transaction, token: str) -> WalkRow:
    walk = await find_walk_by_token(transaction.session, _validate_token(token))
    if walk is None:
        raise LinkExpiredError
    return walk


async def get_tracked_walk(transaction: Transaction, token: str) -> WalkRow:
    walk = await get_linked_walk(transaction, token)
    if get_walk_state(walk, transaction.now) not in TRACKED_STATES:
        raise LinkExpiredError
    transaction.rate_limiter.record_use(LINK_READ_RATE_LIMIT, token)
    return walk


async def get_active_share(transaction: Transaction, token: str) -> ShareRow:
    share = await find_share_by_token(transaction.session, _validate_token(token))
    if share is None or get_share_state(share, transaction.now) is not ShareState.ACTIVE:
        raise LinkExpiredError
    transaction.rate_limiter.record_use(LINK_READ_RATE_LIMIT, token)
    return share


async def get_link_site(transaction: Transaction) -> LinkSite:
    return LinkSite.model_validate(await get_site(transaction.session))


async def get_walk_status(transaction: Transaction, token: str) -> WalkLinkStatus:
    walk = await get_linked_walk(transaction, token)
    transaction.rate_limiter.record_use(LINK_READ_RATE_LIMIT, token)
    return await build_walk_status(transaction, walk)


async def get_walk_trail(transaction: Transaction, token: str) -> WalkTrail:
    walk = await get_tracked_walk(transaction, token)
    trail = await list_walk_trail(transaction.session, walk.id, MAX_ACCURACY_M, MAX_TRAIL_LENGTH)
    return WalkTrail(items=list(trail))


async def get_share_status(transaction: Transaction, token: str) -> ShareLinkStatus:
    share = await get_active_share(transaction, token)
    status = ShareLinkStatus(
        state=ShareState.ACTIVE,
        user_name=share.user.display_name,
        server_time=transaction.now,
        expires_at=share.expires_at,
    )
    await _add_tracking(transaction, status, share, share.created_at)
    return status


async def build_walk_status(transaction: Transaction, walk: WalkRow) -> WalkLinkStatus:
    status = WalkLinkStatus(
        state=get_walk_state(walk, transaction.now),
        user_name=walk.user.display_name,
        server_time=transaction.now,
        expires_at=walk.expires_at,
        ended_at=get_walk_end_time(walk, transaction.now),
        has_started=walk.started_at is not None,
        panic=await _build_panic(transaction, walk),
    )
    if walk.started_at is not None and status.state in TRACKED_STATES:
        await _add_tracking(transaction, status, walk, walk.started_at)
        status.destination = _build_destination(walk, status.position)
    return status


def _validate_token(token: str) -> str:
    if not TOKEN_PATTERN.fullmatch(token):
        raise LinkExpiredError
    return token


async def _add_tracking(
    transaction: Transaction, status: LinkStatus, parent: PingParentRow, started_at: datetime
) -> None:
    last_contact_at = parent.last_ping_received_at or started_at
    status.signal_lost = transaction.now - last_contact_at >= SIGNAL_TIMEOUT
    status.last_ping_received_at = parent.last_ping_received_at
    if parent.last_lat is None or parent.last_lng is None or parent.located_at is None:
        return
    coordinates = Coordinates(parent.last_lat, parent.last_lng)
    status.position = LinkPosition(
        lat=coordinates.lat,
        lng=coordinates.lng,
        accuracy_m=parent.accuracy_m,
        located_at=parent.located_at,
        battery_level=parent.battery_level,
        site_offset=await _compute_site_offset(transaction, coordinates),
    )


async def _compute_site_offset(transaction: Transaction, target: Coordinates) -> SiteOffset | None:
    site = await get_site(transaction.session)
    if site.lat is None or site.lng is None:
        return None
    origin = Coordinates(site.lat, site.lng)
    return SiteOffset(
        distance_m=compute_distance_m(origin, target),
        bearing_degrees=compute_bearing_degrees(origin, target),
    )


def _build_destination(walk: WalkRow, position: LinkPosition | None) -> LinkDestination:
    destination = LinkDestination(
        label=walk.dest_label, lat=walk.dest_lat, lng=walk.dest_lng, distance_left_m=None
    )
    if position is not None:
        destination.distance_left_m = compute_distance_m(
            Coordinates(position.lat, position.lng), Coordinates(destination.lat, destination.lng)
        )
    return destination


async def _build_panic(transaction: Transaction, walk: WalkRow) -> LinkPanic | None:
    panic = None if walk.panic_id is None else await find_panic(transaction.session, walk.panic_id)
    if panic is None:
        return None
    return LinkPanic(
        state=panic.state,
        source=panic.triggers[-1].source,
        is_escalated=panic.escalated_at is not None,
        resolved_by=panic.resolved_by,
    )
