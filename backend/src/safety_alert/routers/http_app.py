from importlib.metadata import version

from fastapi import FastAPI
from starlette.types import Lifespan

from safety_alert.routers.error_handlers import register_error_handlers
from safety_alert.routers.registry import HTTP_ROUTERS
from safety_alert.routers.request_context import RequestContextMiddleware
from safety_alert.routers.request_log import RequestLogMiddleware
from safety_alert.schemas.base import ErrorResponse

# A route that takes more passes its own `max_body_size`.
DEFAULT_MAX_BODY_BYTE_COUNT = 256 * 1024


def create_http_app(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    app = FastAPI(
        title="Corporate Safety Alert",
        version=version("safety-alert"),
        lifespan=lifespan,
        generate_unique_id_function=lambda route: route.name,
        responses={
            "4XX": {"model": ErrorResponse, "description": "The request was refused"},
            "5XX": {"model": ErrorResponse, "description": "The request can be retried"},
        },
        # Both documentation pages load their scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
        # FastAPI would look for an OpenTelemetry provider in each request.
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    for router in HTTP_ROUTERS:
        app.include_router(router, max_body_size=DEFAULT_MAX_BODY_BYTE_COUNT)
    register_error_handlers(app)
    app.add_middleware(RequestContextMiddleware)
    app.add_middleware(RequestLogMiddleware)
    return app
