"""Reads published content."""

from collections.abc import Sequence
from uuid import UUID

from safety_alert.errors import NotFoundError
from safety_alert.models.content import (
    ContactRow,
    ContentKind,
    MapPointRow,
    PlanImageRow,
    PlanRow,
    ResourceRow,
)
from safety_alert.repositories import content as repository
from safety_alert.runtime import Transaction
from safety_alert.schemas.content import (
    EmergencyContactList,
    MapPointList,
    ResourceList,
    RosterEntryPage,
    RosterQuery,
)
from safety_alert.schemas.plans import PlanDocumentList
from safety_alert.search_text import split_search_words

MAX_PLACE_COUNT = 50


async def list_content_versions(
    transaction: Transaction, kinds: Sequence[ContentKind]
) -> list[UUID | None]:
    versions = await repository.map_content_versions(transaction.session)
    return [versions.get(kind) for kind in kinds]


async def list_contacts(transaction: Transaction) -> EmergencyContactList:
    rows = await repository.list_rows(transaction.session, ContactRow)
    return EmergencyContactList.model_validate({"items": rows})


async def list_map_points(transaction: Transaction) -> MapPointList:
    rows = await repository.list_rows(transaction.session, MapPointRow)
    return MapPointList.model_validate({"items": rows})


async def list_plans(transaction: Transaction) -> PlanDocumentList:
    rows = await repository.list_rows(transaction.session, PlanRow)
    return PlanDocumentList.model_validate({"items": rows})


async def list_resources(transaction: Transaction) -> ResourceList:
    rows = await repository.list_rows(transaction.session, ResourceRow)
    return ResourceList.model_validate({"items": rows})


async def list_roster_entries(transaction: Transaction, query: RosterQuery) -> RosterEntryPage:
    return RosterEntryPage.model_validate(
        await repository.list_roster_entries(transaction.session, query)
    )


async def search_places(transaction: Transaction, query: str) -> MapPointList:
    """A blank `query` matches every point. One with only punctuation matches none."""
    words = split_search_words(query)
    if query and not words:
        return MapPointList(items=[])
    rows = await repository.search_map_points(transaction.session, words, MAX_PLACE_COUNT)
    return MapPointList.model_validate({"items": rows})


async def get_plan_image(transaction: Transaction, digest: str) -> PlanImageRow:
    image = await repository.find_plan_image(transaction.session, digest)
    if image is None:
        raise NotFoundError(f"plan image {digest} does not exist")
    return image
