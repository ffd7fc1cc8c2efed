from datetime import date

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from aangan.core.models import AUTOINCREMENT, Base, PrimaryKey
from aangan.members.models import Gender, Member


class ImportedMember(Base):
    __tablename__ = "imported_members"
    # Relatives share a phone number.
    __table_args__ = (UniqueConstraint("phone", "normalized_name"), AUTOINCREMENT)

    id: Mapped[PrimaryKey]
    phone: Mapped[str]
    normalized_name: Mapped[str]
    # The applicant or member whose phone and name match this row.
    member_id: Mapped[int | None] = mapped_column(
        ForeignKey(Member.id, ondelete="CASCADE"), index=True
    )
    prefill_attempt_count: Mapped[int] = mapped_column(default=0)
    sort_name: Mapped[str] = mapped_column(index=True)
    search_terms: Mapped[str]
    name: Mapped[str]
    gender: Mapped[Gender | None]
    dob: Mapped[date | None]
    father_name: Mapped[str | None]
    gotra: Mapped[str | None]
    city: Mapped[str | None]
    state: Mapped[str | None]
