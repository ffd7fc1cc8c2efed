from tests.support.records import add_facility, publish_post


def list_record_names(administrator):
    return administrator.list_values("/admin/audit-entries", "recordName")


def test_entries_name_their_post_or_facility(administrator):
    publish_post(administrator, title="Kite festival")
    add_facility(administrator, name="Samaj Bhawan")
    assert list_record_names(administrator) == ["Samaj Bhawan", "Kite festival"]


def test_entries_keep_no_title_of_a_deleted_post(administrator):
    post = publish_post(administrator)
    administrator.delete(f"/posts/{post['id']}")
    assert list_record_names(administrator) == [None, None]
