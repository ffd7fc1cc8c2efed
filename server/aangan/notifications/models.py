from enum import StrEnum, auto

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from aangan.auth.models import Device
from aangan.core.models import AUTOINCREMENT, Base, CreationTime, PrimaryKey
from aangan.members.models import Member
from aangan.notifications.kinds import NotificationKind


class Notification(Base):
    """A row without a recipient is a broadcast to every member."""

    __tablename__ = "notifications"
    __table_args__ = (Index(None, "kind", "target_id", "recipient_id"), AUTOINCREMENT)

    id: Mapped[PrimaryKey]
    recipient_id: Mapped[int | None] = mapped_column(
        ForeignKey(Member.id, ondelete="CASCADE"), index=True
    )
    kind: Mapped[NotificationKind]
    target_id: Mapped[int | None]
    body: Mapped[str] = mapped_column(default="")
    # The member whose details `body` holds; deleting them deletes the notification.
    subject_id: Mapped[int | None] = mapped_column(
        ForeignKey(Member.id, ondelete="CASCADE"), index=True
    )
    # For an unfinished broadcast, the id of the last member that was pushed to.
    delivery_cursor: Mapped[int | None] = mapped_column(index=True)
    created_at: Mapped[CreationTime]


class Channel(StrEnum):
    PUSH = auto()
    SMS = auto()


class Delivery(Base):
    """A queued personal delivery, or the retry of a broadcast to one member."""

    __tablename__ = "deliveries"
    __table_args__ = AUTOINCREMENT

    id: Mapped[PrimaryKey]
    notification_id: Mapped[int] = mapped_column(
        ForeignKey(Notification.id, ondelete="CASCADE"), index=True
    )
    recipient_id: Mapped[int] = mapped_column(ForeignKey(Member.id, ondelete="CASCADE"), index=True)
    channel: Mapped[Channel]
    failure_count: Mapped[int] = mapped_column(default=0)
    due_at: Mapped[CreationTime] = mapped_column(index=True)


class PushRegistration(Base):
    """Deleted with its device, so signing out stops push."""

    __tablename__ = "push_registrations"

    device_id: Mapped[int] = mapped_column(
        ForeignKey(Device.id, ondelete="CASCADE"), primary_key=True
    )
    member_id: Mapped[int] = mapped_column(ForeignKey(Member.id, ondelete="CASCADE"), index=True)
    token: Mapped[str] = mapped_column(unique=True)
    platform: Mapped[str]
