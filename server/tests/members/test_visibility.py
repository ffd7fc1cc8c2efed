import pytest


@pytest.mark.parametrize(
    ("field_name", "expected_keys"),
    [
        ("phone", {"phone"}),
        ("dob", {"dob"}),
        ("gender", {"gender"}),
        ("fatherName", {"fatherName"}),
        ("photo", {"photoUrl"}),
        ("city", {"city", "cityNames", "state", "stateNames"}),
    ],
)
def test_hiding_a_field_removes_its_keys(community, viewer, field_name, expected_keys):
    member = community.create_member(privacy={field_name: "everyone"})
    member.patch("/me", photoUrl=member.upload_photo())
    shown_keys = viewer.get_json(f"/members/{member.id}").keys()
    member.patch("/me", privacy={field_name: "none"})
    assert shown_keys - viewer.get_json(f"/members/{member.id}").keys() == expected_keys


def test_directory_hides_fields_from_administrators(administrator, viewer):
    assert viewer.phone not in administrator.get("/members").text


@pytest.mark.parametrize(
    "parameters",
    [{"q": "jaipur"}, {"q": "anil jaipur"}, {"q": "जयपुर"}, {"city": "Jaipur"}, {"state": "IN-RJ"}],
)
def test_hidden_city_takes_no_part_in_search(community, viewer, parameters):
    community.create_member().patch("/me", privacy={"city": "none"})
    assert viewer.list_items("/members", **parameters) == []


@pytest.fixture(params=["pending", "rejected", "suspended", "blocked", "blocker"])
def invisible_member(request, community, viewer):
    if not request.param.startswith("block"):
        return community.create_member(status=request.param)
    member = community.create_member()
    blocker, blocked = (viewer, member) if request.param == "blocked" else (member, viewer)
    community.create_block(blocker, blocked)
    return member


def test_invisible_member_is_not_listed(viewer, invisible_member):
    assert viewer.list_values("/members", "id") == [viewer.id]


def test_invisible_member_is_not_found_by_search(viewer, invisible_member):
    assert viewer.list_items("/members", q="anil") == []


def test_invisible_member_cannot_be_opened(viewer, invisible_member):
    assert viewer.get(f"/members/{invisible_member.id}").status_code == 404


def test_invisible_member_is_not_counted(viewer, invisible_member):
    assert viewer.get_json("/members/summary") == {"memberCount": 1}
