from collections.abc import Awaitable, Callable
from typing import Annotated

from fastapi import APIRouter, Path, Query, Request, Response

from safety_alert.models.content import ContentKind
from safety_alert.routers.dependencies import Employee, RequestTransaction, get_runtime
from safety_alert.routers.etags import (
    NOT_MODIFIED_RESPONSES,
    build_conditional_response,
    get_cached_payload,
)
from safety_alert.runtime import Transaction
from safety_alert.schemas.base import ApiModel, TrimmedText
from safety_alert.schemas.content import EmergencyContactList, MapPointList, ResourceList
from safety_alert.schemas.plans import PlanDocumentList
from safety_alert.schemas.site_plan import SitePlan
from safety_alert.services import content, site_plan

router = APIRouter(tags=["content"])

CONTENT_LOADERS: dict[ContentKind, Callable[[Transaction], Awaitable[ApiModel]]] = {
    ContentKind.CONTACTS: content.list_contacts,
    ContentKind.MAP_POINTS: content.list_map_points,
    ContentKind.SITE_PLAN: site_plan.get_site_plan,
    ContentKind.PLANS: content.list_plans,
    ContentKind.RESOURCES: content.list_resources,
}


async def build_content_response(request: Request, kind: ContentKind) -> Response:
    runtime = await get_runtime(request)
    version = await runtime.read_in_batch(content.list_content_versions, kind)
    payload = await get_cached_payload(runtime, CONTENT_LOADERS[kind], version)
    return build_conditional_response(request, payload)


@router.get("/contacts", response_model=EmergencyContactList, responses=NOT_MODIFIED_RESPONSES)
async def list_contacts(request: Request, _: Employee) -> Response:
    return await build_content_response(request, ContentKind.CONTACTS)


@router.get("/map-points", response_model=MapPointList, responses=NOT_MODIFIED_RESPONSES)
async def list_map_points(request: Request, _: Employee) -> Response:
    return await build_content_response(request, ContentKind.MAP_POINTS)


@router.get("/site-plan", response_model=SitePlan, responses=NOT_MODIFIED_RESPONSES)
async def get_site_plan(request: Request, _: Employee) -> Response:
    return await build_content_response(request, ContentKind.SITE_PLAN)


@router.get("/plans", response_model=PlanDocumentList, responses=NOT_MODIFIED_RESPONSES)
async def list_plans(request: Request, _: Employee) -> Response:
    return await build_content_response(request, ContentKind.PLANS)


@router.get("/resources", response_model=ResourceList, responses=NOT_MODIFIED_RESPONSES)
async def list_resources(request: Request, _: Employee) -> Response:
    return await build_content_response(request, ContentKind.RESOURCES)


@router.get("/places")
async def search_places(
    transaction: RequestTransaction,
    _: Employee,
    query: Annotated[TrimmedText, Query(alias="q", max_length=200)] = "",
) -> MapPointList:
    """Return up to 50 map points that contain every word of `q`, ignoring case and accents."""
    return await content.search_places(transaction, query)


@router.get(
    "/plan-images/{digest}",
    response_class=Response,
    responses={200: {"content": {"image/*": {"schema": {"type": "string", "format": "binary"}}}}},
)
async def get_plan_image(
    transaction: RequestTransaction,
    _: Employee,
    digest: Annotated[str, Path(pattern=r"^[0-9a-f]{64}$")],
) -> Response:
    image = await content.get_plan_image(transaction, digest)
    headers = {"Cache-Control": "private, max-age=31536000, immutable"}
    return Response(image.data, headers=headers, media_type=image.media_type)
