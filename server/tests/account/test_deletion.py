import sqlite3
from contextlib import closing
from datetime import timedelta

import pytest

from aangan.jobs import delete_expired_data
from tests.support.community import get_error, parse_success
from tests.support.records import add_facility, import_file
from tests.support.sockets import send_message


def read_database_text(services):
    with closing(sqlite3.connect(services.settings.database_path)) as connection:
        return "\n".join(connection.iterdump()).lower()


def list_stored_photo_urls(services):
    return {
        f"/media/{path.name.partition('.')[0]}"
        for path in services.settings.media_directory.glob("*/*")
    }


def list_traces(text):
    return [
        value
        for value in ("9876501234", "quentina", "xavierson", "wolframius", "1961-07-23")
        if value in text
    ]


@pytest.fixture
def deleted_world(clock, world):
    parse_success(world.subject.delete("/me"))
    return world


def test_world_leaves_traces_before_deletion(services, world):
    assert len(list_traces(read_database_text(services))) == 5


def test_only_the_report_copy_remains_at_once(services, deleted_world):
    lines = read_database_text(services).splitlines()
    assert (
        list_traces(
            "".join(line for line in lines if '"reports"' not in line and line.startswith("insert"))
        )
        == []
    )


def test_no_trace_remains_in_the_database_files_after_14_days(services, clock, deleted_world):
    clock.shift(timedelta(days=14))
    delete_expired_data(services)
    paths = services.settings.data_directory.glob("aangan.sqlite3*")
    assert list_traces("".join(path.read_text("latin-1").lower() for path in paths)) == []


def test_only_post_and_facility_photos_remain_after_14_days(services, clock, deleted_world):
    clock.shift(timedelta(days=14))
    delete_expired_data(services)
    assert list_stored_photo_urls(services) == {
        deleted_world.photo_urls[purpose] for purpose in ("post", "facility")
    }


def test_next_cleanup_deletes_unreported_private_photos(services, deleted_world):
    delete_expired_data(services)
    assert list_stored_photo_urls(services).isdisjoint(
        deleted_world.photo_urls[purpose] for purpose in ("matrimony", "message", "unattached")
    )


def test_post_remains_without_an_author(viewer, deleted_world):
    assert viewer.list_values("/posts", "authorName") == [None]


def test_message_text_remains_without_a_sender(viewer, deleted_world):
    [message] = viewer.list_items(
        "/conversations/{conversation_id}/messages".format(**deleted_world.ids)
    )
    assert (message["text"], message["senderId"]) == ("Remaining text", None)


def test_token_is_revoked(deleted_world):
    assert deleted_world.subject.get("/me").status_code == 401


def test_number_can_register_afresh(community, deleted_world):
    assert (
        community.create_member(phone=deleted_world.subject.phone).list_items("/conversations")
        == []
    )


def test_committee_entry_with_the_number_is_deleted(administrator, viewer):
    facility = add_facility(
        administrator, committee=[{"role": "member", "name": "Zubin Wadia", "phone": viewer.phone}]
    )
    viewer.delete("/me")
    assert administrator.get_json(f"/facilities/{facility['id']}")["committee"] == []


@pytest.mark.parametrize("status", ["pending", "rejected"])
def test_applicant_can_delete_their_data(community, status):
    assert community.create_member(status=status).delete("/me").status_code == 204


def test_last_administrator_cannot_be_deleted(administrator):
    assert get_error(administrator.delete("/me")) == (409, "last_administrator")


def test_rows_of_a_relative_on_the_same_number_remain(administrator, viewer):
    import_file(
        administrator, f"name,phone\nZubin Wadia,{viewer.phone}\nRoshan Wadia,{viewer.phone}"
    )
    viewer.delete("/me")
    assert administrator.list_values("/admin/imported-members", "name") == ["Roshan Wadia"]


def test_blocked_conversation_does_not_reappear(viewer, partner, conversation_id):
    send_message(partner, conversation_id)
    viewer.put(f"/me/blocks/{partner.id}")
    partner.delete("/me")
    assert viewer.list_items("/conversations") == []
