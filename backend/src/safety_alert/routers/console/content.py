from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from safety_alert.models.content import ContentKind
from safety_alert.routers.dependencies import Administrator, Dispatcher, RequestTransaction
from safety_alert.schemas.content import (
    EmergencyContact,
    EmergencyContactInput,
    EmergencyContactList,
    MapPoint,
    MapPointInput,
    MapPointList,
    Resource,
    ResourceInput,
    ResourceList,
    RosterEntry,
    RosterEntryInput,
    RosterEntryPage,
    RosterQuery,
)
from safety_alert.schemas.plans import PlanDocument, PlanDocumentInput, PlanDocumentList
from safety_alert.schemas.site_plan import SitePlan, SitePlanInput
from safety_alert.services import content, content_import
from safety_alert.services.content_editing import create_record, delete_record, update_record
from safety_alert.services.site_plan import get_site_plan

router = APIRouter(prefix="/console", tags=["console content"])

RecordId = Annotated[UUID, Path(alias="id")]

MAX_PLAN_BODY_BYTE_COUNT = 20 * 1024 * 1024
MAX_SITE_PLAN_BODY_BYTE_COUNT = 5 * 1024 * 1024


@router.get("/contacts")
async def list_console_contacts(
    transaction: RequestTransaction, _: Dispatcher
) -> EmergencyContactList:
    return await content.list_contacts(transaction)


@router.post("/contacts", status_code=HTTPStatus.CREATED)
async def create_contact(
    transaction: RequestTransaction, actor: Administrator, contact: EmergencyContactInput
) -> EmergencyContact:
    row = await create_record(transaction, actor, ContentKind.CONTACTS, contact)
    return EmergencyContact.model_validate(row)


@router.put("/contacts/{id}")
async def update_contact(
    transaction: RequestTransaction,
    actor: Administrator,
    record_id: RecordId,
    contact: EmergencyContactInput,
) -> EmergencyContact:
    row = await update_record(transaction, actor, ContentKind.CONTACTS, record_id, contact)
    return EmergencyContact.model_validate(row)


@router.delete("/contacts/{id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_contact(
    transaction: RequestTransaction, actor: Administrator, record_id: RecordId
) -> None:
    await delete_record(transaction, actor, ContentKind.CONTACTS, record_id)


@router.get("/map-points")
async def list_console_map_points(transaction: RequestTransaction, _: Dispatcher) -> MapPointList:
    return await content.list_map_points(transaction)


@router.post("/map-points", status_code=HTTPStatus.CREATED)
async def create_map_point(
    transaction: RequestTransaction, actor: Administrator, point: MapPointInput
) -> MapPoint:
    row = await create_record(transaction, actor, ContentKind.MAP_POINTS, point)
    return MapPoint.model_validate(row)


@router.put("/map-points/{id}")
async def update_map_point(
    transaction: RequestTransaction, actor: Administrator, record_id: RecordId, point: MapPointInput
) -> MapPoint:
    row = await update_record(transaction, actor, ContentKind.MAP_POINTS, record_id, point)
    return MapPoint.model_validate(row)


@router.delete("/map-points/{id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_map_point(
    transaction: RequestTransaction, actor: Administrator, record_id: RecordId
) -> None:
    await delete_record(transaction, actor, ContentKind.MAP_POINTS, record_id)


@router.get("/plans")
async def list_console_plans(transaction: RequestTransaction, _: Dispatcher) -> PlanDocumentList:
    return await content.list_plans(transaction)


@router.post("/plans", status_code=HTTPStatus.CREATED, max_body_size=MAX_PLAN_BODY_BYTE_COUNT)
async def create_plan(
    transaction: RequestTransaction, actor: Administrator, plan: PlanDocumentInput
) -> PlanDocument:
    row = await create_record(transaction, actor, ContentKind.PLANS, plan)
    return PlanDocument.model_validate(row)


@router.put("/plans/{id}", max_body_size=MAX_PLAN_BODY_BYTE_COUNT)
async def update_plan(
    transaction: RequestTransaction,
    actor: Administrator,
    record_id: RecordId,
    plan: PlanDocumentInput,
) -> PlanDocument:
    row = await update_record(transaction, actor, ContentKind.PLANS, record_id, plan)
    return PlanDocument.model_validate(row)


@router.delete("/plans/{id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_plan(
    transaction: RequestTransaction, actor: Administrator, record_id: RecordId
) -> None:
    await delete_record(transaction, actor, ContentKind.PLANS, record_id)


@router.get("/resources")
async def list_console_resources(transaction: RequestTransaction, _: Dispatcher) -> ResourceList:
    return await content.list_resources(transaction)


@router.post("/resources", status_code=HTTPStatus.CREATED)
async def create_resource(
    transaction: RequestTransaction, actor: Administrator, resource: ResourceInput
) -> Resource:
    row = await create_record(transaction, actor, ContentKind.RESOURCES, resource)
    return Resource.model_validate(row)


@router.put("/resources/{id}")
async def update_resource(
    transaction: RequestTransaction,
    actor: Administrator,
    record_id: RecordId,
    resource: ResourceInput,
) -> Resource:
    row = await update_record(transaction, actor, ContentKind.RESOURCES, record_id, resource)
    return Resource.model_validate(row)


@router.delete("/resources/{id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_resource(
    transaction: RequestTransaction, actor: Administrator, record_id: RecordId
) -> None:
    await delete_record(transaction, actor, ContentKind.RESOURCES, record_id)


@router.get("/roster")
async def list_roster_entries(
    transaction: RequestTransaction, _: Administrator, query: Annotated[RosterQuery, Query()]
) -> RosterEntryPage:
    return await content.list_roster_entries(transaction, query)


@router.post("/roster", status_code=HTTPStatus.CREATED)
async def create_roster_entry(
    transaction: RequestTransaction, actor: Administrator, entry: RosterEntryInput
) -> RosterEntry:
    row = await create_record(transaction, actor, ContentKind.ROSTER, entry)
    return RosterEntry.model_validate(row)


@router.put("/roster/{id}")
async def update_roster_entry(
    transaction: RequestTransaction,
    actor: Administrator,
    record_id: RecordId,
    entry: RosterEntryInput,
) -> RosterEntry:
    row = await update_record(transaction, actor, ContentKind.ROSTER, record_id, entry)
    return RosterEntry.model_validate(row)


@router.delete("/roster/{id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_roster_entry(
    transaction: RequestTransaction, actor: Administrator, record_id: RecordId
) -> None:
    await delete_record(transaction, actor, ContentKind.ROSTER, record_id)


@router.get("/site-plan")
async def get_console_site_plan(transaction: RequestTransaction, _: Dispatcher) -> SitePlan:
    return await get_site_plan(transaction)


@router.put("/site-plan", max_body_size=MAX_SITE_PLAN_BODY_BYTE_COUNT)
async def replace_site_plan(
    transaction: RequestTransaction, actor: Administrator, site_plan: SitePlanInput
) -> SitePlan:
    """Replace the whole site plan. An empty `features` withdraws it."""
    await content_import.replace_site_plan(transaction, actor, site_plan)
    return await get_site_plan(transaction)
