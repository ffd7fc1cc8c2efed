"""The text and destination of each kind of notification."""

from enum import StrEnum, auto
from typing import NamedTuple


class NotificationKind(StrEnum):
    MEMBERSHIP_APPROVED = auto()
    POST_PUBLISHED = auto()
    APPLICATION_RECEIVED = auto()
    REPORT_RECEIVED = auto()
    MESSAGE_RECEIVED = auto()
    INTEREST_RECEIVED = auto()
    INTEREST_ACCEPTED = auto()
    FAMILY_INVITATION = auto()


class Template(NamedTuple):
    link: str
    en: str
    hi: str


TEMPLATES = {
    NotificationKind.FAMILY_INVITATION: Template(
        "/family", "Invitation to join a family", "परिवार से जुड़ने का निमंत्रण"
    ),
    NotificationKind.INTEREST_RECEIVED: Template(
        "/matrimony?section=interests",
        "A family has sent an interest",
        "एक परिवार ने रिश्ते का प्रस्ताव भेजा है",
    ),
    NotificationKind.INTEREST_ACCEPTED: Template(
        "/matrimony?section=interests", "Your interest was accepted", "आपका प्रस्ताव स्वीकार हुआ है"
    ),
    NotificationKind.MESSAGE_RECEIVED: Template(
        "/conversations/{target_id}", "New message", "नया संदेश"
    ),
    NotificationKind.REPORT_RECEIVED: Template(
        "/admin/reports", "A member has sent a report", "एक सदस्य ने शिकायत भेजी है"
    ),
    NotificationKind.MEMBERSHIP_APPROVED: Template(
        "/directory", "Welcome! Your membership is approved", "स्वागत है! आपकी सदस्यता स्वीकार हो गई है"
    ),
    NotificationKind.POST_PUBLISHED: Template("/posts/{target_id}", "New post", "नया समाचार"),
    NotificationKind.APPLICATION_RECEIVED: Template(
        "/admin/applicants", "An application is waiting for approval", "नया आवेदन स्वीकृति के लिए आया है"
    ),
}


def format_link(kind: NotificationKind, target_id: int | None) -> str:
    return TEMPLATES[kind].link.format(target_id=target_id)
