"""Demo facilities. The representative's login holds the first two."""

from typing import Any

from aangan.facilities.posts import create_facility_post
from aangan.facilities.schemas import FacilityCreate, FacilityPostCreate
from aangan.facilities.service import create_facility
from aangan.members.access import Viewer
from dev.demo.buildings import draw_building
from dev.demo.context import DemoContext, get_future_time
from dev.demo.logins import Login

FIELD_NAMES = ("type", "name", "address", "city", "state", "lat", "lng", "description")
FACILITIES = [
    (
        "hall",
        "Samaj Bhawan",
        "Sector 2, Vidhyadhar Nagar",
        "Jaipur",
        "IN-RJ",
        26.9636,
        75.7811,
        "Two halls and 24 rooms for weddings and meetings.",
    ),
    (
        "hostel",
        "Girls' Hostel",
        "Talwandi",
        "Kota",
        "IN-RJ",
        25.1441,
        75.8452,
        "Sixty beds near the coaching institutes, with a resident warden.",
    ),
    (
        "temple",
        "लक्ष्मीनारायण मंदिर",
        "नया बाज़ार",
        "अजमेर",
        "IN-RJ",
        26.4621,
        74.6334,
        "आरती सुबह 7 बजे और शाम 6:30 बजे होती है।",
    ),
    (
        "hall",
        "Agrasen Sadan",
        "Malad West",
        "Mumbai",
        "IN-MH",
        19.1874,
        72.8401,
        "A hall for 400 guests, ten minutes from the station.",
    ),
    (
        "other",
        "यात्री धर्मशाला",
        "भूपतवाला",
        "Haridwar",
        "IN-UK",
        29.9769,
        78.1833,
        "तीर्थयात्री परिवारों के लिए 18 कमरे।",
    ),
    ("other", "Reading Room", "Sapna Sangeeta Road", "Indore", "IN-MP", 22.6992, 75.8671, ""),
]
AMENITIES = {
    "hall": ["parking", "kitchen", "ac", "lift", "rooms", "Roof terrace"],
    "hostel": ["meals", "wifi", "security"],
    "temple": ["wheelchair", "water"],
    "other": ["rooms", "meals"],
}
COMMITTEE = [
    {"role": "president", "name": "Om Prakash Goyal", "phone": "9000000003"},
    {"role": "secretary", "name": "Sarla Bansal", "phone": "9000000021"},
    {"role": "treasurer", "name": "कैलाश मित्तल"},
]


def create_facility_posts(context: DemoContext, facility_id: int) -> None:
    for fields in (
        {
            "kind": "event",
            "title": "Health check-up camp",
            "body": "Free eye and blood pressure checks.",
            "event_date": get_future_time(11, 9),
        },
        {
            "kind": "announcement",
            "title": "गर्मियों की बुकिंग शुरू",
            "body": "बुकिंग के लिए सचिव से संपर्क करें।",
        },
    ):
        create_facility_post(
            context.session, facility_id, FacilityPostCreate.model_validate(fields)
        )


def create_facilities(context: DemoContext) -> None:
    for index, values in enumerate(FACILITIES):
        member = context.login_members[Login.REPRESENTATIVE if index < 2 else Login.ADMINISTRATOR]
        editor = Viewer(
            member.id,
            device_id=0,
            is_active=True,
            is_administrator=member.is_administrator,
            is_representative=member.is_representative,
        )
        fields: dict[str, Any] = dict(
            zip(FIELD_NAMES, values, strict=True), contact_phone="9000000020"
        )
        # The facility without a description also has no photo, committee or post.
        if fields["description"]:
            images = [draw_building(fields["type"], index + offset) for offset in range(3)]
            fields.update(
                photo_urls=[context.upload_photo(member.id, image) for image in images],
                amenities=AMENITIES[fields["type"]],
                committee=COMMITTEE,
            )
        facility_id = create_facility(
            context.session, editor, FacilityCreate.model_validate(fields)
        )
        if fields["description"]:
            create_facility_posts(context, facility_id)
