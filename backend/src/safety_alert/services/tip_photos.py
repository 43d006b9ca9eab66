from collections.abc import Iterable
from datetime import timedelta
from pathlib import Path
from uuid import UUID

import aiofiles.os

from safety_alert.errors import NotFoundError
from safety_alert.integrations.photo_storage import PendingPhoto, PhotoStorage
from safety_alert.models.tips import TipRow
from safety_alert.repositories.tips import find_tip, lock_tip
from safety_alert.runtime import Transaction
from safety_alert.services.audit import record_audit_event
from safety_alert.services.principals import Principal
from safety_alert.services.tips import get_tip, require_own_tip

# Far longer than a request takes from writing its photos to committing its tip.
ORPHAN_AGE = timedelta(hours=1)


async def get_own_photo_path(
    transaction: Transaction,
    employee: Principal,
    tip_id: UUID,
    photo_id: UUID,
    lookup_token: str | None,
) -> Path:
    row = require_own_tip(await find_tip(transaction.session, tip_id), employee, lookup_token)
    return await _get_photo_path(transaction, row, photo_id)


async def get_console_photo_path(
    transaction: Transaction, dispatcher: Principal, tip_id: UUID, photo_id: UUID
) -> Path:
    path = await _get_photo_path(transaction, await get_tip(transaction, tip_id), photo_id)
    record_audit_event(transaction, dispatcher, "tip.photo_viewed", tip_id, {"photoId": photo_id})
    return path


async def reconcile_photos(transaction: Transaction, photos: Iterable[PendingPhoto]) -> None:
    """Keep each photo that a committed tip refers to, and delete the others."""
    storage = PhotoStorage(transaction.settings.upload_directory)
    for photo in photos:
        row = await lock_tip(transaction.session, photo.tip_id)
        if row is not None and photo.photo_id in row.photo_ids:
            await storage.confirm_photo(photo)
        else:
            await storage.discard_photo(photo)


async def delete_orphaned_photos(transaction: Transaction) -> None:
    """Reconcile the uploads that a crash or a database outage interrupted."""
    storage = PhotoStorage(transaction.settings.upload_directory)
    photos = await storage.list_pending_photos(uploaded_before=transaction.now - ORPHAN_AGE)
    await reconcile_photos(transaction, photos)


async def _get_photo_path(transaction: Transaction, row: TipRow, photo_id: UUID) -> Path:
    path = PhotoStorage(transaction.settings.upload_directory).get_photo_path(photo_id)
    if photo_id not in row.photo_ids or not await aiofiles.os.path.exists(path):
        raise NotFoundError(f"tip {row.id} has no photo {photo_id}")
    return path
