from typing import Annotated

from fastapi import Query

from aangan.core.pagination import Page
from aangan.core.routing import create_router
from aangan.core.schemas import Id, SearchText
from aangan.core.services import AppServices
from aangan.gotras.schemas import GotraOption
from aangan.members import directory
from aangan.members.access import ActiveMember, SignedInAccount
from aangan.members.schemas import DirectoryRequest, DirectorySummary, PublicMember
from aangan.members.visibility import get_visible_member

router = create_router("members")


@router.get("/members")
async def list_members(
    request: Annotated[DirectoryRequest, Query()], viewer: ActiveMember, services: AppServices
) -> Page[PublicMember]:
    with services.database.begin_read() as session:
        return directory.list_members(session, viewer.id, request)


@router.get("/members/summary")
async def get_directory_summary(viewer: ActiveMember, services: AppServices) -> DirectorySummary:
    with services.database.begin_read() as session:
        return DirectorySummary(member_count=directory.count_visible_members(session, viewer.id))


@router.get("/members/{member_id}")
async def get_member(member_id: Id, viewer: ActiveMember, services: AppServices) -> PublicMember:
    with services.database.begin_read() as session:
        return get_visible_member(session, viewer.id, member_id)


@router.get("/gotras")
async def list_gotras(
    _viewer: SignedInAccount, services: AppServices, q: SearchText = ""
) -> Page[GotraOption]:
    with services.database.begin_read() as session:
        return Page(items=directory.list_gotras(session, q), next_cursor=None)
