"""Decides whether the area of a CAP info block includes the site."""

from dataclasses import dataclass
from math import cos, radians

from pydantic import NonNegativeFloat, TypeAdapter
from shapely import Point, Polygon

from safety_alert.geo import EARTH_RADIUS_M, Coordinates, compute_distance_m
from safety_alert.schemas.base import Latitude, Longitude

METRES_PER_DEGREE = EARTH_RADIUS_M * radians(1)

_POINT = TypeAdapter(tuple[Latitude, Longitude])
_RADIUS_KM = TypeAdapter(NonNegativeFloat)


@dataclass(frozen=True)
class SiteArea:
    center: Coordinates | None
    radius_m: int
    geocodes: list[str]


@dataclass(frozen=True)
class CapArea:
    """The unparsed polygons, circles and geocode values of all areas of one info block."""

    polygons: list[str]
    circles: list[str]
    geocodes: list[str]

    def includes_site(self, site: SiteArea) -> bool:
        """Return False only when the area is known to miss the site."""
        if site.center is not None and (distances := self._measure_distances_m(site.center)):
            return min(distances) <= site.radius_m
        if self.geocodes and site.geocodes:
            site_geocodes = {geocode.casefold() for geocode in site.geocodes}
            return any(geocode.casefold() in site_geocodes for geocode in self.geocodes)
        return True

    def _measure_distances_m(self, origin: Coordinates) -> list[float]:
        try:
            return [
                *(_measure_polygon_distance_m(polygon, origin) for polygon in self.polygons),
                *(_measure_circle_distance_m(circle, origin) for circle in self.circles),
            ]
        except ValueError:
            # The malformed shape could be the one that contains the site.
            return [0]


def _parse_point(text: str) -> Coordinates:
    return Coordinates(*_POINT.validate_python(text.split(",")))


def _measure_polygon_distance_m(text: str, origin: Coordinates) -> float:
    # An equirectangular projection centred on `origin` is accurate within a site's radius.
    lng_scale = cos(radians(origin.lat))
    polygon = Polygon(
        [
            ((point.lng - origin.lng) * lng_scale, point.lat - origin.lat)
            for point in map(_parse_point, text.split())
        ]
    )
    return polygon.distance(Point(0, 0)) * METRES_PER_DEGREE


def _measure_circle_distance_m(text: str, origin: Coordinates) -> float:
    center, radius_km = text.split()
    radius_m = _RADIUS_KM.validate_python(radius_km) * 1000
    return compute_distance_m(origin, _parse_point(center)) - radius_m
