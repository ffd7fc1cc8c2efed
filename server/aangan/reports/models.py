from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from aangan.core.models import AUTOINCREMENT, Base, CreationTime, PrimaryKey
from aangan.media.models import Photo
from aangan.members.models import Member


class ReportTarget(StrEnum):
    USER = auto()
    MESSAGE = auto()
    PROFILE = auto()


class ReportCategory(StrEnum):
    SPAM = auto()
    ABUSE = auto()
    FALSE_DETAILS = auto()
    OTHER = auto()


class ReportStatus(StrEnum):
    OPEN = auto()
    CLOSED = auto()


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = AUTOINCREMENT

    id: Mapped[PrimaryKey]
    reporter_id: Mapped[int | None] = mapped_column(
        ForeignKey(Member.id, ondelete="SET NULL"), index=True
    )
    # The member responsible for the content.
    subject_id: Mapped[int | None] = mapped_column(
        ForeignKey(Member.id, ondelete="SET NULL"), index=True
    )
    target_type: Mapped[ReportTarget]
    target_id: Mapped[int]
    content: Mapped[str]
    category: Mapped[ReportCategory]
    reason: Mapped[str]
    status: Mapped[ReportStatus] = mapped_column(default=ReportStatus.OPEN, index=True)
    note: Mapped[str | None]
    created_at: Mapped[CreationTime]
    # Set when the subject's account is deleted.
    expires_at: Mapped[datetime | None]


class ReportPhoto(Base):
    """Keeps a reported photo from being deleted as unreferenced."""

    __tablename__ = "report_photos"

    report_id: Mapped[int] = mapped_column(
        ForeignKey(Report.id, ondelete="CASCADE"), primary_key=True
    )
    photo_id: Mapped[str] = mapped_column(ForeignKey(Photo.id), primary_key=True, index=True)
