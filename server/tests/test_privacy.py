import json
import logging
import re

import pytest

from aangan.core.logs import create_log_formatter
from tests.support.operations import OPERATIONS, send_example
from tests.support.sockets import exchange_frame, open_socket, send_message
from tests.support.world import SUBJECT_PROFILE, create_world

HIDDEN_FIELDS = ("phone", "dob", "city", "photo", "fatherName", "gender", "family")


@pytest.fixture
def hidden_values(world):
    world.subject.patch("/me", privacy=dict.fromkeys(HIDDEN_FIELDS, "none"))
    profile_values = [
        SUBJECT_PROFILE[name] for name in ("phone", "dob", "fatherName", "city", "state")
    ]
    return [
        *profile_values,
        "Kerala",
        '"gender":"other"',
        '"lat":8.52',
        world.photo_urls["profile"],
    ]


def list_leaks(text, values):
    return [value for value in values if value in text]


@pytest.mark.parametrize("caller_name", ["viewer", "administrator"])
def test_no_response_outside_the_admin_panel_has_a_hidden_value(
    request, world, hidden_values, caller_name
):
    caller = request.getfixturevalue(caller_name)
    # The gazetteer lists every city; the other exclusions would end the caller's access.
    names = [
        name
        for name in OPERATIONS
        if not re.search("^DELETE|/admin|/gazetteer|/sign-out|/blocks/", name)
    ]
    texts = {name: send_example(caller, name, world.ids).text for name in sorted(names)}
    texts["accept"] = caller.patch(
        f"/matrimony/interests/{world.ids['interest_id']}", status="accepted"
    ).text
    texts["conversation"] = caller.post("/conversations", memberId=world.subject.id).text
    assert sum(SUBJECT_PROFILE["name"] in text for text in texts.values()) >= 10
    assert {
        name: leaks for name, text in texts.items() if (leaks := list_leaks(text, hidden_values))
    } == {}


def test_no_socket_event_has_a_hidden_value(world, viewer, hidden_values):
    conversation_id = world.ids["conversation_id"]
    with open_socket(viewer) as socket, open_socket(world.subject) as subject_socket:
        exchange_frame(subject_socket, "message:read", conversationId=conversation_id)
        send_message(world.subject, conversation_id)
        world.subject.put(f"/me/blocks/{viewer.id}")
        frame_texts = [socket.receive_text() for _ in range(3)]
    assert list_leaks("".join(frame_texts), hidden_values) == []


@pytest.fixture
def read_log(caplog):
    caplog.set_level(logging.INFO, logger="aangan")
    caplog.handler.setFormatter(create_log_formatter())
    return lambda: caplog.text


def test_logs_have_no_personal_data(community, administrator, viewer, sms_sender, read_log):
    world = create_world(community, administrator, viewer)
    viewer.get("/members", q="Xavierson")
    viewer.get("/members/nearby", lat=8.5241, lng=76.9366)
    token = world.subject.headers["Authorization"].split()[1]
    private_values = [
        *SUBJECT_PROFILE.values(),
        "Xavierson",
        "76.9366",
        "Remaining text",
        token,
        sms_sender.messages[0][1],
    ]
    assert '"route": "/members/nearby"' in read_log()
    assert list_leaks(read_log(), private_values) == []


def test_unexpected_error_is_logged_by_request_id_without_its_message(
    viewer, read_log, monkeypatch
):
    monkeypatch.setattr("aangan.members.directory.find_gotra_id", lambda _session, text: int(text))
    response = viewer.get("/members", gotra="Wolframius")
    error_entry = json.loads(read_log().splitlines()[0])
    assert error_entry["request_id"] == response.headers["X-Request-Id"]
    assert error_entry["exc_info"].endswith("ValueError")
    assert "Wolframius" not in read_log() + response.text


def test_responses_require_https_and_forbid_caching(client):
    headers = client.get("/health").headers
    assert (headers["Strict-Transport-Security"], headers["Cache-Control"]) == (
        "max-age=31536000",
        "no-store",
    )
