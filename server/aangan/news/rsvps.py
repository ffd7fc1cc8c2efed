"""Answers to events."""

from sqlalchemy import bindparam, case, select
from sqlalchemy.orm import Session

from aangan.core.dates import get_current_time
from aangan.core.errors import ApiError, InvalidFieldsError
from aangan.core.pagination import KeysetQuery, Page, PageRequest
from aangan.core.records import get_record
from aangan.members.models import Member
from aangan.news.models import Post, Rsvp, RsvpStatus
from aangan.news.schemas import Attendee, RsvpUpdate

ATTENDEE_QUERY = KeysetQuery(
    select(Member.id, Member.name, Rsvp.attendee_count)
    .join(Rsvp)
    .where(Rsvp.post_id == bindparam("post_id")),
    # Attending members come first.
    [case((Rsvp.attendee_count > 0, 0), else_=1), Member.sort_name, Member.id],
)


class RsvpClosedError(ApiError):
    status_code = 409
    code = "rsvp_closed"


def get_rsvp_status(attendee_count: int) -> RsvpStatus:
    return RsvpStatus.ATTENDING if attendee_count else RsvpStatus.DECLINED


def set_rsvp(session: Session, member_id: int, post_id: int, answer: RsvpUpdate) -> None:
    closes_at = get_record(session, Post, post_id).rsvp_closes_at
    if closes_at is None or closes_at <= get_current_time():
        raise RsvpClosedError(f"post {post_id} is not an event that has yet to end")
    is_attending = answer.status is RsvpStatus.ATTENDING
    if is_attending and answer.attendee_count == 0:
        raise InvalidFieldsError(
            {"attendeeCount": "invalid"}, "attendeeCount must be at least 1 for status attending"
        )
    session.merge(
        Rsvp(
            post_id=post_id,
            member_id=member_id,
            attendee_count=answer.attendee_count if is_attending else 0,
        )
    )


def list_attendees(session: Session, post_id: int, page: PageRequest) -> Page[Attendee]:
    get_record(session, Post, post_id)
    return ATTENDEE_QUERY.fetch_page(session, page, post_id=post_id).map_rows(
        lambda row: Attendee(**row._asdict(), status=get_rsvp_status(row.attendee_count))
    )
