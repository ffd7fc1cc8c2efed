"""Changes to a family. Only its head edits it; any linked member can leave."""

from typing import Any

from sqlalchemy import select
from sqlalchemy.orm import Session

from aangan.core.dates import get_current_time
from aangan.core.errors import ForbiddenError, NotFoundError
from aangan.core.records import count_records, get_record, set_attributes
from aangan.core.rows import fetch_row
from aangan.families.errors import AlreadyInFamilyError, FamilyFullError
from aangan.families.listing import INVITATION_STATEMENT
from aangan.families.models import Family, FamilyPerson, Relation
from aangan.families.schemas import FamilyDetails, FamilyInvitationCreate, RelativeCreate
from aangan.members.models import Member
from aangan.members.visibility import get_visible_member
from aangan.notifications.kinds import NotificationKind
from aangan.notifications.service import notify_member

MAX_PERSON_COUNT = 50
SPOUSE_RELATIONS = {Relation.WIFE, Relation.HUSBAND}
# These relations stay true when the head's spouse takes over.
DESCENDANT_RELATIONS = {
    Relation.SON,
    Relation.DAUGHTER,
    Relation.SON_IN_LAW,
    Relation.DAUGHTER_IN_LAW,
    Relation.GRANDSON,
    Relation.GRANDDAUGHTER,
}


def find_membership(session: Session, member_id: int) -> FamilyPerson | None:
    return session.scalar(
        select(FamilyPerson).where(
            FamilyPerson.member_id == member_id, FamilyPerson.joined_at.is_not(None)
        )
    )


def get_headed_family(session: Session, head_id: int) -> Family:
    family = session.scalar(select(Family).where(Family.head_id == head_id))
    if family is None:
        raise ForbiddenError("the caller is not the head of a family")
    return family


def save_family(session: Session, head_id: int, details: FamilyDetails) -> None:
    if find_membership(session, head_id):
        set_attributes(get_headed_family(session, head_id), dict(details))
        return
    family = Family(head_id=head_id, **dict(details))
    session.add(family)
    session.flush()
    session.add(FamilyPerson(family_id=family.id, member_id=head_id, joined_at=get_current_time()))


def add_person(session: Session, head_id: int, relation: Relation, /, **identity: Any) -> bool:
    """Return False if the family already has this person, as it does after a retried request."""
    family_id = get_headed_family(session, head_id).id
    if session.scalar(select(FamilyPerson).filter_by(family_id=family_id, **identity)):
        return False
    if (
        count_records(session, FamilyPerson, FamilyPerson.family_id == family_id)
        >= MAX_PERSON_COUNT
    ):
        raise FamilyFullError(f"the family already has {MAX_PERSON_COUNT} people")
    session.add(FamilyPerson(**{**identity, "relation": relation}, family_id=family_id))
    return True


def add_relative(session: Session, head_id: int, relative: RelativeCreate) -> None:
    add_person(session, head_id, relative.relation, **dict(relative))


def invite_member(session: Session, head_id: int, invitation: FamilyInvitationCreate) -> None:
    """Inviting a member of another family succeeds, since a refusal would reveal a hidden one."""
    member_id = get_visible_member(session, head_id, invitation.member_id)["id"]
    if add_person(session, head_id, invitation.relation, member_id=member_id):
        head_name = get_record(session, Member, head_id).name
        notify_member(
            session, member_id, NotificationKind.FAMILY_INVITATION, head_id, head_name, head_id
        )


def get_managed_person(session: Session, head_id: int, person_id: int) -> FamilyPerson:
    family_id = get_headed_family(session, head_id).id
    person = session.get(FamilyPerson, person_id)
    if person is None or person.family_id != family_id or person.member_id == head_id:
        raise NotFoundError(f"the caller's family has no other person with id {person_id}")
    return person


def get_invitation(session: Session, member_id: int, invitation_id: int) -> FamilyPerson:
    statement = INVITATION_STATEMENT.where(FamilyPerson.id == invitation_id)
    return get_record(session, FamilyPerson, fetch_row(session, statement, viewer_id=member_id).id)


def accept_invitation(session: Session, member_id: int, invitation_id: int) -> None:
    invitation = get_invitation(session, member_id, invitation_id)
    if find_membership(session, member_id):
        raise AlreadyInFamilyError("the caller must leave their family first")
    invitation.joined_at = get_current_time()


def leave_family(session: Session, member_id: int) -> None:
    membership = find_membership(session, member_id)
    if membership is None:
        return
    family = get_record(session, Family, membership.family_id)
    session.delete(membership)
    if family.head_id == member_id:
        appoint_successor(session, family)
    session.flush()


def appoint_successor(session: Session, family: Family) -> None:
    people = session.scalars(
        select(FamilyPerson)
        .where(FamilyPerson.family_id == family.id)
        .order_by(FamilyPerson.joined_at)
    ).all()
    successor = next((person for person in people if person.joined_at), None)
    if successor is None or successor.member_id is None:
        session.delete(family)
        return
    kept_relations = DESCENDANT_RELATIONS if successor.relation in SPOUSE_RELATIONS else set()
    for person in people:
        if person.relation not in kept_relations:
            person.relation = Relation.RELATIVE
    successor.relation = None
    family.head_id = successor.member_id
