from typing import Annotated

from fastapi import APIRouter, Query

from aangan.core.pagination import Page
from aangan.core.services import AppServices
from aangan.members.access import ActiveMember
from aangan.nearby import service
from aangan.nearby.schemas import Circle, NearbyMap, NearbyMember, NearbyRequest

router = APIRouter(prefix="/members/nearby", tags=["nearby"])


@router.get("")
def list_nearby_members(
    request: Annotated[NearbyRequest, Query()], viewer: ActiveMember, services: AppServices
) -> Page[NearbyMember]:
    with services.database.begin_read() as session:
        return service.list_nearby_members(session, viewer.id, request)


@router.get("/map")
def get_nearby_map(
    circle: Annotated[Circle, Query()], viewer: ActiveMember, services: AppServices
) -> NearbyMap:
    with services.database.begin_read() as session:
        return service.get_nearby_map(session, viewer.id, circle)
