"""Gives every HTTP error the body `{code, message, requestId}`."""

from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from safety_alert.error_responses import build_error_response
from safety_alert.errors import ApplicationError, InvalidInputError, PayloadTooLargeError
from safety_alert.rate_limits import WINDOW_SECONDS
from safety_alert.validation import describe_validation_errors

HEADERS_BY_STATUS: dict[int, dict[str, str]] = {
    HTTPStatus.UNAUTHORIZED: {"WWW-Authenticate": "Bearer"},
    HTTPStatus.TOO_MANY_REQUESTS: {"Retry-After": str(WINDOW_SECONDS)},
}
BODY_TOO_LARGE_MESSAGE = "body: exceeds the size limit of this route"


def render_error(error: ApplicationError) -> JSONResponse:
    return JSONResponse(
        build_error_response(error), error.status_code, HEADERS_BY_STATUS.get(error.status_code)
    )


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApplicationError)
    async def handle_application_error(_request: Request, error: ApplicationError) -> JSONResponse:
        return render_error(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # The first part of `loc` is the parameter's source: body, query or path.
        errors = [{**item, "loc": item["loc"][1:]} for item in error.errors()]
        return render_error(InvalidInputError(describe_validation_errors(errors)))

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_request: Request, error: HTTPException) -> JSONResponse:
        if error.status_code == PayloadTooLargeError.status_code:
            return render_error(PayloadTooLargeError(BODY_TOO_LARGE_MESSAGE))
        code = HTTPStatus(error.status_code).name.lower()
        body = build_error_response(ApplicationError(error.detail, code=code))
        return JSONResponse(body, error.status_code, error.headers)
