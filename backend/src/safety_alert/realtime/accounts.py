"""Closes sockets whose session, role or API key has ended."""

from collections.abc import Mapping

from safety_alert.batches import split_into_batches
from safety_alert.realtime.connections import REQUIRED_ROLES
from safety_alert.realtime.hub import Audience, SocketHub
from safety_alert.realtime.router import SocketRouter
from safety_alert.services.access_changes import AccessTopic, reload_principals
from safety_alert.services.events import RecordEvent
from safety_alert.services.principals import Principal

# Bounds the time for which the rows of one query block the event loop.
BATCH_SIZE = 500


async def reauthorize_all_sockets(hub: SocketHub) -> None:
    hub.authenticator.invalidate_pending_results(None)
    for audience in (Audience.CONSOLE, Audience.EMPLOYEE):
        sockets = list(hub.principals[audience].items())
        for batch in split_into_batches(sockets, BATCH_SIZE):
            await _reauthorize_sockets(hub, audience, dict(batch))


router = SocketRouter(recovery_handlers=[reauthorize_all_sockets])


@router.relay_topics(AccessTopic.CHANGED)
async def relay_access_change(hub: SocketHub, event: RecordEvent) -> None:
    hub.authenticator.invalidate_pending_results(event.record_id)
    for audience, principals in hub.principals.items():
        participants = hub.servers[audience].manager.get_participants("/", str(event.record_id))
        sockets = {
            socket_id: principals[socket_id]
            for socket_id, _ in participants
            if socket_id in principals
        }
        if sockets:
            await _reauthorize_sockets(hub, audience, sockets)


async def _reauthorize_sockets(
    hub: SocketHub, audience: Audience, sockets: Mapping[str, Principal]
) -> None:
    async with hub.runtime.begin_read() as transaction:
        current_principals = await reload_principals(transaction, sockets.values())
    for socket_id, principal in sockets.items():
        current_principal = current_principals.get(principal)
        if current_principal is None or not current_principal.has_role(REQUIRED_ROLES[audience]):
            await hub.servers[audience].disconnect(socket_id)
        elif socket_id in hub.principals[audience]:
            hub.principals[audience][socket_id] = current_principal
