"""Limits that keep slow work from starving other requests."""

import threading
from collections.abc import AsyncIterator

import anyio
from fastapi import Depends

# Held while bcrypt or Pillow runs.
CPU_BOUND_SEMAPHORE = threading.BoundedSemaphore(2)
SLOW_REQUEST_SLOTS = anyio.Semaphore(12)


async def hold_slow_request_slot() -> AsyncIterator[None]:
    async with SLOW_REQUEST_SLOTS:
        yield


# Excess requests of a route with this dependency wait without occupying a worker thread.
SLOW_REQUEST_LIMIT = Depends(hold_slow_request_slot, scope="function")
