"""Granting and removing of roles."""

from sqlalchemy import delete
from sqlalchemy.orm import Session

from aangan.audit.models import AuditAction
from aangan.audit.service import record_action
from aangan.core.errors import InvalidFieldsError
from aangan.core.records import count_records
from aangan.facilities.models import Facility
from aangan.members.administrators import reject_last_administrator
from aangan.members.models import FacilityAssignment, Member
from aangan.members.schemas import Role


def replace_assignments(session: Session, member: Member, facility_ids: set[int]) -> None:
    if facility_ids and not member.is_representative:
        raise InvalidFieldsError({"repFacilityIds": "invalid"}, "repFacilityIds requires role rep")
    if count_records(session, Facility, Facility.id.in_(facility_ids)) != len(facility_ids):
        raise InvalidFieldsError({"repFacilityIds": "invalid"}, "repFacilityIds has an unknown id")
    session.execute(delete(FacilityAssignment).where(FacilityAssignment.member_id == member.id))
    session.add_all(
        FacilityAssignment(member_id=member.id, facility_id=facility_id)
        for facility_id in facility_ids
    )


def change_roles(
    session: Session,
    actor_id: int,
    member: Member,
    roles: list[Role] | None,
    facility_ids: list[int] | None,
) -> None:
    """None leaves `roles` or `facility_ids` unchanged."""
    if roles is not None:
        if Role.ADMIN not in roles:
            reject_last_administrator(session, member)
        member.is_administrator = Role.ADMIN in roles
        member.is_representative = Role.REP in roles
    if facility_ids is not None or not member.is_representative:
        replace_assignments(session, member, set(facility_ids or ()))
    record_action(session, AuditAction.ROLES_CHANGED, actor_id, member.id)
