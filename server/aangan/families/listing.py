"""A family as one viewer may see it."""

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session, aliased

from aangan.core.rows import AnyRow, fetch_rows
from aangan.families.models import Family, FamilyPerson
from aangan.families.schemas import FamilyInvitation, FamilyListing, FamilyPersonItem, OwnFamily
from aangan.members.models import Member
from aangan.members.visibility import IS_VISIBLE_MEMBER, VIEWER_ID, get_visible_members

MEMBERSHIP = aliased(FamilyPerson)
PEOPLE_STATEMENT = (
    select(
        FamilyPerson.__table__,
        Family.head_id,
        Family.name.label("family_name"),
        Family.native_place,
        Member.name.label("member_name"),
        Member.shows_family,
    )
    .select_from(MEMBERSHIP)
    .join(Family, Family.id == MEMBERSHIP.family_id)
    .join(FamilyPerson, FamilyPerson.family_id == Family.id)
    .outerjoin(Member, Member.id == FamilyPerson.member_id)
    .where(MEMBERSHIP.member_id == bindparam("member_id"), MEMBERSHIP.joined_at.is_not(None))
    .order_by(FamilyPerson.relation.is_not(None), FamilyPerson.id)
)
INVITATION_STATEMENT = (
    select(
        FamilyPerson.id,
        FamilyPerson.relation,
        Family.name.label("family_name"),
        Member.name.label("head_name"),
    )
    .join(Family, Family.id == FamilyPerson.family_id)
    .join(Member, Member.id == Family.head_id)
    .where(FamilyPerson.member_id == VIEWER_ID, FamilyPerson.joined_at.is_(None), IS_VISIBLE_MEMBER)
)


def get_family_listing(
    session: Session, viewer_id: int, member_id: int, is_own_view: bool = False
) -> FamilyListing | None:
    """In their own view, a member always sees themselves, and the head sees everyone."""
    rows = fetch_rows(session, PEOPLE_STATEMENT, member_id=member_id)
    if not rows:
        return None
    family = rows[0]
    members = get_visible_members(session, viewer_id, [row.member_id for row in rows])

    def is_listed(row: AnyRow) -> bool:
        if row.member_id is None or (is_own_view and viewer_id in (row.member_id, family.head_id)):
            return True
        return bool(row.joined_at and row.shows_family and row.member_id in members)

    listed_rows = list(filter(is_listed, rows))
    listed_member_ids = {row.member_id for row in listed_rows}
    if member_id not in listed_member_ids:
        return None
    people = [
        FamilyPersonItem(
            id=row.id,
            name=row.name or row.member_name,
            relation=row.relation if family.head_id in listed_member_ids else None,
            is_head=row.member_id == family.head_id,
            is_invited=row.member_id is not None and row.joined_at is None,
            member=members.get(row.member_id),
        )
        for row in listed_rows
    ]
    return FamilyListing(name=family.family_name, native_place=family.native_place, people=people)


def get_own_family(session: Session, viewer_id: int) -> OwnFamily:
    family = get_family_listing(session, viewer_id, viewer_id, is_own_view=True)
    rows = fetch_rows(session, INVITATION_STATEMENT, viewer_id=viewer_id)
    return OwnFamily(family=family, invitations=[FamilyInvitation(**row._asdict()) for row in rows])
