"""Sliding-window rate limits."""

import threading
import time
from collections.abc import Hashable
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import cast

from pyrate_limiter import InMemoryBucket, Rate, RateItem
from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from aangan.core.dates import get_current_time
from aangan.core.errors import RateLimitedError


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    interval: timedelta


def check_row_limit(
    session: Session,
    limit: RateLimit,
    time_column: InstrumentedAttribute[datetime],
    *conditions: ColumnElement[bool],
) -> None:
    """Apply a limit that survives a restart, by counting the rows that the operation inserts."""
    window_start = get_current_time() - limit.interval
    oldest_counted_time = session.scalar(
        select(time_column)
        .where(time_column > window_start, *conditions)
        .order_by(time_column.desc())
        .offset(limit.max_count - 1)
        .limit(1)
    )
    if oldest_counted_time:
        raise RateLimitedError(limit.name, (oldest_counted_time - window_start).total_seconds())


def get_timestamp_ms() -> int:
    return int(time.time() * 1000)


class RateLimiter:
    """Applies limits in memory, with one bucket per limit and key."""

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
