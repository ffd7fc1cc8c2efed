from typing import Annotated

from fastapi import Query

from aangan.audit.models import AuditAction
from aangan.audit.service import record_action
from aangan.core.pagination import Page
from aangan.core.records import get_record
from aangan.core.routing import create_router
from aangan.core.schemas import Id, SearchText
from aangan.core.services import AppServices
from aangan.facilities import service
from aangan.facilities.models import Facility
from aangan.facilities.schemas import (
    FacilityCreate,
    FacilityDetail,
    FacilityListRequest,
    FacilityPin,
    FacilitySummary,
    FacilityUpdate,
)
from aangan.gazetteer.locations import search_locations
from aangan.gazetteer.schemas import Location
from aangan.members.access import ActiveMember, Administrator, FacilityEditor

router = create_router("facilities", prefix="/facilities")

ListParameters = Annotated[FacilityListRequest, Query()]


@router.get("")
async def list_facilities(
    request: ListParameters, _viewer: ActiveMember, services: AppServices
) -> Page[FacilitySummary]:
    with services.database.begin_read() as session:
        return service.list_facilities(session, request)


@router.get("/map")
async def list_facility_pins(
    request: ListParameters, _viewer: ActiveMember, services: AppServices
) -> Page[FacilityPin]:
    """Ignores `limit`, since a map shows every match."""
    with services.database.begin_read() as session:
        return service.list_pins(session, request)


@router.get("/locations")
def search_facility_locations(_viewer: FacilityEditor, q: SearchText = "") -> Page[Location]:
    """`q` is a town, a locality or a PIN code."""
    return Page(items=search_locations(q), next_cursor=None)


@router.get("/{facility_id}")
async def get_facility(
    facility_id: Id, _viewer: ActiveMember, services: AppServices
) -> FacilityDetail:
    with services.database.begin_read() as session:
        return service.get_facility(session, facility_id)


@router.post("", status_code=201)
def create_facility(
    body: FacilityCreate, viewer: FacilityEditor, services: AppServices
) -> FacilityDetail:
    with services.database.begin_write() as session:
        return service.get_facility(session, service.create_facility(session, viewer, body))


@router.patch("/{facility_id}")
def update_facility(
    facility_id: Id, body: FacilityUpdate, viewer: FacilityEditor, services: AppServices
) -> FacilityDetail:
    with services.database.begin_write() as session:
        service.update_facility(session, viewer, facility_id, body)
        return service.get_facility(session, facility_id)


@router.delete("/{facility_id}", status_code=204)
def delete_facility(facility_id: Id, viewer: Administrator, services: AppServices) -> None:
    with services.database.begin_write() as session:
        session.delete(get_record(session, Facility, facility_id))
        record_action(session, AuditAction.FACILITY_DELETED, viewer.id, record_id=facility_id)
