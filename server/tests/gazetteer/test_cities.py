import pytest

from aangan.gazetteer.service import resolve_city_key


@pytest.mark.parametrize("search_text", ["mum", "Bombay", "मुंब"])
def test_largest_matching_city_is_suggested_first(community, search_text):
    cities = community.create_account().list_values("/gazetteer/cities", "city", q=search_text)
    assert cities[0] == "Mumbai"


def test_namesakes_resolve_by_state():
    assert resolve_city_key("Aurangabad", "IN-MH") != resolve_city_key("Aurangabad", "IN-BR")


def test_states_have_a_name_in_each_language(viewer):
    expected_state = {"code": "IN-RJ", "names": {"en": "Rajasthan", "hi": "राजस्थान"}}
    assert expected_state in viewer.list_items("/gazetteer/states")


@pytest.mark.parametrize(
    ("hindi_name", "english_name"), [("लक्ष्मणगढ़", "Laxmangarh"), ("फुलेरा", "Phulera")]
)
def test_town_without_a_hindi_name_resolves_by_sound(hindi_name, english_name):
    assert resolve_city_key(hindi_name, "IN-RJ") == resolve_city_key(english_name, "IN-RJ")


def test_name_without_a_state_resolves_to_the_largest_namesake():
    assert resolve_city_key("Aurangabad", None) == resolve_city_key("Aurangabad", "IN-MH")
