"""Per-request id, log line, security headers and handling of unexpected exceptions."""

import logging
import random
import time

from starlette.types import ASGIApp, Receive, Scope, Send
from starlette.types import Message as AsgiMessage

from aangan.core.error_handlers import convert_exception, create_error_response
from aangan.core.logs import REQUEST_ID

SECURITY_HEADERS = [
    (b"strict-transport-security", b"max-age=31536000"),
    (b"x-content-type-options", b"nosniff"),
    # The phone's HTTP cache would outlive a sign-out. The app has its own caches, per account.
    (b"cache-control", b"no-store"),
]

logger = logging.getLogger("aangan.requests")


class RequestMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        request_id = f"{random.getrandbits(64):016x}"
        REQUEST_ID.set(request_id)
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        start_time = time.perf_counter()
        status_code = None

        async def send_with_headers(message: AsgiMessage) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                message["headers"] = [
                    *message["headers"],
                    *SECURITY_HEADERS,
                    (b"x-request-id", request_id.encode()),
                ]
            await send(message)

        try:
            await self._app(scope, receive, send_with_headers)
        except Exception as error:
            if status_code:
                raise
            await create_error_response(convert_exception(error))(scope, receive, send_with_headers)
        # The route template is logged, since a URL holds ids, search text and coordinates.
        fields = {
            "method": scope["method"],
            "route": getattr(scope.get("route"), "path", None),
            "status": status_code,
            "duration_ms": round((time.perf_counter() - start_time) * 1000, 1),
        }
        logger.info("request", extra=fields)
