"""In-memory rate limits per key. A limit that must survive a restart counts database rows."""

import threading
import time
from collections.abc import Hashable
from dataclasses import dataclass
from datetime import timedelta
from typing import cast

from pyrate_limiter import InMemoryBucket, Rate, RateItem

from aangan.core.errors import RateLimitedError


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    interval: timedelta


def get_timestamp_ms() -> int:
    return int(time.time() * 1000)


class RateLimiter:
    def __init__(self) -> None:
        self._buckets: dict[tuple[RateLimit, Hashable], InMemoryBucket] = {}
        self._lock = threading.Lock()

    def consume_quota(self, limit: RateLimit, key: Hashable) -> None:
        """Count one operation for `key`, or raise `RateLimitedError`."""
        with self._lock:
            item = RateItem(limit.name, get_timestamp_ms())
            if (limit, key) not in self._buckets:
                rate = Rate(limit.max_count, int(limit.interval.total_seconds() * 1000))
                self._buckets[limit, key] = InMemoryBucket([rate])
            bucket = self._buckets[limit, key]
            if not bucket.put(item):
                raise RateLimitedError(limit.name, cast(int, bucket.waiting(item)) / 1000)

    def evict_idle_buckets(self) -> None:
        with self._lock:
            for bucket in self._buckets.values():
                bucket.leak(get_timestamp_ms())
            self._buckets = {key: bucket for key, bucket in self._buckets.items() if bucket.count()}
