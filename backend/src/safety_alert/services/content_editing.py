"""Creates, updates and deletes single content records."""

import asyncio
from uuid import UUID

from pydantic.alias_generators import to_camel

from safety_alert.errors import ConflictError, NotFoundError
from safety_alert.models.content import ContentKind, ContentRow
from safety_alert.repositories import content as repository
from safety_alert.repositories.site import get_site
from safety_alert.runtime import Transaction
from safety_alert.schemas.base import ApiModel
from safety_alert.services.audit import Actor, record_audit_event
from safety_alert.services.content_type import Columns
from safety_alert.services.content_types import CONTENT_TYPES


async def create_record(
    transaction: Transaction, actor: Actor, kind: ContentKind, value: ApiModel
) -> ContentRow:
    await repository.lock_content(transaction.session, kind)
    columns = await _build_columns(transaction, kind, value, record_id=None)
    content_type = CONTENT_TYPES[kind]
    row: ContentRow = content_type.row_class(
        **content_type.complete_columns(columns, transaction.now)
    )
    transaction.session.add(row)
    await _publish_change(transaction, actor, kind, row, "created")
    return row


async def update_record(
    transaction: Transaction, actor: Actor, kind: ContentKind, record_id: UUID, value: ApiModel
) -> ContentRow:
    row = await _lock_record(transaction, kind, record_id)
    columns = await _build_columns(transaction, kind, value, record_id)
    if CONTENT_TYPES[kind].update_row(row, columns, transaction.now):
        await _publish_change(transaction, actor, kind, row, "updated")
    return row


async def delete_record(
    transaction: Transaction, actor: Actor, kind: ContentKind, record_id: UUID
) -> None:
    row = await _lock_record(transaction, kind, record_id)
    await transaction.session.delete(row)
    await _publish_change(transaction, actor, kind, row, "deleted")


async def _lock_record(transaction: Transaction, kind: ContentKind, record_id: UUID) -> ContentRow:
    await repository.lock_content(transaction.session, kind)
    row_class: type[ContentRow] = CONTENT_TYPES[kind].row_class
    row = await repository.find_row(transaction.session, row_class, id=record_id)
    if row is None:
        raise NotFoundError(f"id {record_id} does not exist in {kind}")
    return row


async def _build_columns(
    transaction: Transaction, kind: ContentKind, value: ApiModel, record_id: UUID | None
) -> Columns:
    session, content_type = transaction.session, CONTENT_TYPES[kind]
    columns = await asyncio.to_thread(content_type.build_columns, value, await get_site(session))
    for column in content_type.unique_columns:
        if columns[column] is None:
            continue
        owner = await repository.find_row(
            session, content_type.row_class, **{column: columns[column]}
        )
        if owner is not None and owner.id != record_id:
            raise ConflictError(f"{to_camel(column)}: is already used by record {owner.id}")
    return columns


async def _publish_change(
    transaction: Transaction, actor: Actor, kind: ContentKind, row: ContentRow, outcome: str
) -> None:
    content_type = CONTENT_TYPES[kind]
    details = {"name": content_type.get_label(row)}
    record_audit_event(transaction, actor, f"{content_type.record_name}.{outcome}", row.id, details)
    await repository.renew_content_version(transaction.session, kind)
