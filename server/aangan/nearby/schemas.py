from typing import Annotated

from pydantic import AfterValidator, Field

from aangan.core.pagination import PageRequest
from aangan.core.schemas import ApiModel
from aangan.geo.coordinates import Latitude, Longitude, round_coordinate
from aangan.members.schemas import PublicMember


class Circle(ApiModel):
    lat: Annotated[Latitude, AfterValidator(round_coordinate)]
    lng: Annotated[Longitude, AfterValidator(round_coordinate)]
    radius: Annotated[float, Field(ge=1, le=50, allow_inf_nan=False, description="In km")] = 10


class NearbyRequest(Circle, PageRequest):
    geohash: Annotated[
        str, Field(pattern="^([0-9a-z]{7})?$", description="Restricts the list to one position")
    ] = ""


class NearbyMember(PublicMember):
    distance_km: int
    lat: float
    lng: float


class PositionCount(ApiModel):
    geohash: str
    lat: float
    lng: float
    member_count: int


class NearbyMap(ApiModel):
    member_count: int
    positions: list[PositionCount]
