"""The frames of the `/ws` socket."""

from typing import Annotated, Literal, Self

from pydantic import Field, RootModel, model_validator

from aangan.chat.schemas import ChatMessage
from aangan.core.errors import ErrorResponse
from aangan.core.schemas import MULTILINE, ApiModel, ClientId, Id
from aangan.media.service import PhotoUrl


class OutgoingMessage(ApiModel):
    conversation_id: Id
    client_id: ClientId
    text: Annotated[str, Field(min_length=1, max_length=4000), MULTILINE] | None = None
    photo_url: PhotoUrl | None = None

    @model_validator(mode="after")
    def require_one_content(self) -> Self:
        if (self.text is None) == (self.photo_url is None):
            raise ValueError("exactly one of text and photoUrl is required")
        return self


class ReadMarker(ApiModel):
    conversation_id: Id
    # If absent, the newest message.
    message_id: Id | None = None


class ReadReceipt(ReadMarker):
    reader_id: Id


class BlockedConversation(ApiModel):
    conversation_id: Id


class SocketError(ErrorResponse):
    client_id: str | None


class SendFrame(ApiModel):
    type: Literal["message:send"]
    data: OutgoingMessage


class ReadMarkerFrame(ApiModel):
    type: Literal["message:read"]
    data: ReadMarker


class PingFrame(ApiModel):
    type: Literal["ping"]


class NewMessageFrame(ApiModel):
    type: Literal["message:new"] = "message:new"
    data: ChatMessage


class ReadReceiptFrame(ApiModel):
    type: Literal["message:read"] = "message:read"
    data: ReadReceipt


class BlockedFrame(ApiModel):
    type: Literal["conversation:blocked"] = "conversation:blocked"
    data: BlockedConversation


class ErrorFrame(ApiModel):
    type: Literal["error"] = "error"
    data: SocketError


class PongFrame(ApiModel):
    type: Literal["pong"] = "pong"


class ClientFrame(
    RootModel[Annotated[SendFrame | ReadMarkerFrame | PingFrame, Field(discriminator="type")]]
):
    """A frame from the app."""


class ServerFrame(
    RootModel[NewMessageFrame | ReadReceiptFrame | BlockedFrame | ErrorFrame | PongFrame]
):
    """A frame from the server."""
