from io import BytesIO

import pytest
from openpyxl import load_workbook

from tests.support.community import parse_success
from tests.support.records import import_file

PHONE = "9000000012"
FILE = f"name,phone,gotra,dob,state\nKamla Devi Mittal,{PHONE},Garg,14/08/1968,Rajasthan\n"
LIST_PATH = "/admin/imported-members"


def get_counts(response):
    result = parse_success(response)
    return result["createdCount"], result["updatedCount"], result["unchangedCount"]


@pytest.mark.parametrize("dry_run", ["true", ""])
def test_dry_run_counts_and_stores_nothing(administrator, dry_run):
    assert get_counts(import_file(administrator, FILE, dryRun=dry_run)) == (1, 0, 0)
    assert administrator.list_items(LIST_PATH) == []


def test_file_between_5_and_10_mb_is_accepted(administrator):
    assert get_counts(import_file(administrator, FILE + (" " * 100_000 + "\n") * 70)) == (1, 0, 0)


def test_repeating_an_interrupted_import_completes_it(administrator):
    lines = ["name,phone", *(f"Anil,{9200000000 + index}" for index in range(600))]
    import_file(administrator, "\n".join(lines[:251]))
    assert get_counts(import_file(administrator, "\n".join(lines))) == (350, 0, 250)


def test_exported_formula_stays_text(administrator):
    import_file(administrator, f"name,phone\n=SUM(A1),{PHONE}")
    worksheet = load_workbook(BytesIO(administrator.get(f"{LIST_PATH}/export").content)).active
    assert [(cell.value, cell.data_type) for cell in worksheet[2][:2]] == [
        ("=SUM(A1)", "s"),
        (PHONE, "s"),
    ]


def test_template_has_only_known_columns(administrator):
    template = administrator.get("/admin/member-imports/template").content
    assert import_file(administrator, template).json()["ignoredColumns"] == []


class TestImportedList:
    @pytest.fixture(autouse=True)
    def import_list(self, administrator):
        import_file(administrator, FILE)

    def test_same_file_changes_nothing(self, administrator):
        assert get_counts(import_file(administrator, FILE)) == (0, 0, 1)

    def test_update_keeps_the_values_of_absent_columns(self, administrator):
        import_file(administrator, f"name,phone,city\nKamla Devi Mittal,{PHONE},Kota")
        [row] = administrator.list_items(LIST_PATH)
        assert (row["city"], row["gotra"]) == ("Kota", "Garg")

    def test_listed_person_is_not_in_the_directory(self, administrator):
        assert administrator.list_items("/members", q="kamla") == []

    @pytest.mark.parametrize(
        ("search_text", "expected_count"), [("कमला मि", 1), ("90000 00012", 1), ("anil", 0)]
    )
    def test_search_by_name_or_phone(self, administrator, search_text, expected_count):
        assert len(administrator.list_items(LIST_PATH, q=search_text)) == expected_count

    def test_row_can_be_deleted(self, administrator):
        administrator.delete(f"{LIST_PATH}/1")
        assert administrator.list_items(LIST_PATH) == []

    def test_export_can_be_imported_without_change(self, administrator):
        assert get_counts(
            import_file(administrator, administrator.get(f"{LIST_PATH}/export").content)
        ) == (0, 0, 1)

    def test_export_is_audited(self, administrator):
        administrator.get(f"{LIST_PATH}/export")
        assert administrator.list_values("/admin/audit-entries", "action")[0] == "list_exported"

    @pytest.mark.parametrize(
        ("typed_name", "is_match"),
        [
            ("कमला देवी मित्तल", True),
            ("Smt. Kamla Mittal", True),
            ("Kamladevi Mittal", True),
            ("Mittal", False),
            ("Devi Mittal", False),
            ("Kamla Goyal", False),
        ],
    )
    def test_prefill_requires_a_matching_name(self, community, typed_name, is_match):
        match = community.create_account(PHONE).post("/me/prefill", name=typed_name).json()["match"]
        assert (match is not None) == is_match

    def test_prefill_requires_the_listed_phone(self, community):
        assert community.create_account().post("/me/prefill", name="Kamla Mittal").json() == {
            "match": None
        }

    @pytest.mark.parametrize(("failure_count", "is_match"), [(4, True), (5, False)])
    def test_prefill_allows_five_attempts(self, community, failure_count, is_match):
        account = community.create_account(PHONE)
        for _ in range(failure_count):
            account.post("/me/prefill", name="Wrong Name")
        assert (
            account.post("/me/prefill", name="Kamla Mittal").json()["match"] is not None
        ) == is_match

    def test_bulk_approval_leaves_unmatched_applicants(self, community, administrator):
        community.create_member(status="pending", phone=PHONE, name="Kamla Mittal")
        unmatched = community.create_member(status="pending", name="Kamla Mittal")
        administrator.post("/admin/applicants/approve-matched")
        assert administrator.list_values("/admin/applicants", "id") == [unmatched.id]

    def test_renaming_removes_the_match(self, community, administrator):
        community.create_member(status="pending", phone=PHONE, name="Kamla Mittal").patch(
            "/me", name="Someone Else"
        )
        assert administrator.list_values("/admin/applicants", "matchesImportedList") == [False]

    def test_member_who_joined_before_the_import_is_counted(self, administrator, viewer):
        import_file(administrator, f"name,phone\nZubin Wadia,{viewer.phone}")
        assert administrator.list_values(LIST_PATH, "name", hasJoined=True) == ["Zubin Wadia"]


@pytest.mark.parametrize("name", ["Ram Sharma", "Smt. Ram Sharma"])
def test_prefill_chooses_the_closest_of_several_relatives(community, administrator, name):
    import_file(administrator, f"name,phone\nSmt. Ram Sharma,{PHONE}\nRam Sharma,{PHONE}")
    assert (
        community.create_account(PHONE).post("/me/prefill", name=name).json()["match"]["name"]
        == name
    )
