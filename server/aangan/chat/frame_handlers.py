"""Handling of one incoming frame. Events are published only after their transaction commits."""

import json
from datetime import timedelta

from pydantic import AliasPath, BaseModel, Field, ValidationError

from aangan.chat.frames import (
    ClientFrame,
    ErrorFrame,
    NewMessageFrame,
    OutgoingMessage,
    PongFrame,
    ReadMarker,
    ReadMarkerFrame,
    ReadReceipt,
    ReadReceiptFrame,
    SendFrame,
    SocketError,
)
from aangan.chat.messages import mark_messages_read, queue_message_push, store_message
from aangan.core.error_handlers import convert_exception, convert_validation_errors
from aangan.core.rate_limits import RateLimit
from aangan.core.schemas import ClientId
from aangan.core.services import Services
from aangan.core.sockets import SocketConnection

FRAME_LIMIT = RateLimit("frames per member per 10 seconds", 60, timedelta(seconds=10))


class FrameReference(BaseModel):
    client_id: ClientId = Field(validation_alias=AliasPath("data", "clientId"))


def find_client_id(frame_text: str) -> str | None:
    """An invalid frame may still name its message, which the app then marks as failed."""
    try:
        return FrameReference.model_validate(json.loads(frame_text)).client_id
    except (ValueError, RecursionError):
        return None


def parse_frame(frame_text: str) -> ClientFrame:
    try:
        return ClientFrame.model_validate_json(frame_text)
    except ValidationError as error:
        raise convert_validation_errors(error.errors()) from None


def handle_message(services: Services, sender_id: int, outgoing: OutgoingMessage) -> None:
    with services.database.begin_write() as session:
        message, recipient_id = store_message(session, sender_id, outgoing)
        if (
            recipient_id
            and services.push_sender
            and not services.sockets.get_connections(recipient_id)
        ):
            queue_message_push(session, sender_id, recipient_id, message.conversation_id)
    services.sockets.publish_frame(
        filter(None, [recipient_id, sender_id]), NewMessageFrame(data=message)
    )


def handle_read_marker(services: Services, reader_id: int, marker: ReadMarker) -> None:
    with services.database.begin_write() as session:
        participant = mark_messages_read(session, reader_id, marker)
    receipt = ReadReceipt(
        conversation_id=marker.conversation_id,
        message_id=participant.last_read_message_id or None,
        reader_id=reader_id,
    )
    services.sockets.publish_frame(
        filter(None, [reader_id, participant.partner_id]), ReadReceiptFrame(data=receipt)
    )


def dispatch_frame(services: Services, connection: SocketConnection, frame_text: str) -> None:
    services.rate_limiter.consume_quota(FRAME_LIMIT, connection.account_id)
    frame = parse_frame(frame_text).root
    if isinstance(frame, SendFrame):
        handle_message(services, connection.account_id, frame.data)
    elif isinstance(frame, ReadMarkerFrame):
        handle_read_marker(services, connection.account_id, frame.data)
    else:
        connection.send_frame(PongFrame())


def handle_frame(services: Services, connection: SocketConnection, frame_text: str) -> None:
    try:
        dispatch_frame(services, connection, frame_text)
    except Exception as error:
        body = convert_exception(error).body
        connection.send_frame(
            ErrorFrame(data=SocketError(**body.model_dump(), client_id=find_client_id(frame_text)))
        )
