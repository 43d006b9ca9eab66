from datetime import datetime, timedelta

# The resolution of a JavaScript Date, so that clients can sort by time too.
MIN_MESSAGE_INTERVAL = timedelta(milliseconds=1)


def compute_sent_at(now: datetime, previous_sent_at: datetime | None) -> datetime:
    """Return a time after the previous message's, even if the clocks of two processes differ."""
    if previous_sent_at is None:
        return now
    return max(now, previous_sent_at + MIN_MESSAGE_INTERVAL)
