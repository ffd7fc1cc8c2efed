from datetime import datetime
from typing import Annotated

from pydantic import ConfigDict, Field

from aangan.core.pagination import SearchRequest
from aangan.core.phone_numbers import ContactPhone
from aangan.core.schemas import (
    MULTILINE,
    OMITTED,
    SINGLE_LINE,
    ApiModel,
    BodyText,
    ClientId,
    Id,
    Name,
    Timestamp,
    Title,
    UpdateModel,
)
from aangan.facilities.models import CommitteeRole, FacilityPostKind, FacilityType
from aangan.gazetteer.schemas import Place, PlaceFilter, StateCode
from aangan.geo.coordinates import Latitude, Longitude
from aangan.media.service import PhotoUrl

Address = Annotated[str, Field(min_length=1, max_length=300), SINGLE_LINE]
Amenity = Annotated[str, Field(min_length=1, max_length=40), SINGLE_LINE]


class CommitteeEntry(ApiModel):
    role: CommitteeRole
    name: Name
    phone: ContactPhone | None = None
    # In a request, entries with equal values keep their order in the list.
    order: int = 0


class FacilityUpdate(UpdateModel):
    type: FacilityType = OMITTED
    name: Name = OMITTED
    description: Annotated[str, Field(max_length=2000), MULTILINE] = OMITTED
    address: Address = OMITTED
    city: Name = OMITTED
    state: StateCode = OMITTED
    lat: Latitude = OMITTED
    lng: Longitude = OMITTED
    contact_phone: ContactPhone = OMITTED
    amenities: Annotated[list[Amenity], Field(max_length=30)] = OMITTED
    photo_urls: Annotated[list[PhotoUrl], Field(max_length=10)] = OMITTED
    committee: Annotated[list[CommitteeEntry], Field(max_length=50)] = OMITTED
    # The value that the editor loaded. If it is outdated, the update is refused.
    updated_at: Timestamp | None = OMITTED


class FacilityCreate(FacilityUpdate):
    type: FacilityType
    name: Name
    address: Address
    city: Name
    state: StateCode
    lat: Latitude
    lng: Longitude
    contact_phone: ContactPhone
    client_id: ClientId | None = None


class FacilitySummary(Place):
    id: Id
    type: FacilityType
    name: str
    description: str
    address: str
    lat: float
    lng: float
    geohash: str
    contact_phone: str
    amenities: list[str]
    photo_urls: list[str]


class FacilityDetail(FacilitySummary):
    committee: list[CommitteeEntry]
    updated_by: Id | None
    updated_by_name: str | None
    updated_at: datetime


class FacilityPin(ApiModel):
    id: Id
    type: FacilityType
    name: str
    address: str
    lat: float
    lng: float


class FacilityListRequest(SearchRequest, PlaceFilter):
    type: FacilityType | None = None


class FacilityPostUpdate(UpdateModel):
    kind: FacilityPostKind = OMITTED
    title: Title = OMITTED
    body: BodyText = OMITTED
    event_date: Timestamp | None = OMITTED


class FacilityPostCreate(FacilityPostUpdate):
    kind: FacilityPostKind
    title: Title
    body: BodyText
    client_id: ClientId | None = None


class FacilityPostItem(ApiModel):
    model_config = ConfigDict(from_attributes=True)

    id: Id
    facility_id: Id
    kind: FacilityPostKind
    title: str
    body: str
    event_date: datetime | None
    created_at: datetime
