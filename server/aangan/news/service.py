"""Reading and writing of posts."""

from datetime import timedelta
from typing import Any

from sqlalchemy import bindparam, exists, func, select
from sqlalchemy.orm import Session

from aangan.audit.models import AuditAction
from aangan.audit.service import record_action
from aangan.core.dates import get_current_time, get_end_of_day_in_india
from aangan.core.errors import InvalidFieldsError
from aangan.core.pagination import KeysetQuery, Page
from aangan.core.records import get_record, set_attributes
from aangan.core.rows import AnyRow, fetch_row, fetch_rows
from aangan.media.models import PhotoPurpose
from aangan.media.service import PHOTO_ID, attach_photo, format_optional_photo_url
from aangan.members.models import Member
from aangan.members.visibility import VIEWER_ID
from aangan.news.models import Post, Rsvp
from aangan.news.rsvps import get_rsvp_status
from aangan.news.schemas import (
    PostCreate,
    PostDetail,
    PostListRequest,
    PostSummary,
    PostUpdate,
    RsvpUpdate,
    UpcomingEvents,
)
from aangan.notifications.kinds import NotificationKind
from aangan.notifications.service import (
    create_broadcast,
    delete_notifications,
    update_notification_body,
)

POST_STATEMENT = (
    select(Post.__table__, Member.name.label("author_name")).select_from(Post).outerjoin(Member)
)
LIST_QUERY = KeysetQuery(
    POST_STATEMENT,
    [Post.id],
    {"category": Post.category == bindparam("category")},
    is_descending=True,
)
DETAIL_STATEMENT = POST_STATEMENT.add_columns(
    select(func.coalesce(func.sum(Rsvp.attendee_count), 0))
    .where(Rsvp.post_id == Post.id)
    .label("attendee_count"),
    select(Rsvp.attendee_count)
    .where(Rsvp.post_id == Post.id, Rsvp.member_id == VIEWER_ID)
    .label("own_attendee_count"),
).where(Post.id == bindparam("post_id"))
UPCOMING_STATEMENT = POST_STATEMENT.where(Post.rsvp_closes_at > bindparam("current_time")).order_by(
    Post.event_start
)
CAN_VIEW_PHOTO = exists().where(Post.photo_id == PHOTO_ID)


def get_post_fields(row: AnyRow) -> dict[str, Any]:
    return {**row._asdict(), "photo_url": format_optional_photo_url(row.photo_id)}


def build_post_summary(row: AnyRow) -> PostSummary:
    return PostSummary(**get_post_fields(row))


def list_posts(session: Session, request: PostListRequest) -> Page[PostSummary]:
    return LIST_QUERY.fetch_page(session, request, category=request.category).map_rows(
        build_post_summary
    )


def get_upcoming_events(session: Session) -> UpcomingEvents:
    rows = fetch_rows(session, UPCOMING_STATEMENT, current_time=get_current_time())
    week_end = get_current_time() + timedelta(days=7)
    return UpcomingEvents(
        next_event=build_post_summary(rows[0]) if rows else None,
        week_event_count=sum(row.event_start < week_end for row in rows),
    )


def get_post(session: Session, viewer_id: int, post_id: int) -> PostDetail:
    row = fetch_row(session, DETAIL_STATEMENT, viewer_id=viewer_id, post_id=post_id)
    own_count = row.own_attendee_count
    own_rsvp = (
        None
        if own_count is None
        else RsvpUpdate(status=get_rsvp_status(own_count), attendee_count=own_count)
    )
    return PostDetail(**get_post_fields(row), own_rsvp=own_rsvp)


def apply_post_changes(session: Session, editor_id: int, post: Post, update: PostUpdate) -> None:
    changes = update.get_changes()
    if "photo_url" in changes:
        photo_url = changes.pop("photo_url")
        post.photo_id = photo_url and attach_photo(
            session, photo_url, editor_id, PhotoPurpose.POST, [post.photo_id]
        )
    set_attributes(post, changes)
    if post.event_end and not post.event_start:
        raise InvalidFieldsError({"eventStart": "missing"}, "eventEnd requires eventStart")
    if post.event_end and post.event_start and post.event_end < post.event_start:
        raise InvalidFieldsError({"eventEnd": "end_before_start"}, "eventEnd is before eventStart")
    post.rsvp_closes_at = post.event_end or (
        post.event_start and get_end_of_day_in_india(post.event_start)
    )


def create_post(session: Session, author_id: int, body: PostCreate) -> int:
    """A repeated `client_id` updates its post, since the form may have changed before the retry."""
    existing_id = body.client_id and session.scalar(
        select(Post.id).where(Post.author_id == author_id, Post.client_id == body.client_id)
    )
    if existing_id:
        update_post(session, author_id, existing_id, body)
        return existing_id
    post = Post(author_id=author_id)
    apply_post_changes(session, author_id, post, body)
    session.add(post)
    session.flush()
    create_broadcast(session, NotificationKind.POST_PUBLISHED, post.id, post.title)
    record_action(session, AuditAction.POST_CREATED, author_id, record_id=post.id)
    return post.id


def update_post(session: Session, editor_id: int, post_id: int, body: PostUpdate) -> None:
    post = get_record(session, Post, post_id)
    apply_post_changes(session, editor_id, post, body)
    if session.is_modified(post):
        update_notification_body(session, NotificationKind.POST_PUBLISHED, post_id, post.title)
        record_action(session, AuditAction.POST_UPDATED, editor_id, record_id=post_id)


def delete_post(session: Session, editor_id: int, post_id: int) -> None:
    session.delete(get_record(session, Post, post_id))
    delete_notifications(session, NotificationKind.POST_PUBLISHED, post_id)
    record_action(session, AuditAction.POST_DELETED, editor_id, record_id=post_id)
