from typing import Annotated

from fastapi import APIRouter, Depends, Request

from safety_alert.routers.dependencies import AlertPublisher, RequestTransaction
from safety_alert.schemas.cap import CapResult
from safety_alert.services import cap

# Messages can embed audio and images.
MAX_CAP_BYTE_COUNT = 5 * 1024 * 1024
XML_REQUEST_BODY = {
    "required": True,
    "content": {"application/xml": {"schema": {"type": "string"}}},
}

router = APIRouter(prefix="/console", tags=["console alerts"])


async def read_request_body(request: Request) -> bytes:
    return await request.body()


@router.post(
    "/cap", max_body_size=MAX_CAP_BYTE_COUNT, openapi_extra={"requestBody": XML_REQUEST_BODY}
)
async def receive_cap_message(
    # Resolved first, so that a slow upload holds no database connection.
    document: Annotated[bytes, Depends(read_request_body)],
    transaction: RequestTransaction,
    publisher: AlertPublisher,
) -> CapResult:
    """Publish, update or end an alert from one OASIS CAP 1.1 or 1.2 message."""
    return await cap.receive_cap_message(transaction, publisher, document)
