import json
from dataclasses import replace
from datetime import timedelta

import pytest

from aangan.core.database import Database
from aangan.core.push import WebhookPushSender
from aangan.notifications.delivery import deliver_broadcast_batch
from tests.support.notifications import register_device, run_deliveries
from tests.support.records import publish_post


def list_recipient_ids(push_sender):
    return [str(member_id) for member_id, _ in push_sender.messages]


def test_push_is_in_the_recipient_language(community, services, administrator, push_sender):
    register_device(community.create_member(language="hi"))
    publish_post(administrator)
    run_deliveries(services)
    assert [payload.title for _, payload in push_sender.messages] == ["नया समाचार"]


def test_approval_sends_an_sms(community, services, administrator, sms_sender):
    applicant = community.create_member(status="pending", language="hi")
    administrator.patch(f"/admin/members/{applicant.id}", status="active")
    run_deliveries(services)
    assert sms_sender.messages == [(applicant.phone, services.settings.sms_approval_text_hi)]


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PATCH", "/me", {"allowPush": False}),
        ("DELETE", "/me/push-token", None),
        ("POST", "/auth/sign-out", None),
    ],
)
def test_member_can_stop_a_queued_push(
    services, administrator, viewer, push_sender, method, path, body
):
    register_device(viewer)
    publish_post(administrator)
    viewer.request(method, path, json=body)
    run_deliveries(services)
    assert push_sender.messages == []


def test_token_moves_to_the_last_account_on_a_shared_phone(
    community, services, viewer, administrator, push_sender
):
    register_device(viewer, "shared")
    relative = register_device(community.create_member(), "shared")
    publish_post(administrator)
    run_deliveries(services)
    assert list_recipient_ids(push_sender) == [relative.id]


def test_broadcast_resumes_from_its_cursor_after_a_restart(
    community, services, administrator, push_sender, monkeypatch
):
    monkeypatch.setattr("aangan.notifications.delivery.BATCH_SIZE", 2)
    expected_ids = [register_device(community.create_member()).id for _ in range(5)]
    publish_post(administrator)
    deliver_broadcast_batch(services)
    run_deliveries(replace(services, database=Database(services.settings.database_path)))
    assert list_recipient_ids(push_sender) == expected_ids


def test_personal_push_precedes_an_earlier_broadcast(
    community, services, administrator, push_sender
):
    register_device(administrator)
    publish_post(administrator)
    community.create_member(status="pending")
    run_deliveries(services)
    assert [payload.link for _, payload in push_sender.messages] == [
        "/admin/applicants",
        "/posts/1",
    ]


@pytest.mark.parametrize(("failure_count", "expected_count"), [(1, 1), (4, 1), (5, 0)])
def test_failed_push_is_retried_four_times(
    clock, services, administrator, viewer, push_sender, failure_count, expected_count
):
    register_device(viewer)
    publish_post(administrator)
    for attempt_index in range(7):
        push_sender.is_available = attempt_index >= failure_count
        run_deliveries(services)
        clock.shift(timedelta(hours=2))
    assert len(push_sender.messages) == expected_count


def test_webhook_receives_the_tokens_and_the_text(services, administrator, viewer, gateway):
    register_device(viewer, "abc")
    publish_post(administrator)
    run_deliveries(replace(services, push_sender=WebhookPushSender(gateway.url)))
    assert json.loads(gateway.requests[0].body) == {
        "type": "send",
        "userId": viewer.id,
        "devices": [{"token": "abc", "platform": "android"}],
        "title": "New post",
        "body": "Kite festival",
        "link": "/posts/1",
    }


def test_phone_signed_out_by_a_suspension_gets_no_push_later(
    services, administrator, viewer, push_sender
):
    register_device(viewer)
    for status in ("suspended", "active"):
        administrator.patch(f"/admin/members/{viewer.id}", status=status)
    publish_post(administrator)
    run_deliveries(services)
    assert push_sender.messages == []
