from datetime import datetime

from aangan.core.pagination import PageRequest
from aangan.core.schemas import ApiModel, Id, Omittable
from aangan.members.schemas import PublicMember


class ChatMessage(ApiModel):
    id: Id
    conversation_id: Id
    client_id: str
    sender_id: Id | None
    text: Omittable[str] = None
    photo_url: Omittable[str] = None
    created_at: datetime


class ConversationItem(ApiModel):
    id: Id
    # Null once the partner is deleted or while they are suspended.
    member: PublicMember | None
    last_message: ChatMessage | None
    unread_count: int
    partner_read_message_id: Id | None


class ConversationCreate(ApiModel):
    member_id: Id


class ChatSummary(ApiModel):
    unread_count: int


class MessageListRequest(PageRequest):
    after: Id | None = None
    before: Id | None = None
