import pytest
from hypothesis import given
from hypothesis.strategies import floats

from aangan.geo.distance import calculate_distance_km
from aangan.geo.geohash import encode_geohash, list_covering_prefixes


@pytest.mark.parametrize(
    ("lat", "lng", "expected_geohash"), [(42.6, -5.6, "ezs42"), (57.64911, 10.40744, "u4pruydqqvj")]
)
def test_encoding_matches_published_vectors(lat, lng, expected_geohash):
    assert encode_geohash(lat, lng, len(expected_geohash)) == expected_geohash


@given(floats(-90, 90), floats(-180, 180), floats(-0.5, 0.5), floats(-0.5, 0.5))
def test_prefixes_cover_a_point_just_inside_the_circle(lat, lng, lat_offset, lng_offset):
    point = (min(max(lat + lat_offset, -90), 90), (lng + lng_offset + 180) % 360 - 180)
    radius_km = calculate_distance_km(lat, lng, *point) + 0.001
    assert encode_geohash(*point, 7).startswith(tuple(list_covering_prefixes(lat, lng, radius_km)))


def test_one_degree_of_latitude_is_111_km():
    assert calculate_distance_km(26, 75, 27, 75) == pytest.approx(111.195, abs=0.001)
