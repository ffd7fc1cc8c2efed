from datetime import date
from enum import StrEnum, auto

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from aangan.auth.models import Account
from aangan.core.models import Base, CreationTime
from aangan.core.schemas import Language
from aangan.core.search_index import SearchIndex
from aangan.gazetteer.models import PlaceColumns
from aangan.gotras.models import GotraColumns, create_gotra_constraint
from aangan.media.models import Photo


class Gender(StrEnum):
    FEMALE = auto()
    MALE = auto()
    OTHER = auto()


class MemberStatus(StrEnum):
    PENDING = auto()
    ACTIVE = auto()
    REJECTED = auto()
    SUSPENDED = auto()


class Member(PlaceColumns, GotraColumns, Base):
    """The profile of an account. Both rows have the same id."""

    __tablename__ = "members"
    __table_args__ = (
        create_gotra_constraint(),
        Index(None, "sort_name"),
        Index(None, "status", "sort_name"),
        Index(None, "status", "submitted_at"),
        Index(None, "is_administrator", "status"),
        Index(None, "is_representative", "status"),
        Index(None, "status", "geohash", "lat", "lng"),
        Index(None, "gotra_id", "status", "sort_name"),
        Index(None, "state", "shows_city", "status", "sort_name"),
        Index(None, "city_key", "shows_city", "status", "sort_name"),
    )

    id: Mapped[int] = mapped_column(ForeignKey(Account.id, ondelete="CASCADE"), primary_key=True)
    name: Mapped[str]
    sort_name: Mapped[str]
    gender: Mapped[Gender]
    dob: Mapped[date]
    father_name: Mapped[str]
    photo_id: Mapped[str | None] = mapped_column(ForeignKey(Photo.id), index=True)
    language: Mapped[Language]

    status: Mapped[MemberStatus]
    status_reason: Mapped[str | None]
    is_administrator: Mapped[bool] = mapped_column(default=False)
    is_representative: Mapped[bool] = mapped_column(default=False)

    shows_phone: Mapped[bool] = mapped_column(default=False)
    shows_dob: Mapped[bool] = mapped_column(default=False)
    shows_city: Mapped[bool] = mapped_column(default=True)
    shows_photo: Mapped[bool] = mapped_column(default=True)
    shows_father_name: Mapped[bool] = mapped_column(default=True)
    shows_gender: Mapped[bool] = mapped_column(default=True)
    shows_family: Mapped[bool] = mapped_column(default=True)
    allow_chat: Mapped[bool] = mapped_column(default=True)
    allow_push: Mapped[bool] = mapped_column(default=True)
    last_read_notification_id: Mapped[int] = mapped_column(default=0)

    # Null unless the member shares their location.
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    geohash: Mapped[str | None]

    submitted_at: Mapped[CreationTime]
    # Also the time at which the member accepted the terms.
    created_at: Mapped[CreationTime]


MEMBER_SEARCH_INDEX = SearchIndex("member_search_terms", Member.id, has_pair_terms=True)


class Block(Base):
    __tablename__ = "blocks"

    blocker_id: Mapped[int] = mapped_column(
        ForeignKey(Member.id, ondelete="CASCADE"), primary_key=True
    )
    blocked_id: Mapped[int] = mapped_column(
        ForeignKey(Member.id, ondelete="CASCADE"), primary_key=True, index=True
    )


class FacilityAssignment(Base):
    """A facility that a representative may edit."""

    __tablename__ = "facility_assignments"

    member_id: Mapped[int] = mapped_column(
        ForeignKey(Member.id, ondelete="CASCADE"), primary_key=True
    )
    # Referenced by name, because the facilities feature is in a higher layer.
    facility_id: Mapped[int] = mapped_column(
        ForeignKey("facilities.id", ondelete="CASCADE"), primary_key=True, index=True
    )
