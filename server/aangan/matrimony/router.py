from typing import Annotated

from fastapi import Query

from aangan.core.pagination import Page
from aangan.core.routing import create_router
from aangan.core.schemas import Id
from aangan.core.services import AppServices
from aangan.matrimony import inbox, interests, profiles, search
from aangan.matrimony.schemas import (
    InterestCreate,
    InterestItem,
    InterestListRequest,
    InterestUpdate,
    MatchProfile,
    MatchSearchRequest,
    MatrimonyProfileCreate,
    MatrimonyProfileUpdate,
    MatrimonySummary,
)
from aangan.matrimony.visibility import get_match_profile
from aangan.members.access import ActiveMember

router = create_router("matrimony", prefix="/matrimony")


@router.get("/profiles")
async def list_own_matrimony_profiles(
    viewer: ActiveMember, services: AppServices
) -> Page[MatchProfile]:
    with services.database.begin_read() as session:
        return Page(items=profiles.list_own_profiles(session, viewer.id), next_cursor=None)


@router.post("/profiles", status_code=201)
def create_matrimony_profile(
    body: MatrimonyProfileCreate, viewer: ActiveMember, services: AppServices
) -> MatchProfile:
    with services.database.begin_write() as session:
        profile_id = profiles.create_matrimony_profile(session, viewer.id, body)
        return get_match_profile(session, viewer.id, profile_id)


@router.get("/profiles/{profile_id}")
async def get_matrimony_profile(
    profile_id: Id, viewer: ActiveMember, services: AppServices
) -> MatchProfile:
    with services.database.begin_read() as session:
        return get_match_profile(session, viewer.id, profile_id)


@router.patch("/profiles/{profile_id}")
def update_matrimony_profile(
    profile_id: Id, body: MatrimonyProfileUpdate, viewer: ActiveMember, services: AppServices
) -> MatchProfile:
    with services.database.begin_write() as session:
        profile = profiles.get_managed_profile(session, viewer.id, profile_id)
        profiles.save_matrimony_profile(session, profile, body)
        return get_match_profile(session, viewer.id, profile_id)


@router.delete("/profiles/{profile_id}", status_code=204)
def delete_matrimony_profile(profile_id: Id, viewer: ActiveMember, services: AppServices) -> None:
    with services.database.begin_write() as session:
        profiles.delete_matrimony_profile(session, viewer.id, profile_id)


@router.get("/search")
async def search_matches(
    request: Annotated[MatchSearchRequest, Query()], viewer: ActiveMember, services: AppServices
) -> Page[MatchProfile]:
    """`q` matches family details and preferences."""
    with services.database.begin_read() as session:
        return search.search_matches(session, viewer.id, request)


@router.get("/summary")
async def get_matrimony_summary(viewer: ActiveMember, services: AppServices) -> MatrimonySummary:
    with services.database.begin_read() as session:
        return MatrimonySummary(
            pending_interest_count=inbox.count_pending_interests(session, viewer.id)
        )


@router.get("/interests")
async def list_interests(
    request: Annotated[InterestListRequest, Query()], viewer: ActiveMember, services: AppServices
) -> Page[InterestItem]:
    with services.database.begin_read() as session:
        return inbox.list_interests(session, viewer.id, request)


@router.post("/interests", status_code=201)
def send_interest(
    body: InterestCreate, viewer: ActiveMember, services: AppServices
) -> InterestItem:
    with services.database.begin_write() as session:
        interest_id = interests.send_interest(session, viewer.id, body)
        return inbox.get_interest(session, viewer.id, interest_id)


@router.patch("/interests/{interest_id}")
def answer_interest(
    interest_id: Id, body: InterestUpdate, viewer: ActiveMember, services: AppServices
) -> InterestItem:
    with services.database.begin_write() as session:
        interests.answer_interest(session, viewer.id, interest_id, body.status)
        return inbox.get_interest(session, viewer.id, interest_id)
