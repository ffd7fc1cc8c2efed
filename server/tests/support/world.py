"""A community in which one member has used every feature."""

from types import SimpleNamespace

from aangan.media.models import PhotoPurpose
from tests.support.community import parse_success
from tests.support.notifications import register_device
from tests.support.records import (
    add_facility,
    add_facility_post,
    add_family,
    add_matrimony_profile,
    add_professional_profile,
    import_file,
    join_family,
    post_interest,
    publish_post,
    send_invitation,
)
from tests.support.sockets import send_message, start_conversation

SUBJECT_PROFILE = {
    "phone": "9876501234",
    "name": "Quentina Xavierson",
    "gender": "other",
    "dob": "1961-07-23",
    "fatherName": "Wolframius",
    "city": "Thiruvananthapuram",
    "state": "IN-KL",
}


def create_world(community, administrator, viewer):
    """`ids` holds a record of the subject for each path parameter of the API."""
    import_file(administrator, "name,phone\n{name},{phone}".format(**SUBJECT_PROFILE))
    subject = community.create_member(status="pending", **SUBJECT_PROFILE)
    community.client.post("/auth/otp", json={"phone": subject.phone})
    parse_success(
        administrator.patch(f"/admin/members/{subject.id}", status="active", roles=["admin", "rep"])
    )
    photo_urls = {purpose: subject.upload_photo() for purpose in (*PhotoPurpose, "unattached")}
    subject.patch("/me", photoUrl=photo_urls["profile"], shareLocation=True, lat=8.52, lng=76.94)
    register_device(subject)

    post = publish_post(subject, photoUrl=photo_urls["post"], eventStart="2099-01-01T00:00:00Z")
    subject.put(f"/posts/{post['id']}/rsvp", status="attending")
    facility = add_facility(subject, photoUrls=[photo_urls["facility"]])
    add_professional_profile(subject)
    profile_id = add_matrimony_profile(
        subject,
        name=SUBJECT_PROFILE["name"],
        dob=SUBJECT_PROFILE["dob"],
        photoUrls=[photo_urls["matrimony"]],
    )
    interest = parse_success(
        post_interest(subject, profile_id, add_matrimony_profile(viewer, gender="male"))
    )
    add_family(subject)
    send_invitation(subject, administrator)
    join_family(subject, viewer)
    conversation_id = start_conversation(subject, viewer)
    send_message(subject, conversation_id, text="Remaining text")
    send_message(subject, conversation_id, text=None, photoUrl=photo_urls["message"])
    subject.put(f"/me/blocks/{community.create_member().id}")
    subject.post("/reports", targetType="user", targetId=viewer.id)
    report = parse_success(viewer.post("/reports", targetType="user", targetId=subject.id))

    ids = {
        "member_id": subject.id,
        "post_id": post["id"],
        "facility_id": facility["id"],
        "profile_id": profile_id,
        "interest_id": interest["id"],
        "conversation_id": conversation_id,
        "report_id": report["id"],
        "photo_id": photo_urls["profile"].removeprefix("/media/"),
        **dict.fromkeys(["gotra_id", "spelling_id", "row_id", "person_id", "invitation_id"], "1"),
    }
    assert add_facility_post(subject, facility)["id"] == ids["post_id"]
    return SimpleNamespace(subject=subject, photo_urls=photo_urls, ids=ids)
