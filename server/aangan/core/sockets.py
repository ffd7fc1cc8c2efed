"""Open WebSocket connections, by account."""

import asyncio
from collections.abc import Iterable, Iterator
from contextlib import contextmanager

from pydantic import BaseModel

MAX_QUEUED_FRAME_COUNT = 256
ACCESS_CHANGED_CLOSE_CODE = 4401
SLOW_CONSUMER_CLOSE_CODE = 1013


class SocketConnection:
    """The outgoing side of one socket. `send_frame` and `close` never block and are thread-safe."""

    def __init__(self, account_id: int, device_id: int) -> None:
        self.account_id = account_id
        self.device_id = device_id
        self.frames: asyncio.Queue[str] = asyncio.Queue(MAX_QUEUED_FRAME_COUNT)
        self._loop = asyncio.get_running_loop()
        self.close_code: asyncio.Future[int] = self._loop.create_future()

    def send_frame(self, frame: BaseModel) -> None:
        self._loop.call_soon_threadsafe(self._enqueue_frame, frame.model_dump_json())

    def close(self, close_code: int) -> None:
        self._loop.call_soon_threadsafe(self._set_close_code, close_code)

    def _enqueue_frame(self, frame_text: str) -> None:
        try:
            self.frames.put_nowait(frame_text)
        except asyncio.QueueFull:
            # The client fetches what it missed when it reconnects.
            self._set_close_code(SLOW_CONSUMER_CLOSE_CODE)

    def _set_close_code(self, close_code: int) -> None:
        if not self.close_code.done():
            self.close_code.set_result(close_code)


class SocketRegistry:
    """Only the event loop adds and removes. Other threads can read, since values are tuples."""

    def __init__(self) -> None:
        self._connections: dict[int, tuple[SocketConnection, ...]] = {}

    def get_connections(self, account_id: int) -> tuple[SocketConnection, ...]:
        return self._connections.get(account_id, ())

    @contextmanager
    def register_connection(self, account_id: int, device_id: int) -> Iterator[SocketConnection]:
        connection = SocketConnection(account_id, device_id)
        self._connections[account_id] = (*self.get_connections(account_id), connection)
        try:
            yield connection
        finally:
            others = tuple(
                other for other in self._connections[account_id] if other is not connection
            )
            if others:
                self._connections[account_id] = others
            else:
                del self._connections[account_id]

    def publish_frame(self, account_ids: Iterable[int], frame: BaseModel) -> None:
        for account_id in account_ids:
            for connection in self.get_connections(account_id):
                connection.send_frame(frame)

    def close_connections(self, account_id: int, device_id: int | None = None) -> None:
        """Close the sockets of one device, or of every device if `device_id` is None."""
        for connection in self.get_connections(account_id):
            if device_id in (None, connection.device_id):
                connection.close(ACCESS_CHANGED_CLOSE_CODE)
