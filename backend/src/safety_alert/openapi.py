"""Builds the OpenAPI document. `python -m safety_alert.openapi FILE` writes it."""

import json
import sys
from collections.abc import Iterable
from functools import cache
from pathlib import Path
from typing import Any

from pydantic import BaseModel, create_model
from pydantic.json_schema import JsonSchemaMode, models_json_schema

from safety_alert.realtime.hub import Audience, SocketEvent
from safety_alert.realtime.registry import SOCKET_ROUTERS
from safety_alert.realtime.router import SocketCommand
from safety_alert.routers.http_app import create_http_app


@cache
def build_openapi_document() -> dict[str, Any]:
    """Return the HTTP routes, plus one schema per audience that maps event names to payloads."""
    events = [event for router in SOCKET_ROUTERS for event in router.events]
    commands = [command for router in SOCKET_ROUTERS for command in router.commands]
    models: list[tuple[type[BaseModel], JsonSchemaMode]] = []
    for audience in Audience:
        models.append((_build_payload_map(audience, "SocketEvents", events), "serialization"))
        models.append((_build_payload_map(audience, "SocketCommands", commands), "validation"))
    _, socket_schemas = models_json_schema(models, ref_template="#/components/schemas/{model}")

    document = create_http_app().openapi()
    schemas = socket_schemas["$defs"] | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document


def _build_payload_map(
    audience: Audience, suffix: str, messages: Iterable[SocketEvent[Any] | SocketCommand]
) -> type[BaseModel]:
    fields: dict[str, Any] = {
        message.name: message.schema for message in messages if message.audience is audience
    }
    return create_model(audience.name.title() + suffix, **fields)


if __name__ == "__main__":
    Path(sys.argv[1]).write_text(json.dumps(build_openapi_document(), indent=2) + "\n")
