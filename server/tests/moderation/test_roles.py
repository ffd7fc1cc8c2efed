from tests.support.community import get_error, get_field_errors
from tests.support.records import add_facility


def set_roles(administrator, member, **body):
    return administrator.patch(f"/admin/members/{member.id}", **body)


def test_assignment_applies_to_the_next_request(administrator, viewer):
    facility_id = add_facility(administrator)["id"]
    set_roles(administrator, viewer, roles=["member", "rep"], repFacilityIds=[facility_id])
    assert viewer.patch(f"/facilities/{facility_id}", name="Renamed").is_success


def test_removing_the_role_removes_its_assignments(administrator, representative):
    add_facility(representative)
    assert set_roles(administrator, representative, roles=["member"]).json()["repFacilityIds"] == []


def test_unknown_facility_is_refused(administrator, representative):
    assert "repFacilityIds" in get_field_errors(
        set_roles(administrator, representative, repFacilityIds=["99"])
    )


def test_last_administrator_cannot_be_demoted(administrator):
    assert get_error(set_roles(administrator, administrator, roles=["member"])) == (
        409,
        "last_administrator",
    )


def test_role_holders_can_be_listed(administrator, representative, viewer):
    assert administrator.list_values("/admin/members", "id", hasRole=True) == [
        representative.id,
        administrator.id,
    ]
