from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy.exc import IntegrityError

from aangan.matrimony.models import Interest
from tests.support.community import get_error, parse_success
from tests.support.records import add_matrimony_profile, post_interest


@pytest.fixture
def profile_ids(clock, viewer, partner):
    return add_matrimony_profile(viewer, gender="male"), add_matrimony_profile(partner)


@pytest.fixture
def path(viewer, profile_ids):
    return f"/matrimony/interests/{parse_success(post_interest(viewer, *profile_ids))['id']}"


def test_recipient_is_notified(partner, path):
    assert partner.list_values("/notifications", "kind") == ["interest_received"]


def test_only_the_recipient_counts_a_pending_interest(viewer, partner, path):
    assert [
        caller.get_json("/matrimony/summary")["pendingInterestCount"]
        for caller in (viewer, partner)
    ] == [0, 1]


def test_accepting_opens_a_conversation_for_both(viewer, partner, path):
    expected_ids = [partner.patch(path, status="accepted").json()["conversationId"]]
    assert (
        viewer.list_values("/conversations", "id")
        == partner.list_values("/conversations", "id")
        == expected_ids
    )


def test_existing_conversation_does_not_reveal_the_managing_account(viewer, conversation_id, path):
    assert "conversationId" not in viewer.list_items("/matrimony/interests")[0]


def test_sender_cannot_accept(viewer, path):
    assert viewer.patch(path, status="accepted").status_code == 403


def test_outsider_cannot_answer(administrator, path):
    assert administrator.patch(path, status="accepted").status_code == 404


def test_withdrawn_interest_cannot_be_accepted(viewer, partner, path):
    viewer.patch(path, status="withdrawn")
    assert get_error(partner.patch(path, status="accepted")) == (409, "interest_closed")


def test_accepting_requires_chat(partner, path):
    partner.patch("/me", allowChat=False)
    assert get_error(partner.patch(path, status="accepted")) == (403, "own_chat_disabled")


def test_simultaneous_interests_leave_one_pending(viewer, partner, profile_ids):
    with ThreadPoolExecutor(2) as executor:
        responses = executor.map(post_interest, (viewer, partner), profile_ids, profile_ids[::-1])
    assert sorted(response.status_code for response in responses) == [201, 409]


def test_database_refuses_a_second_pending_interest(services, path):
    with pytest.raises(IntegrityError), services.database.begin_write() as session:
        session.add(Interest(from_profile_id=2, to_profile_id=1, pair_key="1:2", is_delivered=True))


@pytest.mark.parametrize(("day_count", "expected_status"), [(89, 409), (90, 201)])
def test_declined_sender_waits_90_days(
    clock, viewer, partner, profile_ids, path, day_count, expected_status
):
    partner.patch(path, status="declined")
    clock.shift(timedelta(days=day_count))
    assert post_interest(viewer, *profile_ids).status_code == expected_status


def test_hidden_profile_cannot_send(viewer, profile_ids):
    viewer.patch(f"/matrimony/profiles/{profile_ids[0]}", visible=False)
    assert get_error(post_interest(viewer, *profile_ids)) == (409, "profile_hidden")


@pytest.mark.parametrize(("answer", "expected_status"), [("accepted", 200), ("declined", 404)])
def test_hidden_profile_opens_only_after_acceptance(
    viewer, partner, profile_ids, path, answer, expected_status
):
    partner.patch(path, status=answer)
    partner.patch(f"/matrimony/profiles/{profile_ids[1]}", visible=False)
    assert viewer.get(f"/matrimony/profiles/{profile_ids[1]}").status_code == expected_status


def test_interest_to_a_blocked_member_looks_sent_and_is_not_delivered(
    community, viewer, partner, profile_ids
):
    community.create_block(viewer, partner)
    assert post_interest(viewer, *profile_ids).json()["status"] == "sent"
    viewer.delete(f"/me/blocks/{partner.id}")
    assert partner.list_items("/matrimony/interests") == partner.list_items("/notifications") == []


def test_blocking_does_not_reveal_the_sender_of_an_interest(community, viewer, partner, path):
    expected_items = partner.list_items("/matrimony/interests")
    community.create_block(partner, viewer)
    assert partner.list_items("/matrimony/interests") == expected_items


def test_hidden_profile_cannot_accept(partner, profile_ids, path):
    partner.patch(f"/matrimony/profiles/{profile_ids[1]}", visible=False)
    assert get_error(partner.patch(path, status="accepted")) == (409, "profile_hidden")


def test_deleting_the_sending_profile_deletes_the_notification(viewer, partner, profile_ids, path):
    viewer.delete(f"/matrimony/profiles/{profile_ids[0]}")
    assert partner.list_items("/notifications") == []
