import asyncio
from contextlib import suppress
from typing import Any

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException
from fastapi.concurrency import run_in_threadpool

from aangan.chat.frame_handlers import handle_frame
from aangan.core.errors import ApiError
from aangan.core.services import AppServices, Services
from aangan.core.sockets import ACCESS_CHANGED_CLOSE_CODE, SocketConnection
from aangan.members.access import Viewer, authenticate_member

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


async def authenticate_handshake(websocket: WebSocket) -> Viewer:
    try:
        return await authenticate_member(websocket)
    except ApiError as error:
        raise WebSocketException(ACCESS_CHANGED_CLOSE_CODE, error.code) from None


@router.websocket("/ws")
async def serve_socket(websocket: WebSocket, services: AppServices) -> None:
    viewer = await authenticate_handshake(websocket)
    with services.sockets.register_connection(viewer.id, viewer.device_id) as connection:
        # A revocation between the first check and the registration would not close this socket.
        await authenticate_handshake(websocket)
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
