from datetime import date, datetime
from typing import Annotated, Literal

from pydantic import Field

from aangan.core.pagination import PageRequest, SearchRequest
from aangan.core.schemas import (
    MULTILINE,
    OMITTED,
    ApiModel,
    CalendarDate,
    ClientId,
    Id,
    LocalizedNames,
    Name,
    Omittable,
    SearchText,
    UpdateModel,
)
from aangan.gazetteer.schemas import Place, PlaceFilter, StateCode
from aangan.matrimony.models import CreatedFor, InterestStatus, MaritalStatus
from aangan.media.service import PhotoUrl
from aangan.members.models import Gender

MAX_PROFILE_COUNT = 5
MIN_AGE_BY_GENDER = {Gender.FEMALE: 18, Gender.MALE: 21, Gender.OTHER: 21}

HeightCm = Annotated[int, Field(ge=90, le=250)]
Paragraph = Annotated[str, Field(max_length=1000), MULTILINE]
Age = Annotated[int, Field(ge=0, le=120)]


class MatrimonyProfileUpdate(UpdateModel):
    created_for: CreatedFor = OMITTED
    name: Name = OMITTED
    gender: Gender = OMITTED
    dob: CalendarDate = OMITTED
    height_cm: HeightCm = OMITTED
    education: Name = OMITTED
    profession: Name = OMITTED
    city: Name = OMITTED
    state: StateCode = OMITTED
    gotra: Name = OMITTED
    marital_status: MaritalStatus = OMITTED
    family_details: Paragraph = OMITTED
    preferences: Paragraph = OMITTED
    photo_urls: Annotated[list[PhotoUrl], Field(max_length=5)] = OMITTED
    visible: bool = OMITTED


class MatrimonyProfileCreate(MatrimonyProfileUpdate):
    created_for: CreatedFor
    name: Name
    gender: Gender
    dob: CalendarDate
    height_cm: HeightCm
    education: Name
    profession: Name
    city: Name
    state: StateCode
    gotra: Name
    marital_status: MaritalStatus
    has_consent: Literal[True]
    client_id: ClientId | None = None


class MatchProfile(Place):
    id: Id
    created_for: CreatedFor
    name: str
    gender: Gender
    age: int
    height_cm: int
    education: str
    profession: str
    gotra: str
    gotra_names: LocalizedNames
    marital_status: MaritalStatus
    family_details: str
    preferences: str
    photo_urls: list[str]
    # Present for the managing account only.
    user_id: Omittable[Id] = None
    dob: Omittable[date] = None
    visible: Omittable[bool] = None
    is_taken_down: Omittable[bool] = None


class MatchSearchRequest(SearchRequest, PlaceFilter):
    profile_id: Id | None = None
    gender: Gender | Literal["any"] | None = None
    min_age: Age | None = None
    max_age: Age | None = None
    education: SearchText = ""
    profession: SearchText = ""
    marital_status: MaritalStatus | None = None
    exclude_gotra: bool = False


class InterestCreate(ApiModel):
    from_profile: Id
    to_profile: Id


class InterestUpdate(ApiModel):
    status: Literal[InterestStatus.ACCEPTED, InterestStatus.DECLINED, InterestStatus.WITHDRAWN]


Direction = Literal["received", "sent"]


class InterestListRequest(PageRequest):
    profile_id: Id | None = None
    other_profile_id: Id | None = None
    direction: Direction | None = None


class InterestItem(InterestCreate):
    id: Id
    status: InterestStatus
    direction: Direction
    own_profile_name: str
    other_profile: MatchProfile
    # Present once the interest is accepted.
    conversation_id: Omittable[Id] = None
    created_at: datetime


class MatrimonySummary(ApiModel):
    pending_interest_count: int
