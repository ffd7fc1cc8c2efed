from datetime import date, datetime
from enum import StrEnum, auto
from typing import Annotated, Literal, NotRequired

from pydantic import AfterValidator, ConfigDict, Field, with_config
from pydantic_core import PydanticCustomError
from typing_extensions import TypedDict

from aangan.core.dates import calculate_age, get_date_in_india
from aangan.core.pagination import SearchRequest
from aangan.core.schemas import (
    OMITTED,
    ApiModel,
    CalendarDate,
    Id,
    Language,
    LocalizedNames,
    Name,
    SearchText,
    UpdateModel,
)
from aangan.gazetteer.schemas import Place, PlaceFilter, StateCode
from aangan.geo.coordinates import Latitude, Longitude
from aangan.media.service import PhotoUrl
from aangan.members.models import Gender, MemberStatus

MIN_MEMBER_AGE = 18


def validate_adult_dob(dob: date) -> date:
    if dob > get_date_in_india():
        raise PydanticCustomError("dob_in_future", "must not be after today's date in India")
    if calculate_age(dob) < MIN_MEMBER_AGE:
        raise PydanticCustomError("dob_under_age", "age must be at least 18")
    return dob


AdultDob = Annotated[
    CalendarDate,
    AfterValidator(validate_adult_dob),
    Field(json_schema_extra={"x-minAge": MIN_MEMBER_AGE}),
]


class Role(StrEnum):
    MEMBER = auto()
    REP = auto()
    ADMIN = auto()


class Visibility(StrEnum):
    EVERYONE = auto()
    NONE = auto()


class Privacy(UpdateModel):
    """Each field is stored in the column `Member.shows_<field>`."""

    # A misspelled key must not pass as a successful attempt to hide a field.
    model_config = ConfigDict(extra="forbid")

    phone: Visibility = OMITTED
    dob: Visibility = OMITTED
    city: Visibility = OMITTED
    photo: Visibility = OMITTED
    father_name: Visibility = OMITTED
    gender: Visibility = OMITTED
    family: Visibility = OMITTED


class PreferencesUpdate(UpdateModel):
    language: Language = OMITTED
    photo_url: PhotoUrl | None = OMITTED
    privacy: Privacy = OMITTED
    allow_chat: bool = OMITTED
    allow_push: bool = OMITTED
    share_location: bool = OMITTED
    lat: Latitude | None = OMITTED
    lng: Longitude | None = OMITTED


class Identity(ApiModel):
    """The details that an administrator reviews."""

    name: Name
    gender: Gender
    dob: AdultDob
    city: Name
    state: StateCode
    gotra: Name
    father_name: Name


class IdentityUpdate(UpdateModel):
    name: Name = OMITTED
    gender: Gender = OMITTED
    dob: AdultDob = OMITTED
    city: Name = OMITTED
    state: StateCode = OMITTED
    gotra: Name = OMITTED
    father_name: Name = OMITTED


class ProfileCreate(Identity, PreferencesUpdate):
    has_accepted_terms: Literal[True]


class ProfileUpdate(IdentityUpdate, PreferencesUpdate):
    pass


class Profile(Place):
    """Every detail of a member. Sent only to that member and to the admin panel."""

    id: Id
    phone: str
    name: str
    gender: Gender
    dob: date
    gotra: str
    gotra_names: LocalizedNames
    father_name: str
    photo_url: str | None
    roles: list[Role]
    rep_facility_ids: list[Id]
    status: MemberStatus
    status_reason: str | None
    submitted_at: datetime
    created_at: datetime


class OwnProfile(Profile):
    language: Language
    privacy: Privacy
    allow_chat: bool
    allow_push: bool
    share_location: bool
    lat: float | None
    lng: float | None


# A TypedDict is validated and encoded twice as fast as a model, and most lists embed members.
@with_config(ApiModel.model_config)
class PublicMember(TypedDict):
    """A member as other members see them. The key of a hidden field is absent."""

    id: Id
    name: str
    gotra: str
    gotra_names: LocalizedNames
    allow_chat: bool
    phone: NotRequired[str]
    dob: NotRequired[date]
    gender: NotRequired[Gender]
    father_name: NotRequired[str]
    photo_url: NotRequired[str]
    city: NotRequired[str]
    city_names: NotRequired[LocalizedNames]
    state: NotRequired[str]
    state_names: NotRequired[LocalizedNames]


class DirectoryRequest(SearchRequest, PlaceFilter):
    gotra: SearchText = ""


class DirectorySummary(ApiModel):
    member_count: int
