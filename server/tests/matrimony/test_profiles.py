from datetime import datetime

import pytest

from tests.support.community import get_error, get_field_errors
from tests.support.records import add_matrimony_profile, post_matrimony_profile


@pytest.mark.parametrize(
    ("today", "gender", "dob", "expected_status"),
    [
        ("2027-01-09", "female", "2009-01-10", 422),
        ("2027-01-10", "female", "2009-01-10", 201),
        ("2027-01-09", "male", "2006-01-10", 422),
        ("2027-01-10", "male", "2006-01-10", 201),
        ("2027-01-09", "other", "2006-01-10", 422),
        ("2026-02-28", "female", "2008-02-29", 422),
        ("2026-03-01", "female", "2008-02-29", 201),
    ],
)
def test_minimum_age_applies_at_creation(clock, community, today, gender, dob, expected_status):
    clock.move_to(datetime.fromisoformat(f"{today}T00:00+05:30").timestamp())
    assert (
        post_matrimony_profile(community.create_member(), gender=gender, dob=dob).status_code
        == expected_status
    )


def test_changing_the_gender_rechecks_the_age(clock, viewer):
    profile_id = add_matrimony_profile(viewer, dob="2008-01-01")
    assert get_field_errors(viewer.patch(f"/matrimony/profiles/{profile_id}", gender="male")) == {
        "dob": "below_marriage_age"
    }


def test_consent_is_required(viewer):
    assert "hasConsent" in get_field_errors(post_matrimony_profile(viewer, hasConsent=False))


def test_sixth_profile_is_refused(viewer):
    assert [post_matrimony_profile(viewer).status_code for _ in range(6)] == [201] * 5 + [409]


def test_second_profile_for_self_is_refused(viewer):
    add_matrimony_profile(viewer, createdFor="self")
    assert get_error(post_matrimony_profile(viewer, createdFor="self")) == (
        409,
        "self_profile_exists",
    )


def test_only_the_owner_sees_dob_and_managing_account(viewer, partner):
    path = f"/matrimony/profiles/{add_matrimony_profile(partner)}"
    assert partner.get_json(path).keys() - viewer.get_json(path).keys() == {
        "dob",
        "userId",
        "visible",
        "isTakenDown",
    }


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_only_the_owner_can_write(administrator, partner, method):
    assert (
        administrator.request(
            method, f"/matrimony/profiles/{add_matrimony_profile(partner)}", json={}
        ).status_code
        == 403
    )


@pytest.mark.parametrize(("is_visible", "expected_status"), [(True, 200), (False, 404)])
def test_visibility_covers_the_profile_and_its_photos(viewer, partner, is_visible, expected_status):
    photo_url = partner.upload_photo()
    profile_id = add_matrimony_profile(partner, photoUrls=[photo_url], visible=is_visible)
    assert {
        viewer.get(path).status_code for path in (f"/matrimony/profiles/{profile_id}", photo_url)
    } == {expected_status}


def test_owner_cannot_undo_a_takedown(administrator, viewer, partner):
    profile_id = add_matrimony_profile(partner)
    administrator.patch(f"/admin/matrimony-profiles/{profile_id}", isTakenDown=True)
    partner.patch(f"/matrimony/profiles/{profile_id}", visible=True, isTakenDown=False)
    assert viewer.get(f"/matrimony/profiles/{profile_id}").status_code == 404
