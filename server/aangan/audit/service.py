from sqlalchemy.orm import Session

from aangan.audit.models import AuditAction, AuditEntry


def record_action(
    session: Session,
    action: AuditAction,
    actor_id: int | None,
    member_id: int | None = None,
    record_id: int | None = None,
) -> None:
    """`actor_id` is None for a server command. The other ids name the affected member or record."""
    session.add(
        AuditEntry(action=action, actor_id=actor_id, member_id=member_id, record_id=record_id)
    )
