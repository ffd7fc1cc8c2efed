import pytest

from tests.support.community import get_field_errors


def list_member_gotras(caller, gotra):
    return sorted(caller.list_values("/members", "gotra", gotra=gotra))


def find_gotra(administrator, text):
    return administrator.list_items("/admin/gotras", q=text)[0]


@pytest.mark.parametrize(
    "spellings",
    [
        ["Kashyap", "कश्यप"],
        ["Goel", "Goyal"],
        ["Bhardwaj", "भारद्वाज गोत्र"],
        ["Kashyap", "Kashyapa"],
        ["Vashisht", "वशिष्ठ"],
        ["Bharadwaj", "भारद्वाज"],
    ],
)
def test_strict_phonetic_match_joins_a_gotra(community, viewer, spellings):
    for gotra in spellings:
        community.create_member(gotra=gotra)
    assert list_member_gotras(viewer, spellings[0]) == spellings


@pytest.mark.parametrize("spellings", [["Goyal", "Gohil"], ["Bansal", "Bindal"]])
def test_similar_spelling_is_another_gotra(community, viewer, spellings):
    for gotra in spellings:
        community.create_member(gotra=gotra)
    assert list_member_gotras(viewer, spellings[0]) == spellings[:1]


def test_gotra_is_suggested_across_scripts(viewer):
    assert viewer.list_values("/gotras", "names", q="तायल") == [{"en": "Tayal", "hi": None}]


def test_gotra_gains_a_name_in_the_other_script(community, viewer):
    community.create_member(gotra="तायल")
    assert viewer.get_json("/me")["gotraNames"] == {"en": "Tayal", "hi": "तायल"}


def test_merge_moves_members(community, administrator):
    for gotra in ("Garg", "Gargeya"):
        community.create_member(gotra=gotra)
    source, target = find_gotra(administrator, "Gargeya"), find_gotra(administrator, "Garg")
    administrator.post(f"/admin/gotras/{source['id']}/merge", targetGotraId=target["id"])
    assert list_member_gotras(administrator, "Garg") == ["Garg", "Gargeya"]


def test_gotra_cannot_be_merged_into_itself(administrator):
    gotra_id = find_gotra(administrator, "Bansal")["id"]
    response = administrator.post(f"/admin/gotras/{gotra_id}/merge", targetGotraId=gotra_id)
    assert "targetGotraId" in get_field_errors(response)


def test_split_applies_to_present_and_future_members(community, administrator):
    for gotra in ("Goyal", "Goel"):
        community.create_member(gotra=gotra)
    spelling = find_gotra(administrator, "Goel")["spellings"][1]
    administrator.post(f"/admin/gotra-spellings/{spelling['id']}/split")
    community.create_member(gotra="goel")
    assert list_member_gotras(administrator, "Goel") == ["Goel", "goel"]


def test_spelling_of_an_applicant_does_not_name_the_gotra(community):
    community.create_member(status="pending", gotra="KASYAP ???")
    assert community.create_member(gotra="Kashyap").get_json("/me")["gotraNames"]["en"] == "Kashyap"
