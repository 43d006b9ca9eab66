"""Replaces the twelve requests with which every phone would learn that it has missed nothing."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from safety_alert.models.content import ContentKind
from safety_alert.repositories.content import map_content_versions
from safety_alert.repositories.site import get_site
from safety_alert.repositories.sync_summary import map_record_flags
from safety_alert.runtime import Transaction
from safety_alert.schemas.site import PublicSiteSettings
from safety_alert.services.presence import get_dispatch_status


class SummarySource(NamedTuple):
    # Every field of `SyncSummary` but `content_etags`, which follows from `content_versions`.
    fields: dict[str, object]
    content_versions: dict[ContentKind, UUID]


async def load_summary_sources(
    transaction: Transaction, user_ids: Sequence[UUID]
) -> list[SummarySource]:
    flags = await map_record_flags(transaction.session, user_ids, transaction.now)
    versions = await map_content_versions(transaction.session)
    shared_fields = {
        "dispatch_status": await get_dispatch_status(transaction),
        "site": PublicSiteSettings.model_validate(await get_site(transaction.session)),
    }
    return [SummarySource({**flags[user_id], **shared_fields}, versions) for user_id in user_ids]
