"""Middleware that lets the browser preview reach the server."""

from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send


def add_browser_bridge(app: ASGIApp) -> ASGIApp:
    async def copy_socket_token(scope: Scope, receive: Receive, send: Send) -> None:
        # A browser cannot set a handshake header, so the preview sends the token as the query.
        if scope["type"] == "websocket" and scope["query_string"]:
            scope["headers"] = [
                *scope["headers"],
                (b"authorization", b"Bearer " + scope["query_string"]),
            ]
        await app(scope, receive, send)

    return CORSMiddleware(
        copy_socket_token,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
