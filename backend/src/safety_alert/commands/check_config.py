import asyncio
from collections.abc import Awaitable
from contextlib import aclosing

import typer

from safety_alert.clock import SystemClock
from safety_alert.commands.execution import report_errors
from safety_alert.config import Settings, load_settings
from safety_alert.errors import ApplicationError
from safety_alert.integrations.oidc_discovery import fetch_provider_metadata
from safety_alert.jobs.broker import check_broker
from safety_alert.redaction import describe_exception, redact_text
from safety_alert.runtime import Runtime
from safety_alert.services import configuration_checks
from safety_alert.services.schema_version import require_current_schema
from safety_alert.services.webhooks import list_webhooks

app = typer.Typer()

CHECK_TIMEOUT_SECONDS = 10

Check = tuple[str, Awaitable[object]]


@app.command("check-config")
def check_configuration() -> None:
    """Try the database and every configured integration, without sending an event."""
    with report_errors():
        has_passed = asyncio.run(_run_checks(load_settings(Settings)))
    raise typer.Exit(0 if has_passed else 1)


async def _run_checks(settings: Settings) -> bool:
    webhooks = []
    warnings = []
    async with aclosing(Runtime(settings, SystemClock())) as runtime:
        is_database_ready = await _run_check("database", _check_database(runtime))
        if is_database_ready:
            async with runtime.begin_transaction() as transaction:
                webhooks = (await list_webhooks(transaction)).items
                warnings = await configuration_checks.list_site_warnings(transaction)

    checks = _list_integration_checks(settings) + [
        (f"webhook {redact_text(item.url)}", configuration_checks.check_webhook_receiver(item.url))
        for item in webhooks
    ]
    results = [await _run_check(name, check) for name, check in checks]
    for warning in warnings:
        typer.echo(f"warning  {warning}")
    return is_database_ready and all(results)


def _list_integration_checks(settings: Settings) -> list[Check]:
    checks: list[Check] = [
        ("upload directory", configuration_checks.check_upload_directory(settings)),
        ("identity provider", fetch_provider_metadata(settings.oidc_issuer)),
        ("broker", asyncio.to_thread(check_broker, settings)),
    ]
    if settings.smtp_url is not None:
        checks.append(("SMTP server", configuration_checks.check_smtp_server(settings)))
    if settings.push_gateway_url is not None:
        checks.append(("push gateway", configuration_checks.check_push_gateway(settings)))
    return checks


async def _check_database(runtime: Runtime) -> None:
    async with runtime.begin_transaction() as transaction:
        await require_current_schema(transaction)


async def _run_check(name: str, check: Awaitable[object]) -> bool:
    try:
        await asyncio.wait_for(check, CHECK_TIMEOUT_SECONDS)
    except Exception as error:
        reason = error.message if isinstance(error, ApplicationError) else describe_exception(error)
        typer.echo(f"error    {name}: {reason}")
        return False
    typer.echo(f"ok       {name}")
    return True
