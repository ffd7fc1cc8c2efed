"""Concurrency limit that keeps bcrypt and Pillow from starving other requests."""

import threading

CPU_BOUND_SEMAPHORE = threading.BoundedSemaphore(2)
