"""Demo families. The member's login heads one, and the representative's is invited to it."""

from aangan.families.listing import get_own_family
from aangan.families.models import Relation
from aangan.families.schemas import FamilyDetails, FamilyInvitationCreate, RelativeCreate
from aangan.families.service import accept_invitation, add_relative, invite_member, save_family
from dev.demo.context import DemoContext
from dev.demo.logins import Login
from dev.demo.members import create_member


def create_families(context: DemoContext) -> None:
    session = context.session
    head = context.login_members[Login.MEMBER]
    save_family(session, head.id, FamilyDetails(name="Agrawal family", native_place="Nawalgarh"))
    for phone, name, gender, dob, relation in (
        ("9000000031", "Rekha Agrawal", "female", "1974-07-09", Relation.WIFE),
        ("9000000032", "Tarun Agrawal", "male", "2000-12-01", Relation.SON),
    ):
        fields = {
            "name": name,
            "gender": gender,
            "dob": dob,
            "gotra": head.gotra,
            "city": head.city,
            "state": head.state,
            "father_name": "Gopal" if gender == "female" else head.name,
        }
        member = create_member(context, phone, "active", fields)
        invite_member(
            session, head.id, FamilyInvitationCreate(member_id=member.id, relation=relation)
        )
        accept_invitation(session, member.id, get_own_family(session, member.id).invitations[0].id)
    add_relative(session, head.id, RelativeCreate(name="Shanti Devi", relation=Relation.MOTHER))
    invited_id = context.login_members[Login.REPRESENTATIVE].id
    invite_member(
        session, head.id, FamilyInvitationCreate(member_id=invited_id, relation=Relation.RELATIVE)
    )
