"""Converts rows to map points and site plan features."""

from enum import StrEnum

from shapely import LineString, MultiPoint, Polygon
from shapely.geometry import mapping

from safety_alert.importers.categories import MAP_POINT_CATEGORIES, SITE_PLAN_KINDS
from safety_alert.importers.columns import ColumnSchema, SourceRow, normalize_label
from safety_alert.importers.coordinates import parse_coordinate
from safety_alert.models.content import MapPointCategory, SitePlanFeatureKind
from safety_alert.schemas.content import MapPointInput
from safety_alert.schemas.site_plan import SitePlanFeatureInput
from safety_alert.shapes import find_interior_position, split_geometry

MAP_POINT_COLUMNS = ColumnSchema(
    {
        "name": ["title", "label", "point name", "place name", "location name", "place", "point"],
        "category": ["kind"],
        "lat": ["latitude", "y"],
        "lng": ["longitude", "lon", "long", "x"],
        "description": ["notes", "note", "details", "comments", "comment", "desc"],
        "floor": ["level", "storey"],
        "building": ["building name"],
        "location": [],
        "type": ["emergency", "amenity"],
        "layer": [],
    },
    required_groups=[["name", "building", "location"], ["lat"], ["lng"]],
)
SITE_PLAN_COLUMNS = ColumnSchema(
    {
        "name": ["title", "label", "building name"],
        "kind": ["category"],
        "type": ["amenity", "landuse", "natural", "leisure"],
        "layer": [],
        "building": [],
        "highway": [],
    },
    required_groups=[],
)
# These categories cover unlike things, so the file's own label tells the reader which one it is.
BROAD_CATEGORIES = (MapPointCategory.FIRST_AID, MapPointCategory.OTHER)


def convert_map_point(row: SourceRow, default_category: StrEnum | None) -> list[MapPointInput]:
    positions = _read_positions(row)
    if not positions:
        return []
    category = MAP_POINT_CATEGORIES.read_category(row, default_category)
    values = {**row.cells, **_read_point_text(row, category), "category": category}
    return [
        MapPointInput.model_validate({**values, "lat": lat, "lng": lng}) for lng, lat in positions
    ]


def convert_site_plan_feature(
    row: SourceRow, default_kind: StrEnum | None
) -> list[SitePlanFeatureInput]:
    parts = split_geometry(row.geometry) if row.geometry else []
    shapes = [part for part in parts if isinstance(part, Polygon | LineString)]
    if not shapes:
        return []
    kind = SITE_PLAN_KINDS.read_category(row, default_kind or _find_openstreetmap_kind(row))
    values = {"kind": kind, "name": row.cells.get("name")}
    return [
        SitePlanFeatureInput.model_validate({**values, "geometry": mapping(shape)})
        for shape in shapes
    ]


def _read_positions(row: SourceRow) -> list[tuple[float, float]]:
    lat, lng = row.cells.get("lat"), row.cells.get("lng")
    if isinstance(row.geometry, MultiPoint):
        positions = [find_interior_position(point) for point in split_geometry(row.geometry)]
    elif row.geometry is not None:
        positions = [find_interior_position(row.geometry)]
    elif lat is not None or lng is not None:
        positions = [(parse_coordinate("lng", lng), parse_coordinate("lat", lat))]
    else:
        positions = []
    # Exports write 0, 0 for a position that is unknown.
    return [position for position in positions if position != (0, 0)]


def _read_point_text(row: SourceRow, category: StrEnum) -> dict[str, str | None]:
    """The first of name, building and location is the name. The others join the description."""
    # OpenStreetMap writes building=yes.
    names = [
        text
        for text in map(row.cells.get, ("name", "building", "location"))
        if text is not None and text != "yes"
    ]
    details = [*names[1:], row.cells.get("description")]
    label = MAP_POINT_CATEGORIES.find_label(row) or category
    if category in BROAD_CATEGORIES and normalize_label(category) not in normalize_label(label):
        details.insert(0, label)
    values = {"name": names[0] if names else None}
    if any(details):
        values["description"] = " · ".join(filter(None, details))
    return values


def _find_openstreetmap_kind(row: SourceRow) -> SitePlanFeatureKind | None:
    """OpenStreetMap marks these kinds by the presence of a tag, whose value is a subtype."""
    if row.cells.get("highway") is not None:
        return SitePlanFeatureKind.ROAD
    if row.cells.get("building") not in (None, "no"):
        return SitePlanFeatureKind.BUILDING
    return None
