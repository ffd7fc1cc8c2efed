from typing import Annotated

from fastapi import Query
from sqlalchemy import select

from aangan.core.pagination import Page, PageParameters
from aangan.core.records import get_record
from aangan.core.routing import create_router
from aangan.core.schemas import Id
from aangan.core.services import AppServices
from aangan.members.access import Administrator
from aangan.members.models import Member, MemberStatus
from aangan.moderation import membership
from aangan.moderation.member_search import (
    APPLICANT_QUERY,
    IS_APPLICANT,
    MATCHES_IMPORTED_LIST,
    build_admin_profile,
    get_admin_profile,
    search_profiles,
)
from aangan.moderation.schemas import (
    AdminMemberRequest,
    AdminMemberUpdate,
    AdminProfile,
    BulkApproval,
)

APPROVAL_BATCH_SIZE = 25
ACCESS_FIELD_NAMES = {"status", "phone", "roles"}

router = create_router("moderation", prefix="/admin")


@router.get("/applicants")
async def list_applicants(
    page: PageParameters, _viewer: Administrator, services: AppServices
) -> Page[AdminProfile]:
    with services.database.begin_read() as session:
        return APPLICANT_QUERY.fetch_page(session, page).map_rows(build_admin_profile)


@router.get("/members")
async def search_member_profiles(
    request: Annotated[AdminMemberRequest, Query()], _viewer: Administrator, services: AppServices
) -> Page[AdminProfile]:
    """`q` is a name or a mobile number."""
    with services.database.begin_read() as session:
        return search_profiles(session, request)


@router.get("/members/{member_id}")
async def get_member_profile(
    member_id: Id, _viewer: Administrator, services: AppServices
) -> AdminProfile:
    with services.database.begin_read() as session:
        return get_admin_profile(session, member_id)


@router.patch("/members/{member_id}")
def update_member(
    member_id: Id, body: AdminMemberUpdate, viewer: Administrator, services: AppServices
) -> AdminProfile:
    with services.database.begin_write() as session:
        membership.update_member(session, viewer.id, get_record(session, Member, member_id), body)
        profile = get_admin_profile(session, member_id)
    if body.model_fields_set & ACCESS_FIELD_NAMES:
        services.sockets.close_connections(member_id)
    return profile


@router.post("/applicants/approve-matched")
def approve_matched_applicants(viewer: Administrator, services: AppServices) -> BulkApproval:
    statement = select(Member).where(IS_APPLICANT, MATCHES_IMPORTED_LIST).limit(APPROVAL_BATCH_SIZE)
    approved_count = 0
    while True:
        with services.database.begin_write() as session:
            applicants = session.scalars(statement).all()
            for applicant in applicants:
                membership.change_status(session, viewer.id, applicant, MemberStatus.ACTIVE, None)
        if not applicants:
            return BulkApproval(approved_count=approved_count)
        approved_count += len(applicants)
