import asyncio
from collections.abc import Sequence

from shapely.geometry import shape

from safety_alert.models.content import SitePlanFeatureKind, SitePlanFeatureRow
from safety_alert.repositories.content import list_rows
from safety_alert.runtime import Transaction
from safety_alert.schemas.site_plan import SitePlan, SitePlanFeature, SitePlanProperties
from safety_alert.shapes import find_interior_position

DRAWING_ORDER = list(SitePlanFeatureKind)


async def get_site_plan(transaction: Transaction) -> SitePlan:
    rows = await list_rows(transaction.session, SitePlanFeatureRow)
    return await asyncio.to_thread(_build_site_plan, rows)


def _build_site_plan(rows: Sequence[SitePlanFeatureRow]) -> SitePlan:
    # Within a layer, a large shape is drawn first so that it cannot hide a small one.
    sorted_rows = sorted(
        rows, key=lambda row: (DRAWING_ORDER.index(row.kind), -shape(row.geometry).area)
    )
    return SitePlan(features=[_build_feature(row) for row in sorted_rows])


def _build_feature(row: SitePlanFeatureRow) -> SitePlanFeature:
    has_label = row.name is not None and row.kind is not SitePlanFeatureKind.BOUNDARY
    properties = SitePlanProperties(
        kind=row.kind,
        name=row.name,
        label_position=find_interior_position(shape(row.geometry)) if has_label else None,
    )
    return SitePlanFeature.model_validate({"geometry": row.geometry, "properties": properties})
