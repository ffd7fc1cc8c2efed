"""Geohash encoding."""

BASE32_ALPHABET = "0123456789bcdefghjkmnpqrstuvwxyz"
BITS_PER_CHARACTER = 5


def encode_geohash(lat: float, lng: float, precision: int) -> str:
    """Bisect longitude and latitude alternately; each character holds five of the decisions."""
    coordinates = (lng, lat)
    intervals = [(-180.0, 180.0), (-90.0, 90.0)]
    bits = ""
    for bit_index in range(precision * BITS_PER_CHARACTER):
        axis = bit_index % 2
        lower_bound, upper_bound = intervals[axis]
        midpoint = (lower_bound + upper_bound) / 2
        is_in_upper_half = coordinates[axis] >= midpoint
        intervals[axis] = (midpoint, upper_bound) if is_in_upper_half else (lower_bound, midpoint)
        bits += "1" if is_in_upper_half else "0"
    return "".join(
        BASE32_ALPHABET[int(bits[start : start + BITS_PER_CHARACTER], 2)]
        for start in range(0, len(bits), BITS_PER_CHARACTER)
    )
