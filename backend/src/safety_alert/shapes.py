from shapely import LineString
from shapely.geometry.base import BaseGeometry, BaseMultipartGeometry

# About 1 cm.
COORDINATE_DECIMAL_COUNT = 7


def find_interior_position(geometry: BaseGeometry) -> tuple[float, float]:
    """Return a central (lng, lat) on `geometry`. The centroid of a concave shape can be outside."""
    if isinstance(geometry, LineString):
        point = geometry.interpolate(0.5, normalized=True)
    elif geometry.is_valid and geometry.contains(geometry.centroid):
        point = geometry.centroid
    else:
        point = geometry.representative_point()
    return round(point.x, COORDINATE_DECIMAL_COUNT), round(point.y, COORDINATE_DECIMAL_COUNT)


def split_geometry(geometry: BaseGeometry) -> list[BaseGeometry]:
    """Return the points, lines and polygons that make up `geometry`."""
    if isinstance(geometry, BaseMultipartGeometry):
        return [part for member in geometry.geoms for part in split_geometry(member)]
    return [] if geometry.is_empty else [geometry]
