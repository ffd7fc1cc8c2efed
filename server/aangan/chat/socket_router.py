import asyncio
from contextlib import suppress
from typing import Any

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from fastapi.concurrency import run_in_threadpool
from fastapi.security import HTTPAuthorizationCredentials

from aangan.chat.frame_handlers import handle_frame
from aangan.core.services import AppServices, Services
from aangan.core.sockets import SocketConnection
from aangan.members.access import require_active_member

router = APIRouter()


async def receive_frames(
    websocket: WebSocket, services: Services, connection: SocketConnection
) -> None:
    while (event := await websocket.receive())["type"] == "websocket.receive":
        await run_in_threadpool(handle_frame, services, connection, event.get("text") or "")


async def send_frames(websocket: WebSocket, connection: SocketConnection) -> None:
    with suppress(WebSocketDisconnect):
        while True:
            await websocket.send_text(await connection.frames.get())


@router.websocket("/ws")
async def serve_socket(websocket: WebSocket, services: AppServices) -> None:
    scheme, _, token = websocket.headers.get("Authorization", "").partition(" ")
    credentials = HTTPAuthorizationCredentials(scheme=scheme, credentials=token)
    viewer = await run_in_threadpool(require_active_member, services, credentials)
    with services.sockets.register_connection(viewer.id, viewer.device_id) as connection:
        # A revocation between the first check and the registration would not close this socket.
        await run_in_threadpool(require_active_member, services, credentials)
        await websocket.accept()
        tasks: list[asyncio.Future[Any]] = [
            asyncio.create_task(receive_frames(websocket, services, connection)),
            asyncio.create_task(send_frames(websocket, connection)),
        ]
        try:
            finished, _ = await asyncio.wait(
                [*tasks, connection.close_code], return_when=asyncio.FIRST_COMPLETED
            )
        finally:
            for task in tasks:
                task.cancel()
        if finished == {connection.close_code}:
            with suppress(WebSocketDisconnect):
                await websocket.close(connection.close_code.result())
