"""Merges a batch of records into the stored content, completely or not at all."""

import asyncio
from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import Any

from safety_alert.importers.content_files import read_site_plan_body
from safety_alert.importers.records import ImportBatch
from safety_alert.models.content import ContentKind, ContentRow
from safety_alert.models.site import SiteRow
from safety_alert.repositories import content as repository
from safety_alert.repositories.site import get_site
from safety_alert.runtime import Transaction
from safety_alert.schemas.site_plan import SitePlanInput
from safety_alert.services.audit import Actor, record_audit_event
from safety_alert.services.content_type import UNNAMED_LABEL, ColumnChange, ContentType
from safety_alert.services.content_types import CONTENT_TYPES
from safety_alert.services.record_matching import PendingRecord, match_records


@dataclass
class ImportReport:
    """The labels of the records, by outcome."""

    added: list[str] = field(default_factory=list)
    updated: list[tuple[str, list[ColumnChange]]] = field(default_factory=list)
    unchanged: list[str] = field(default_factory=list)
    # A stored record that is not in the batch is either withdrawn or kept.
    withdrawn: list[str] = field(default_factory=list)
    kept: list[str] = field(default_factory=list)

    def count_changes(self) -> dict[str, int]:
        return {
            "added": len(self.added),
            "updated": len(self.updated),
            "withdrawn": len(self.withdrawn),
        }


async def import_records(
    transaction: Transaction,
    actor: Actor,
    kind: ContentKind,
    batch: ImportBatch,
    *,
    replace: bool,
    dry_run: bool = False,
) -> ImportReport:
    """With `replace`, also withdraw every stored record of `kind` that is not in `batch`."""
    session, content_type = transaction.session, CONTENT_TYPES[kind]
    records = await asyncio.to_thread(
        _prepare_records, content_type, batch, await get_site(session)
    )
    await repository.lock_content(session, kind)
    rows = await repository.list_rows(session, content_type.row_class)
    unmatched_rows = await asyncio.to_thread(match_records, content_type, records, rows)
    withdrawn_rows = unmatched_rows if replace else []
    kept_rows = [] if replace else unmatched_rows
    batch.errors += _find_uniqueness_errors(content_type, records, kept_rows)
    batch.raise_errors()

    report = ImportReport(
        withdrawn=[content_type.get_label(row) for row in withdrawn_rows],
        kept=[content_type.get_label(row) for row in kept_rows],
    )
    async with session.begin_nested() as savepoint:
        withdrawn_ids = [row.id for row in withdrawn_rows]
        await repository.delete_rows(session, content_type.row_class, withdrawn_ids)
        await _save_records(transaction, content_type, records, report)
        counts = report.count_changes()
        if dry_run:
            await savepoint.rollback()
        elif any(counts.values()):
            await repository.renew_content_version(session, kind)
            record_audit_event(
                transaction, actor, "content.imported", None, {"kind": kind, **counts}
            )
    return report


async def replace_site_plan(
    transaction: Transaction, actor: Actor, site_plan: SitePlanInput
) -> None:
    batch = await asyncio.to_thread(read_site_plan_body, site_plan)
    if site_plan.features and not batch.records and not batch.errors:
        batch.errors.append("features: none is a polygon or a line")
    await import_records(transaction, actor, ContentKind.SITE_PLAN, batch, replace=True)


def _prepare_records(
    content_type: ContentType[Any, Any], batch: ImportBatch, site: SiteRow
) -> list[PendingRecord]:
    """Validate the records against the site, and drop exact repeats."""
    records_by_value: dict[object, PendingRecord] = {}
    for imported in batch.records:
        with batch.collect_errors(imported.origin):
            record = PendingRecord(imported, content_type.build_columns(imported.value, site))
            value = record.get_key_value(column for column in record.columns if column != "order")
            first_record = records_by_value.setdefault(value, record)
            if first_record is not record:
                batch.notices.append(
                    f"{imported.origin.location}: skipped, because it repeats "
                    f"{first_record.imported.origin.location}"
                )
    return list(records_by_value.values())


def _find_uniqueness_errors(
    content_type: ContentType[Any, Any],
    records: Sequence[PendingRecord],
    kept_rows: Sequence[ContentRow],
) -> list[str]:
    errors = []
    for column in content_type.unique_columns:
        owners = {
            getattr(row, column): f'the stored record "{content_type.get_label(row)}"'
            for row in kept_rows
        }
        for record in records:
            value, origin = record.columns[column], record.imported.origin
            if value is not None and value in owners:
                errors.append(
                    origin.describe_error(column, f'"{value}" is also in {owners[value]}')
                )
            owners.setdefault(value, origin.location)
    return errors


async def _save_records(
    transaction: Transaction,
    content_type: ContentType[Any, Any],
    records: Sequence[PendingRecord],
    report: ImportReport,
) -> None:
    new_rows = []
    for record in records:
        row, source = record.stored_row, record.imported.source
        if row is None:
            new_rows.append(
                content_type.complete_columns(dict(record.columns, source=source), transaction.now)
            )
            report.added.append(record.columns[content_type.label_column] or UNNAMED_LABEL)
            continue
        row.source = source
        omitted_columns = content_type.list_omitted_columns(record.imported.value)
        columns = {
            name: value for name, value in record.columns.items() if name not in omitted_columns
        }
        if changes := content_type.update_row(row, columns, transaction.now):
            report.updated.append((content_type.get_label(row), changes))
        else:
            report.unchanged.append(content_type.get_label(row))
    await content_type.insert_rows(transaction.session, new_rows)
