from typing import Annotated

from fastapi import Query

from aangan.core.pagination import Page
from aangan.core.routing import create_router
from aangan.core.services import AppServices
from aangan.members.access import ActiveMember
from aangan.nearby import service
from aangan.nearby.schemas import Circle, NearbyMap, NearbyMember, NearbyRequest

router = create_router("nearby", prefix="/members/nearby")


@router.get("")
async def list_nearby_members(
    request: Annotated[NearbyRequest, Query()], viewer: ActiveMember, services: AppServices
) -> Page[NearbyMember]:
    with services.database.begin_read() as session:
        return service.list_nearby_members(session, viewer.id, request)


@router.get("/map")
async def get_nearby_map(
    circle: Annotated[Circle, Query()], viewer: ActiveMember, services: AppServices
) -> NearbyMap:
    with services.database.begin_read() as session:
        return service.get_nearby_map(session, viewer.id, circle)
