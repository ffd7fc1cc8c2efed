import pytest

from aangan.geo.geohash import encode_geohash


@pytest.mark.parametrize(
    ("lat", "lng", "expected_geohash"), [(42.6, -5.6, "ezs42"), (57.64911, 10.40744, "u4pruydqqvj")]
)
def test_encoding_matches_published_vectors(lat, lng, expected_geohash):
    assert encode_geohash(lat, lng, len(expected_geohash)) == expected_geohash
