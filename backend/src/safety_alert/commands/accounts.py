from typing import Annotated

import typer

from safety_alert.commands.execution import run_in_transaction
from safety_alert.models.accounts import ApiKeyRow, Role, UserRow
from safety_alert.runtime import Transaction
from safety_alert.services import api_keys, roles
from safety_alert.services.audit import SystemActor
from safety_alert.services.principals import get_user_roles

app = typer.Typer()

ACTOR = SystemActor.COMMAND_LINE

UserArgument = Annotated[str, typer.Argument(help="A user's id, or the e-mail of one user.")]


@app.command("grant-role")
def grant_role(user: UserArgument, role: Role) -> None:
    """Give a role to a user who has signed in at least once."""
    row = run_in_transaction(lambda transaction: roles.grant_role(transaction, ACTOR, user, role))
    _print_roles(row)


@app.command("revoke-role")
def revoke_role(user: UserArgument, role: Role) -> None:
    """Remove a role at once. A group at the identity provider restores it at the next sign-in."""
    row = run_in_transaction(lambda transaction: roles.revoke_role(transaction, ACTOR, user, role))
    _print_roles(row)


@app.command("create-api-key")
def create_api_key(
    name: Annotated[str, typer.Option(help="Identifies the key's holder in the audit trail.")],
    role: Annotated[Role, typer.Option(help="Any role but employee.")],
) -> None:
    """Create an API key, and print it as the last line."""

    async def store_key(transaction: Transaction) -> tuple[ApiKeyRow, str]:
        return api_keys.create_api_key(transaction, ACTOR, name, role)

    row, key = run_in_transaction(store_key)
    typer.echo(f"Created API key {row.id}. It is shown only once:")
    typer.echo(key)


@app.command("list-api-keys")
def list_api_keys() -> None:
    """Print the id, role and name of each active API key."""
    for row in run_in_transaction(api_keys.list_api_keys):
        typer.echo(f"{row.id}\t{row.role}\t{row.name}")


@app.command("revoke-api-key")
def revoke_api_key(
    key: Annotated[str, typer.Argument(help="A key's id, or the name of one active key.")],
) -> None:
    """Revoke an API key and close its sockets."""
    row = run_in_transaction(lambda transaction: api_keys.revoke_api_key(transaction, ACTOR, key))
    typer.echo(f"Revoked API key {row.id} ({row.name}).")


def _print_roles(user: UserRow) -> None:
    typer.echo(f"{user.display_name} ({user.id}): {', '.join(sorted(get_user_roles(user)))}")
