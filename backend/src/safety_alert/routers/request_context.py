from uuid import uuid4

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from safety_alert.error_responses import translate_exception
from safety_alert.errors import PayloadTooLargeError
from safety_alert.logs import current_request_id
from safety_alert.routers.error_handlers import BODY_TOO_LARGE_MESSAGE, render_error


class _BodyLimitError(Exception):
    """Not an ApplicationError: FastAPI's handlers consider that response already started."""


class RequestContextMiddleware:
    """Assigns the request id, and renders the errors that bypass FastAPI's exception handlers."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = uuid4().hex
        current_request_id.set(request_id)
        has_response_started = False

        async def send_with_request_id(message: Message) -> None:
            nonlocal has_response_started
            if message["type"] == "http.response.start":
                headers = MutableHeaders(scope=message)
                if _is_body_limit_response(message["status"], headers):
                    raise _BodyLimitError
                headers["X-Request-Id"] = request_id
                # Lets the app tell this server from a captive portal that also answers 200.
                headers["X-Safety-Alert-Version"] = scope["app"].version
                headers["X-Content-Type-Options"] = "nosniff"
                headers.setdefault("Cache-Control", "no-store")
                has_response_started = True
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        except _BodyLimitError:
            error = PayloadTooLargeError(BODY_TOO_LARGE_MESSAGE)
            await render_error(error)(scope, receive, send_with_request_id)
        except Exception as exception:
            if has_response_started:
                raise
            await render_error(translate_exception(exception))(scope, receive, send_with_request_id)


def _is_body_limit_response(status_code: int, headers: MutableHeaders) -> bool:
    """Starlette's body limit answers in plain text and offers no hook to change that."""
    return status_code == PayloadTooLargeError.status_code and headers["Content-Type"].startswith(
        "text/plain"
    )
