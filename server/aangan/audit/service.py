from sqlalchemy.orm import Session

from aangan.audit.models import AuditAction, AuditEntry


def record_action(
    session: Session, action: AuditAction, actor_id: int | None, member_id: int | None = None
) -> None:
    """`actor_id` is None for a server command. `member_id` is the affected member, if any."""
    session.add(AuditEntry(action=action, actor_id=actor_id, member_id=member_id))
