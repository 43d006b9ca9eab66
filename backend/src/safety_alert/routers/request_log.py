import logging
import time
from http import HTTPStatus

from prometheus_client import Counter, Histogram
from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger("safety_alert.requests")

# The times of an anonymous tip's submission and lookups could be matched with a Wi-Fi or VPN log.
# Probes are omitted because they would outnumber every other line.
UNRECORDED_PATH_PREFIXES = ("/tips", "/health/", "/metrics")

RESPONSE_COUNTER = Counter(
    "safety_alert_http_responses", "HTTP responses", ["method", "route", "status"]
)
DURATION_HISTOGRAM = Histogram(
    "safety_alert_http_request_duration_seconds",
    "Time until the response starts",
    ["method", "route"],
    buckets=[0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10],
)


class RequestLogMiddleware:
    """Logs the route template of each request. Its path, query, caller and address stay private."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        start_time = time.perf_counter()

        async def send_and_record(message: Message) -> None:
            await send(message)
            if message["type"] == "http.response.start":
                _record_response(scope, message["status"], time.perf_counter() - start_time)

        await self.app(scope, receive, send_and_record)


def _record_response(scope: Scope, status_code: int, duration_seconds: float) -> None:
    is_server_error = status_code >= HTTPStatus.INTERNAL_SERVER_ERROR
    if scope["path"].startswith(UNRECORDED_PATH_PREFIXES) and not is_server_error:
        return
    labels = {"method": scope["method"], "route": getattr(scope.get("route"), "path", "unmatched")}
    RESPONSE_COUNTER.labels(**labels, status=int(status_code)).inc()
    DURATION_HISTOGRAM.labels(**labels).observe(duration_seconds)
    duration_ms = round(duration_seconds * 1000, 1)
    logger.info("request", extra={**labels, "status": int(status_code), "durationMs": duration_ms})
