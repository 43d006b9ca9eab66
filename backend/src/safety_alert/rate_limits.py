from collections import Counter
from collections.abc import Hashable
from dataclasses import dataclass

from safety_alert.clock import Clock
from safety_alert.errors import RateLimitError

WINDOW_SECONDS = 60


@dataclass(frozen=True)
class RateLimit:
    """At most `per_minute` uses for each key. `name` is a plural noun for the error message."""

    name: str
    per_minute: int


class RateLimiter:
    """Fixed-window counters in process memory, so that no store links a user to a request."""

    def __init__(self, clock: Clock) -> None:
        self._clock = clock
        self._window_index = 0
        self._use_counts: Counter[tuple[str, Hashable]] = Counter()

    def record_use(self, limit: RateLimit, key: Hashable) -> None:
        """Count one use by `key`, and raise RateLimitError when it exceeds `limit`."""
        window_index = int(self._clock.get_time().timestamp()) // WINDOW_SECONDS
        if window_index != self._window_index:
            self._window_index = window_index
            self._use_counts.clear()
        self._use_counts[limit.name, key] += 1
        if self._use_counts[limit.name, key] > limit.per_minute:
            raise RateLimitError(f"more than {limit.per_minute} {limit.name} in one minute")
