"""The `safety-alert` command."""

from importlib import import_module
from typing import Any

import typer
from typer.core import TyperGroup

from safety_alert.garbage_collection import raise_collection_thresholds

COMMAND_MODULES = {
    "migrate": "server",
    "serve": "server",
    "worker": "worker",
    "check-config": "check_config",
    "grant-role": "accounts",
    "revoke-role": "accounts",
    "create-api-key": "accounts",
    "list-api-keys": "accounts",
    "revoke-api-key": "accounts",
    "import": "content",
}


class LazyCommandGroup(TyperGroup):
    """Imports only the invoked subcommand, so that none waits for the libraries of the others."""

    def list_commands(self, ctx: Any) -> list[str]:
        return list(COMMAND_MODULES)

    def get_command(self, ctx: Any, cmd_name: str) -> Any:
        if cmd_name not in COMMAND_MODULES:
            return None
        # Imports allocate many objects and free almost none.
        raise_collection_thresholds()
        module = import_module(f"safety_alert.commands.{COMMAND_MODULES[cmd_name]}")
        return typer.main.get_group(module.app).get_command(ctx, cmd_name)


app = typer.Typer(
    cls=LazyCommandGroup, no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False
)


@app.callback()
def describe_program() -> None:
    """Run and administer a Corporate Safety Alert server."""
