"""Routes whose only credential is a link's token. GET changes nothing: mail scanners open links."""

from fastapi import APIRouter, Request, Response
from fastapi.responses import HTMLResponse

from safety_alert.models.content import ContentKind
from safety_alert.models.walks import WalkState
from safety_alert.routers.content import build_content_response
from safety_alert.routers.dependencies import CurrentRuntime, RequestTransaction
from safety_alert.routers.page_rendering import render_expired_page, render_page, static_files
from safety_alert.schemas.friend_pages import ShareLinkStatus, WalkLinkStatus, WalkTrail
from safety_alert.schemas.site_plan import SitePlan
from safety_alert.services import friend_actions, link_status

router = APIRouter(tags=["friend pages"])
router.mount("/static", static_files)


@router.get("/w/{token}", include_in_schema=False)
async def show_walk_page(transaction: RequestTransaction, token: str) -> HTMLResponse:
    try:
        status = await link_status.get_walk_status(transaction, token)
    except link_status.LinkExpiredError:
        return await render_expired_page(transaction)
    template_name = "walk_message.html" if status.destination is None else "walk_map.html"
    return await render_page(transaction, template_name, status)


@router.get("/w/{token}/status")
async def get_walk_link_status(transaction: RequestTransaction, token: str) -> WalkLinkStatus:
    return await link_status.get_walk_status(transaction, token)


@router.get("/w/{token}/trail")
async def get_walk_link_trail(transaction: RequestTransaction, token: str) -> WalkTrail:
    return await link_status.get_walk_trail(transaction, token)


@router.get("/w/{token}/site-plan", response_model=SitePlan)
async def get_walk_link_site_plan(
    request: Request, runtime: CurrentRuntime, token: str
) -> Response:
    async with runtime.begin_read() as transaction:
        await link_status.get_tracked_walk(transaction, token)
    return await _build_site_plan_response(request)


@router.post("/w/{token}/accept")
async def accept_walk(transaction: RequestTransaction, token: str) -> WalkLinkStatus:
    return await friend_actions.answer_invitation(transaction, token, WalkState.ACCEPTED)


@router.post("/w/{token}/decline")
async def decline_walk(transaction: RequestTransaction, token: str) -> WalkLinkStatus:
    return await friend_actions.answer_invitation(transaction, token, WalkState.DECLINED)


@router.post("/w/{token}/alert")
async def alert_security(transaction: RequestTransaction, token: str) -> WalkLinkStatus:
    """Raise a panic for the walker."""
    return await friend_actions.alert_security(transaction, token)


@router.get("/s/{token}", include_in_schema=False)
async def show_share_page(transaction: RequestTransaction, token: str) -> HTMLResponse:
    try:
        status = await link_status.get_share_status(transaction, token)
    except link_status.LinkExpiredError:
        return await render_expired_page(transaction)
    return await render_page(transaction, "share_map.html", status)


@router.get("/s/{token}/status")
async def get_share_link_status(transaction: RequestTransaction, token: str) -> ShareLinkStatus:
    return await link_status.get_share_status(transaction, token)


@router.get("/s/{token}/site-plan", response_model=SitePlan)
async def get_share_link_site_plan(
    request: Request, runtime: CurrentRuntime, token: str
) -> Response:
    async with runtime.begin_read() as transaction:
        await link_status.get_active_share(transaction, token)
    return await _build_site_plan_response(request)


async def _build_site_plan_response(request: Request) -> Response:
    response = await build_content_response(request, ContentKind.SITE_PLAN)
    response.headers["Cache-Control"] = "no-store"
    return response
