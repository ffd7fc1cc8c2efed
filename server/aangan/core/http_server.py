"""The uvicorn process and its logging."""

import logging

import uvicorn
from starlette.types import ASGIApp


def run_server(app: ASGIApp, host: str, port: int) -> None:
    # At INFO, the HTTP client would log the SMS URL, which holds the phone and the code.
    logging.basicConfig(level=logging.WARNING)
    # APScheduler warns whenever a delivery run outlasts its interval, which is expected.
    logging.getLogger("apscheduler").setLevel(logging.ERROR)
    # The access log would hold search text and coordinates.
    uvicorn.run(
        app,
        host=host,
        port=port,
        access_log=False,
        server_header=False,
        ws_max_size=65536,
        # Compression state would more than double the memory of each socket.
        ws_per_message_deflate=False,
    )
