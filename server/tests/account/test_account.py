from tests.support.community import get_error

NEW_PHONE = "9000000099"


def change_to_phone(caller, sms_sender, phone=NEW_PHONE):
    caller.post("/auth/otp", phone=phone)
    return caller.put("/me/phone", phone=phone, code=sms_sender.get_last_code())


def test_export_has_a_record_of_every_feature(world):
    assert [
        name for name, records in world.subject.get_json("/me/export").items() if not records
    ] == []


def test_phone_change_keeps_only_the_current_device(community, viewer, sms_sender):
    other_device = community.create_account(viewer.phone)
    change_to_phone(viewer, sms_sender)
    assert (viewer.get_json("/me")["phone"], other_device.get("/me").status_code) == (
        NEW_PHONE,
        401,
    )


def test_phone_change_requires_a_code_for_the_new_number(viewer, sms_sender):
    viewer.post("/auth/otp", phone=viewer.phone)
    assert get_error(viewer.put("/me/phone", phone=NEW_PHONE, code=sms_sender.get_last_code())) == (
        400,
        "code_expired",
    )


def test_number_of_another_member_is_refused(viewer, partner, sms_sender):
    assert get_error(change_to_phone(viewer, sms_sender, partner.phone)) == (409, "phone_in_use")


def test_administrator_moves_a_member_to_a_number_that_only_signed_in(
    community, administrator, viewer
):
    community.create_account(NEW_PHONE)
    administrator.patch(f"/admin/members/{viewer.id}", phone=NEW_PHONE)
    assert (community.create_account(NEW_PHONE).id, viewer.get("/me").status_code) == (
        viewer.id,
        401,
    )


def test_sign_out_on_all_devices_revokes_every_token(community, viewer):
    other_device = community.create_account(viewer.phone)
    viewer.post("/auth/sign-out-all")
    assert {caller.get("/me").status_code for caller in (viewer, other_device)} == {401}
