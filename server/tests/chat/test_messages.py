import pytest
from fastapi import WebSocketDisconnect

from tests.support.notifications import register_device, run_deliveries
from tests.support.sockets import exchange_frame, open_socket, receive_pending_frames, send_message


def list_texts(caller, conversation_id, **parameters):
    return caller.list_values(f"/conversations/{conversation_id}/messages", "text", **parameters)


def test_handshake_requires_a_token(client):
    with pytest.raises(WebSocketDisconnect) as denial, client.websocket_connect("/ws"):
        pass
    assert denial.value.reason == "unauthenticated"


def test_handshake_requires_membership(community):
    with (
        pytest.raises(WebSocketDisconnect) as denial,
        open_socket(community.create_member(status="pending")),
    ):
        pass
    assert denial.value.reason == "membership_required"


def test_message_reaches_the_partner_and_the_other_devices_of_the_sender(
    community, viewer, partner, conversation_id
):
    with (
        open_socket(partner) as partner_socket,
        open_socket(community.create_account(viewer.phone)) as own_socket,
    ):
        expected_frame = {"type": "message:new", "data": send_message(viewer, conversation_id)}
        assert partner_socket.receive_json() == own_socket.receive_json() == expected_frame


def test_resend_returns_the_stored_message(viewer, conversation_id):
    assert send_message(viewer, conversation_id, clientId="a") == send_message(
        viewer, conversation_id, clientId="a"
    )


def test_resend_is_not_delivered_again(viewer, partner, conversation_id):
    send_message(viewer, conversation_id, clientId="a")
    with open_socket(partner) as socket:
        send_message(viewer, conversation_id, clientId="a")
        assert receive_pending_frames(socket) == []


def test_client_id_is_unique_per_sender(viewer, partner, conversation_id):
    send_message(viewer, conversation_id, clientId="a")
    assert send_message(partner, conversation_id, clientId="a", text="Reply")["text"] == "Reply"


def test_after_and_before_select_a_range(viewer, conversation_id):
    ids = [send_message(viewer, conversation_id, text=text)["id"] for text in "abcd"]
    assert list_texts(viewer, conversation_id, after=ids[0], before=ids[3], limit=1) == ["c", "b"]


@pytest.mark.parametrize(
    "fields",
    [
        {"text": "a" * 4001},
        {"text": " "},
        {"text": None},
        {"text": "\ud800"},
        {"conversationId": "x"},
    ],
)
def test_invalid_message_gets_an_error_with_its_client_id(viewer, conversation_id, fields):
    error = send_message(viewer, conversation_id, clientId="a", **fields)
    assert (error["code"], error["clientId"]) == ("validation_failed", "a")


@pytest.mark.parametrize(
    "frame_text", ["", "{", "[]", '{"type": "unknown"}', pytest.param("[" * 5000, id="nested")]
)
def test_malformed_frame_leaves_the_socket_open(viewer, frame_text):
    with open_socket(viewer) as socket:
        socket.send_text(frame_text)
        assert [frame["type"] for frame in receive_pending_frames(socket)] == ["error"]


def test_excess_frame_reports_the_wait(clock, viewer):
    with open_socket(viewer) as socket:
        frames = [exchange_frame(socket, "ping") for _ in range(61)]
    assert frames[-1]["data"]["retryAfterSeconds"] >= 10


def test_outsider_cannot_send(administrator, conversation_id):
    assert send_message(administrator, conversation_id)["code"] == "chat_unavailable"


def test_outsider_cannot_read(administrator, conversation_id):
    assert administrator.get(f"/conversations/{conversation_id}/messages").status_code == 404


def test_photo_is_readable_by_the_partner_only(viewer, partner, administrator, conversation_id):
    url = send_message(viewer, conversation_id, text=None, photoUrl=viewer.upload_photo())[
        "photoUrl"
    ]
    assert (partner.get(url).status_code, administrator.get(url).status_code) == (200, 404)


def test_read_marker_lowers_the_unread_count(viewer, partner, conversation_id):
    ids = [send_message(viewer, conversation_id)["id"] for _ in range(3)]
    with open_socket(partner) as socket:
        exchange_frame(socket, "message:read", conversationId=conversation_id, messageId=ids[1])
    assert partner.get_json("/conversations/summary") == {"unreadCount": 1}


def test_sender_receives_the_read_receipt(viewer, partner, conversation_id):
    message_id = send_message(viewer, conversation_id)["id"]
    with open_socket(viewer) as sender_socket, open_socket(partner) as reader_socket:
        exchange_frame(reader_socket, "message:read", conversationId=conversation_id)
        assert sender_socket.receive_json()["data"] == {
            "conversationId": conversation_id,
            "messageId": message_id,
            "readerId": partner.id,
        }


def test_disconnected_recipient_gets_a_push_without_the_text(
    services, viewer, partner, conversation_id, push_sender
):
    register_device(partner)
    send_message(viewer, conversation_id)
    run_deliveries(services)
    assert [(payload.title, payload.body) for _, payload in push_sender.messages] == [
        ("New message", "Zubin Wadia")
    ]


def test_connected_recipient_gets_no_push(services, viewer, partner, conversation_id, push_sender):
    with open_socket(register_device(partner)):
        send_message(viewer, conversation_id)
    run_deliveries(services)
    assert push_sender.messages == []
