from enum import StrEnum, auto

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from aangan.auth.models import Account
from aangan.core.models import AUTOINCREMENT, Base, CreationTime, PrimaryKey


class AuditAction(StrEnum):
    MEMBER_APPROVED = auto()
    MEMBER_REJECTED = auto()
    MEMBER_SUSPENDED = auto()
    MEMBER_REINSTATED = auto()
    ADMIN_GRANTED_BY_OPERATOR = auto()
    MEMBER_CORRECTED = auto()
    MEMBER_REMOVED = auto()
    PHONE_CHANGED = auto()
    REPORT_CLOSED = auto()
    GOTRAS_MERGED = auto()
    GOTRA_SPLIT = auto()
    POST_CREATED = auto()
    POST_UPDATED = auto()
    POST_DELETED = auto()
    ROLES_CHANGED = auto()
    FACILITY_CREATED = auto()
    FACILITY_UPDATED = auto()
    FACILITY_DELETED = auto()
    PROFILE_TAKEN_DOWN = auto()
    PROFILE_RESTORED = auto()
    LIST_IMPORTED = auto()
    LIST_EXPORTED = auto()
    LIST_ROW_DELETED = auto()


class AuditEntry(Base):
    """Stores ids and no names, so that deleting an account also anonymizes its entries."""

    __tablename__ = "audit_entries"
    __table_args__ = AUTOINCREMENT

    id: Mapped[PrimaryKey]
    action: Mapped[AuditAction]
    actor_id: Mapped[int | None] = mapped_column(
        ForeignKey(Account.id, ondelete="SET NULL"), index=True
    )
    member_id: Mapped[int | None] = mapped_column(
        ForeignKey(Account.id, ondelete="SET NULL"), index=True
    )
    # The post or facility that `action` names. It has no foreign key, since the table varies.
    record_id: Mapped[int | None]
    created_at: Mapped[CreationTime]
