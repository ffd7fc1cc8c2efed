"""Resolution and suggestion of city names."""

from collections import defaultdict
from collections.abc import Sequence
from functools import cache, lru_cache
from itertools import islice
from typing import Any, Protocol

from aangan.gazetteer.places import City, get_cities, get_state_names
from aangan.text_matching.memory_index import MemoryIndex
from aangan.text_matching.normalization import has_devanagari, normalize_text
from aangan.text_matching.phonetics import compute_name_keys
from aangan.text_matching.terms import compute_document_terms, list_prefixes

LARGE_CITY_COUNT = 60
MIN_ALIAS_PREFIX_LENGTH = 4


class PlaceRow(Protocol):
    @property
    def city(self) -> Any: ...
    @property
    def state(self) -> Any: ...
    @property
    def city_key(self) -> Any: ...


@cache
def group_cities_by_key(key_name: str) -> dict[str, list[City]]:
    """`key_name` is a field of `PhoneticKeys`. Each group starts with its largest city."""
    cities_by_key = defaultdict(list)
    for city in get_cities().values():
        for key in {getattr(compute_name_keys(spelling), key_name) for spelling in city.spellings}:
            cities_by_key[key].append(city)
    return dict(cities_by_key)


def find_cities(city_text: str, key_name: str, state: str | None = None) -> list[City]:
    key = getattr(compute_name_keys(city_text), key_name)
    namesakes = group_cities_by_key(key_name).get(key, [])
    return [city for city in namesakes if state in (None, city.state)]


@cache
def group_large_cities_by_prefix() -> dict[str, list[City]]:
    """Covers the cities that are widely known by an alias, such as Bombay and Bangalore."""
    cities_by_prefix = defaultdict(list)
    for city in islice(get_cities().values(), LARGE_CITY_COUNT):
        for spelling in city.spellings:
            for prefix in list_prefixes(normalize_text(spelling))[MIN_ALIAS_PREFIX_LENGTH - 1 :]:
                cities_by_prefix[prefix].append(city)
    return dict(cities_by_prefix)


def find_city_keys(word: str, is_prefix: bool) -> list[str]:
    prefix_matches = group_large_cities_by_prefix().get(word, []) if is_prefix else []
    return [city.key for city in find_cities(word, "strict") + prefix_matches]


@lru_cache(maxsize=4096)
def resolve_city_key(city_text: str, state: str | None) -> str:
    """Return one key for all spellings of a city. Without `state`, the largest namesake wins."""
    cities = find_cities(city_text, "strict", state)
    if not cities and has_devanagari(city_text):
        # Without a listed Hindi name, only the sound of the English name can be compared.
        cities = [city for city in find_cities(city_text, "folded", state) if not city.names.hi]
    # A listed spelling precedes a homophone. Within a state, a name also precedes an alias.
    spelling = normalize_text(city_text)
    cities.sort(
        key=lambda city: (
            spelling not in map(normalize_text, city.list_names() if state else city.spellings)
        )
    )
    return cities[0].key if cities else f"unlisted:{compute_name_keys(city_text).strict}"


@cache
def get_city_index() -> MemoryIndex[City]:
    return MemoryIndex((city, city.spellings) for city in get_cities().values())


def search_cities(search_text: str, limit: int) -> Sequence[City]:
    return get_city_index().search_items(search_text, limit)


def list_city_texts(row: PlaceRow) -> list[str]:
    city = get_cities().get(row.city_key)
    return [row.city, *(city.list_names() if city else ())]


def compute_city_terms(row: PlaceRow) -> set[str]:
    """The key is a term too, through which `find_city_keys` matches the city's aliases."""
    return {row.city_key, *compute_document_terms(list_city_texts(row))}


def get_place_fields(row: PlaceRow) -> dict[str, Any]:
    """Return the fields of `Place` for a row with `PlaceColumns`."""
    city = get_cities().get(row.city_key)
    return {
        "city": row.city,
        "city_names": city.names if city else None,
        "state": row.state,
        "state_names": get_state_names().get(row.state),
    }
