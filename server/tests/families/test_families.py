import pytest

from aangan.core.records import count_records
from aangan.families.models import Family, FamilyPerson
from tests.support.community import get_error
from tests.support.records import add_family, join_family, send_invitation


@pytest.fixture
def head(community):
    head = community.create_member(name="Anil")
    add_family(head)
    head.post("/me/family/relatives", name="Shanti", relation="mother")
    return head


@pytest.fixture
def wife(community, head):
    wife = community.create_member(name="Rekha")
    join_family(head, wife)
    return wife


def get_relations(viewer, member):
    people = viewer.get_json(f"/members/{member.id}/family")["people"]
    return {person["name"]: person["relation"] for person in people}


def test_family_lists_members_and_relatives(viewer, wife):
    assert get_relations(viewer, wife) == {"Anil": None, "Shanti": "mother", "Rekha": "wife"}


def test_invited_member_is_not_listed_before_accepting(viewer, head):
    send_invitation(head, viewer)
    assert list(get_relations(viewer, head)) == ["Anil", "Shanti"]


def test_invitation_is_notified(viewer, head):
    send_invitation(head, viewer)
    assert viewer.list_values("/notifications", "link") == ["/family"]


def test_only_the_invited_member_can_accept(viewer, head):
    assert head.post(f"{send_invitation(head, viewer)}/accept").status_code == 404


def test_declining_removes_the_invitation(viewer, head):
    viewer.delete(send_invitation(head, viewer))
    assert viewer.get_json("/me/family") == {"family": None, "invitations": []}


def test_member_is_in_at_most_one_family(viewer, wife):
    add_family(viewer)
    assert get_error(join_family(viewer, wife)) == (409, "already_in_family")


def test_only_the_head_edits(wife):
    assert wife.put("/me/family", name="Mine").status_code == 403


def test_head_cannot_reach_a_person_of_another_family(viewer, head):
    add_family(viewer)
    person_id = head.get_json("/me/family")["family"]["people"][1]["id"]
    assert viewer.delete(f"/me/family/people/{person_id}").status_code == 404


def test_hiding_the_family_hides_it_on_that_member(viewer, wife):
    wife.patch("/me", privacy={"family": "none"})
    assert viewer.get(f"/members/{wife.id}/family").status_code == 404


def test_hidden_head_is_left_out_with_all_relations_to_them(viewer, head, wife):
    head.patch("/me", privacy={"family": "none"})
    assert get_relations(viewer, wife) == {"Shanti": None, "Rekha": None}


def test_blocker_is_left_out(community, viewer, head, wife):
    community.create_block(wife, viewer)
    assert "Rekha" not in get_relations(viewer, head)


@pytest.mark.parametrize("path", ["/me/family", "/me"])
def test_longest_standing_member_succeeds_with_relations_that_stay_true(
    community, head, wife, path
):
    join_family(head, community.create_member(name="Tarun"), "son")
    head.delete(path)
    assert get_relations(wife, wife) == {"Rekha": None, "Shanti": "relative", "Tarun": "son"}


def test_family_without_linked_members_is_deleted(services, head):
    head.delete("/me/family")
    with services.database.begin_read() as session:
        assert count_records(session, FamilyPerson) == count_records(session, Family) == 0
