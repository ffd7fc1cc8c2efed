"""Reading and writing of facilities."""

from typing import Any

from sqlalchemy import bindparam, delete, exists, select
from sqlalchemy.orm import Session

from aangan.audit.models import AuditAction
from aangan.audit.service import record_action
from aangan.core.dates import get_current_time
from aangan.core.errors import ForbiddenError
from aangan.core.pagination import Page
from aangan.core.records import get_record, set_attributes
from aangan.core.rows import AnyRow, fetch_row, fetch_rows
from aangan.core.search_query import SearchQuery
from aangan.facilities.errors import EditConflictError
from aangan.facilities.models import (
    FACILITY_ALBUMS,
    FACILITY_SEARCH_INDEX,
    CommitteeMember,
    Facility,
)
from aangan.facilities.schemas import (
    CommitteeEntry,
    FacilityCreate,
    FacilityDetail,
    FacilityListRequest,
    FacilityPin,
    FacilitySummary,
    FacilityUpdate,
)
from aangan.gazetteer.service import (
    compute_city_terms,
    find_city_keys,
    get_place_fields,
    resolve_city_key,
)
from aangan.geo.geohash import encode_geohash
from aangan.media.albums import get_album_photo_urls
from aangan.members.access import Viewer
from aangan.members.models import FacilityAssignment
from aangan.members.profiles import select_member_name
from aangan.text_matching.honorifics import compute_sort_key
from aangan.text_matching.terms import compute_document_terms

FACILITY_GEOHASH_PRECISION = 9
MAX_PIN_COUNT = 5000

FACILITY_FILTERS = {
    name: getattr(Facility, name) == bindparam(name) for name in ("type", "state", "city_key")
}
FACILITY_STATEMENT = select(Facility.__table__, FACILITY_ALBUMS.album_column)
PIN_STATEMENT = select(*(getattr(Facility, name) for name in FacilityPin.model_fields))
LIST_QUERY, PIN_QUERY = (
    SearchQuery(
        FACILITY_SEARCH_INDEX, statement, Facility.sort_name, FACILITY_FILTERS, find_city_keys
    )
    for statement in (FACILITY_STATEMENT, PIN_STATEMENT)
)
DETAIL_STATEMENT = FACILITY_STATEMENT.add_columns(
    select_member_name(Facility.updated_by).label("updated_by_name")
).where(Facility.id == bindparam("facility_id"))
COMMITTEE_STATEMENT = (
    select(CommitteeMember.__table__)
    .where(CommitteeMember.facility_id == bindparam("facility_id"))
    .order_by(CommitteeMember.order)
)
CAN_VIEW_PHOTO = exists().where(FACILITY_ALBUMS.contains_photo)


def list_facilities(session: Session, request: FacilityListRequest) -> Page[FacilitySummary]:
    page = LIST_QUERY.fetch_page(
        session, request, type=request.type, **request.get_place_parameters()
    )
    return page.map_rows(lambda row: FacilitySummary(**get_facility_fields(row)))


def list_pins(session: Session, request: FacilityListRequest) -> Page[FacilityPin]:
    request = request.model_copy(update={"limit": MAX_PIN_COUNT})
    page = PIN_QUERY.fetch_page(
        session, request, type=request.type, **request.get_place_parameters()
    )
    return page.map_rows(lambda row: FacilityPin(**row._asdict()))


def get_facility_fields(row: AnyRow) -> dict[str, Any]:
    return {**row._asdict(), **get_place_fields(row), "photo_urls": get_album_photo_urls(row)}


def get_facility(session: Session, facility_id: int) -> FacilityDetail:
    fields = get_facility_fields(fetch_row(session, DETAIL_STATEMENT, facility_id=facility_id))
    committee_rows = fetch_rows(session, COMMITTEE_STATEMENT, facility_id=facility_id)
    return FacilityDetail(
        **fields, committee=[CommitteeEntry(**row._asdict()) for row in committee_rows]
    )


def get_editable_facility(session: Session, editor: Viewer, facility_id: int) -> Facility:
    facility = get_record(session, Facility, facility_id)
    if not editor.is_administrator and not session.get(
        FacilityAssignment, (editor.id, facility_id)
    ):
        raise ForbiddenError(f"facility {facility_id} is not in the caller's repFacilityIds")
    return facility


def save_facility(
    session: Session, editor_id: int, facility: Facility, body: FacilityUpdate
) -> None:
    changes = body.get_changes()
    photo_urls, committee = changes.pop("photo_urls", None), changes.pop("committee", None)
    set_attributes(facility, {**changes, "updated_by": editor_id, "updated_at": get_current_time()})
    facility.sort_name = compute_sort_key(facility.name)
    facility.city_key = resolve_city_key(facility.city, facility.state)
    facility.geohash = encode_geohash(facility.lat, facility.lng, FACILITY_GEOHASH_PRECISION)
    session.add(facility)
    session.flush()
    terms = compute_document_terms([facility.name]) | compute_city_terms(facility)
    FACILITY_SEARCH_INDEX.replace_document(session, facility.id, facility.sort_name, terms)
    if photo_urls is not None:
        FACILITY_ALBUMS.replace_photos(session, facility.id, photo_urls, editor_id)
    if committee is not None:
        session.execute(delete(CommitteeMember).where(CommitteeMember.facility_id == facility.id))
        for order, entry in enumerate(sorted(committee, key=lambda entry: entry.order)):
            session.add(CommitteeMember(**{**dict(entry), "order": order}, facility_id=facility.id))


def create_facility(session: Session, editor: Viewer, body: FacilityCreate) -> int:
    existing_id = body.client_id and session.scalar(
        select(Facility.id).where(Facility.client_id == body.client_id)
    )
    facility = get_editable_facility(session, editor, existing_id) if existing_id else Facility()
    save_facility(session, editor.id, facility, body)
    if not existing_id:
        record_action(session, AuditAction.FACILITY_CREATED, editor.id, record_id=facility.id)
        if editor.is_representative:
            session.add(FacilityAssignment(member_id=editor.id, facility_id=facility.id))
    return facility.id


def update_facility(
    session: Session, editor: Viewer, facility_id: int, body: FacilityUpdate
) -> None:
    facility = get_editable_facility(session, editor, facility_id)
    if body.updated_at not in (None, facility.updated_at):
        raise EditConflictError(f"updatedAt is outdated; the stored value is {facility.updated_at}")
    save_facility(session, editor.id, facility, body)
    record_action(session, AuditAction.FACILITY_UPDATED, editor.id, record_id=facility.id)
