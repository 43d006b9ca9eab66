"""Detects a closed pooled connection without the round trip that `pool_pre_ping` costs."""

import select

from sqlalchemy.engine.interfaces import DBAPIConnection
from sqlalchemy.exc import DisconnectionError


def reject_stale_connection(connection: DBAPIConnection, *_pool_entries: object) -> None:
    """A listener of the pool's `checkout` event. The error makes the pool reconnect.

    An idle connection is readable only after PostgreSQL closed it or its keepalives failed.
    """
    poller = select.poll()
    poller.register(connection.driver_connection.fileno(), select.POLLIN)
    if poller.poll(0):
        raise DisconnectionError("the pooled connection was closed")
