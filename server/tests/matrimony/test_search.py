from datetime import date, timedelta

import pytest
import time_machine
from hypothesis import given
from hypothesis.strategies import dates, integers, sampled_from

from aangan.core.dates import calculate_age, get_latest_dob
from tests.support.records import add_matrimony_profile


def search_ids(viewer, **parameters):
    return viewer.list_values("/matrimony/search", "id", **parameters)


@pytest.mark.parametrize(
    ("fields", "parameters"),
    [
        ({"education": "B.Tech, Civil"}, {"education": "BTech"}),
        ({"education": "BTech"}, {"education": "b tech"}),
        ({"education": "बी.टेक"}, {"education": "B.Tech"}),
        ({"education": "एम.बी.बी.एस."}, {"education": "MBBS"}),
        ({"education": "B.A."}, {"education": "BA"}),
        ({"profession": "वकील"}, {"profession": "vakeel"}),
        ({"profession": "Civil engineer"}, {"profession": "Engineer"}),
        ({"dob": "1997-01-10"}, {"minAge": 30, "maxAge": 30}),
        ({"dob": "2001-01-11"}, {"maxAge": 25}),
        ({"maritalStatus": "widowed"}, {"maritalStatus": "widowed"}),
        ({"city": "Mumbai", "state": "IN-MH"}, {"city": "Bombay"}),
        ({"city": "Pune", "state": "IN-MH"}, {"state": "IN-MH"}),
        ({"familyDetails": "शाकाहारी परिवार"}, {"q": "shakahari"}),
        ({"preferences": "Vegetarian only"}, {"q": "veg"}),
    ],
)
def test_filter_selects_the_matching_profile(clock, viewer, partner, fields, parameters):
    add_matrimony_profile(partner)
    expected_id = add_matrimony_profile(partner, **fields)
    assert search_ids(viewer, **parameters) == [expected_id]


def test_newest_profile_comes_first(viewer, partner):
    profile_ids = [add_matrimony_profile(partner) for _ in range(3)]
    assert search_ids(viewer, limit=2) == profile_ids[::-1]


def test_default_gender_is_the_other_one(viewer, partner):
    add_matrimony_profile(partner)
    son_id = add_matrimony_profile(partner, gender="male")
    assert search_ids(viewer, profileId=add_matrimony_profile(viewer)) == [son_id]


def test_own_and_hidden_profiles_are_not_listed(viewer, partner):
    add_matrimony_profile(viewer)
    add_matrimony_profile(partner, visible=False)
    assert search_ids(viewer, gender="any") == []


def test_exclusion_uses_the_gotra_of_the_profile_across_scripts(viewer, partner):
    own_id = add_matrimony_profile(viewer, gender="male", gotra="Kashyap")
    add_matrimony_profile(partner, gotra="कश्यप")
    expected_id = add_matrimony_profile(partner, gotra="Tayal")
    assert search_ids(viewer, profileId=own_id, excludeGotra=True) == [expected_id]


def test_exclusion_uses_the_gotra_of_a_member_without_a_profile(viewer, partner):
    add_matrimony_profile(partner, gotra="तायल")
    assert search_ids(viewer, excludeGotra=True) == []


def test_minimum_age_applies_at_search(clock, viewer, partner):
    add_matrimony_profile(partner, dob="2009-01-10")
    clock.shift(timedelta(days=-1))
    assert search_ids(viewer) == []


def test_block_hides_only_the_profiles_of_the_blocker(community, viewer, partner):
    add_matrimony_profile(viewer)
    blocked_profile_id = add_matrimony_profile(partner)
    community.create_block(viewer, partner)
    assert (search_ids(viewer, gender="any"), search_ids(partner, gender="any")) == (
        [blocked_profile_id],
        [],
    )


@given(
    dates(date(2027, 1, 1), date(2033, 1, 1))
    | sampled_from([date(2028, 2, 29), date(2029, 2, 28)]),
    integers(18, 60),
)
def test_latest_dob_agrees_with_age(today, age):
    with time_machine.travel(today):
        dob = get_latest_dob(age)
        assert (calculate_age(dob), calculate_age(dob + timedelta(days=1))) == (age, age - 1)


def test_degree_does_not_match_inside_a_dotted_degree(viewer, partner):
    add_matrimony_profile(partner, education="M.B.A.")
    assert search_ids(viewer, education="BA") == []


def test_empty_parameter_is_absent_and_empty_flag_is_true(viewer, partner):
    add_matrimony_profile(partner, gotra="Tayal")
    assert search_ids(viewer, profileId="", excludeGotra="") == []
