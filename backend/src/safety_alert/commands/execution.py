"""Shared plumbing of the subcommands."""

import asyncio
from collections.abc import Awaitable, Callable, Iterator
from contextlib import aclosing, contextmanager
from typing import TypeVar

import typer
from sqlalchemy.exc import OperationalError

from safety_alert.clock import SystemClock
from safety_alert.config import Settings, load_settings
from safety_alert.errors import ApplicationError
from safety_alert.runtime import Runtime, Transaction

ResultT = TypeVar("ResultT")


@contextmanager
def report_errors() -> Iterator[None]:
    """Turn an expected failure into a message on standard error and exit status 1."""
    try:
        yield
    except ApplicationError as error:
        typer.echo(f"error: {error.message}", err=True)
        raise typer.Exit(1) from None
    except OperationalError as error:
        typer.echo(f"error: DATABASE_URL: {str(error.orig).splitlines()[0]}", err=True)
        raise typer.Exit(1) from None


def run_in_transaction(operation: Callable[[Transaction], Awaitable[ResultT]]) -> ResultT:
    """Run `operation` with the environment's settings, and return its result after the commit."""

    async def run_operation() -> ResultT:
        runtime = Runtime(load_settings(Settings), SystemClock())
        async with aclosing(runtime), runtime.begin_transaction() as transaction:
            return await operation(transaction)

    with report_errors():
        return asyncio.run(run_operation())
