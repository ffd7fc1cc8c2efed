"""Search of towns, localities and PIN codes, used to center a map."""

from functools import cache, lru_cache
from typing import NamedTuple

from aangan.core.schemas import LocalizedNames
from aangan.gazetteer.places import get_state_names, read_data_rows
from aangan.gazetteer.schemas import Location
from aangan.gazetteer.service import search_cities
from aangan.text_matching.memory_index import MemoryIndex
from aangan.text_matching.normalization import split_words
from aangan.text_matching.phonetics import compute_name_keys

MAX_TOWN_COUNT = 5
MAX_POSTAL_AREA_COUNT = 15


class PostalArea(NamedTuple):
    pin: str
    district: str
    state_code: str
    lat: str
    lng: str
    localities: str


@cache
def get_postal_areas() -> dict[str, PostalArea]:
    return {row["pin"]: PostalArea(**row) for row in read_data_rows("postal_codes.csv")}


def get_initial_sound(text: str) -> str:
    return compute_name_keys(text[:3]).loose[:1]


@lru_cache(maxsize=3)
def get_locality_index(initial_sound: str) -> MemoryIndex[tuple[str, PostalArea]]:
    """An index of all localities would take seconds to build and tens of megabytes to keep."""
    return MemoryIndex(
        ((locality, area), (locality, area.district))
        for area in get_postal_areas().values()
        for locality in area.localities.split("|")
        if get_initial_sound(locality) == initial_sound
    )


def build_postal_location(locality: str, area: PostalArea) -> Location:
    return Location(
        names=LocalizedNames(en=locality, hi=None),
        postal_area=f"{area.district} {area.pin}",
        state_names=get_state_names()[area.state_code],
        lat=float(area.lat),
        lng=float(area.lng),
    )


def search_locations(search_text: str) -> list[Location]:
    digits = "".join(word for word in split_words(search_text) if word.isdigit())
    if area := get_postal_areas().get(digits[-6:]):
        return [build_postal_location(area.localities.partition("|")[0], area)]
    towns = [
        Location(
            names=city.names, state_names=get_state_names()[city.state], lat=city.lat, lng=city.lng
        )
        for city in search_cities(search_text, MAX_TOWN_COUNT)
    ]
    initial_sound = get_initial_sound(search_text)
    if len(search_text) < 3 or not "a" <= initial_sound <= "z":
        return towns
    localities = get_locality_index(initial_sound).search_items(search_text, MAX_POSTAL_AREA_COUNT)
    return towns + [build_postal_location(*locality) for locality in localities]
