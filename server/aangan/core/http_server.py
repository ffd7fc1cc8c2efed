"""The uvicorn process."""

import gc
import logging
import sys
from typing import Any

import uvicorn
from starlette.types import ASGIApp

from aangan.core.logs import configure_logging

MAX_FRAME_BYTES = 65536
# At the default of 700 allocations, the objects of running requests reach the oldest generation,
# whose collection stops the server for longer with every open socket.
GC_ALLOCATION_THRESHOLD = 20_000

logger = logging.getLogger(__name__)


def build_uvicorn_options(trusted_proxy: str | None) -> dict[str, Any]:
    return {
        "log_config": None,
        "access_log": False,
        "server_header": False,
        "proxy_headers": trusted_proxy is not None,
        "forwarded_allow_ips": trusted_proxy,
        "ws_max_size": MAX_FRAME_BYTES,
        # Compression state would more than double the memory of each socket.
        "ws_per_message_deflate": False,
    }


def run_server(app: ASGIApp, host: str, port: int, trusted_proxy: str | None = None) -> None:
    configure_logging()
    # With the default of 5 ms, a CPU-bound thread would delay each row that SQLite returns.
    sys.setswitchinterval(0.0002)
    # Exempts the imported modules from garbage collection, whose pauses grow with the heap.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    logger.info("starting on %s:%d", host, port)
    uvicorn.run(app, host=host, port=port, **build_uvicorn_options(trusted_proxy))
