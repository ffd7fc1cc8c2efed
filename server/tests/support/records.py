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


PROFESSIONAL = {
    "category": "profession",
    "title": "वकील",
    "organisation": "High Court",
    "city": "Mumbai",
    "description": "Property and taxation matters.",
    "offers": ["guidance"],
}
MATRIMONY_PROFILE = {
    "createdFor": "daughter",
    "name": "Priya",
    "gender": "female",
    "dob": "2000-05-17",
    "heightCm": 163,
    "education": "MBA, Finance",
    "profession": "Bank officer",
    "city": "Indore",
    "state": "IN-MP",
    "gotra": "Mittal",
    "maritalStatus": "never",
    "hasConsent": True,
}


def add_professional_profile(member, **fields):
    return parse_success(member.put("/me/professional-profile", **{**PROFESSIONAL, **fields}))


def post_matrimony_profile(owner, **fields):
    return owner.post("/matrimony/profiles", **{**MATRIMONY_PROFILE, **fields})


def add_matrimony_profile(owner, **fields):
    return parse_success(post_matrimony_profile(owner, **fields))["id"]


def post_interest(sender, from_id, to_id):
    return sender.post("/matrimony/interests", fromProfile=from_id, toProfile=to_id)


def add_family(head):
    parse_success(head.put("/me/family", name="Our family", nativePlace="Nawalgarh"))


def send_invitation(head, member, relation="wife"):
    """Return the path of the invitation."""
    parse_success(head.post("/family-invitations", memberId=member.id, relation=relation))
    return f"/family-invitations/{member.get_json('/me/family')['invitations'][-1]['id']}"


def join_family(head, member, relation="wife"):
    return member.post(f"{send_invitation(head, member, relation)}/accept")


def import_file(administrator, content, **parameters):
    encoded_content = content.encode() if isinstance(content, str) else content
    return administrator.upload_file(
        "/admin/member-imports", encoded_content, "members", **parameters
    )
