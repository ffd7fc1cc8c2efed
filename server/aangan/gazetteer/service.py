"""Resolution and suggestion of city names."""

from collections import defaultdict
from functools import cache
from typing import Any, Protocol

from aangan.gazetteer.places import City, get_cities, get_state_names
from aangan.text_matching.normalization import normalize_text


class PlaceRow(Protocol):
    @property
    def city(self) -> Any: ...
    @property
    def state(self) -> Any: ...
    @property
    def city_key(self) -> Any: ...


@cache
def get_cities_by_spelling() -> dict[str, list[City]]:
    cities_by_spelling = defaultdict(list)
    for city in get_cities().values():
        for spelling in dict.fromkeys(map(normalize_text, city.spellings)):
            cities_by_spelling[spelling].append(city)
    return dict(cities_by_spelling)


def resolve_city_key(city_text: str, state: str | None) -> str:
    """Return one key for all spellings of a city. Without `state`, the largest namesake wins."""
    spelling = normalize_text(city_text)
    namesakes = get_cities_by_spelling().get(spelling, [])
    return next((city.key for city in namesakes if state in (None, city.state)), spelling)


def suggest_cities(search_text: str, limit: int) -> list[City]:
    prefix = normalize_text(search_text)
    matches = {
        city
        for spelling, cities in get_cities_by_spelling().items()
        if spelling.startswith(prefix)
        for city in cities
    }
    return sorted(matches, key=lambda city: -city.population)[:limit]


def list_city_spellings(row: PlaceRow) -> list[str]:
    city = get_cities().get(row.city_key)
    return [row.city, *(city.spellings if city else ())]


def get_place_fields(row: PlaceRow) -> dict[str, Any]:
    """Return the fields of `Place` for a row with `PlaceColumns`."""
    city = get_cities().get(row.city_key)
    return {
        "city": row.city,
        "city_names": city.names if city else None,
        "state": row.state,
        "state_names": get_state_names()[row.state],
    }
