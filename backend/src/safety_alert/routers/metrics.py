"""Prometheus metrics. The route does not exist unless METRICS_TOKEN is set."""

import logging
import secrets
from dataclasses import dataclass
from typing import Annotated

from fastapi import APIRouter, Depends, Request, Response
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from prometheus_client import CONTENT_TYPE_LATEST, REGISTRY, Metric, generate_latest
from prometheus_client.core import GaugeMetricFamily
from sqlalchemy.exc import SQLAlchemyError

from safety_alert.errors import NotFoundError, UnauthenticatedError
from safety_alert.routers.dependencies import CurrentRuntime
from safety_alert.runtime import Runtime
from safety_alert.services.metrics import collect_site_gauges

logger = logging.getLogger(__name__)
router = APIRouter(include_in_schema=False)


@dataclass(frozen=True)
class _CollectedMetrics:
    metrics: list[Metric]

    def collect(self) -> list[Metric]:
        return self.metrics


async def require_metrics_token(
    runtime: CurrentRuntime,
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
) -> None:
    expected_token = runtime.settings.metrics_token
    if expected_token is None:
        raise NotFoundError("Not Found")
    if credentials is None or not secrets.compare_digest(
        credentials.credentials.encode(), expected_token.get_secret_value().encode()
    ):
        raise UnauthenticatedError("Authorization header must hold METRICS_TOKEN as a bearer token")


@router.get("/metrics", dependencies=[Depends(require_metrics_token)])
async def get_metrics(request: Request, runtime: CurrentRuntime) -> Response:
    metrics = [
        *REGISTRY.collect(),
        *_collect_socket_gauges(request),
        *await _collect_database_gauges(runtime),
    ]
    return Response(generate_latest(_CollectedMetrics(metrics)), media_type=CONTENT_TYPE_LATEST)


def _collect_socket_gauges(request: Request) -> list[GaugeMetricFamily]:
    socket_gauge = GaugeMetricFamily(
        "safety_alert_sockets", "Sockets connected to this process", labels=["audience"]
    )
    for audience, principals in request.app.state.hub.principals.items():
        socket_gauge.add_metric([audience.name.lower()], len(principals))
    listener_gauge = GaugeMetricFamily(
        "safety_alert_listener_up",
        "1 if this process receives events for its sockets",
        request.app.state.listener.is_listening,
    )
    return [socket_gauge, listener_gauge]


async def _collect_database_gauges(runtime: Runtime) -> list[GaugeMetricFamily]:
    site_gauges = []
    try:
        async with runtime.begin_transaction() as transaction:
            site_gauges = await collect_site_gauges(transaction)
    except SQLAlchemyError as error:
        logger.warning("collecting metrics failed: %s", error)
    database_gauge = GaugeMetricFamily(
        "safety_alert_database_up", "1 if this process reaches the database", bool(site_gauges)
    )
    return [database_gauge, *site_gauges]
