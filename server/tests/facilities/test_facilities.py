import pytest

from aangan.geo.distance import calculate_distance_km
from tests.support.community import get_error, get_field_errors, parse_success
from tests.support.records import FACILITY, add_facility, add_facility_post


@pytest.fixture
def facility(representative):
    return add_facility(representative)


@pytest.fixture
def path(facility):
    return f"/facilities/{facility['id']}"


def test_representative_holds_the_facility_they_create(representative, facility):
    assert representative.get_json("/me")["repFacilityIds"] == [facility["id"]]


def test_retry_makes_one_facility(representative):
    assert (
        add_facility(representative, clientId="a")["id"]
        == add_facility(representative, clientId="a")["id"]
    )


def test_client_id_gives_no_access_to_another_facility(administrator, representative):
    add_facility(administrator, clientId="a")
    assert representative.post("/facilities", **FACILITY, clientId="a").status_code == 403


def test_landline_is_accepted(facility):
    assert facility["contactPhone"] == "1412345678"


@pytest.mark.parametrize("list_path", ["/facilities", "/facilities/map"])
@pytest.mark.parametrize(
    "parameters", [{"type": "temple"}, {"city": "Bombay"}, {"q": "laxmi mandir"}, {"q": "bombay"}]
)
def test_search_and_filters_select_the_matching_facility(
    representative, facility, list_path, parameters
):
    temple = add_facility(
        representative, type="temple", name="लक्ष्मी मंदिर", city="मुंबई", state="IN-MH"
    )
    assert representative.list_values(list_path, "id", **parameters) == [temple["id"]]


def test_later_concurrent_save_is_refused(administrator, representative, facility, path):
    parse_success(administrator.patch(path, name="First", updatedAt=facility["updatedAt"]))
    assert get_error(
        representative.patch(path, name="Second", updatedAt=facility["updatedAt"])
    ) == (409, "edit_conflict")


@pytest.mark.parametrize(
    ("name", "value"),
    [("lat", 90.1), ("lng", -181), ("photoUrls", [f"/media/{index:032}" for index in range(11)])],
)
def test_invalid_field_is_named(representative, path, name, value):
    assert list(get_field_errors(representative.patch(path, **{name: value}))) == [name]


def test_another_editor_can_reorder_photos(administrator, representative, path):
    photo_urls = [representative.upload_photo() for _ in range(3)]
    representative.patch(path, photoUrls=photo_urls)
    assert (
        administrator.patch(path, photoUrls=photo_urls[::-1]).json()["photoUrls"]
        == photo_urls[::-1]
    )


def test_committee_keeps_its_order(representative, path):
    committee = [{"role": "secretary", "name": "Sarla"}, {"role": "president", "name": "Om"}]
    representative.patch(path, committee=committee[::-1])
    assert [
        entry["name"]
        for entry in representative.patch(path, committee=committee).json()["committee"]
    ] == ["Sarla", "Om"]


def test_posts_start_with_the_next_event_and_end_with_past_ones(
    clock, representative, facility, path
):
    for title, day in (("next", 12), ("later", 20), ("past", 5)):
        add_facility_post(
            representative,
            facility,
            kind="event",
            title=title,
            eventDate=f"2027-01-{day:02}T04:30:00Z",
        )
    add_facility_post(representative, facility)
    assert representative.list_values(f"{path}/posts", "title", limit=1) == [
        "next",
        "later",
        "Bookings",
        "past",
    ]


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
def test_post_of_another_facility_is_unreachable(administrator, representative, path, method):
    other_post = add_facility_post(administrator, add_facility(administrator))
    assert (
        representative.request(method, f"{path}/posts/{other_post['id']}", json={}).status_code
        == 404
    )


@pytest.mark.parametrize(
    "search_text", ["Jaipur", "302 001", "३०२००१", "Vaishali Nagar Jaipur", "वैशाली नगर जयपुर"]
)
def test_location_search_centers_on_the_place(representative, search_text):
    location = representative.list_items("/facilities/locations", q=search_text)[0]
    assert calculate_distance_km(location["lat"], location["lng"], 26.92, 75.79) < 50
