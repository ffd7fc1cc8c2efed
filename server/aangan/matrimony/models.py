from datetime import date, datetime
from enum import StrEnum, auto

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from aangan.core.models import AUTOINCREMENT, Base, CreationTime, PrimaryKey
from aangan.core.search_index import SearchIndex
from aangan.gazetteer.models import PlaceColumns
from aangan.gotras.models import GotraColumns, create_gotra_constraint
from aangan.media.albums import PhotoAlbums
from aangan.media.models import PhotoPurpose
from aangan.members.models import Gender, Member


class CreatedFor(StrEnum):
    SELF = auto()
    SON = auto()
    DAUGHTER = auto()
    SIBLING = auto()
    RELATIVE = auto()


class MaritalStatus(StrEnum):
    NEVER = auto()
    DIVORCED = auto()
    WIDOWED = auto()


class InterestStatus(StrEnum):
    SENT = auto()
    ACCEPTED = auto()
    DECLINED = auto()
    WITHDRAWN = auto()


class MatrimonyProfile(PlaceColumns, GotraColumns, Base):
    __tablename__ = "matrimony_profiles"
    __table_args__ = (create_gotra_constraint(), AUTOINCREMENT)

    id: Mapped[PrimaryKey]
    owner_id: Mapped[int] = mapped_column(ForeignKey(Member.id, ondelete="CASCADE"), index=True)
    client_id: Mapped[str | None]
    # Text that sorts the newest profile first.
    sort_key: Mapped[str] = mapped_column(default="", index=True)
    created_for: Mapped[CreatedFor]
    name: Mapped[str]
    gender: Mapped[Gender]
    dob: Mapped[date]
    height_cm: Mapped[int]
    marital_status: Mapped[MaritalStatus]
    visible: Mapped[bool] = mapped_column(default=True)
    is_taken_down: Mapped[bool] = mapped_column(default=False)
    education: Mapped[str]
    education_keys: Mapped[str]
    profession: Mapped[str]
    profession_keys: Mapped[str]
    family_details: Mapped[str] = mapped_column(default="")
    preferences: Mapped[str] = mapped_column(default="")
    # Also the time at which the owner confirmed the subject's consent.
    created_at: Mapped[CreationTime]


MATRIMONY_SEARCH_INDEX = SearchIndex("matrimony_search_terms", MatrimonyProfile.id)
MATRIMONY_ALBUMS = PhotoAlbums("matrimony_photos", MatrimonyProfile.id, PhotoPurpose.MATRIMONY)


class Interest(Base):
    __tablename__ = "interests"
    __table_args__ = (
        Index(None, "pair_key", unique=True, sqlite_where=text("status = 'sent'")),
        AUTOINCREMENT,
    )

    id: Mapped[PrimaryKey]
    from_profile_id: Mapped[int] = mapped_column(
        ForeignKey(MatrimonyProfile.id, ondelete="CASCADE"), index=True
    )
    to_profile_id: Mapped[int] = mapped_column(
        ForeignKey(MatrimonyProfile.id, ondelete="CASCADE"), index=True
    )
    # Both profile ids in ascending order, so that the unique index covers both directions.
    pair_key: Mapped[str]
    status: Mapped[InterestStatus] = mapped_column(default=InterestStatus.SENT)
    # False if the sender had blocked the recipient. Refusing it would reveal who the recipient is.
    is_delivered: Mapped[bool]
    created_at: Mapped[CreationTime]
    decided_at: Mapped[datetime | None]
