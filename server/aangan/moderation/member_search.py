"""The admin panel's member lists, which ignore status and blocks."""

from sqlalchemy import bindparam, exists, select, union_all
from sqlalchemy.orm import Session

from aangan.auth.models import Account
from aangan.core.pagination import KeysetQuery, Page
from aangan.core.rows import AnyRow, fetch_row
from aangan.core.search_query import SearchQuery, separate_phone
from aangan.gazetteer.service import find_city_keys
from aangan.member_imports.models import ImportedMember
from aangan.members.models import MEMBER_SEARCH_INDEX, Member, MemberStatus
from aangan.members.profiles import PROFILE_STATEMENT, get_profile_fields
from aangan.moderation.schemas import AdminMemberRequest, AdminProfile

IS_APPLICANT = Member.status == MemberStatus.PENDING
MATCHES_IMPORTED_LIST = exists().where(ImportedMember.member_id == Member.id)
ADMIN_PROFILE_STATEMENT = PROFILE_STATEMENT.add_columns(
    MATCHES_IMPORTED_LIST.label("matches_imported_list")
)
DETAIL_STATEMENT = ADMIN_PROFILE_STATEMENT.where(Member.id == bindparam("member_id"))
APPLICANT_QUERY = KeysetQuery(
    ADMIN_PROFILE_STATEMENT.where(IS_APPLICANT), [Member.submitted_at, Member.id]
)
ROLE_HOLDER_IDS = union_all(
    select(Member.id).where(Member.is_administrator),
    select(Member.id).where(Member.is_representative),
)
PROFILE_QUERY = SearchQuery(
    MEMBER_SEARCH_INDEX,
    ADMIN_PROFILE_STATEMENT,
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


def build_admin_profile(row: AnyRow) -> AdminProfile:
    return AdminProfile(**get_profile_fields(row))


def get_admin_profile(session: Session, member_id: int) -> AdminProfile:
    return build_admin_profile(fetch_row(session, DETAIL_STATEMENT, member_id=member_id))


def search_profiles(session: Session, request: AdminMemberRequest) -> Page[AdminProfile]:
    request, phone = separate_phone(request)
    return PROFILE_QUERY.fetch_page(
        session, request, status=request.status, phone=phone, has_role=request.has_role or None
    ).map_rows(build_admin_profile)
