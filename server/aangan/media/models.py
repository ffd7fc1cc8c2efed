from enum import StrEnum, auto

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from aangan.auth.models import Account
from aangan.core.models import Base, CreationTime


class PhotoPurpose(StrEnum):
    PROFILE = auto()
    POST = auto()
    MATRIMONY = auto()
    FACILITY = auto()
    MESSAGE = auto()


class Photo(Base):
    """An upload. `purpose` is null until the owner attaches it to a record."""

    __tablename__ = "photos"

    id: Mapped[str] = mapped_column(primary_key=True)
    owner_id: Mapped[int | None] = mapped_column(
        ForeignKey(Account.id, ondelete="SET NULL"), index=True
    )
    purpose: Mapped[PhotoPurpose | None]
    created_at: Mapped[CreationTime]
