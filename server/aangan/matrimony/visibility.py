"""Which matrimony profiles a viewer may see, and which of their fields."""

from sqlalchemy import and_, bindparam, case, exists, or_, select
from sqlalchemy.orm import Session, aliased

from aangan.core.dates import calculate_age
from aangan.core.rows import AnyRow, fetch_row
from aangan.gazetteer.service import get_place_fields
from aangan.gotras.models import Gotra
from aangan.gotras.service import GOTRA_NAME_COLUMNS, get_gotra_fields
from aangan.matrimony.models import MATRIMONY_ALBUMS, Interest, InterestStatus, MatrimonyProfile
from aangan.matrimony.schemas import MatchProfile
from aangan.media.albums import get_album_photo_urls
from aangan.members.models import Block, Member
from aangan.members.visibility import IS_ACTIVE_MEMBER, VIEWER_ID

OWNER_ONLY_FIELD_NAMES = ("user_id", "dob", "visible", "is_taken_down")
OWN_PROFILE = aliased(MatrimonyProfile)

IS_OWN_PROFILE = MatrimonyProfile.owner_id == VIEWER_ID
# A block by the viewer has no effect, or blocking a member would reveal their profiles.
IS_AVAILABLE_PROFILE = and_(
    ~MatrimonyProfile.is_taken_down,
    exists().where(Member.id == MatrimonyProfile.owner_id, IS_ACTIVE_MEMBER),
    MatrimonyProfile.owner_id.not_in(select(Block.blocker_id).where(Block.blocked_id == VIEWER_ID)),
)
IS_OWN_INTEREST = and_(
    OWN_PROFILE.owner_id == VIEWER_ID,
    or_(
        Interest.from_profile_id == OWN_PROFILE.id,
        and_(Interest.to_profile_id == OWN_PROFILE.id, Interest.is_delivered),
    ),
)
IS_SENT_BY_VIEWER = Interest.from_profile_id == OWN_PROFILE.id
OTHER_PROFILE_ID = case((IS_SENT_BY_VIEWER, Interest.to_profile_id), else_=Interest.from_profile_id)
IS_ACCEPTED = Interest.status == InterestStatus.ACCEPTED
HAS_ACCEPTED_INTEREST = MatrimonyProfile.id.in_(
    select(OTHER_PROFILE_ID).where(IS_OWN_INTEREST, IS_ACCEPTED).correlate(None)
)
IS_VIEWABLE_PROFILE = or_(
    IS_OWN_PROFILE, and_(IS_AVAILABLE_PROFILE, or_(MatrimonyProfile.visible, HAS_ACCEPTED_INTEREST))
)

MATCH_STATEMENT = (
    select(MatrimonyProfile.__table__, MATRIMONY_ALBUMS.album_column, *GOTRA_NAME_COLUMNS)
    .select_from(MatrimonyProfile)
    .outerjoin(Gotra, Gotra.id == MatrimonyProfile.gotra_id)
)
VIEWABLE_PROFILE_STATEMENT = MATCH_STATEMENT.where(
    MatrimonyProfile.id == bindparam("profile_id"), IS_VIEWABLE_PROFILE
)
CAN_VIEW_PHOTO = exists().where(MATRIMONY_ALBUMS.contains_photo, IS_VIEWABLE_PROFILE)


def build_match_profile(row: AnyRow, viewer_id: int) -> MatchProfile:
    fields = {
        **row._asdict(),
        **get_place_fields(row),
        **get_gotra_fields(row),
        "user_id": row.owner_id,
    }
    if row.owner_id != viewer_id:
        fields.update(dict.fromkeys(OWNER_ONLY_FIELD_NAMES))
    return MatchProfile(**fields, age=calculate_age(row.dob), photo_urls=get_album_photo_urls(row))


def fetch_viewable_row(session: Session, viewer_id: int, profile_id: int) -> AnyRow:
    return fetch_row(
        session, VIEWABLE_PROFILE_STATEMENT, viewer_id=viewer_id, profile_id=profile_id
    )


def get_match_profile(session: Session, viewer_id: int, profile_id: int) -> MatchProfile:
    return build_match_profile(fetch_viewable_row(session, viewer_id, profile_id), viewer_id)
