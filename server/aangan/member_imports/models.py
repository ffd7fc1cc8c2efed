from datetime import date

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from aangan.core.models import AUTOINCREMENT, Base, PrimaryKey
from aangan.members.models import Gender, Member


class ImportedMember(Base):
    __tablename__ = "imported_members"
    __table_args__ = (
        # Relatives share a phone number.
        UniqueConstraint("phone", "normalized_name"),
        # A search scans this index in list order and reads only the matching rows.
        Index(None, "sort_name", "id", "search_terms"),
        AUTOINCREMENT,
    )

    id: Mapped[PrimaryKey]
    phone: Mapped[str]
    normalized_name: Mapped[str]
    # The applicant or member whose phone and name match this row.
    member_id: Mapped[int | None] = mapped_column(
        ForeignKey(Member.id, ondelete="CASCADE"), index=True
    )
    prefill_attempt_count: Mapped[int] = mapped_column(default=0)
    sort_name: Mapped[str]
    search_terms: Mapped[str]
    name: Mapped[str]
    gender: Mapped[Gender | None]
    dob: Mapped[date | None]
    father_name: Mapped[str | None]
    gotra: Mapped[str | None]
    city: Mapped[str | None]
    state: Mapped[str | None]
