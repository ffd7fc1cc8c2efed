"""Request body limits by path. They apply before a body is read or its sender authenticated."""

from collections.abc import Mapping

from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

MAX_JSON_BYTES = 256 * 1024
MULTIPART_OVERHEAD_BYTES = 64 * 1024


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp, max_file_bytes_by_path: Mapping[str, int]) -> None:
        self._json_app = RequestBodyLimitMiddleware(app, MAX_JSON_BYTES)
        self._upload_apps = {
            path: RequestBodyLimitMiddleware(app, max_file_bytes + MULTIPART_OVERHEAD_BYTES)
            for path, max_file_bytes in max_file_bytes_by_path.items()
        }

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        await self._upload_apps.get(scope.get("path", ""), self._json_app)(scope, receive, send)
