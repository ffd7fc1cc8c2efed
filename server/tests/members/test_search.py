from itertools import permutations

import pytest

from tests.support.community import get_field_errors

SPELLING_GROUPS = [
    ("Agarwal", "Aggarwal", "Agrawal", "अग्रवाल"),
    ("Laxmi", "Lakshmi", "लक्ष्मी"),
    ("Chaudhary", "Choudhari", "चौधरी"),
    ("Singh", "सिंह"),
    ("Vinod", "Binod", "विनोद"),
    ("चंद्र", "चन्द्र", "Chandra"),
    ("Ramkumar", "Ram Kumar", "रामकुमार", "राम कुमार"),
    ("Srivastava", "Shrivastav", "श्रीवास्तव"),
    ("Arora", "अरोड़ा"),
    ("Tiwari", "Tiwary", "तिवारी"),
    ("Maheshwari", "माहेश्वरी"),
    ("Khandelwal", "खण्डेलवाल"),
    ("Saxena", "सक्सेना"),
    ("Pandey", "पांडे", "पाण्डेय"),
    ("Chauhan", "Chouhan", "चौहान"),
]


@pytest.fixture
def search_names(community, viewer):
    """Return a function that stores `names` and lists those that `search_text` finds."""

    def search_names(search_text, *names, **parameters):
        for name in names:
            community.create_member(name=name)
        return viewer.list_values("/members", "name", q=search_text, **parameters)

    return search_names


@pytest.mark.parametrize("spellings", SPELLING_GROUPS, ids=lambda spellings: spellings[0])
def test_each_spelling_finds_every_other(community, search_names, spellings):
    for name in spellings:
        community.create_member(name=name)
    missed_pairs = [
        (query, name)
        for query, name in permutations(spellings, 2)
        if name not in search_names(query)
    ]
    assert missed_pairs == []


@pytest.mark.parametrize(
    ("search_text", "name"),
    [
        ("agrawal anil", "अनिल अग्रवाल"),
        ("anil jaipur", "Anil Agrawal"),
        ("जयपुर अनिल", "Anil Agrawal"),
        ("Shri Anil Agrawal ji", "Anil Agrawal"),
        ("श्री अनिल जी", "Dr. Anil Agrawal"),
        ("शर्माजी", "Anil Sharma"),
        ("Shri Ram Gupta", "Shriram Gupta"),
        ("A. K. Agrawal", "Anil Agrawal"),
        ("R K Sharma", "Ram Kumar Sharma"),
        ("RK Sharma", "R. K. Sharma"),
        ("Ram Kumar Sharma", "R.K. Sharma"),
        ("Anil Agrawal", "Anil K. Agrawal"),
        ("Parkash", "प्रकाश"),
    ],
)
def test_search_finds_the_name(search_names, search_text, name):
    assert search_names(search_text, name) == [name]


@pytest.mark.parametrize(("search_text", "name"), [("Sandeep", "Sandeep"), ("sunita", "सुनीता")])
def test_every_prefix_matches_while_typing(community, search_names, search_text, name):
    community.create_member(name=name)
    prefixes = [search_text[:length] for length in range(1, len(search_text) + 1)]
    assert [prefix for prefix in prefixes if name not in search_names(prefix)] == []


@pytest.mark.parametrize(
    ("search_text", "city"), list(permutations(["Bombay", "Mumbai", "मुंबई"], 2))
)
def test_city_is_found_under_each_name(community, viewer, search_text, city):
    member = community.create_member(city=city, state="IN-MH")
    assert viewer.list_values("/members", "id", q=search_text) == [member.id]


def test_short_names_do_not_match_by_consonants(search_names):
    assert search_names("राम", "रीमा") == []


def test_typed_spelling_ranks_before_phonetic_matches_and_prefixes(search_names):
    assert search_names("Vinod", "Vinodini", "Binod", "विनोद", "Vinod") == [
        "Vinod",
        "विनोद",
        "Binod",
        "Vinodini",
    ]


def test_loose_match_is_omitted_when_a_closer_one_exists(search_names):
    assert search_names("Prakash", "Parkash", "प्रकाश") == ["प्रकाश"]


def test_invisible_closer_match_does_not_suppress_a_loose_one(community, search_names):
    community.create_member(name="Prakash", status="pending")
    assert search_names("Prakash", "Parkash") == ["Parkash"]


@pytest.mark.parametrize("search_text", ["ram", "ram kumar", "r k"])
@pytest.mark.parametrize("limit", [1, 2, 5])
def test_page_size_does_not_change_the_results(search_names, search_text, limit):
    names = ["Ram Kumar", "राम कुमार", "Ramkumar", "Raam Kumaar", "Ramesh Kumar", "Kumar Ram"] * 2
    assert search_names(search_text, *names, limit=limit) == search_names(search_text, limit=100)


@pytest.mark.parametrize(
    "search_text", ["%", "_", "'", '"; DROP TABLE members', "...", "्", "x " * 50]
)
def test_meaningless_search_is_empty(search_names, search_text):
    assert search_names(search_text) == []


def test_overlong_search_is_refused(viewer):
    assert get_field_errors(viewer.get("/members", q="a" * 101)) == {"q": "string_too_long"}


def test_directory_sorts_both_scripts_together(search_names):
    assert search_names("", "Chitra", "Dr. Anil", "भरत")[:3] == ["Dr. Anil", "भरत", "Chitra"]


def test_city_alias_matches_while_typing(community, viewer):
    member = community.create_member(city="Bengaluru", state="IN-KA")
    assert viewer.list_values("/members", "id", q="anil bang") == [member.id]


@pytest.mark.parametrize("search_text", ["prakash bombay", "bomb praka", "मुंबई प्रकाश"])
def test_name_is_found_together_with_a_city_alias(community, viewer, search_text):
    member = community.create_member(name="Prakash Jain", city="Mumbai", state="IN-MH")
    assert viewer.list_values("/members", "id", q=search_text) == [member.id]


@pytest.mark.parametrize(
    "search_text", ["sac mittal", "mittal sac", "sachin sachi", "sachn mitl", "सचिन मित"]
)
def test_two_words_match_at_every_level(search_names, search_text):
    assert search_names(search_text, "Sachin Mittal") == ["Sachin Mittal"]
