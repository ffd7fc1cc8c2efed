"""Storing, listing and reading of messages."""

from sqlalchemy import bindparam, func, select, update
from sqlalchemy.orm import Session

from aangan.chat.conversations import (
    IS_VISIBLE_PARTICIPATION,
    build_chat_message,
    get_participant,
    require_chat_partner,
)
from aangan.chat.frames import OutgoingMessage, ReadMarker
from aangan.chat.models import Message, Participant
from aangan.chat.schemas import ChatMessage, MessageListRequest
from aangan.core.pagination import KeysetQuery, Page
from aangan.core.records import get_record, has_record
from aangan.core.schemas import MAX_SQLITE_INTEGER
from aangan.media.models import PhotoPurpose
from aangan.media.service import attach_photo
from aangan.members.access import Viewer
from aangan.members.models import Member
from aangan.notifications.kinds import NotificationKind
from aangan.notifications.service import notify_member

MESSAGE_QUERY = KeysetQuery(
    select(Message.__table__).where(Message.conversation_id == bindparam("conversation_id")),
    [Message.id],
    {"after": Message.id > bindparam("after"), "before": Message.id < bindparam("before")},
    is_descending=True,
)
RESENT_MESSAGE_STATEMENT = select(Message.__table__).where(
    Message.sender_id == bindparam("sender_id"), Message.client_id == bindparam("client_id")
)


def list_messages(
    session: Session, viewer_id: int, conversation_id: int, request: MessageListRequest
) -> Page[ChatMessage]:
    get_participant(session, viewer_id, conversation_id)
    return MESSAGE_QUERY.fetch_page(
        session,
        request,
        conversation_id=conversation_id,
        after=request.after,
        before=request.before,
    ).map_rows(build_chat_message)


def store_message(
    session: Session, sender_id: int, outgoing: OutgoingMessage
) -> tuple[ChatMessage, int | None]:
    """Return the message and its recipient's id. A resend returns the stored message and None."""
    stored_row = session.execute(
        RESENT_MESSAGE_STATEMENT, {"sender_id": sender_id, "client_id": outgoing.client_id}
    ).first()
    if stored_row:
        return build_chat_message(stored_row), None
    participant = session.get(Participant, (outgoing.conversation_id, sender_id))
    recipient = require_chat_partner(
        session, sender_id, participant.partner_id if participant else None
    )
    message = Message(
        conversation_id=outgoing.conversation_id,
        sender_id=sender_id,
        client_id=outgoing.client_id,
        text=outgoing.text,
        photo_id=outgoing.photo_url
        and attach_photo(session, outgoing.photo_url, sender_id, PhotoPurpose.MESSAGE),
    )
    session.add(message)
    session.flush()
    session.execute(
        update(Participant)
        .where(Participant.conversation_id == message.conversation_id)
        .values(last_activity_at=message.created_at)
    )
    return build_chat_message(message), recipient.id


def queue_message_push(
    session: Session, sender_id: int, recipient_id: int, conversation_id: int
) -> None:
    sender_name = get_record(session, Member, sender_id).name
    notify_member(
        session,
        recipient_id,
        NotificationKind.MESSAGE_RECEIVED,
        conversation_id,
        sender_name,
        sender_id,
    )


def mark_messages_read(session: Session, reader_id: int, marker: ReadMarker) -> Participant:
    participant = get_participant(session, reader_id, marker.conversation_id)
    message_id = session.scalar(
        select(func.max(Message.id)).where(
            Message.conversation_id == marker.conversation_id,
            Message.id <= (marker.message_id or MAX_SQLITE_INTEGER),
        )
    )
    participant.last_read_message_id = max(participant.last_read_message_id, message_id or 0)
    return participant


def can_view_photo(session: Session, viewer: Viewer, photo_id: str) -> bool:
    return has_record(
        session,
        Message.photo_id == photo_id,
        Message.conversation_id == Participant.conversation_id,
        IS_VISIBLE_PARTICIPATION,
        viewer_id=viewer.id,
    )
