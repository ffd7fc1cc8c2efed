"""Everything that is stored about one account, without other members' details."""

from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import String, and_, or_, select
from sqlalchemy.orm import Session

from aangan.auth.models import Device
from aangan.chat.models import Message
from aangan.core.models import Base
from aangan.core.rows import AnySelect
from aangan.core.schemas import ApiModel
from aangan.families.models import Family, FamilyPerson
from aangan.matrimony.models import Interest
from aangan.matrimony.profiles import list_own_profiles
from aangan.matrimony.schemas import MatchProfile
from aangan.matrimony.visibility import IS_OWN_INTEREST
from aangan.media.models import Photo
from aangan.media.service import format_photo_url
from aangan.member_imports.listing import HAS_JOINED
from aangan.member_imports.models import ImportedMember
from aangan.member_imports.schemas import ImportedRow
from aangan.members.models import Block, Member
from aangan.members.profiles import get_own_profile
from aangan.members.schemas import OwnProfile
from aangan.members.visibility import VIEWER_ID
from aangan.news.models import Post, Rsvp
from aangan.professionals.models import ProfessionalProfile
from aangan.reports.models import Report

Records = list[dict[str, Any]]


class AccountExport(ApiModel):
    profile: OwnProfile
    matrimony_profiles: list[MatchProfile]
    professional_profiles: Records
    interests: Records
    family: Records
    posts: Records
    rsvps: Records
    sent_messages: Records
    blocked_members: Records
    reports: Records
    member_list_rows: Records
    devices: Records
    photo_urls: list[str]


def select_columns(model: type[Base], column_names: str) -> AnySelect:
    columns = {name: getattr(model, name) for name in column_names.split()}
    return select(
        *(
            (column.cast(String) if name.endswith("_id") else column).label(to_camel(name))
            for name, column in columns.items()
        )
    )


RECORD_STATEMENTS = {
    "professional_profiles": select_columns(
        ProfessionalProfile, "category title organisation city state description offers"
    ).where(ProfessionalProfile.member_id == VIEWER_ID),
    "interests": select_columns(Interest, "from_profile_id to_profile_id status created_at").where(
        IS_OWN_INTEREST
    ),
    "family": select_columns(FamilyPerson, "name relation joined_at")
    .add_columns(Family.name.label("familyName"), Family.native_place.label("nativePlace"))
    .join_from(FamilyPerson, Family)
    .where(
        or_(
            FamilyPerson.member_id == VIEWER_ID,
            and_(Family.head_id == VIEWER_ID, FamilyPerson.member_id.is_(None)),
        )
    ),
    "posts": select_columns(Post, "title body created_at").where(Post.author_id == VIEWER_ID),
    "rsvps": select_columns(Rsvp, "attendee_count")
    .add_columns(Post.title)
    .join_from(Rsvp, Post)
    .where(Rsvp.member_id == VIEWER_ID),
    "sent_messages": select_columns(Message, "conversation_id text photo_id created_at")
    .where(Message.sender_id == VIEWER_ID)
    .order_by(Message.id),
    "blocked_members": select(Member.name)
    .join(Block, Block.blocked_id == Member.id)
    .where(Block.blocker_id == VIEWER_ID),
    "reports": select_columns(Report, "target_type category reason status created_at").where(
        Report.reporter_id == VIEWER_ID
    ),
    # An applicant could otherwise guess names without limit to read the row of a recycled number.
    "member_list_rows": select_columns(ImportedMember, " ".join(ImportedRow.model_fields)).where(
        ImportedMember.member_id == VIEWER_ID, HAS_JOINED
    ),
    "devices": select_columns(Device, "last_used_at").where(Device.account_id == VIEWER_ID),
}


def export_account(session: Session, account_id: int) -> AccountExport:
    records = {
        name: [row._asdict() for row in session.execute(statement, {"viewer_id": account_id})]
        for name, statement in RECORD_STATEMENTS.items()
    }
    photo_ids = session.scalars(select(Photo.id).where(Photo.owner_id == account_id))
    return AccountExport(
        profile=get_own_profile(session, account_id),
        matrimony_profiles=list_own_profiles(session, account_id),
        photo_urls=list(map(format_photo_url, photo_ids)),
        **records,
    )
