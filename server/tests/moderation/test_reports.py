from tests.support.sockets import send_message


def send_report(caller, target_type, target_id):
    return caller.post("/reports", targetType=target_type, targetId=target_id, reason="Spam")


def test_message_can_be_reported_after_a_block(administrator, viewer, partner, conversation_id):
    message = send_message(partner, conversation_id, text="Send money")
    viewer.put(f"/me/blocks/{partner.id}")
    send_report(viewer, "message", message["id"])
    assert administrator.list_values("/admin/reports", "content") == ["Send money"]


def test_outsider_cannot_report_a_message_to_read_it(administrator, viewer, conversation_id):
    assert (
        send_report(
            administrator, "message", send_message(viewer, conversation_id)["id"]
        ).status_code
        == 404
    )


def test_reported_photo_becomes_readable_by_administrators(
    administrator, viewer, partner, conversation_id
):
    message = send_message(partner, conversation_id, text=None, photoUrl=partner.upload_photo())
    send_report(viewer, "message", message["id"])
    [[photo_url]] = administrator.list_values("/admin/reports", "photoUrls")
    assert administrator.get(photo_url).status_code == 200


def test_copy_survives_an_edit(administrator, viewer, partner):
    send_report(viewer, "user", partner.id)
    partner.patch("/me", name="Changed")
    assert administrator.list_values("/admin/reports", "content")[0].startswith("Anil Agrawal")


def test_retry_makes_one_report(viewer, partner):
    assert (
        send_report(viewer, "user", partner.id).json()
        == send_report(viewer, "user", partner.id).json()
    )


def test_closed_report_moves_to_the_closed_list_with_its_note(administrator, viewer, partner):
    report_id = send_report(viewer, "user", partner.id).json()["id"]
    administrator.patch(f"/admin/reports/{report_id}", status="closed", note="Warned")
    assert administrator.list_items("/admin/reports") == []
    assert administrator.list_values("/admin/reports", "note", status="closed") == ["Warned"]
