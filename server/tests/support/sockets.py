import json
from uuid import uuid4

from tests.support.community import parse_success


def open_socket(caller):
    return caller.client.websocket_connect("/ws", headers=dict(caller.headers))


def start_conversation(caller, partner):
    return parse_success(caller.post("/conversations", memberId=partner.id))["id"]


def exchange_frame(socket, frame_type, **data):
    socket.send_text(json.dumps({"type": frame_type, "data": data}))
    return socket.receive_json()


def receive_pending_frames(socket):
    """Return the frames queued so far; the answer to a ping marks their end."""
    socket.send_json({"type": "ping"})
    return list(iter(socket.receive_json, {"type": "pong"}))


def send_message(caller, conversation_id, **fields):
    """Return the data of the acknowledgement or error."""
    data = {
        "conversationId": conversation_id,
        "clientId": str(uuid4()),
        "text": "Namaste",
        **fields,
    }
    with open_socket(caller) as socket:
        return exchange_frame(socket, "message:send", **data)["data"]
