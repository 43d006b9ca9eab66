"""Converts times from a phone's clock, which can be wrong, to server time."""

from dataclasses import dataclass
from datetime import datetime, timedelta

# A smaller difference between the two clocks can be network delay alone.
MAX_NETWORK_DELAY = timedelta(seconds=30)


@dataclass(frozen=True)
class DeviceClock:
    """The phone's clock showed `sent_at` for a request that arrived at `received_at`."""

    sent_at: datetime | None
    received_at: datetime

    def convert_time(self, device_time: datetime | None) -> datetime:
        """Return `device_time` in server time, at most `received_at`, which None also gives."""
        if device_time is None:
            return self.received_at
        age = (self.sent_at or self.received_at) - device_time
        return self.received_at - max(age, timedelta(0))

    def correct_time(self, device_time: datetime | None) -> datetime:
        """Like `convert_time`, but network delay does not shift the time of a correct clock."""
        if self.sent_at is not None and abs(self.received_at - self.sent_at) > MAX_NETWORK_DELAY:
            return self.convert_time(device_time)
        return DeviceClock(None, self.received_at).convert_time(device_time)
