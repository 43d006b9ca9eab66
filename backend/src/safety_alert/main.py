"""Assembles the server: HTTP routes, sockets, the event listener and the scheduler."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager
from urllib.parse import urljoin

import socketio
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from safety_alert.clock import SystemClock
from safety_alert.config import Settings, load_settings
from safety_alert.garbage_collection import configure_garbage_collection
from safety_alert.jobs.delivery_publisher import DeliveryPublisher
from safety_alert.jobs.scheduler import create_scheduler
from safety_alert.logs import configure_logging
from safety_alert.openapi import build_openapi_document
from safety_alert.realtime.connections import register_socket_handlers
from safety_alert.realtime.hub import SocketHub
from safety_alert.realtime.listener import EventListener
from safety_alert.realtime.presence import PresenceReporter
from safety_alert.realtime.registry import SOCKET_ROUTERS
from safety_alert.realtime.router import SocketRouter
from safety_alert.routers.http_app import create_http_app
from safety_alert.runtime import Runtime
from safety_alert.services.outbox import DeliveryTopic
from safety_alert.services.warm_up import warm_up_urgent_paths


def create_app(runtime: Runtime, *, schedule_jobs: bool = True) -> FastAPI:
    # Android sends the server's own origin, which differs from the Host behind a TLS proxy.
    public_origin = urljoin(runtime.settings.public_base_url, "/").rstrip("/")
    hub = SocketHub(runtime, [public_origin, *runtime.settings.cors_origins])
    presence = PresenceReporter(hub)
    publisher = DeliveryPublisher(runtime)
    delivery_router = SocketRouter(relays={DeliveryTopic.CHANGED: publisher.relay_change})
    listener = EventListener(hub, [*SOCKET_ROUTERS, presence.router, delivery_router])
    register_socket_handlers(hub, presence, SOCKET_ROUTERS)

    @asynccontextmanager
    async def run_background_tasks(_app: FastAPI) -> AsyncIterator[None]:
        async with aclosing(runtime), asyncio.TaskGroup() as task_group:
            tasks = [
                task_group.create_task(listener.run_forever()),
                task_group.create_task(presence.run_forever()),
            ]
            if schedule_jobs:
                await warm_up_urgent_paths(runtime)
                tasks.append(task_group.create_task(publisher.run_forever()))
            scheduler = create_scheduler(runtime)
            scheduler.start(paused=not schedule_jobs)
            yield
            scheduler.shutdown(wait=False)
            for task in tasks:
                task.cancel()
            for server in hub.servers.values():
                await server.shutdown()

    app = create_http_app(run_background_tasks)
    app.openapi = build_openapi_document  # type: ignore[method-assign]
    app.state.runtime = runtime
    app.state.hub = hub
    app.state.listener = listener
    if runtime.settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=runtime.settings.cors_origins,
            allow_methods=["*"],
            allow_headers=["*"],
            expose_headers=["*"],
        )
    # Sockets bypass FastAPI's own middleware, whose frames each connection would otherwise retain.
    app.middleware_stack = app.build_middleware_stack()
    for audience, server in hub.servers.items():
        app.middleware_stack = socketio.ASGIApp(
            server, app.middleware_stack, socketio_path=audience
        )
    return app


def create_production_app() -> FastAPI:
    configure_logging()
    app = create_app(Runtime(load_settings(Settings), SystemClock()))
    configure_garbage_collection()
    return app
