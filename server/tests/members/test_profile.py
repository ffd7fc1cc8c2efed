from datetime import UTC, datetime

import pytest

from tests.support.community import PROFILE, get_error, get_field_errors, parse_success

SHARED_LOCATION = {"shareLocation": True, "lat": 26.91962, "lng": 75.78781}


def submit_profile(community, **fields):
    return community.create_account().post("/me", **{**PROFILE, **fields})


def test_account_has_no_profile_before_setup(community):
    assert get_error(community.create_account().get("/me")) == (404, "profile_not_found")


def test_first_profile_is_a_pending_member_whatever_it_requests(community):
    profile = parse_success(submit_profile(community, status="active", roles=["admin"]))
    assert (profile["status"], profile["roles"]) == ("pending", ["member"])


def test_only_phone_and_dob_are_hidden_by_default(community):
    privacy = parse_success(submit_profile(community))["privacy"]
    assert [field for field in privacy if privacy[field] == "none"] == ["phone", "dob"]


def test_second_profile_is_a_conflict(viewer):
    assert get_error(viewer.post("/me", **PROFILE)) == (409, "profile_exists")


def test_text_is_stored_trimmed(community):
    assert submit_profile(community, name="  सुनीता  अग्रवाल\n").json()["name"] == "सुनीता  अग्रवाल"


@pytest.mark.parametrize(
    ("field_name", "value", "expected_code"),
    [
        ("dob", "2027-01-11", "dob_in_future"),
        ("dob", "2009-01-11", "dob_under_age"),
        ("dob", "1850-01-01", "date_invalid"),
        ("dob", 0, "date_invalid"),
        ("name", " \u200b ", "string_too_short"),
        ("name", "a" * 101, "string_too_long"),
        ("name", "...", "letter_required"),
        ("name", "An\x00il", "text_invalid"),
        ("state", "Rajasthan", "state_invalid"),
        ("hasAcceptedTerms", False, "literal_error"),
    ],
)
def test_invalid_field_is_named(clock, community, field_name, value, expected_code):
    response = submit_profile(community, **{field_name: value})
    assert get_field_errors(response) == {field_name: expected_code}


def test_age_follows_the_date_in_india(clock, community):
    clock.move_to(datetime(2027, 1, 10, 18, 30, tzinfo=UTC))
    assert submit_profile(community, dob="2009-01-11").is_success


def test_update_keeps_omitted_fields(viewer):
    original_profile = viewer.get_json("/me")
    assert viewer.patch("/me", name="Zubin").json() == {**original_profile, "name": "Zubin"}


def test_privacy_update_is_partial(viewer):
    original_privacy = viewer.get_json("/me")["privacy"]
    privacy = viewer.patch("/me", privacy={"fatherName": "none"}).json()["privacy"]
    assert privacy == {**original_privacy, "fatherName": "none"}


def test_unknown_privacy_field_is_refused(viewer):
    assert "privacy.name" in get_field_errors(viewer.patch("/me", privacy={"name": "none"}))


def test_required_field_cannot_be_set_to_null(viewer):
    assert "name" in get_field_errors(viewer.patch("/me", name=None))


def test_correction_resubmits_a_rejected_application(community):
    applicant = community.create_member(status="rejected")
    assert applicant.patch("/me", fatherName="Mohan Lal Gupta").json()["status"] == "pending"


def test_language_change_does_not_resubmit(community):
    applicant = community.create_member(status="rejected")
    assert applicant.patch("/me", language="hi").json()["status"] == "rejected"


def test_coordinates_are_rounded(viewer):
    profile = viewer.patch("/me", **SHARED_LOCATION).json()
    assert (profile["lat"], profile["lng"]) == (26.92, 75.79)


def test_coordinates_are_not_stored_without_sharing(viewer):
    assert viewer.patch("/me", lat=26.9, lng=75.8).json()["lat"] is None


@pytest.mark.parametrize("update", [{"shareLocation": False}, {"privacy": {"city": "none"}}])
def test_ending_location_sharing_erases_coordinates(viewer, update):
    viewer.patch("/me", **SHARED_LOCATION)
    profile = viewer.patch("/me", **update).json()
    assert (profile["shareLocation"], profile["lat"], profile["lng"]) == (False, None, None)


def test_sharing_requires_a_visible_city(viewer):
    response = viewer.patch("/me", privacy={"city": "none"}, **SHARED_LOCATION)
    assert get_field_errors(response) == {"shareLocation": "city_hidden"}


def test_sharing_requires_coordinates(viewer):
    assert get_field_errors(viewer.patch("/me", shareLocation=True)) == {"lat": "missing"}
