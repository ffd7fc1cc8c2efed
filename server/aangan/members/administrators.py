"""The rule that the association always has an active administrator."""

from sqlalchemy import and_
from sqlalchemy.orm import Session

from aangan.core.records import count_records
from aangan.members.errors import LastAdministratorError
from aangan.members.models import Member, MemberStatus
from aangan.members.visibility import IS_ACTIVE_MEMBER

IS_ACTIVE_ADMINISTRATOR = and_(Member.is_administrator, IS_ACTIVE_MEMBER)


def reject_last_administrator(session: Session, member: Member) -> None:
    """Call before demoting, suspending or deleting `member`."""
    if (
        member.is_administrator
        and member.status is MemberStatus.ACTIVE
        and count_records(session, Member, IS_ACTIVE_ADMINISTRATOR) == 1
    ):
        raise LastAdministratorError(f"member {member.id} is the last active administrator")
