from tests.support.records import publish_post


def test_post_notification_links_to_the_post(administrator, viewer):
    post = publish_post(administrator)
    assert viewer.list_values("/notifications", "link") == [f"/posts/{post['id']}"]


def test_deleting_a_post_deletes_its_notification(administrator, viewer):
    administrator.delete(f"/posts/{publish_post(administrator)['id']}")
    assert viewer.list_items("/notifications") == []


def test_new_member_has_no_earlier_broadcasts(community, administrator):
    publish_post(administrator)
    assert community.create_member().list_items("/notifications") == []


def test_applications_leave_one_notification_for_administrators_only(
    community, administrator, viewer
):
    for _ in range(2):
        community.create_member(status="pending")
    assert administrator.list_values("/notifications", "kind") == ["application_received"]
    assert viewer.list_items("/notifications") == []


def test_read_marker_leaves_later_notifications_unread(administrator, viewer):
    publish_post(administrator)
    viewer.put("/notifications/read-marker", lastReadId="999")
    publish_post(administrator)
    assert viewer.list_values("/notifications", "isRead") == [False, True]
    assert viewer.get_json("/notifications/summary") == {"unreadCount": 1}
