"""Great-circle geometry on a spherical Earth."""

from math import asin, atan2, cos, degrees, radians, sin, sqrt
from typing import NamedTuple

EARTH_RADIUS_M = 6_371_008.8


class Coordinates(NamedTuple):
    lat: float
    lng: float


def compute_distance_m(origin: Coordinates, target: Coordinates) -> float:
    origin_lat, target_lat = radians(origin.lat), radians(target.lat)
    haversine = (
        sin((target_lat - origin_lat) / 2) ** 2
        + cos(origin_lat) * cos(target_lat) * sin(radians(target.lng - origin.lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_M * asin(min(1.0, sqrt(haversine)))


def compute_bearing_degrees(origin: Coordinates, target: Coordinates) -> float:
    """Return the initial bearing, clockwise from north, from 0 to 360."""
    origin_lat, target_lat = radians(origin.lat), radians(target.lat)
    lng_difference = radians(target.lng - origin.lng)
    east = sin(lng_difference) * cos(target_lat)
    north = cos(origin_lat) * sin(target_lat) - sin(origin_lat) * cos(target_lat) * cos(
        lng_difference
    )
    return degrees(atan2(east, north)) % 360
