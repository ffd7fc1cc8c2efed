"""Who may fetch a photo. Each purpose's feature declares its own rule."""

from sqlalchemy import and_, exists, or_, select
from sqlalchemy.orm import Session

from aangan.chat import messages as chat_messages
from aangan.core.rows import fetch_row, fetch_rows
from aangan.facilities import service as facility_service
from aangan.matrimony import visibility as matrimony_visibility
from aangan.media.models import Photo, PhotoPurpose
from aangan.media.service import PHOTO_ID
from aangan.members import visibility as member_visibility
from aangan.members.access import Viewer
from aangan.members.visibility import VIEWER_IS_ADMINISTRATOR
from aangan.news import service as news_service
from aangan.reports.models import ReportPhoto

RULES_BY_PURPOSE = {
    PhotoPurpose.PROFILE: member_visibility.CAN_VIEW_PHOTO,
    PhotoPurpose.POST: news_service.CAN_VIEW_PHOTO,
    PhotoPurpose.MATRIMONY: matrimony_visibility.CAN_VIEW_PHOTO,
    PhotoPurpose.FACILITY: facility_service.CAN_VIEW_PHOTO,
    PhotoPurpose.MESSAGE: chat_messages.CAN_VIEW_PHOTO,
}
CAN_VIEW_EVIDENCE = and_(VIEWER_IS_ADMINISTRATOR, exists().where(ReportPhoto.photo_id == PHOTO_ID))
RULE_STATEMENTS = {
    purpose: select(or_(rule, CAN_VIEW_EVIDENCE)) for purpose, rule in RULES_BY_PURPOSE.items()
}
PHOTO_STATEMENT = select(Photo.owner_id, Photo.purpose).where(Photo.id == PHOTO_ID)


def can_view_photo(session: Session, viewer: Viewer, photo_id: str) -> bool:
    rows = fetch_rows(session, PHOTO_STATEMENT, photo_id=photo_id)
    if not rows:
        return False
    owner_id, purpose = rows[0]
    if owner_id == viewer.id:
        return True
    if purpose is None or not viewer.is_active:
        return False
    (is_allowed,) = fetch_row(
        session,
        RULE_STATEMENTS[purpose],
        photo_id=photo_id,
        viewer_id=viewer.id,
        is_administrator=viewer.is_administrator,
    )
    return bool(is_allowed)
