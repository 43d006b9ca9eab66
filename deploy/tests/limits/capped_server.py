"""Serves the application on an inherited socket: `python capped_server.py FILE_DESCRIPTOR`.

It differs from `safety-alert serve` in three ways. Its memory is capped. Its clock is frozen, so
no rate limit window ends during a test. Each rate limit starts with at most REMAINING_USE_COUNT
uses left, because a slow machine needs minutes for 20,000 requests.
"""

import resource
import socket
import sys
from datetime import UTC, datetime

import uvicorn

from safety_alert.commands.server import UVICORN_OPTIONS
from safety_alert.config import Settings, load_settings
from safety_alert.main import create_app
from safety_alert.rate_limits import RateLimiter
from safety_alert.runtime import Runtime

MEMORY_CAP_BYTE_COUNT = 1024**3
REMAINING_USE_COUNT = 125

record_single_use = RateLimiter.record_use
started_counters = set()


class FrozenClock:
    def __init__(self):
        self._time = datetime.now(UTC)

    def get_time(self):
        return self._time


def record_use_with_offset(rate_limiter, limit, key):
    if (limit, key) not in started_counters:
        started_counters.add((limit, key))
        for _ in range(limit.per_minute - REMAINING_USE_COUNT):
            record_single_use(rate_limiter, limit, key)
    record_single_use(rate_limiter, limit, key)


def run_server(file_descriptor):
    resource.setrlimit(resource.RLIMIT_DATA, (MEMORY_CAP_BYTE_COUNT, MEMORY_CAP_BYTE_COUNT))
    RateLimiter.record_use = record_use_with_offset
    app = create_app(Runtime(load_settings(Settings), FrozenClock()), schedule_jobs=False)
    server = uvicorn.Server(uvicorn.Config(app, **UVICORN_OPTIONS))
    server.run([socket.socket(fileno=file_descriptor)])


if __name__ == "__main__":
    run_server(int(sys.argv[1]))
