"""Creation of signed-in callers."""

from io import BytesIO
from itertools import count

from PIL import Image

from aangan.auth.devices import get_or_create_account, issue_token
from aangan.members.models import Block, Member, MemberStatus
from aangan.members.profile_updates import apply_status

PROFILE = {
    "name": "Anil Agrawal",
    "gender": "male",
    "dob": "1971-03-02",
    "city": "Jaipur",
    "state": "IN-RJ",
    "gotra": "Bansal",
    "fatherName": "Mohan Lal",
    "language": "en",
    "hasAcceptedTerms": True,
}


def encode_image(size=(64, 48), image_format="JPEG", **save_options):
    output_buffer = BytesIO()
    Image.effect_noise(size, 60).convert("RGB").save(output_buffer, image_format, **save_options)
    return output_buffer.getvalue()


def parse_success(response):
    assert response.is_success, response.text
    return response.json() if response.content else None


def get_error(response):
    return response.status_code, response.json()["code"]


def get_field_errors(response):
    assert response.status_code == 422, response.text
    return response.json()["fieldErrors"]


class Caller:
    """An HTTP client with one device's token."""

    def __init__(self, client, account_id, phone, token):
        self.client = client
        self.id = str(account_id)
        self.phone = phone
        self.headers = {"Authorization": f"Bearer {token}"}

    def request(self, method, path, **options):
        return self.client.request(method, path, headers=self.headers, **options)

    def get(self, path, **parameters):
        return self.request("GET", path, params=parameters)

    def post(self, path, **body):
        return self.request("POST", path, json=body)

    def put(self, path, **body):
        return self.request("PUT", path, json=body)

    def patch(self, path, **body):
        return self.request("PATCH", path, json=body)

    def delete(self, path):
        return self.request("DELETE", path)

    def get_json(self, path, **parameters):
        return parse_success(self.get(path, **parameters))

    def list_items(self, path, **parameters):
        """Return the items of every page."""
        items = []
        while True:
            page = self.get_json(path, **parameters)
            items += page["items"]
            if page["nextCursor"] is None:
                return items
            parameters["cursor"] = page["nextCursor"]

    def list_values(self, path, key, **parameters):
        return [item[key] for item in self.list_items(path, **parameters)]

    def upload_file(self, path, content, file_name="photo.jpg", **parameters):
        return self.request("POST", path, files={"file": (file_name, content)}, params=parameters)

    def upload_photo(self):
        return parse_success(self.upload_file("/media", encode_image()))["url"]


class Community:
    def __init__(self, client, services):
        self.client = client
        self.services = services
        self.phones = map(str, count(9100000000))

    def create_account(self, phone=None):
        """For a registered `phone`, return another device of that account."""
        phone = phone or next(self.phones)
        with self.services.database.begin_write() as session:
            account = get_or_create_account(session, phone)
            token = issue_token(session, self.services.settings, account.id)
        return Caller(self.client, account.id, phone, token)

    def create_member(self, status="active", role="member", phone=None, **profile_fields):
        caller = self.create_account(phone)
        parse_success(caller.post("/me", **{**PROFILE, **profile_fields}))
        with self.services.database.begin_write() as session:
            member = session.get(Member, int(caller.id))
            apply_status(session, member, MemberStatus(status))
            member.is_administrator = role == "admin"
            member.is_representative = role == "rep"
        return caller

    def create_block(self, blocker, blocked):
        with self.services.database.begin_write() as session:
            session.add(Block(blocker_id=blocker.id, blocked_id=blocked.id))
