"""Storing, listing and reading of messages."""

from sqlalchemy import bindparam, exists, func, insert, select, update
from sqlalchemy.orm import Session

from aangan.chat.conversations import (
    IS_REQUESTED_CONVERSATION,
    IS_VISIBLE_PARTICIPATION,
    build_chat_message,
    fetch_participant,
    require_chat_partner,
)
from aangan.chat.frames import OutgoingMessage, ReadMarker
from aangan.chat.models import Message, Participant
from aangan.chat.schemas import ChatMessage, MessageListRequest
from aangan.core.pagination import KeysetQuery, Page
from aangan.core.records import get_record
from aangan.core.schemas import MAX_SQLITE_INTEGER
from aangan.media.models import PhotoPurpose
from aangan.media.service import PHOTO_ID, attach_photo
from aangan.members.models import Member
from aangan.notifications.kinds import NotificationKind
from aangan.notifications.service import notify_member

MESSAGE_QUERY = KeysetQuery(
    select(Message.__table__).where(Message.conversation_id == bindparam("conversation_id")),
    [Message.id],
    {"after": Message.id > bindparam("after"), "before": Message.id < bindparam("before")},
    is_descending=True,
)
PARTNER_STATEMENT = select(Participant.partner_id).where(
    IS_REQUESTED_CONVERSATION, Participant.member_id == bindparam("sender_id")
)
INSERT_STATEMENT = insert(Message).returning(Message.__table__)
ACTIVITY_STATEMENT = update(Participant).where(
    Participant.conversation_id == bindparam("active_id")
)
RESENT_MESSAGE_STATEMENT = select(Message.__table__).where(
    Message.sender_id == bindparam("sender_id"), Message.client_id == bindparam("client_id")
)
CAN_VIEW_PHOTO = exists().where(
    Message.photo_id == PHOTO_ID,
    Message.conversation_id == Participant.conversation_id,
    IS_VISIBLE_PARTICIPATION,
)


def list_messages(
    session: Session, viewer_id: int, conversation_id: int, request: MessageListRequest
) -> Page[ChatMessage]:
    fetch_participant(session, viewer_id, conversation_id)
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
    connection = session.connection()
    values = {**outgoing.model_dump(exclude={"photo_url"}, by_alias=False), "sender_id": sender_id}
    if stored_row := connection.execute(RESENT_MESSAGE_STATEMENT, values).first():
        return build_chat_message(stored_row), None
    recipient_id = require_chat_partner(
        session, sender_id, connection.scalar(PARTNER_STATEMENT, values)
    )
    if outgoing.photo_url:
        values["photo_id"] = attach_photo(
            session, outgoing.photo_url, sender_id, PhotoPurpose.MESSAGE
        )
    row = connection.execute(INSERT_STATEMENT, values).one()
    connection.execute(
        ACTIVITY_STATEMENT, {"active_id": row.conversation_id, "last_activity_at": row.created_at}
    )
    return build_chat_message(row), recipient_id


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
    fetch_participant(session, reader_id, marker.conversation_id)
    participant = session.get_one(
        Participant, {"conversation_id": marker.conversation_id, "member_id": reader_id}
    )
    message_id = session.scalar(
        select(func.max(Message.id)).where(
            Message.conversation_id == marker.conversation_id,
            Message.id <= (marker.message_id or MAX_SQLITE_INTEGER),
        )
    )
    participant.last_read_message_id = max(participant.last_read_message_id, message_id or 0)
    return participant
