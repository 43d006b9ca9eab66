from functools import cache

from alembic.script import ScriptDirectory

from safety_alert.database import build_alembic_config
from safety_alert.errors import UnavailableError
from safety_alert.repositories.schema_version import get_schema_revision
from safety_alert.runtime import Transaction


async def require_current_schema(transaction: Transaction) -> None:
    """Refuse an outdated schema. A newer one is accepted, as during a rolling upgrade."""
    revision = await get_schema_revision(transaction.session)
    if revision is None or revision in _list_outdated_revisions(transaction.settings.database_url):
        raise UnavailableError("database schema is outdated; run `safety-alert migrate`")


@cache
def _list_outdated_revisions(database_url: str) -> frozenset[str]:
    scripts = ScriptDirectory.from_config(build_alembic_config(database_url))
    return frozenset(script.revision for script in scripts.walk_revisions() if not script.is_head)
