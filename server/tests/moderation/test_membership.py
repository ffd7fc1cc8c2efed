import pytest
from sqlalchemy import select

from aangan.audit.models import AuditEntry
from tests.support.community import get_error


@pytest.fixture
def applicant(community):
    return community.create_member(status="pending")


def set_status(caller, member, status, **fields):
    return caller.patch(f"/admin/members/{member.id}", status=status, **fields)


def test_queue_lists_applicants_oldest_first(community, administrator):
    expected_ids = [community.create_member(status="pending").id for _ in range(3)]
    assert administrator.list_values("/admin/applicants", "id", limit=2) == expected_ids


def test_admin_panel_shows_hidden_fields(administrator, applicant):
    assert administrator.get_json(f"/admin/members/{applicant.id}")["phone"] == applicant.phone


def test_member_cannot_approve(viewer, applicant):
    assert get_error(set_status(viewer, applicant, "active")) == (403, "forbidden")


def test_approval_applies_to_the_next_request(administrator, applicant):
    set_status(administrator, applicant, "active")
    assert applicant.get("/members").status_code == 200


def test_rejected_applicant_sees_the_reason(administrator, applicant):
    set_status(administrator, applicant, "rejected", reason="Please write your full name.")
    assert applicant.get_json("/me")["statusReason"] == "Please write your full name."


def test_rejecting_an_approved_member_is_a_conflict(administrator, viewer):
    assert get_error(set_status(administrator, viewer, "rejected")) == (409, "status_conflict")


def test_suspension_applies_to_the_next_request(administrator, viewer):
    set_status(administrator, viewer, "suspended")
    assert get_error(viewer.get("/me")) == (403, "account_suspended")


def test_last_administrator_cannot_be_suspended(administrator):
    response = set_status(administrator, administrator, "suspended")
    assert get_error(response) == (409, "last_administrator")


def test_retried_approval_is_audited_once(services, administrator, applicant):
    set_status(administrator, applicant, "active")
    set_status(administrator, applicant, "active")
    with services.database.begin_read() as session:
        rows = session.execute(select(AuditEntry.action, AuditEntry.actor_id, AuditEntry.member_id))
        assert rows.all() == [("member_approved", int(administrator.id), int(applicant.id))]


@pytest.mark.parametrize(
    "parameters", [{"q": "अनिल"}, {"q": "+91 90000 00012"}, {"status": "suspended"}]
)
def test_admin_search_finds_a_suspended_member(community, administrator, parameters):
    member = community.create_member(status="suspended", phone="9000000012")
    assert administrator.list_values("/admin/members", "id", **parameters) == [member.id]


def test_corrected_name_is_searchable(administrator, viewer):
    administrator.patch(f"/admin/members/{viewer.id}", name="Farhan Wadia")
    assert administrator.list_values("/members", "id", q="farhan") == [viewer.id]


def test_reinstated_member_regains_access(community, administrator):
    member = community.create_member(status="suspended")
    set_status(administrator, member, "active")
    assert member.get("/members").status_code == 200


def test_audit_log_keeps_no_name_of_a_removed_member(administrator, applicant):
    set_status(administrator, applicant, "active")
    administrator.delete(f"/admin/members/{applicant.id}")
    entries = administrator.list_items("/admin/audit-entries")
    assert [(entry["action"], entry["actorName"], entry["memberName"]) for entry in entries] == [
        ("member_removed", "Yamini Oberoi", None),
        ("member_approved", "Yamini Oberoi", None),
    ]
