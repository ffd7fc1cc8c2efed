from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from aangan.core.models import AUTOINCREMENT, Base, CreationTime, PrimaryKey


class Account(Base):
    """A verified phone number."""

    __tablename__ = "accounts"
    __table_args__ = AUTOINCREMENT

    id: Mapped[PrimaryKey]
    phone: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[CreationTime]


class Device(Base):
    """One sign-in. A token names this row, so deleting the row revokes the token."""

    __tablename__ = "devices"
    __table_args__ = AUTOINCREMENT

    id: Mapped[PrimaryKey]
    # Random, because a restored backup reissues row ids that older tokens would still name.
    token_id: Mapped[str] = mapped_column(unique=True)
    account_id: Mapped[int] = mapped_column(ForeignKey(Account.id, ondelete="CASCADE"), index=True)
    last_used_at: Mapped[CreationTime]


class OneTimeCode(Base):
    """A sent code. The row outlives the code, because the SMS limits count rows."""

    __tablename__ = "one_time_codes"
    __table_args__ = AUTOINCREMENT

    id: Mapped[PrimaryKey]
    phone: Mapped[str] = mapped_column(index=True)
    code_hash: Mapped[bytes]
    attempt_count: Mapped[int] = mapped_column(default=0)
    is_used: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreationTime] = mapped_column(index=True)
