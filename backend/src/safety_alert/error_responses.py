"""Converts exceptions to the error body that HTTP and Socket.IO share."""

import logging
from typing import Any

from sqlalchemy.exc import InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from safety_alert.errors import ApplicationError, InternalError, UnavailableError
from safety_alert.logs import current_request_id
from safety_alert.schemas.base import ErrorResponse

logger = logging.getLogger(__name__)


def translate_exception(exception: Exception) -> ApplicationError:
    """Return the error that the caller sees. The details of an unexpected one go to the log."""
    if isinstance(exception, ApplicationError):
        return exception
    if isinstance(exception, OperationalError | InterfaceError | PoolTimeoutError):
        logger.warning("database unavailable: %s", exception)
        return UnavailableError("database is unavailable; retry the request")
    logger.error("unhandled exception", exc_info=exception)
    return InternalError("unexpected server error")


def build_error_response(error: ApplicationError) -> dict[str, Any]:
    return ErrorResponse(
        code=error.code, message=error.message, request_id=current_request_id.get()
    ).model_dump()
