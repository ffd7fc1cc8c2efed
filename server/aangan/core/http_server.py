"""The uvicorn process."""

import logging

import uvicorn
from starlette.types import ASGIApp

from aangan.core.logs import configure_logging

MAX_FRAME_BYTES = 65536

logger = logging.getLogger(__name__)


def run_server(app: ASGIApp, host: str, port: int, trusted_proxy: str | None = None) -> None:
    configure_logging()
    logger.info("starting on %s:%d", host, port)
    uvicorn.run(
        app,
        host=host,
        port=port,
        log_config=None,
        access_log=False,
        server_header=False,
        proxy_headers=trusted_proxy is not None,
        forwarded_allow_ips=trusted_proxy,
        ws_max_size=MAX_FRAME_BYTES,
        # Compression state would more than double the memory of each socket.
        ws_per_message_deflate=False,
    )
