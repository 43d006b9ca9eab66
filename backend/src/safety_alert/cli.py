"""The `safety-alert` command."""

import typer

from safety_alert.commands import accounts, check_config, content, server, worker

app = typer.Typer(
    help="Run and administer a Corporate Safety Alert server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
for module in (server, worker, check_config, accounts, content):
    app.add_typer(module.app)
