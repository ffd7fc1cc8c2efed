import pytest

from tests.support.community import get_field_errors


@pytest.fixture
def owner(community):
    return community.create_member()


@pytest.fixture
def photo_url(owner):
    return owner.patch("/me", photoUrl=owner.upload_photo()).json()["photoUrl"]


def test_download_requires_a_token(client, photo_url):
    assert client.get(photo_url).status_code == 401


def test_member_can_download_a_shown_profile_photo(viewer, photo_url):
    assert viewer.get(photo_url).headers["Content-Type"] == "image/jpeg"


def test_applicant_cannot_download_a_profile_photo(community, photo_url):
    assert community.create_member(status="pending").get(photo_url).status_code == 404


@pytest.mark.parametrize("update", [{"privacy": {"photo": "none"}}, {"photoUrl": None}])
def test_known_url_stops_working_when_the_photo_is_withdrawn(viewer, owner, photo_url, update):
    owner.patch("/me", **update)
    assert viewer.get(photo_url).status_code == 404


def test_unattached_upload_is_private(administrator, owner):
    assert administrator.get(owner.upload_photo()).status_code == 404


def test_administrator_can_download_the_photo_of_an_applicant(community, administrator):
    applicant = community.create_member(status="pending")
    profile = applicant.patch("/me", photoUrl=applicant.upload_photo()).json()
    assert administrator.get(profile["photoUrl"]).status_code == 200


def test_upload_of_another_account_cannot_be_attached(viewer, owner):
    response = viewer.patch("/me", photoUrl=owner.upload_photo())
    assert get_field_errors(response) == {"photoUrl": "photo_unavailable"}
