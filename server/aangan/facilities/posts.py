"""Events and announcements of a facility."""

from datetime import timedelta

from sqlalchemy import Float, bindparam, case, func, select
from sqlalchemy.orm import Session

from aangan.core.dates import get_current_time, get_end_of_day_in_india
from aangan.core.errors import NotFoundError
from aangan.core.pagination import KeysetQuery, Page, PageRequest
from aangan.core.records import get_record, set_attributes
from aangan.facilities.models import FacilityPost, FacilityPostKind
from aangan.facilities.schemas import FacilityPostCreate, FacilityPostItem, FacilityPostUpdate

IS_UPCOMING = FacilityPost.event_date > bindparam("end_of_yesterday")
# Upcoming events, soonest first; then announcements; then past events, both newest first.
POST_QUERY = KeysetQuery(
    select(FacilityPost.__table__).where(FacilityPost.facility_id == bindparam("facility_id")),
    [
        case((IS_UPCOMING, 2), (FacilityPost.event_date.is_(None), 1), else_=0),
        case((IS_UPCOMING, -func.julianday(FacilityPost.event_date, type_=Float)), else_=0.0),
        FacilityPost.id,
    ],
    is_descending=True,
)


def list_facility_posts(
    session: Session, facility_id: int, page: PageRequest
) -> Page[FacilityPostItem]:
    end_of_yesterday = get_end_of_day_in_india(get_current_time() - timedelta(days=1))
    rows = POST_QUERY.fetch_page(
        session, page, facility_id=facility_id, end_of_yesterday=end_of_yesterday
    )
    return rows.map_rows(FacilityPostItem.model_validate)


def get_facility_post(session: Session, facility_id: int, post_id: int) -> FacilityPost:
    post = get_record(session, FacilityPost, post_id)
    if post.facility_id != facility_id:
        raise NotFoundError(f"facility {facility_id} has no post {post_id}")
    return post


def save_facility_post(
    session: Session, post: FacilityPost, body: FacilityPostUpdate
) -> FacilityPostItem:
    set_attributes(post, body.get_changes())
    if post.kind is FacilityPostKind.ANNOUNCEMENT:
        post.event_date = None
    session.add(post)
    session.flush()
    return FacilityPostItem.model_validate(post)


def create_facility_post(
    session: Session, facility_id: int, body: FacilityPostCreate
) -> FacilityPostItem:
    existing_post = body.client_id and session.scalar(
        select(FacilityPost).filter_by(facility_id=facility_id, client_id=body.client_id)
    )
    return save_facility_post(session, existing_post or FacilityPost(facility_id=facility_id), body)
