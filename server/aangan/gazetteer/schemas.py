from typing import Annotated

from pydantic import AfterValidator
from pydantic_core import PydanticCustomError

from aangan.core.schemas import ApiModel, LocalizedNames, SearchText
from aangan.gazetteer.places import get_state_names
from aangan.gazetteer.service import resolve_city_key


def validate_state_code(state_code: str) -> str:
    if state_code not in get_state_names():
        raise PydanticCustomError("state_invalid", "must be an ISO 3166-2 code such as IN-RJ")
    return state_code


StateCode = Annotated[str, AfterValidator(validate_state_code)]


class State(ApiModel):
    code: str
    names: LocalizedNames


class Place(ApiModel):
    """`city` is the text as entered. `city_names` is null for a town that is not listed."""

    city: str
    city_names: LocalizedNames | None
    state: str
    state_names: LocalizedNames


class PlaceFilter(ApiModel):
    state: StateCode | None = None
    city: SearchText = ""

    def get_place_parameters(self) -> dict[str, str | None]:
        city_key = resolve_city_key(self.city, self.state) if self.city else None
        return {"state": self.state, "city_key": city_key}


class Location(ApiModel):
    names: LocalizedNames
    postal_area: str | None = None
    state_names: LocalizedNames
    lat: float
    lng: float
