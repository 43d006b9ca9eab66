import gc
import weakref

import pytest

from safety_alert.garbage_collection import configure_garbage_collection

CYCLE_COUNT = 10
SOCKET_COUNT = 2000


class CyclicSocket:
    """Like a real socket, it has about 200 objects and only the collector can free it."""

    def __init__(self):
        self.parts = [[self] for _ in range(200)]


@pytest.fixture
def collection_policy():
    thresholds = gc.get_threshold()
    configure_garbage_collection()
    yield
    gc.unfreeze()
    gc.set_threshold(*thresholds)


@pytest.mark.usefixtures("collection_policy")
def test_garbage_of_connect_cycles_stays_bounded():
    uncollected_sockets = weakref.WeakSet()

    for _ in range(CYCLE_COUNT):
        uncollected_sockets.update([CyclicSocket() for _ in range(SOCKET_COUNT)])

    assert len(uncollected_sockets) <= 3 * SOCKET_COUNT
