import pytest

from tests.support.sockets import open_socket, send_message


def test_block_is_published_to_both_members(viewer, partner, conversation_id):
    with open_socket(viewer) as own_socket, open_socket(partner) as partner_socket:
        viewer.put(f"/me/blocks/{partner.id}")
        expected_frame = {
            "type": "conversation:blocked",
            "data": {"conversationId": conversation_id},
        }
        assert own_socket.receive_json() == partner_socket.receive_json() == expected_frame


@pytest.fixture
def blocked_conversation_id(viewer, partner, conversation_id):
    send_message(viewer, conversation_id)
    viewer.put(f"/me/blocks/{partner.id}")
    return conversation_id


def test_neither_member_can_send(viewer, partner, blocked_conversation_id):
    assert {
        send_message(caller, blocked_conversation_id)["code"] for caller in (viewer, partner)
    } == {"chat_unavailable"}


def test_conversation_is_hidden_from_both(viewer, partner, blocked_conversation_id):
    assert viewer.list_items("/conversations") == partner.list_items("/conversations") == []


def test_unblocking_restores_the_conversation(viewer, partner, blocked_conversation_id):
    viewer.delete(f"/me/blocks/{partner.id}")
    assert partner.list_values("/conversations", "id") == [blocked_conversation_id]


def test_only_the_blocker_sees_the_block(viewer, partner, blocked_conversation_id):
    assert (viewer.list_values("/me/blocks", "id"), partner.list_items("/me/blocks")) == (
        [partner.id],
        [],
    )


def test_blocking_does_not_disclose_an_applicant(community, viewer):
    assert (
        viewer.put(f"/me/blocks/{community.create_member(status='pending').id}").status_code == 404
    )
