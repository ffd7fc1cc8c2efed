from typing import Annotated

from fastapi import Query

from aangan.chat import conversations, messages
from aangan.chat.schemas import (
    ChatMessage,
    ChatSummary,
    ConversationCreate,
    ConversationItem,
    MessageListRequest,
)
from aangan.core.pagination import Page, PageParameters
from aangan.core.routing import create_router
from aangan.core.schemas import Id
from aangan.core.services import AppServices
from aangan.members.access import ActiveMember

router = create_router("chat", prefix="/conversations")


@router.post("")
def start_conversation(
    body: ConversationCreate, viewer: ActiveMember, services: AppServices
) -> ConversationItem:
    with services.database.begin_write() as session:
        conversation_id = conversations.start_conversation(session, viewer.id, body.member_id)
        return conversations.get_conversation(session, viewer.id, conversation_id)


@router.get("")
async def list_conversations(
    page: PageParameters, viewer: ActiveMember, services: AppServices
) -> Page[ConversationItem]:
    with services.database.begin_read() as session:
        return conversations.list_conversations(session, viewer.id, page)


@router.get("/summary")
async def get_chat_summary(viewer: ActiveMember, services: AppServices) -> ChatSummary:
    with services.database.begin_read() as session:
        return ChatSummary(unread_count=conversations.count_unread_messages(session, viewer.id))


@router.get("/{conversation_id}")
async def get_conversation(
    conversation_id: Id, viewer: ActiveMember, services: AppServices
) -> ConversationItem:
    with services.database.begin_read() as session:
        return conversations.get_conversation(session, viewer.id, conversation_id)


@router.get("/{conversation_id}/messages")
async def list_messages(
    conversation_id: Id,
    request: Annotated[MessageListRequest, Query()],
    viewer: ActiveMember,
    services: AppServices,
) -> Page[ChatMessage]:
    """Newest first. `after` and `before` are exclusive message ids."""
    with services.database.begin_read() as session:
        return messages.list_messages(session, viewer.id, conversation_id, request)
