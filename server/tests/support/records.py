"""Creation of valid records through the API."""

from tests.support.community import parse_success

POST = {"title": "Kite festival", "body": "On the terrace.", "category": "cultural"}


def publish_post(administrator, **fields):
    return parse_success(administrator.post("/posts", **{**POST, **fields}))


FACILITY = {
    "type": "hall",
    "name": "Samaj Bhawan",
    "address": "Sector 2",
    "city": "Jaipur",
    "state": "IN-RJ",
    "lat": 26.9636,
    "lng": 75.7811,
    "contactPhone": "0141-2345678",
}
FACILITY_POST = {"kind": "announcement", "title": "Bookings", "body": "Now open."}


def add_facility(editor, **fields):
    return parse_success(editor.post("/facilities", **{**FACILITY, **fields}))


def add_facility_post(editor, facility, **fields):
    return parse_success(
        editor.post(f"/facilities/{facility['id']}/posts", **{**FACILITY_POST, **fields})
    )
