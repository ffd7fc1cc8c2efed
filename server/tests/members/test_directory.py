import pytest

from tests.support.community import get_error, get_field_errors


@pytest.mark.parametrize("status", ["pending", "rejected"])
def test_applicant_cannot_read_the_directory(community, status):
    applicant = community.create_member(status=status)
    assert get_error(applicant.get("/members")) == (403, "membership_required")


def test_members_are_sorted_by_name_ignoring_case(community, viewer):
    for name in ("Meena", "anil", "Deepak"):
        community.create_member(name=name)
    assert viewer.list_values("/members", "name") == ["anil", "Deepak", "Meena", "Zubin Wadia"]


@pytest.mark.parametrize("parameters", [{"state": "IN-RJ"}, {"q": "anil"}])
def test_paging_returns_each_namesake_once(community, viewer, parameters):
    expected_ids = [community.create_member().id for _ in range(7)]
    assert viewer.list_values("/members", "id", limit=3, **parameters) == expected_ids


@pytest.mark.parametrize("cursor", ["abc", "W10=", "WyJhIiwiYiJd", "क"])
def test_forged_cursor_is_refused(viewer, cursor):
    assert get_field_errors(viewer.get("/members", cursor=cursor)) == {"cursor": "cursor_invalid"}


def test_limit_above_100_is_refused(viewer):
    assert "limit" in get_field_errors(viewer.get("/members", limit=101))


@pytest.mark.parametrize(
    "parameters",
    [
        {"q": "MEE"},
        {"q": " goyal   mee\u200bna "},
        {"q": "meena mumbai"},
        {"state": "IN-MH"},
        {"gotra": "garg"},
        {"city": "मुंबई"},
    ],
)
def test_search_and_filters_select_the_matching_member(community, viewer, parameters):
    community.create_member()
    member = community.create_member(name="Meena Goyal", gotra="Garg", city="Bombay", state="IN-MH")
    assert viewer.list_values("/members", "id", **parameters) == [member.id]


def test_unknown_gotra_matches_nobody(viewer):
    assert viewer.list_items("/members", gotra="Unknown") == []


def test_unlisted_village_is_kept_as_typed(community, viewer):
    community.create_member(city="Dhani Mohabbatpur")
    assert viewer.list_values("/members", "city", city="dhani mohabbatpur") == ["Dhani Mohabbatpur"]


def test_resolved_city_has_a_name_in_each_language(community, viewer):
    member = community.create_member(city="Bombay", state="IN-MH")
    assert viewer.get_json(f"/members/{member.id}")["cityNames"] == {"en": "Mumbai", "hi": "मुंबई"}


def test_gotra_of_an_applicant_is_not_suggested(community, viewer):
    applicant = community.create_member(status="pending", gotra="Unreviewed")
    assert [names["en"] for names in applicant.list_values("/gotras", "names")] == ["Tayal"]
