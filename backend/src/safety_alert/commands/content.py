from collections.abc import Sequence
from pathlib import Path
from typing import Annotated

import typer
from pydantic.alias_generators import to_camel

from safety_alert.commands.execution import report_errors, run_in_transaction
from safety_alert.errors import InvalidInputError
from safety_alert.importers.content_files import read_content_files
from safety_alert.models.content import ContentKind
from safety_alert.runtime import Transaction
from safety_alert.services.audit import SystemActor
from safety_alert.services.content_import import ImportReport, import_records
from safety_alert.services.content_type import ColumnChange
from safety_alert.services.schema_version import require_current_schema

app = typer.Typer()

MAX_LISTED_RECORD_COUNT = 50
MAX_SHOWN_VALUE_LENGTH = 60


@app.command("import")
def import_content(
    kind: Annotated[ContentKind, typer.Argument(help="What the files contain.")],
    files: Annotated[list[Path], typer.Argument(help="CSV, XLSX, GeoJSON or Markdown files.")],
    dry_run: Annotated[
        bool, typer.Option("--dry-run", help="Show what would change, and save nothing.")
    ] = False,
    replace: Annotated[
        bool,
        typer.Option(
            "--replace", help="Withdraw every record of this kind that is not in the files."
        ),
    ] = False,
    category: Annotated[
        str | None, typer.Option(metavar="NAME", help="Category or kind of rows that have none.")
    ] = None,
    column: Annotated[
        list[str] | None,
        typer.Option(metavar="FIELD=HEADER", help="Read FIELD from this column. Repeatable."),
    ] = None,
) -> None:
    """Add and update published content from files. An invalid row cancels the whole import."""
    with report_errors():
        batch = read_content_files(kind, files, category, column or [])
        if not batch.records:
            batch.raise_errors()
            # With --replace, an empty export would otherwise withdraw everything.
            message = f"{', '.join(map(str, files))}: no records to import"
            raise InvalidInputError("\n".join([message, *batch.notices]))

    async def import_batch(transaction: Transaction) -> ImportReport:
        await require_current_schema(transaction)
        return await import_records(
            transaction, SystemActor.COMMAND_LINE, kind, batch, replace=replace, dry_run=dry_run
        )

    report = run_in_transaction(import_batch)
    typer.echo("\n".join([*batch.notices, *_format_report(kind, report)]))
    if dry_run:
        typer.echo("Dry run: nothing was saved.")


def _format_report(kind: ContentKind, report: ImportReport) -> list[str]:
    """Updates and withdrawals overwrite data, so they are always listed in full."""
    counts = report.count_changes() | {"unchanged": len(report.unchanged)}
    lines = [
        *_format_truncated_list("added", report.added),
        *(
            f"updated: {label} ({'; '.join(map(_format_change, changes))})"
            for label, changes in report.updated
        ),
        *(f"withdrawn: {label}" for label in report.withdrawn),
        f"{kind}: {', '.join(f'{count} {outcome}' for outcome, count in counts.items())}",
    ]
    if report.kept:
        lines.append(
            f"Stored records that are not in these files: {len(report.kept)} kept. "
            "--replace withdraws them; with --dry-run it lists them."
        )
    return lines


def _format_truncated_list(outcome: str, labels: Sequence[str]) -> list[str]:
    lines = [f"{outcome}: {label}" for label in labels[:MAX_LISTED_RECORD_COUNT]]
    if len(labels) > len(lines):
        lines.append(f"{outcome}: {len(labels) - len(lines)} more")
    return lines


def _format_change(change: ColumnChange) -> str:
    values = ["" if value is None else value for value in (change.old_value, change.new_value)]
    if any(isinstance(value, list) or len(str(value)) > MAX_SHOWN_VALUE_LENGTH for value in values):
        return to_camel(change.column)
    return f'{to_camel(change.column)} "{values[0]}" -> "{values[1]}"'
