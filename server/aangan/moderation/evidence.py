"""Copies of reported content."""

from collections.abc import Callable, Sequence
from typing import NamedTuple

from sqlalchemy.orm import Session

from aangan.chat.models import Message, Participant
from aangan.core.errors import NotFoundError
from aangan.matrimony.visibility import fetch_viewable_row
from aangan.media.albums import get_album_photo_ids
from aangan.members.visibility import get_approved_member
from aangan.reports.models import ReportTarget


class Evidence(NamedTuple):
    subject_id: int | None
    content: str
    photo_ids: Sequence[str | None]


def copy_member(session: Session, _reporter_id: int, member_id: int) -> Evidence:
    """A block does not prevent a report, so that the two can be made in either order."""
    member = get_approved_member(session, member_id)
    content = "\n".join([member.name, member.father_name, member.gotra, member.city])
    return Evidence(member.id, content, [member.photo_id])


def copy_message(session: Session, reporter_id: int, message_id: int) -> Evidence:
    message = session.get(Message, message_id)
    if message is None or session.get(Participant, (message.conversation_id, reporter_id)) is None:
        raise NotFoundError(f"message {message_id} not found")
    return Evidence(message.sender_id, message.text or "", [message.photo_id])


def copy_matrimony_profile(session: Session, reporter_id: int, profile_id: int) -> Evidence:
    row = fetch_viewable_row(session, reporter_id, profile_id)
    texts = [row.name, row.education, row.profession, row.city, row.family_details, row.preferences]
    return Evidence(row.owner_id, "\n".join(filter(None, texts)), get_album_photo_ids(row))


EVIDENCE_COPIERS: dict[ReportTarget, Callable[[Session, int, int], Evidence]] = {
    ReportTarget.USER: copy_member,
    ReportTarget.MESSAGE: copy_message,
    ReportTarget.PROFILE: copy_matrimony_profile,
}
