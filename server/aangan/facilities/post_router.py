from aangan.core.pagination import Page, PageParameters
from aangan.core.routing import create_router
from aangan.core.schemas import Id
from aangan.core.services import AppServices
from aangan.facilities import posts
from aangan.facilities.schemas import FacilityPostCreate, FacilityPostItem, FacilityPostUpdate
from aangan.facilities.service import get_editable_facility
from aangan.members.access import ActiveMember, FacilityEditor

router = create_router("facilities", prefix="/facilities/{facility_id}/posts")


@router.get("")
async def list_facility_posts(
    facility_id: Id, page: PageParameters, _viewer: ActiveMember, services: AppServices
) -> Page[FacilityPostItem]:
    with services.database.begin_read() as session:
        return posts.list_facility_posts(session, facility_id, page)


@router.get("/{post_id}")
async def get_facility_post(
    facility_id: Id, post_id: Id, _viewer: ActiveMember, services: AppServices
) -> FacilityPostItem:
    with services.database.begin_read() as session:
        return FacilityPostItem.model_validate(
            posts.get_facility_post(session, facility_id, post_id)
        )


@router.post("", status_code=201)
def create_facility_post(
    facility_id: Id, body: FacilityPostCreate, viewer: FacilityEditor, services: AppServices
) -> FacilityPostItem:
    with services.database.begin_write() as session:
        get_editable_facility(session, viewer, facility_id)
        return posts.create_facility_post(session, facility_id, body)


@router.patch("/{post_id}")
def update_facility_post(
    facility_id: Id,
    post_id: Id,
    body: FacilityPostUpdate,
    viewer: FacilityEditor,
    services: AppServices,
) -> FacilityPostItem:
    with services.database.begin_write() as session:
        get_editable_facility(session, viewer, facility_id)
        return posts.save_facility_post(
            session, posts.get_facility_post(session, facility_id, post_id), body
        )


@router.delete("/{post_id}", status_code=204)
def delete_facility_post(
    facility_id: Id, post_id: Id, viewer: FacilityEditor, services: AppServices
) -> None:
    with services.database.begin_write() as session:
        get_editable_facility(session, viewer, facility_id)
        session.delete(posts.get_facility_post(session, facility_id, post_id))
