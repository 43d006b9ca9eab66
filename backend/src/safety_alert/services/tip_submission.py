import logging
from collections.abc import Sequence
from typing import BinaryIO
from uuid import UUID, uuid4

from safety_alert.errors import ConflictError, IdConflictError, InvalidInputError
from safety_alert.integrations.photo_encoding import reencode_photo
from safety_alert.integrations.photo_storage import PendingPhoto, PhotoStorage
from safety_alert.models.deliveries import WebhookEventType
from safety_alert.models.tips import TipRow, TipState
from safety_alert.repositories.tips import lock_tip, lock_tip_by_token_hash
from safety_alert.repositories.users import find_user
from safety_alert.runtime import Runtime, Transaction
from safety_alert.schemas.outbox import MailContent
from safety_alert.schemas.tips import Tip, TipSubmission
from safety_alert.services.events import publish_event
from safety_alert.services.outbox import enqueue_on_call_mail, enqueue_webhooks
from safety_alert.services.principals import Principal
from safety_alert.services.secret_tokens import hash_token
from safety_alert.services.tip_photos import reconcile_photos
from safety_alert.services.tips import TipTopic, build_console_tip, build_tip, is_author

logger = logging.getLogger(__name__)

MAX_PHOTO_COUNT = 3


async def submit_tip(
    runtime: Runtime, employee: Principal, submission: TipSubmission, uploads: Sequence[BinaryIO]
) -> Tip:
    """Store the photos, then the tip.

    Takes the runtime instead of a transaction, so that encoding and writing photos holds none of
    the database connections that a panic needs.
    """
    contents = await _reencode_photos(uploads)
    storage = PhotoStorage(runtime.settings.upload_directory)
    upload_timestamp = int(runtime.clock.get_time().timestamp())
    photos = [PendingPhoto(submission.id, uuid4(), upload_timestamp) for _ in contents]
    try:
        for photo, content in zip(photos, contents, strict=True):
            await storage.write_photo(photo, content)
        async with runtime.begin_transaction() as transaction:
            photo_ids = [photo.photo_id for photo in photos]
            return build_tip(await _store_tip(transaction, employee, submission, photo_ids))
    finally:
        await _reconcile_upload(runtime, photos)


async def _reencode_photos(uploads: Sequence[BinaryIO]) -> list[bytes]:
    if len(uploads) > MAX_PHOTO_COUNT:
        raise InvalidInputError(
            f"photos: must have at most {MAX_PHOTO_COUNT} files, got {len(uploads)}",
            code="too_many_photos",
        )
    return [await reencode_photo(upload, f"photos.{index}") for index, upload in enumerate(uploads)]


async def _reconcile_upload(runtime: Runtime, photos: Sequence[PendingPhoto]) -> None:
    """Ask the database what was stored: a commit that raised may still have succeeded."""
    try:
        async with runtime.begin_transaction() as transaction:
            await reconcile_photos(transaction, photos)
    except Exception as error:
        logger.warning("photo reconciliation deferred to the periodic job: %s", error)


async def _store_tip(
    transaction: Transaction, employee: Principal, submission: TipSubmission, photo_ids: list[UUID]
) -> TipRow:
    stored_row = await lock_tip(transaction.session, submission.id)
    if stored_row is not None:
        # A client must never take a tip that was stored with a name for an anonymous one.
        has_same_anonymity = submission.anonymous == (stored_row.user_id is None)
        if not (has_same_anonymity and is_author(stored_row, employee, submission.lookup_token)):
            raise IdConflictError(submission.id)
        return stored_row

    row = TipRow(
        id=submission.id,
        category=submission.category,
        text=submission.text,
        photo_ids=photo_ids,
        lat=submission.lat,
        lng=submission.lng,
        state=TipState.SUBMITTED,
        created_at=transaction.now,
        updated_at=transaction.now,
        user=None,
        replies=[],
    )
    if not submission.anonymous:
        row.user = await find_user(transaction.session, employee.id)
    elif submission.lookup_token is not None:
        row.lookup_token_hash = await _reserve_lookup_token(transaction, submission.lookup_token)
    transaction.session.add(row)
    await transaction.session.flush()
    await _notify_staff(transaction, row)
    return row


async def _reserve_lookup_token(transaction: Transaction, lookup_token: str) -> str:
    token_hash = hash_token(lookup_token)
    if await lock_tip_by_token_hash(transaction.session, token_hash) is not None:
        raise ConflictError("lookupToken: belongs to another tip", code="lookup_token_in_use")
    return token_hash


async def _notify_staff(transaction: Transaction, row: TipRow) -> None:
    publish_event(transaction, TipTopic.CREATED, row.id, row.user_id)
    enqueue_webhooks(transaction, WebhookEventType.TIP_CREATED, build_console_tip(row))
    # Mail omits the author and the text: it gets forwarded, and reading it is not audited.
    mail = MailContent(
        subject=f"New tip: {row.category}",
        body=f"A new tip has been reported. Open the console to read it.\n\nReference: {row.id}",
    )
    await enqueue_on_call_mail(transaction, mail)
