from collections.abc import Sequence
from typing import TypeVar

ItemT = TypeVar("ItemT")


def split_into_batches(items: Sequence[ItemT], batch_size: int) -> list[list[ItemT]]:
    """Equivalent to `itertools.batched`, which Python 3.11 lacks."""
    return [list(items[index : index + batch_size]) for index in range(0, len(items), batch_size)]
