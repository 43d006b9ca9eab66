from http import HTTPStatus

from fastapi import APIRouter

from safety_alert.routers.content import CONTENT_LOADERS
from safety_alert.routers.dependencies import CurrentRuntime, Employee, RequestTransaction
from safety_alert.routers.etags import get_cached_payload
from safety_alert.schemas.accounts import DeviceRegistration, User
from safety_alert.schemas.sync_summary import SyncSummary
from safety_alert.services import devices, users
from safety_alert.services.sync_summary import load_summary_sources

router = APIRouter(prefix="/me", tags=["account"])


@router.get("")
async def get_current_user(transaction: RequestTransaction, employee: Employee) -> User:
    return await users.get_user(transaction, employee.id)


@router.get("/summary")
async def get_sync_summary(runtime: CurrentRuntime, employee: Employee) -> SyncSummary:
    """Return which of the caller's routes have records, and the state of the published content."""
    fields, versions = await runtime.read_in_batch(load_summary_sources, employee.id)
    content_etags = {
        f"/{kind}": (await get_cached_payload(runtime, load_payload, versions.get(kind))).etag
        for kind, load_payload in CONTENT_LOADERS.items()
    }
    return SyncSummary.model_validate({**fields, "content_etags": content_etags})


@router.put("/devices", status_code=HTTPStatus.NO_CONTENT)
async def register_device(
    transaction: RequestTransaction, employee: Employee, registration: DeviceRegistration
) -> None:
    """Bind a push token to the caller's session, taking it from any earlier owner."""
    await devices.register_device(transaction, employee, registration)
