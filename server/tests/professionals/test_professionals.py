import pytest

from tests.support.records import add_professional_profile


@pytest.mark.parametrize(
    "parameters",
    [
        {"q": "vakil"},
        {"q": "court"},
        {"q": "tax"},
        {"q": "अनिल"},
        {"q": "vakil bombay"},
        {"city": "Bombay"},
        {"category": "profession"},
        {"offer": "guidance"},
    ],
)
def test_search_and_filters_select_the_matching_entry(viewer, partner, parameters):
    add_professional_profile(partner)
    viewer.put("/me/professional-profile", category="business", title="Merchant", city="Surat")
    assert viewer.list_values("/professionals", "userId", **parameters) == [partner.id]


def test_search_follows_a_name_change(viewer, partner):
    add_professional_profile(partner)
    partner.patch("/me", name="Deepak Garg")
    assert viewer.list_values("/professionals", "userId", q="deepak") == [partner.id]


def test_work_city_is_shown_while_the_directory_city_stays_hidden(viewer, partner):
    add_professional_profile(partner)
    partner.patch("/me", privacy={"city": "none"})
    [entry] = viewer.list_items("/professionals")
    assert (entry["city"], entry["member"].get("city")) == ("Mumbai", None)


def test_block_hides_the_entry(community, viewer, partner):
    add_professional_profile(partner)
    community.create_block(partner, viewer)
    assert viewer.list_items("/professionals") == []


def test_saving_again_replaces_the_entry(viewer):
    add_professional_profile(viewer)
    add_professional_profile(viewer, title="Judge")
    assert viewer.list_values("/professionals", "title") == ["Judge"]


def test_deleted_entry_is_not_found(viewer):
    add_professional_profile(viewer)
    viewer.delete("/me/professional-profile")
    assert viewer.list_items("/professionals", q="vakil") == []
