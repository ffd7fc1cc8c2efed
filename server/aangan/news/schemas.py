from datetime import datetime
from typing import Annotated

from pydantic import Field

from aangan.core.pagination import PageRequest
from aangan.core.schemas import (
    OMITTED,
    SINGLE_LINE,
    ApiModel,
    BodyText,
    ClientId,
    Id,
    Timestamp,
    Title,
    UpdateModel,
)
from aangan.media.service import PhotoUrl
from aangan.news.models import PostCategory, RsvpStatus

Venue = Annotated[str, Field(max_length=200), SINGLE_LINE]


class PostUpdate(UpdateModel):
    title: Title = OMITTED
    body: BodyText = OMITTED
    category: PostCategory = OMITTED
    event_start: Timestamp | None = OMITTED
    event_end: Timestamp | None = OMITTED
    venue: Venue | None = OMITTED
    photo_url: PhotoUrl | None = OMITTED


class PostCreate(PostUpdate):
    title: Title
    body: BodyText
    category: PostCategory
    client_id: ClientId | None = None


class RsvpUpdate(ApiModel):
    status: RsvpStatus
    attendee_count: Annotated[int, Field(ge=0, le=20)] = 1


class PostSummary(ApiModel):
    id: Id
    title: str
    category: PostCategory
    event_start: datetime | None
    event_end: datetime | None
    rsvp_closes_at: datetime | None
    venue: str | None
    photo_url: str | None
    body: str
    # Both are null once the author's account is deleted.
    author_id: Id | None
    author_name: str | None
    created_at: datetime


class PostDetail(PostSummary):
    attendee_count: int
    own_rsvp: RsvpUpdate | None


class PostListRequest(PageRequest):
    category: PostCategory | None = None


class UpcomingEvents(ApiModel):
    next_event: PostSummary | None
    week_event_count: int


class Attendee(ApiModel):
    id: Id
    name: str
    status: RsvpStatus
    attendee_count: int
