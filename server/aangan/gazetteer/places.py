"""The gazetteer's records, loaded from the package's CSV files."""

import csv
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache
from importlib.resources import files

from aangan.core.schemas import LocalizedNames


@dataclass(frozen=True, slots=True, eq=False)
class City:
    key: str
    names: LocalizedNames
    spellings: tuple[str, ...]
    state: str
    lat: float
    lng: float
    population: int

    def list_names(self) -> list[str]:
        return [name for name in (self.names.en, self.names.hi) if name]


def read_data_rows(file_name: str) -> Iterator[dict[str, str]]:
    with (files("aangan.gazetteer") / "data" / file_name).open(encoding="utf-8") as data_file:
        yield from csv.DictReader(data_file)


def parse_names(row: dict[str, str]) -> LocalizedNames:
    return LocalizedNames(en=row["name_en"], hi=row["name_hi"] or None)


def parse_city(row: dict[str, str]) -> City:
    spellings = (row["name_en"], row["name_hi"], *row["aliases"].split("|"))
    return City(
        key=f"geonames:{row['id']}",
        names=parse_names(row),
        spellings=tuple(filter(None, spellings)),
        state=row["state_code"],
        lat=float(row["lat"]),
        lng=float(row["lng"]),
        population=int(row["population"]),
    )


@cache
def get_state_names() -> dict[str, LocalizedNames]:
    """Return names by ISO 3166-2 code."""
    return {row["code"]: parse_names(row) for row in read_data_rows("states.csv")}


@cache
def get_cities() -> dict[str, City]:
    """Return cities by key, in descending order of population."""
    cities = map(parse_city, read_data_rows("cities.csv"))
    return {city.key: city for city in sorted(cities, key=lambda city: -city.population)}
