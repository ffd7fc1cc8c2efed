"""Changes of a member's status and roles."""

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from aangan.account.name_changes import refresh_dependent_records
from aangan.audit.models import AuditAction
from aangan.audit.service import record_action
from aangan.auth.models import Account
from aangan.core.errors import NotFoundError
from aangan.members.administrators import reject_last_administrator
from aangan.members.directory import index_member
from aangan.members.errors import StatusConflictError
from aangan.members.models import Member, MemberStatus
from aangan.members.phone_changes import change_phone
from aangan.members.profile_updates import apply_identity, apply_status
from aangan.members.schemas import Identity
from aangan.moderation.roles import change_roles
from aangan.moderation.schemas import AdminMemberUpdate
from aangan.notifications.kinds import NotificationKind
from aangan.notifications.models import PushRegistration
from aangan.notifications.service import notify_member

STATUS_TRANSITIONS = {
    (MemberStatus.PENDING, MemberStatus.ACTIVE): AuditAction.MEMBER_APPROVED,
    (MemberStatus.PENDING, MemberStatus.REJECTED): AuditAction.MEMBER_REJECTED,
    (MemberStatus.REJECTED, MemberStatus.ACTIVE): AuditAction.MEMBER_APPROVED,
    (MemberStatus.ACTIVE, MemberStatus.SUSPENDED): AuditAction.MEMBER_SUSPENDED,
    (MemberStatus.SUSPENDED, MemberStatus.ACTIVE): AuditAction.MEMBER_REINSTATED,
}


def change_status(
    session: Session, actor_id: int, member: Member, status: MemberStatus, reason: str | None
) -> None:
    """Setting the current status does nothing, so a retried request succeeds."""
    if status is member.status:
        return
    action = STATUS_TRANSITIONS.get((member.status, status))
    if action is None:
        raise StatusConflictError(f"status cannot change from {member.status} to {status}")
    reject_last_administrator(session, member)
    member.status_reason = reason or None
    apply_status(session, member, status)
    record_action(session, action, actor_id, member.id)
    if action is AuditAction.MEMBER_APPROVED:
        notify_member(session, member.id, NotificationKind.MEMBERSHIP_APPROVED)
    if action is AuditAction.MEMBER_REINSTATED:
        # The suspension signed their phones out, and a signed-out phone must get no push.
        session.execute(delete(PushRegistration).where(PushRegistration.member_id == member.id))


def grant_administrator(session: Session, phone: str) -> Member:
    """Activate the member with `phone` and give them the admin role, on the operator's behalf."""
    member = session.scalar(select(Member).join(Account).where(Account.phone == phone))
    if member is None:
        raise NotFoundError("PHONE has no profile; sign in and complete Profile Setup first")
    apply_status(session, member, MemberStatus.ACTIVE)
    member.is_administrator = True
    record_action(session, AuditAction.ADMIN_GRANTED_BY_OPERATOR, None, member.id)
    return member


def update_member(
    session: Session, actor_id: int, member: Member, update: AdminMemberUpdate
) -> None:
    changes = update.get_changes()
    if changes.keys() & {*Identity.model_fields, "photo_url"}:
        apply_identity(session, member, changes)
        index_member(session, member)

        if "photo_url" in changes:
            member.photo_id = None
        record_action(session, AuditAction.MEMBER_CORRECTED, actor_id, member.id)
    if "phone" in changes and change_phone(session, member.id, update.phone):
        record_action(session, AuditAction.PHONE_CHANGED, actor_id, member.id)
    if changes.keys() & {"name", "phone"}:
        refresh_dependent_records(session, member.id)
    if "status" in changes:
        change_status(session, actor_id, member, update.status, update.reason)
    if changes.keys() & {"roles", "rep_facility_ids"}:
        change_roles(session, actor_id, member, update.roles, update.rep_facility_ids)
