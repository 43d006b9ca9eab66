"""The collection policy of a server process, in which each socket holds about 200 objects."""

import gc

# The default of (700, 10, 10) traverses every socket's objects many times while a site connects.
# These values consider a full collection after about 400,000 net allocations, which bounds the
# garbage that closed sockets leave.
COLLECTION_THRESHOLDS = (10_000, 5, 5)


def configure_garbage_collection() -> None:
    """Call it after the application is built: existing objects are never traversed again."""
    gc.collect()
    gc.freeze()
    gc.set_threshold(*COLLECTION_THRESHOLDS)
