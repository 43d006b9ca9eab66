"""Reads GeoJSON features as rows whose columns are the features' properties."""

import json
import re
from collections.abc import Sequence
from pathlib import Path
from typing import Any

import shapely
from pydantic_core import from_json
from shapely.errors import GEOSException
from shapely.geometry.base import BaseGeometry

from safety_alert.errors import InvalidInputError
from safety_alert.importers.columns import ColumnMapping, ColumnSchema, SourceRow, format_cell
from safety_alert.importers.files import read_file_text
from safety_alert.importers.records import ImportBatch, InvalidFieldError, RecordOrigin

WGS84_NAME_PATTERN = re.compile(r"CRS:?84|4326|4979")
PROJECTION_ADVICE = "export it in WGS 84 (EPSG:4326), as [longitude, latitude]"


def read_geojson_rows(path: Path, schema: ColumnSchema, batch: ImportBatch) -> list[SourceRow]:
    try:
        document = from_json(read_file_text(path))
    except ValueError as error:
        raise InvalidInputError(f"{path}: is not valid JSON: {error}") from None
    match document:
        case {"crs": {"properties": {"name": str(name)}}} if not WGS84_NAME_PATTERN.search(name):
            raise InvalidInputError(f"{path}: uses the projection {name}; {PROJECTION_ADVICE}")
        case {"type": "FeatureCollection", "features": list(features)}:
            return read_feature_rows(str(path), features, schema, batch)
        case {"type": "Feature"}:
            return read_feature_rows(str(path), [document], schema, batch)
    raise InvalidInputError(f"{path}: must be a GeoJSON FeatureCollection or Feature")


def read_feature_rows(
    location: str, features: Sequence[Any], schema: ColumnSchema, batch: ImportBatch
) -> list[SourceRow]:
    origins = [RecordOrigin(f"{location}, feature {index + 1}") for index in range(len(features))]
    property_maps = list(map(_get_properties, origins, features))
    headers = list(dict.fromkeys(name for properties in property_maps for name in properties))
    mapping = ColumnMapping(location, headers, schema)
    batch.notices += mapping.notices
    rows = []
    for origin, feature, properties in zip(origins, features, property_maps, strict=True):
        with batch.collect_errors(origin):
            values = [format_cell(properties.get(header)) for header in headers]
            geometry = _parse_geometry(feature.get("geometry"))
            rows.append(mapping.build_row(origin.location, values, geometry))
    return rows


def _get_properties(origin: RecordOrigin, feature: object) -> dict[str, Any]:
    match feature:
        case {"type": "Feature", "properties": dict(properties)}:
            return properties
        case {"type": "Feature"}:
            return {}
    raise InvalidInputError(f"{origin.location}: must be a GeoJSON Feature")


def _parse_geometry(value: object) -> BaseGeometry | None:
    if value is None:
        return None
    try:
        geometry: BaseGeometry = shapely.from_geojson(json.dumps(value))
    except GEOSException as error:
        raise InvalidFieldError("geometry", f"is not valid GeoJSON ({error})") from None
    if geometry.is_empty:
        return None
    west, south, east, north = geometry.bounds
    if not (-180 <= west <= east <= 180 and -90 <= south <= north <= 90):
        raise InvalidFieldError("geometry", f"has coordinates out of range; {PROJECTION_ADVICE}")
    return shapely.force_2d(geometry)
