from random import Random

import pytest
from hypothesis import HealthCheck, given
from hypothesis import settings as hypothesis_settings
from hypothesis.strategies import integers, sampled_from

from aangan.geo.distance import calculate_distance_km
from tests.support.community import get_field_errors

CENTER = {"lat": 26.92, "lng": 75.79}


def create_neighbour(community, lat=26.93, lng=75.79):
    return community.create_member(shareLocation=True, lat=lat, lng=lng)


def test_only_members_within_the_radius_are_listed(community, viewer):
    create_neighbour(community, lat=26.99)
    create_neighbour(community, lat=27.19)
    assert viewer.list_values("/members/nearby", "distanceKm", radius=10, **CENTER) == [8]


def test_viewer_is_not_listed(community):
    assert create_neighbour(community).list_items("/members/nearby", **CENTER) == []


def test_hiding_the_city_removes_a_member(community, viewer):
    create_neighbour(community).patch("/me", privacy={"city": "none"})
    assert viewer.list_items("/members/nearby", **CENTER) == []


def test_blocker_is_not_counted(community, viewer):
    community.create_block(create_neighbour(community), viewer)
    assert viewer.get_json("/members/nearby/map", **CENTER) == {"memberCount": 0, "positions": []}


def test_map_counts_more_than_one_page(community, viewer):
    for _ in range(22):
        create_neighbour(community)
    assert viewer.get_json("/members/nearby/map", **CENTER)["positions"][0]["memberCount"] == 22


def test_list_can_be_restricted_to_one_position(community, viewer):
    create_neighbour(community)
    member = create_neighbour(community, lat=26.97)
    geohash = viewer.get_json("/members/nearby/map", **CENTER)["positions"][1]["geohash"]
    assert viewer.list_values("/members/nearby", "id", geohash=geohash, **CENTER) == [member.id]


@pytest.mark.parametrize(
    ("name", "value"),
    [("lat", 91), ("lng", -181), ("lat", "NaN"), ("lng", "inf"), ("radius", 51), ("cursor", "x")],
)
def test_invalid_parameter_is_named(viewer, name, value):
    assert name in get_field_errors(viewer.get("/members/nearby", **{**CENTER, name: value}))


@pytest.fixture
def positions_by_id(community):
    """Members around 22.5 N, 78.75 E, where geohash cells of every precision from 2 meet."""
    random = Random(1)
    positions = [
        (round(random.gauss(22.5, spread), 2), round(random.gauss(78.75, spread), 2))
        for spread in (0.01, 0.06, 0.3) * 25
    ]
    return {create_neighbour(community, *position).id: position for position in positions}


@hypothesis_settings(
    max_examples=40, deadline=None, suppress_health_check=[HealthCheck.function_scoped_fixture]
)
@given(
    lat=integers(2220, 2280).map(lambda value: value / 100),
    lng=integers(7845, 7905).map(lambda value: value / 100),
    radius=sampled_from([5, 10, 25, 50]),
)
def test_pages_equal_brute_force(viewer, positions_by_id, lat, lng, radius):
    distances = {
        member_id: calculate_distance_km(lat, lng, *position)
        for member_id, position in positions_by_id.items()
    }
    listed_ids = viewer.list_values(
        "/members/nearby", "id", lat=lat, lng=lng, radius=radius, limit=7
    )
    assert sorted(listed_ids) == sorted(
        member_id for member_id in distances if distances[member_id] <= radius
    )
    assert listed_ids == sorted(listed_ids, key=distances.get)
