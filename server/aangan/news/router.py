from typing import Annotated

from fastapi import Query

from aangan.core.pagination import Page, PageParameters
from aangan.core.routing import create_router
from aangan.core.schemas import Id
from aangan.core.services import AppServices
from aangan.members.access import ActiveMember, Administrator
from aangan.news import rsvps, service
from aangan.news.schemas import (
    Attendee,
    PostCreate,
    PostDetail,
    PostListRequest,
    PostSummary,
    PostUpdate,
    RsvpUpdate,
    UpcomingEvents,
)

router = create_router("news", prefix="/posts")


@router.get("")
async def list_posts(
    request: Annotated[PostListRequest, Query()], _viewer: ActiveMember, services: AppServices
) -> Page[PostSummary]:
    with services.database.begin_read() as session:
        return service.list_posts(session, request)


@router.get("/upcoming")
async def get_upcoming_events(_viewer: ActiveMember, services: AppServices) -> UpcomingEvents:
    with services.database.begin_read() as session:
        return service.get_upcoming_events(session)


@router.get("/{post_id}")
async def get_post(post_id: Id, viewer: ActiveMember, services: AppServices) -> PostDetail:
    with services.database.begin_read() as session:
        return service.get_post(session, viewer.id, post_id)


@router.post("", status_code=201)
def create_post(body: PostCreate, viewer: Administrator, services: AppServices) -> PostDetail:
    with services.database.begin_write() as session:
        return service.get_post(session, viewer.id, service.create_post(session, viewer.id, body))


@router.patch("/{post_id}")
def update_post(
    post_id: Id, body: PostUpdate, viewer: Administrator, services: AppServices
) -> PostDetail:
    with services.database.begin_write() as session:
        service.update_post(session, viewer.id, post_id, body)
        return service.get_post(session, viewer.id, post_id)


@router.delete("/{post_id}", status_code=204)
def delete_post(post_id: Id, viewer: Administrator, services: AppServices) -> None:
    with services.database.begin_write() as session:
        service.delete_post(session, viewer.id, post_id)


@router.put("/{post_id}/rsvp")
def set_rsvp(
    post_id: Id, body: RsvpUpdate, viewer: ActiveMember, services: AppServices
) -> PostDetail:
    with services.database.begin_write() as session:
        rsvps.set_rsvp(session, viewer.id, post_id, body)
        return service.get_post(session, viewer.id, post_id)


@router.get("/{post_id}/rsvps")
def list_attendees(
    post_id: Id, page: PageParameters, _viewer: Administrator, services: AppServices
) -> Page[Attendee]:
    with services.database.begin_read() as session:
        return rsvps.list_attendees(session, post_id, page)
