"""The site plan, as GeoJSON. Every position is [lng, lat]."""

from typing import Annotated, Any, Literal

from pydantic import Field

from safety_alert.models.content import SitePlanFeatureKind
from safety_alert.schemas.base import ApiModel, Latitude, Longitude, ShortText

Position = tuple[Longitude, Latitude]
LinearRing = Annotated[list[Position], Field(min_length=4)]


class PolygonGeometry(ApiModel):
    type: Literal["Polygon"]
    coordinates: list[LinearRing]
    """The outer ring, then any holes."""


class LineStringGeometry(ApiModel):
    type: Literal["LineString"]
    coordinates: list[Position]


SitePlanGeometry = Annotated[PolygonGeometry | LineStringGeometry, Field(discriminator="type")]


class SitePlanProperties(ApiModel):
    kind: SitePlanFeatureKind
    name: str | None
    label_position: Position | None
    """A position inside the shape. Null when the feature has no name, and for a boundary."""


class SitePlanFeature(ApiModel):
    type: Literal["Feature"] = "Feature"
    geometry: SitePlanGeometry
    properties: SitePlanProperties


class SitePlan(ApiModel):
    type: Literal["FeatureCollection"] = "FeatureCollection"
    features: list[SitePlanFeature]
    """In drawing order. Empty until a site plan is published."""


class SitePlanFeatureInput(ApiModel):
    kind: SitePlanFeatureKind
    name: ShortText | None = None
    geometry: SitePlanGeometry


class SitePlanInput(ApiModel):
    """Any GeoJSON FeatureCollection that `safety-alert import site-plan` accepts."""

    type: Literal["FeatureCollection"]
    features: list[dict[str, Any]] = Field(max_length=20_000)
