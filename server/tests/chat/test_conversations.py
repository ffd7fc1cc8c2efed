from tests.support.community import get_error
from tests.support.sockets import send_message, start_conversation


def test_pair_has_one_conversation(viewer, partner, conversation_id):
    assert start_conversation(partner, viewer) == conversation_id


def test_partner_sees_no_conversation_before_the_first_message(partner, conversation_id):
    assert partner.list_items("/conversations") == []


def test_list_is_ordered_by_the_last_message(viewer, partner, administrator, conversation_id):
    send_message(viewer, start_conversation(viewer, administrator), text="Earlier")
    send_message(partner, conversation_id, text="Later")
    items = viewer.list_items("/conversations", limit=1)
    assert [(item["lastMessage"]["text"], item["unreadCount"]) for item in items] == [
        ("Later", 1),
        ("Earlier", 0),
    ]


def test_partner_must_allow_chat(viewer, partner, conversation_id):
    partner.patch("/me", allowChat=False)
    assert send_message(viewer, conversation_id)["code"] == "chat_unavailable"


def test_sender_must_allow_chat(viewer, partner):
    viewer.patch("/me", allowChat=False)
    assert get_error(viewer.post("/conversations", memberId=partner.id)) == (
        403,
        "own_chat_disabled",
    )


def test_conversation_with_oneself_is_refused(viewer):
    assert viewer.post("/conversations", memberId=viewer.id).status_code == 403


def test_new_conversations_are_limited_per_day(community, viewer):
    responses = [
        viewer.post("/conversations", memberId=community.create_member().id) for _ in range(31)
    ]
    assert [response.status_code for response in responses[-2:]] == [200, 429]
