"""Geohash encoding, and the prefixes that cover a circle."""

from collections.abc import Sequence
from functools import lru_cache
from itertools import product, zip_longest
from math import asin, cos, degrees, floor, radians, sin

from aangan.geo.distance import EARTH_RADIUS_KM

BASE32_ALPHABET = "0123456789bcdefghjkmnpqrstuvwxyz"
BITS_PER_CHARACTER = 5
MAX_COVER_PRECISION = 6
MAX_COVER_CELL_COUNT = 32


class GeohashGrid:
    """The cells of all geohashes of one length, as rows of latitude and columns of longitude."""

    def __init__(self, precision: int) -> None:
        self.row_bit_count = precision * BITS_PER_CHARACTER // 2
        self.column_bit_count = precision * BITS_PER_CHARACTER - self.row_bit_count
        self.row_count = 1 << self.row_bit_count
        self.column_count = 1 << self.column_bit_count

    def get_row(self, lat: float) -> int:
        return min(max(floor((lat + 90) / 180 * self.row_count), 0), self.row_count - 1)

    def get_column(self, lng: float) -> int:
        """The result is not wrapped, so a range of columns can cross the antimeridian."""
        return floor((lng + 180) / 360 * self.column_count)

    def encode_cell(self, row: int, column: int) -> str:
        row_bits = format(row, f"0{self.row_bit_count}b")
        column_bits = format(column % self.column_count, f"0{self.column_bit_count}b")
        bits = "".join(map("".join, zip_longest(column_bits, row_bits, fillvalue="")))
        return "".join(
            BASE32_ALPHABET[int(bits[start : start + BITS_PER_CHARACTER], 2)]
            for start in range(0, len(bits), BITS_PER_CHARACTER)
        )


def encode_geohash(lat: float, lng: float, precision: int) -> str:
    grid = GeohashGrid(precision)
    return grid.encode_cell(grid.get_row(lat), grid.get_column(lng))


@lru_cache(maxsize=1024)
def list_covering_prefixes(lat: float, lng: float, radius_km: float) -> Sequence[str]:
    """Return the finest cells, at most `MAX_COVER_CELL_COUNT`, that cover the circle."""
    angular_radius = radius_km / EARTH_RADIUS_KM
    lat_span = degrees(angular_radius)
    contains_pole = abs(lat) + lat_span >= 90
    lng_span = (
        180 if contains_pole else degrees(asin(min(1, sin(angular_radius) / cos(radians(lat)))))
    )
    for precision in range(MAX_COVER_PRECISION, 0, -1):
        grid = GeohashGrid(precision)
        rows = range(grid.get_row(lat - lat_span), grid.get_row(lat + lat_span) + 1)
        columns = range(grid.get_column(lng - lng_span), grid.get_column(lng + lng_span) + 1)
        if len(rows) * len(columns) <= MAX_COVER_CELL_COUNT:
            break
    return sorted({grid.encode_cell(row, column) for row, column in product(rows, columns)})
