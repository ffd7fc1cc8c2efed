"""Reading of interests."""

from sqlalchemy import bindparam, case, func, select
from sqlalchemy.orm import Session

from aangan.chat.models import Participant
from aangan.core.pagination import KeysetQuery, Page
from aangan.core.rows import AnyRow, fetch_count, fetch_row
from aangan.matrimony.models import Interest, InterestStatus, MatrimonyProfile
from aangan.matrimony.schemas import InterestItem, InterestListRequest
from aangan.matrimony.visibility import (
    IS_ACCEPTED,
    IS_OWN_INTEREST,
    IS_SENT_BY_VIEWER,
    IS_VIEWABLE_PROFILE,
    MATCH_STATEMENT,
    OTHER_PROFILE_ID,
    OWN_PROFILE,
    build_match_profile,
)
from aangan.members.visibility import VIEWER_ID

DIRECTION = case((IS_SENT_BY_VIEWER, "sent"), else_="received")
INTEREST_STATEMENT = MATCH_STATEMENT.add_columns(
    Interest.id.label("interest_id"),
    Interest.from_profile_id,
    Interest.to_profile_id,
    Interest.status,
    Interest.created_at.label("sent_at"),
    DIRECTION.label("direction"),
    OWN_PROFILE.name.label("own_profile_name"),
    select(Participant.conversation_id)
    .where(
        Participant.member_id == VIEWER_ID,
        Participant.partner_id == MatrimonyProfile.owner_id,
        IS_ACCEPTED,
    )
    .label("conversation_id"),
).where(IS_OWN_INTEREST, MatrimonyProfile.id == OTHER_PROFILE_ID, IS_VIEWABLE_PROFILE)
DETAIL_STATEMENT = INTEREST_STATEMENT.where(Interest.id == bindparam("interest_id"))
LIST_QUERY = KeysetQuery(
    INTEREST_STATEMENT.where(Interest.status != InterestStatus.WITHDRAWN),
    [Interest.id],
    {
        "profile_id": OWN_PROFILE.id == bindparam("profile_id"),
        "other_profile_id": MatrimonyProfile.id == bindparam("other_profile_id"),
        "direction": bindparam("direction") == DIRECTION,
    },
    is_descending=True,
)
PENDING_COUNT_STATEMENT = INTEREST_STATEMENT.with_only_columns(func.count()).where(
    ~IS_SENT_BY_VIEWER, Interest.status == InterestStatus.SENT
)


def build_interest_item(row: AnyRow, viewer_id: int) -> InterestItem:
    return InterestItem(
        id=row.interest_id,
        from_profile=row.from_profile_id,
        to_profile=row.to_profile_id,
        status=row.status,
        direction=row.direction,
        own_profile_name=row.own_profile_name,
        other_profile=build_match_profile(row, viewer_id),
        conversation_id=row.conversation_id,
        created_at=row.sent_at,
    )


def get_interest(session: Session, viewer_id: int, interest_id: int) -> InterestItem:
    return build_interest_item(
        fetch_row(session, DETAIL_STATEMENT, viewer_id=viewer_id, interest_id=interest_id),
        viewer_id,
    )


def list_interests(
    session: Session, viewer_id: int, request: InterestListRequest
) -> Page[InterestItem]:
    page = LIST_QUERY.fetch_page(session, request, viewer_id=viewer_id, **dict(request))
    return page.map_rows(lambda row: build_interest_item(row, viewer_id))


def count_pending_interests(session: Session, viewer_id: int) -> int:
    return fetch_count(session, PENDING_COUNT_STATEMENT, viewer_id=viewer_id)
