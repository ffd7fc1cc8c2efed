from datetime import datetime

import pytest

from tests.support.community import get_field_errors
from tests.support.records import POST, publish_post

START = "2027-01-14T04:30:00Z"


def test_posts_are_listed_newest_first(administrator, viewer):
    post_ids = [publish_post(administrator)["id"] for _ in range(3)]
    assert viewer.list_values("/posts", "id", limit=2) == post_ids[::-1]


def test_category_filters_the_list(administrator):
    publish_post(administrator)
    notice = publish_post(administrator, category="notice")
    assert administrator.list_values("/posts", "id", category="notice") == [notice["id"]]


def test_retry_makes_one_post_with_the_latest_text(administrator):
    publish_post(administrator, clientId="a")
    publish_post(administrator, clientId="a", title="Corrected")
    assert administrator.list_values("/posts", "title") == ["Corrected"]


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"title": "a" * 121}, {"title": "string_too_long"}),
        ({"body": "a" * 5001}, {"body": "string_too_long"}),
        ({"eventEnd": START}, {"eventStart": "missing"}),
        (
            {"eventStart": START, "eventEnd": "2027-01-14T09:00:00+05:30"},
            {"eventEnd": "end_before_start"},
        ),
    ],
)
def test_invalid_post_is_refused(administrator, fields, expected_errors):
    assert get_field_errors(administrator.post("/posts", **{**POST, **fields})) == expected_errors


def test_update_is_checked_against_the_stored_start(administrator):
    post = publish_post(administrator, eventStart=START)
    assert "eventEnd" in get_field_errors(
        administrator.patch(f"/posts/{post['id']}", eventEnd="2027-01-13T00:00:00Z")
    )


def test_another_administrator_can_keep_the_photo(community, administrator):
    post = publish_post(administrator, photoUrl=administrator.upload_photo())
    assert (
        community.create_member(role="admin")
        .patch(f"/posts/{post['id']}", photoUrl=post["photoUrl"])
        .is_success
    )


def test_photo_is_readable_until_the_post_is_deleted(administrator, viewer):
    post = publish_post(administrator, photoUrl=administrator.upload_photo())
    assert viewer.get(post["photoUrl"]).status_code == 200
    administrator.delete(f"/posts/{post['id']}")
    assert viewer.get(post["photoUrl"]).status_code == 404


def test_next_event_is_the_earliest_that_has_not_ended(clock, administrator):
    for start in ("2027-02-01T04:30:00Z", START, "2027-01-09T04:30:00Z"):
        publish_post(administrator, eventStart=start)
    upcoming = administrator.get_json("/posts/upcoming")
    assert (upcoming["nextEvent"]["eventStart"], upcoming["weekEventCount"]) == (START, 1)


@pytest.fixture
def event_path(clock, administrator):
    return f"/posts/{publish_post(administrator, eventStart=START)['id']}"


def test_headcount_sums_the_latest_answers(administrator, viewer, event_path):
    administrator.put(f"{event_path}/rsvp", status="attending")
    viewer.put(f"{event_path}/rsvp", status="attending", attendeeCount=5)
    viewer.put(f"{event_path}/rsvp", status="attending", attendeeCount=3)
    assert viewer.get_json(event_path)["attendeeCount"] == 4


def test_declining_counts_nobody(viewer, event_path):
    assert (
        viewer.put(f"{event_path}/rsvp", status="declined", attendeeCount=3).json()["attendeeCount"]
        == 0
    )


def test_administrator_sees_attending_members_first(administrator, viewer, event_path):
    administrator.put(f"{event_path}/rsvp", status="declined")
    viewer.put(f"{event_path}/rsvp", status="attending")
    assert administrator.list_values(f"{event_path}/rsvps", "id", limit=1) == [
        viewer.id,
        administrator.id,
    ]


@pytest.mark.parametrize(
    ("current_time", "expected_status"),
    [("2027-01-14T18:29:00Z", 200), ("2027-01-14T18:30:00Z", 409)],
)
def test_answers_close_at_the_end_of_the_event_day(
    clock, viewer, event_path, current_time, expected_status
):
    clock.move_to(datetime.fromisoformat(current_time))
    assert viewer.put(f"{event_path}/rsvp", status="attending").status_code == expected_status
