import logging
import time

from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger("safety_alert.requests")


class RequestLogMiddleware:
    """Logs the route template of each request. Its path, query, caller and address stay private."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        start_time = time.perf_counter()

        async def send_and_log(message: Message) -> None:
            await send(message)
            if message["type"] == "http.response.start":
                fields = {
                    "method": scope["method"],
                    "route": getattr(scope.get("route"), "path", None),
                    "status": message["status"],
                    "durationMs": round((time.perf_counter() - start_time) * 1000, 1),
                }
                logger.info("request", extra=fields)

        await self.app(scope, receive, send_and_log)
