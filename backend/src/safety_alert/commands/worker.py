import typer

from safety_alert.clock import SystemClock
from safety_alert.commands.execution import run_in_transaction
from safety_alert.config import Settings, load_settings
from safety_alert.jobs.worker import run_worker
from safety_alert.runtime import Runtime
from safety_alert.services.schema_version import require_current_schema

app = typer.Typer()


@app.command("worker")
def start_worker() -> None:
    """Deliver the push messages, mail and webhooks that the servers publish."""
    run_in_transaction(require_current_schema)
    raise typer.Exit(run_worker(Runtime(load_settings(Settings), SystemClock())))
