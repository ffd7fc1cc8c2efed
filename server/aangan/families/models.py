from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from aangan.core.models import AUTOINCREMENT, Base, PrimaryKey
from aangan.members.models import Member


class Relation(StrEnum):
    """A person's relation to the head of their family."""

    WIFE = auto()
    HUSBAND = auto()
    SON = auto()
    DAUGHTER = auto()
    FATHER = auto()
    MOTHER = auto()
    BROTHER = auto()
    SISTER = auto()
    DAUGHTER_IN_LAW = auto()
    SON_IN_LAW = auto()
    GRANDSON = auto()
    GRANDDAUGHTER = auto()
    RELATIVE = auto()


class Family(Base):
    __tablename__ = "families"
    __table_args__ = AUTOINCREMENT

    id: Mapped[PrimaryKey]
    # No ON DELETE action: `leave_family` appoints a successor before a head is deleted.
    head_id: Mapped[int] = mapped_column(ForeignKey(Member.id), unique=True)
    name: Mapped[str]
    native_place: Mapped[str]


class FamilyPerson(Base):
    """A relative has a `name`. A member has `member_id`, and `joined_at` once they accept."""

    __tablename__ = "family_people"
    __table_args__ = (
        UniqueConstraint("member_id", "family_id"),
        Index(None, "member_id", unique=True, sqlite_where=text("joined_at IS NOT NULL")),
        AUTOINCREMENT,
    )

    id: Mapped[PrimaryKey]
    family_id: Mapped[int] = mapped_column(ForeignKey(Family.id, ondelete="CASCADE"), index=True)
    member_id: Mapped[int | None] = mapped_column(ForeignKey(Member.id, ondelete="CASCADE"))
    name: Mapped[str | None]
    # Null for the head.
    relation: Mapped[Relation | None]
    joined_at: Mapped[datetime | None]
