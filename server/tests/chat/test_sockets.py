import asyncio

import pytest

from aangan.chat.frames import PongFrame
from aangan.core.sockets import ACCESS_CHANGED_CLOSE_CODE, MAX_QUEUED_FRAME_COUNT, SocketRegistry
from tests.support.sockets import open_socket, receive_pending_frames


@pytest.mark.parametrize(
    ("method", "body"),
    [("PATCH", {"status": "suspended"}), ("PATCH", {"phone": "9000000099"}), ("DELETE", None)],
)
def test_administrator_action_closes_the_socket(administrator, viewer, method, body):
    with open_socket(viewer) as socket:
        administrator.request(method, f"/admin/members/{viewer.id}", json=body)
        assert socket.receive()["code"] == ACCESS_CHANGED_CLOSE_CODE


def test_sign_out_closes_only_the_socket_of_that_device(community, viewer):
    with (
        open_socket(viewer) as socket,
        open_socket(community.create_account(viewer.phone)) as other_socket,
    ):
        viewer.post("/auth/sign-out")
        assert socket.receive()["type"] == "websocket.close"
        assert receive_pending_frames(other_socket) == []


def test_full_queue_closes_only_the_slow_connection():
    async def publish_frames():
        registry = SocketRegistry()
        with registry.register_connection(1, 1) as slow, registry.register_connection(2, 2) as fast:
            for _ in range(MAX_QUEUED_FRAME_COUNT + 1):
                registry.publish_frame([1, 2], PongFrame())
                await fast.frames.get()
            return slow.close_code.done(), fast.close_code.done()

    assert asyncio.run(publish_frames()) == (True, False)
