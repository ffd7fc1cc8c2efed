from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from aangan.core.models import AUTOINCREMENT, Base, CreationTime, PrimaryKey
from aangan.media.models import Photo
from aangan.members.models import Member


class PostCategory(StrEnum):
    MEETING = auto()
    RELIGIOUS = auto()
    CULTURAL = auto()
    MARRIAGE = auto()
    YOUTH = auto()
    EDUCATION = auto()
    NOTICE = auto()


class RsvpStatus(StrEnum):
    ATTENDING = auto()
    DECLINED = auto()


class Post(Base):
    __tablename__ = "posts"
    __table_args__ = (UniqueConstraint("author_id", "client_id"), AUTOINCREMENT)

    id: Mapped[PrimaryKey]
    author_id: Mapped[int | None] = mapped_column(ForeignKey(Member.id, ondelete="SET NULL"))
    client_id: Mapped[str | None]
    title: Mapped[str]
    category: Mapped[PostCategory] = mapped_column(index=True)
    event_start: Mapped[datetime | None]
    event_end: Mapped[datetime | None]
    # The event's end or, without one, the end of its first day in India.
    rsvp_closes_at: Mapped[datetime | None] = mapped_column(index=True)
    venue: Mapped[str | None]
    photo_id: Mapped[str | None] = mapped_column(ForeignKey(Photo.id), index=True)
    created_at: Mapped[CreationTime]
    body: Mapped[str]


class Rsvp(Base):
    """`attendee_count` includes the member, so 0 means declined."""

    __tablename__ = "rsvps"
    __table_args__ = ({"sqlite_with_rowid": False},)

    post_id: Mapped[int] = mapped_column(ForeignKey(Post.id, ondelete="CASCADE"), primary_key=True)
    member_id: Mapped[int] = mapped_column(
        ForeignKey(Member.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    attendee_count: Mapped[int]
