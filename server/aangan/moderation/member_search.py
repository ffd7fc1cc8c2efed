"""The admin panel's member lists, which ignore status and blocks."""

from sqlalchemy import bindparam, select, union_all
from sqlalchemy.orm import Session

from aangan.auth.models import Account
from aangan.core.pagination import KeysetQuery, Page
from aangan.core.search_query import SearchQuery, separate_phone
from aangan.gazetteer.service import find_city_keys
from aangan.members.models import MEMBER_SEARCH_INDEX, Member, MemberStatus
from aangan.members.profiles import PROFILE_STATEMENT, build_profile
from aangan.members.schemas import Profile
from aangan.moderation.schemas import AdminMemberRequest

IS_APPLICANT = Member.status == MemberStatus.PENDING
APPLICANT_QUERY = KeysetQuery(
    PROFILE_STATEMENT.where(IS_APPLICANT), [Member.submitted_at, Member.id]
)
ROLE_HOLDER_IDS = union_all(
    select(Member.id).where(Member.is_administrator),
    select(Member.id).where(Member.is_representative),
)
PROFILE_QUERY = SearchQuery(
    MEMBER_SEARCH_INDEX,
    PROFILE_STATEMENT,
    Member.sort_name,
    {
        "has_role": Member.id.in_(ROLE_HOLDER_IDS),
        "status": Member.status == bindparam("status"),
        "phone": Member.id
        == select(Account.id)
        .where(Account.phone == bindparam("phone"))
        .correlate(None)
        .scalar_subquery(),
    },
    find_city_keys,
)


def search_profiles(session: Session, request: AdminMemberRequest) -> Page[Profile]:
    request, phone = separate_phone(request)
    return PROFILE_QUERY.fetch_page(
        session, request, status=request.status, phone=phone, has_role=request.has_role or None
    ).map_rows(build_profile)
