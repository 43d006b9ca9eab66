from collections.abc import Iterable

from safety_alert.geo import Coordinates, compute_distance_m
from safety_alert.repositories.ping_ingestion import Fix

ARRIVAL_RADIUS_M = 50
MAX_ACCURACY_M = 50
REQUIRED_ARRIVAL_PING_COUNT = 2


def count_arrival_pings(ping_count: int, fixes: Iterable[Fix], destination: Coordinates) -> int:
    """Continue `ping_count`, the run of pings within the radius, with new in-order `fixes`.

    An inaccurate fix neither extends the run nor resets it.
    """
    for fix in fixes:
        if fix.accuracy_m is None or fix.accuracy_m > MAX_ACCURACY_M:
            continue
        distance_m = compute_distance_m(Coordinates(fix.lat, fix.lng), destination)
        ping_count = ping_count + 1 if distance_m <= ARRIVAL_RADIUS_M else 0
        if ping_count == REQUIRED_ARRIVAL_PING_COUNT:
            break
    return ping_count
