"""The collection policy of a server process, in which each socket holds about 100 objects."""

import gc

# The default of (700, 10, 10) traverses every socket's objects many times while a site connects.
# With these values a survivor reaches the oldest generation at once, and a full collection is
# considered after about a million net allocations, which bounds the garbage of closed sockets.
COLLECTION_THRESHOLDS = (10_000, 0, 50)


def configure_garbage_collection() -> None:
    """Call it after the application is built: existing objects are never traversed again."""
    gc.collect()
    gc.freeze()
    raise_collection_thresholds()


def raise_collection_thresholds() -> None:
    gc.set_threshold(*COLLECTION_THRESHOLDS)
