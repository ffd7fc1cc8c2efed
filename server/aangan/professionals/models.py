from enum import StrEnum, auto

from sqlalchemy import JSON, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from aangan.core.models import Base
from aangan.core.search_index import SearchIndex
from aangan.members.models import Member


class ProfessionalCategory(StrEnum):
    GOVT_JOB = auto()
    PRIVATE_JOB = auto()
    BUSINESS = auto()
    PROFESSION = auto()
    SERVICE = auto()


class Offer(StrEnum):
    GUIDANCE = auto()
    NETWORKING = auto()
    CAREER = auto()
    BUSINESS = auto()
    HELP = auto()


class ProfessionalProfile(Base):
    __tablename__ = "professional_profiles"

    member_id: Mapped[int] = mapped_column(
        ForeignKey(Member.id, ondelete="CASCADE"), primary_key=True
    )
    sort_name: Mapped[str] = mapped_column(index=True)
    category: Mapped[ProfessionalCategory]
    title: Mapped[str]
    organisation: Mapped[str | None]
    city: Mapped[str]
    state: Mapped[str | None]
    city_key: Mapped[str]
    offers: Mapped[list[Offer]] = mapped_column(JSON)
    description: Mapped[str]

    __table_args__ = (Index(None, "city_key", "sort_name"),)


PROFESSIONAL_SEARCH_INDEX = SearchIndex("professional_search_terms", ProfessionalProfile.member_id)
