from datetime import datetime

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from aangan.core.models import AUTOINCREMENT, Base, CreationTime, PrimaryKey
from aangan.media.models import Photo
from aangan.members.models import Member


class Conversation(Base):
    __tablename__ = "conversations"
    __table_args__ = AUTOINCREMENT

    id: Mapped[PrimaryKey]
    initiator_id: Mapped[int | None] = mapped_column(
        ForeignKey(Member.id, ondelete="SET NULL"), index=True
    )
    created_at: Mapped[CreationTime]


class Participant(Base):
    """One member's side of a conversation."""

    __tablename__ = "participants"
    __table_args__ = (
        UniqueConstraint("partner_id", "member_id"),
        Index(None, "member_id", "last_activity_at", "conversation_id"),
    )

    conversation_id: Mapped[int] = mapped_column(
        ForeignKey(Conversation.id, ondelete="CASCADE"), primary_key=True
    )
    member_id: Mapped[int] = mapped_column(
        ForeignKey(Member.id, ondelete="CASCADE"), primary_key=True
    )
    partner_id: Mapped[int | None] = mapped_column(ForeignKey(Member.id, ondelete="SET NULL"))
    last_read_message_id: Mapped[int] = mapped_column(default=0)
    # Null keeps a conversation without messages out of this member's list.
    last_activity_at: Mapped[datetime | None]


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (UniqueConstraint("sender_id", "client_id"), AUTOINCREMENT)

    id: Mapped[PrimaryKey]
    conversation_id: Mapped[int] = mapped_column(
        ForeignKey(Conversation.id, ondelete="CASCADE"), index=True
    )
    sender_id: Mapped[int | None] = mapped_column(ForeignKey(Member.id, ondelete="SET NULL"))
    client_id: Mapped[str]
    photo_id: Mapped[str | None] = mapped_column(ForeignKey(Photo.id), index=True)
    created_at: Mapped[CreationTime]
    text: Mapped[str | None]
