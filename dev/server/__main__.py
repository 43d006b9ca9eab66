"""The server and its worker with an adjustable clock and a mail sink. dev/stack starts both."""

import logging
from pathlib import Path
from typing import Annotated

import typer
import uvicorn

from dev.server.clock import AdjustableClock
from dev.server.mail_sink import serve_mail_sink
from dev.server.routes import create_development_router
from safety_alert.commands.server import UVICORN_OPTIONS
from safety_alert.config import Settings, load_settings
from safety_alert.jobs.worker import run_worker
from safety_alert.logs import configure_logging
from safety_alert.main import create_app
from safety_alert.runtime import Runtime

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


class DevelopmentSettings(Settings):
    dev_clock_file: Path


@cli.command("serve")
def run_server(port: Annotated[int, typer.Option()]) -> None:
    configure_logging()
    # One line per request would bury Metro's output.
    logging.getLogger("safety_alert").setLevel(logging.WARNING)
    settings = load_settings(DevelopmentSettings)
    clock = AdjustableClock(settings.dev_clock_file)
    clock.reset_time()

    app = create_app(Runtime(settings, clock))
    assert settings.smtp_url is not None, "SMTP_URL must be the address for the mail sink"
    with serve_mail_sink(settings.smtp_url) as mail_sink:
        app.include_router(create_development_router(clock, mail_sink))
        uvicorn.run(app, host="127.0.0.1", port=port, **UVICORN_OPTIONS)


@cli.command("worker")
def start_worker() -> None:
    settings = load_settings(DevelopmentSettings)
    raise typer.Exit(run_worker(Runtime(settings, AdjustableClock(settings.dev_clock_file))))


cli()
