from typing import Annotated, Any

import typer
import uvicorn

from safety_alert.commands.execution import report_errors, run_in_transaction
from safety_alert.config import DatabaseSettings, load_settings
from safety_alert.database import migrate_database
from safety_alert.services.schema_version import require_current_schema

app = typer.Typer()

UVICORN_OPTIONS: dict[str, Any] = {
    # Compression state and the default WebSocket implementation multiply the memory per socket.
    "ws": "websockets-sansio",
    "ws_per_message_deflate": False,
    "ws_max_size": 64 * 1024,
    # Engine.IO sends its own heartbeat.
    "ws_ping_interval": None,
    # uvicorn's access log holds client addresses and link tokens.
    "access_log": False,
    "log_config": None,
    "server_header": False,
    # Longer than a proxy's idle timeout, so the proxy never reuses a closing connection.
    "timeout_keep_alive": 75,
    "timeout_graceful_shutdown": 5,
}


@app.command("migrate")
def run_migrations() -> None:
    """Bring the database schema up to date."""
    with report_errors():
        migrate_database(load_settings(DatabaseSettings).database_url)
    typer.echo("The database schema is up to date.")


@app.command("serve")
def run_server(
    host: Annotated[str, typer.Option(help="Address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535, help="Port to listen on.")] = 8000,
) -> None:
    """Serve the HTTP API, the sockets and the friend pages."""
    run_in_transaction(require_current_schema)
    uvicorn.run(
        "safety_alert.main:create_production_app",
        factory=True,
        host=host,
        port=port,
        **UVICORN_OPTIONS,
    )
