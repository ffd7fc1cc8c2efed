from typing import Annotated

from fastapi import APIRouter, Query

from aangan.core.pagination import Page, PageParameters
from aangan.core.records import get_record
from aangan.core.schemas import Id
from aangan.core.services import AppServices
from aangan.members.access import Administrator
from aangan.members.models import Member
from aangan.members.profiles import build_profile, get_profile
from aangan.members.schemas import Profile
from aangan.moderation import membership
from aangan.moderation.member_search import APPLICANT_QUERY, search_profiles
from aangan.moderation.schemas import AdminMemberRequest, AdminMemberUpdate

ACCESS_FIELD_NAMES = {"status", "phone", "roles"}

router = APIRouter(prefix="/admin", tags=["moderation"])


@router.get("/applicants")
def list_applicants(
    page: PageParameters, _viewer: Administrator, services: AppServices
) -> Page[Profile]:
    with services.database.begin_read() as session:
        return APPLICANT_QUERY.fetch_page(session, page).map_rows(build_profile)


@router.get("/members")
def search_member_profiles(
    request: Annotated[AdminMemberRequest, Query()], _viewer: Administrator, services: AppServices
) -> Page[Profile]:
    """`q` is a name or a mobile number."""
    with services.database.begin_read() as session:
        return search_profiles(session, request)


@router.get("/members/{member_id}")
def get_member_profile(member_id: Id, _viewer: Administrator, services: AppServices) -> Profile:
    with services.database.begin_read() as session:
        return get_profile(session, member_id)


@router.patch("/members/{member_id}")
def update_member(
    member_id: Id, body: AdminMemberUpdate, viewer: Administrator, services: AppServices
) -> Profile:
    with services.database.begin_write() as session:
        membership.update_member(session, viewer.id, get_record(session, Member, member_id), body)
        profile = get_profile(session, member_id)
    if body.model_fields_set & ACCESS_FIELD_NAMES:
        services.sockets.close_connections(member_id)
    return profile
