"""Starting and listing of conversations."""

import json
from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import and_, bindparam, func, or_, select
from sqlalchemy.orm import Session, aliased

from aangan.chat.errors import ChatUnavailableError, OwnChatDisabledError
from aangan.chat.models import Conversation, Message, Participant
from aangan.chat.schemas import ChatMessage, ConversationItem
from aangan.core.json_arrays import is_in_json_array
from aangan.core.pagination import KeysetQuery, Page, PageRequest
from aangan.core.rate_limits import RateLimit, check_row_limit
from aangan.core.rows import AnyRow, fetch_count, fetch_row, fetch_rows
from aangan.media.service import format_optional_photo_url
from aangan.members.models import Member
from aangan.members.visibility import (
    BLOCK_PARTNER_IDS,
    IS_VISIBLE_MEMBER,
    VIEWER_ID,
    get_visible_members,
)

NEW_CONVERSATION_LIMIT = RateLimit("new conversations per day", 30, timedelta(days=1))

IS_VISIBLE_PARTICIPATION = and_(
    Participant.member_id == VIEWER_ID,
    or_(Participant.partner_id.is_(None), Participant.partner_id.not_in(BLOCK_PARTNER_IDS)),
)
IS_UNREAD = and_(
    Message.conversation_id == Participant.conversation_id,
    Message.id > Participant.last_read_message_id,
    Message.sender_id.is_distinct_from(Participant.member_id),
)
PARTNER = aliased(Participant)
CONVERSATION_STATEMENT = select(
    Participant.conversation_id,
    Participant.partner_id,
    select(func.count()).where(IS_UNREAD).label("unread_count"),
    select(func.max(Message.id))
    .where(Message.conversation_id == Participant.conversation_id)
    .label("last_message_id"),
    select(PARTNER.last_read_message_id)
    .where(
        PARTNER.conversation_id == Participant.conversation_id,
        PARTNER.member_id == Participant.partner_id,
    )
    .label("partner_read_message_id"),
).where(IS_VISIBLE_PARTICIPATION)
LIST_QUERY = KeysetQuery(
    CONVERSATION_STATEMENT.where(Participant.last_activity_at.is_not(None)),
    [Participant.last_activity_at, Participant.conversation_id],
    is_descending=True,
)
IS_REQUESTED_CONVERSATION = Participant.conversation_id == bindparam("conversation_id")
DETAIL_STATEMENT = CONVERSATION_STATEMENT.where(IS_REQUESTED_CONVERSATION)
PARTICIPANT_STATEMENT = select(Participant.__table__).where(
    IS_VISIBLE_PARTICIPATION, IS_REQUESTED_CONVERSATION
)
ALLOW_CHAT_STATEMENT = select(Member.allow_chat).where(
    Member.id == bindparam("member_id"), IS_VISIBLE_MEMBER
)
LAST_MESSAGE_STATEMENT = select(Message.__table__).where(
    is_in_json_array(Message.id, "message_ids")
)
UNREAD_COUNT_STATEMENT = (
    select(func.count())
    .select_from(Participant)
    .join(Message, IS_UNREAD)
    .where(IS_VISIBLE_PARTICIPATION)
)


def build_chat_message(message: AnyRow) -> ChatMessage:
    return ChatMessage(
        id=message.id,
        conversation_id=message.conversation_id,
        client_id=message.client_id,
        sender_id=message.sender_id,
        text=message.text,
        photo_url=format_optional_photo_url(message.photo_id),
        created_at=message.created_at,
    )


def build_conversation_items(
    session: Session, viewer_id: int, rows: Sequence[AnyRow]
) -> list[ConversationItem]:
    partners = get_visible_members(session, viewer_id, [row.partner_id for row in rows])
    message_ids = json.dumps([row.last_message_id for row in rows])
    message_rows = fetch_rows(session, LAST_MESSAGE_STATEMENT, message_ids=message_ids)
    messages = {row.id: build_chat_message(row) for row in message_rows}
    return [
        ConversationItem(
            id=row.conversation_id,
            member=partners.get(row.partner_id),
            last_message=messages.get(row.last_message_id),
            unread_count=row.unread_count,
            partner_read_message_id=row.partner_read_message_id or None,
        )
        for row in rows
    ]


def list_conversations(
    session: Session, viewer_id: int, request: PageRequest
) -> Page[ConversationItem]:
    page = LIST_QUERY.fetch_page(session, request, viewer_id=viewer_id)
    return Page(
        items=build_conversation_items(session, viewer_id, page.rows), next_cursor=page.next_cursor
    )


def get_conversation(session: Session, viewer_id: int, conversation_id: int) -> ConversationItem:
    row = fetch_row(session, DETAIL_STATEMENT, viewer_id=viewer_id, conversation_id=conversation_id)
    return build_conversation_items(session, viewer_id, [row])[0]


def fetch_participant(session: Session, viewer_id: int, conversation_id: int) -> AnyRow:
    return fetch_row(
        session, PARTICIPANT_STATEMENT, viewer_id=viewer_id, conversation_id=conversation_id
    )


def count_unread_messages(session: Session, viewer_id: int) -> int:
    return fetch_count(session, UNREAD_COUNT_STATEMENT, viewer_id=viewer_id)


def find_conversation_id(session: Session, member_id: int, partner_id: int) -> int | None:
    return session.scalar(
        select(Participant.conversation_id).where(
            Participant.member_id == member_id, Participant.partner_id == partner_id
        )
    )


def can_chat(session: Session, viewer_id: int, member_id: int | None) -> bool:
    parameters = {"viewer_id": viewer_id, "member_id": member_id}
    return bool(session.connection().scalar(ALLOW_CHAT_STATEMENT, parameters))


def require_own_chat(session: Session, member_id: int) -> None:
    if not can_chat(session, member_id, member_id):
        raise OwnChatDisabledError("the caller's allowChat is false")


def require_chat_partner(session: Session, member_id: int, partner_id: int | None) -> int:
    require_own_chat(session, member_id)
    if not partner_id or partner_id == member_id or not can_chat(session, member_id, partner_id):
        raise ChatUnavailableError("the other member cannot receive messages from the caller")
    return partner_id


def get_or_create_conversation(
    session: Session, initiator_id: int, partner_id: int, is_listed_for_partner: bool = False
) -> int:
    if conversation_id := find_conversation_id(session, initiator_id, partner_id):
        return conversation_id
    conversation = Conversation(initiator_id=initiator_id)
    session.add(conversation)
    session.flush()
    for member_id, other_id, is_listed in (
        (initiator_id, partner_id, True),
        (partner_id, initiator_id, is_listed_for_partner),
    ):
        session.add(
            Participant(
                conversation_id=conversation.id,
                member_id=member_id,
                partner_id=other_id,
                last_activity_at=conversation.created_at if is_listed else None,
            )
        )
    return conversation.id


def start_conversation(session: Session, initiator_id: int, partner_id: int) -> int:
    require_chat_partner(session, initiator_id, partner_id)
    if find_conversation_id(session, initiator_id, partner_id) is None:
        check_row_limit(
            session,
            NEW_CONVERSATION_LIMIT,
            Conversation.created_at,
            Conversation.initiator_id == initiator_id,
        )
    return get_or_create_conversation(session, initiator_id, partner_id)
