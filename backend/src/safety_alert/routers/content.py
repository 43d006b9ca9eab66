from collections.abc import Awaitable, Callable
from typing import Annotated

from fastapi import APIRouter, Path, Query, Request, Response

from safety_alert.models.content import ContentKind
from safety_alert.routers.dependencies import Employee, RequestTransaction
from safety_alert.routers.etags import NOT_MODIFIED_RESPONSES, build_cached_response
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


async def build_content_response(
    request: Request, transaction: Transaction, kind: ContentKind
) -> Response:
    version = await content.get_content_version(transaction, kind)
    return await build_cached_response(
        request, kind, version, lambda: CONTENT_LOADERS[kind](transaction)
    )


@router.get("/contacts", response_model=EmergencyContactList, responses=NOT_MODIFIED_RESPONSES)
async def list_contacts(request: Request, transaction: RequestTransaction, _: Employee) -> Response:
    return await build_content_response(request, transaction, ContentKind.CONTACTS)


@router.get("/map-points", response_model=MapPointList, responses=NOT_MODIFIED_RESPONSES)
async def list_map_points(
    request: Request, transaction: RequestTransaction, _: Employee
) -> Response:
    return await build_content_response(request, transaction, ContentKind.MAP_POINTS)


@router.get("/site-plan", response_model=SitePlan, responses=NOT_MODIFIED_RESPONSES)
async def get_site_plan(request: Request, transaction: RequestTransaction, _: Employee) -> Response:
    return await build_content_response(request, transaction, ContentKind.SITE_PLAN)


@router.get("/plans", response_model=PlanDocumentList, responses=NOT_MODIFIED_RESPONSES)
async def list_plans(request: Request, transaction: RequestTransaction, _: Employee) -> Response:
    return await build_content_response(request, transaction, ContentKind.PLANS)


@router.get("/resources", response_model=ResourceList, responses=NOT_MODIFIED_RESPONSES)
async def list_resources(
    request: Request, transaction: RequestTransaction, _: Employee
) -> Response:
    return await build_content_response(request, transaction, ContentKind.RESOURCES)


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
