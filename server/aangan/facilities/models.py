from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import JSON, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from aangan.core.models import AUTOINCREMENT, Base, CreationTime, PrimaryKey
from aangan.core.search_index import SearchIndex
from aangan.gazetteer.models import PlaceColumns
from aangan.media.albums import PhotoAlbums
from aangan.media.models import PhotoPurpose
from aangan.members.models import Member


class FacilityType(StrEnum):
    HALL = auto()
    HOSTEL = auto()
    TEMPLE = auto()
    OTHER = auto()


class CommitteeRole(StrEnum):
    PRESIDENT = auto()
    SECRETARY = auto()
    TREASURER = auto()
    MEMBER = auto()


class FacilityPostKind(StrEnum):
    EVENT = auto()
    ANNOUNCEMENT = auto()


class Facility(PlaceColumns, Base):
    __tablename__ = "facilities"
    __table_args__ = AUTOINCREMENT

    id: Mapped[PrimaryKey]
    client_id: Mapped[str | None] = mapped_column(unique=True)
    type: Mapped[FacilityType]
    name: Mapped[str]
    sort_name: Mapped[str] = mapped_column(index=True)
    description: Mapped[str] = mapped_column(default="")
    address: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    geohash: Mapped[str]
    amenities: Mapped[list[str]] = mapped_column(JSON, default=list)
    contact_phone: Mapped[str]
    updated_by: Mapped[int | None] = mapped_column(
        ForeignKey(Member.id, ondelete="SET NULL"), index=True
    )
    updated_at: Mapped[datetime]


FACILITY_SEARCH_INDEX = SearchIndex("facility_search_terms", Facility.id)
FACILITY_ALBUMS = PhotoAlbums("facility_photos", Facility.id, PhotoPurpose.FACILITY)


class CommitteeMember(Base):
    __tablename__ = "committee_members"

    facility_id: Mapped[int] = mapped_column(
        ForeignKey(Facility.id, ondelete="CASCADE"), primary_key=True
    )
    order: Mapped[int] = mapped_column(primary_key=True)
    role: Mapped[CommitteeRole]
    name: Mapped[str]
    phone: Mapped[str | None]


class FacilityPost(Base):
    __tablename__ = "facility_posts"
    __table_args__ = (UniqueConstraint("facility_id", "client_id"), AUTOINCREMENT)

    id: Mapped[PrimaryKey]
    facility_id: Mapped[int] = mapped_column(ForeignKey(Facility.id, ondelete="CASCADE"))
    client_id: Mapped[str | None]
    kind: Mapped[FacilityPostKind]
    title: Mapped[str]
    body: Mapped[str]
    event_date: Mapped[datetime | None]
    created_at: Mapped[CreationTime]
