from typing import Literal

from fastapi import APIRouter, Request

from safety_alert.errors import UnavailableError
from safety_alert.routers.dependencies import RequestTransaction
from safety_alert.schemas.base import ApiModel
from safety_alert.services.schema_version import require_current_schema

router = APIRouter(prefix="/health", tags=["health"])


class Health(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/live")
async def check_liveness() -> Health:
    return Health()


@router.get("/ready")
async def check_readiness(request: Request, transaction: RequestTransaction) -> Health:
    """Succeeds when this process can store a panic and relay it to its sockets."""
    await require_current_schema(transaction)
    if not request.app.state.listener.is_listening:
        raise UnavailableError("event listener is not connected to the database")
    return Health()
