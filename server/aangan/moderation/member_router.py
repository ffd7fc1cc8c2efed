from fastapi import APIRouter

from aangan.core.pagination import KeysetQuery, Page, PageParameters
from aangan.core.records import count_records, get_record
from aangan.core.schemas import Id
from aangan.core.services import AppServices
from aangan.members.access import Administrator
from aangan.members.models import Member, MemberStatus
from aangan.members.profiles import PROFILE_STATEMENT, build_profile, get_profile
from aangan.members.schemas import Profile
from aangan.members.visibility import IS_ACTIVE_MEMBER
from aangan.moderation import membership
from aangan.moderation.schemas import AdminMemberUpdate, AdminSummary

IS_APPLICANT = Member.status == MemberStatus.PENDING
APPLICANT_QUERY = KeysetQuery(
    PROFILE_STATEMENT.where(IS_APPLICANT), [Member.submitted_at, Member.id]
)

router = APIRouter(prefix="/admin", tags=["moderation"])


@router.get("/summary")
def get_admin_summary(_viewer: Administrator, services: AppServices) -> AdminSummary:
    with services.database.begin_read() as session:
        return AdminSummary(
            member_count=count_records(session, Member, IS_ACTIVE_MEMBER),
            applicant_count=count_records(session, Member, IS_APPLICANT),
        )


@router.get("/applicants")
def list_applicants(
    page: PageParameters, _viewer: Administrator, services: AppServices
) -> Page[Profile]:
    with services.database.begin_read() as session:
        return APPLICANT_QUERY.fetch_page(session, page).map_rows(build_profile)


@router.get("/members/{member_id}")
def get_member_profile(member_id: Id, _viewer: Administrator, services: AppServices) -> Profile:
    with services.database.begin_read() as session:
        return get_profile(session, member_id)


@router.patch("/members/{member_id}")
def update_member(
    member_id: Id, body: AdminMemberUpdate, viewer: Administrator, services: AppServices
) -> Profile:
    with services.database.begin_write() as session:
        member = get_record(session, Member, member_id)
        if body.status:
            membership.change_status(session, viewer.id, member, body.status, body.reason)
        return get_profile(session, member_id)
