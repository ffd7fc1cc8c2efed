"""The in-app list."""

from sqlalchemy import and_, func, or_, select
from sqlalchemy.orm import Session

from aangan.core.pagination import KeysetQuery, Page, PageRequest
from aangan.core.records import get_record
from aangan.core.rows import AnyRow, fetch_count
from aangan.core.schemas import LocalizedNames
from aangan.members.models import Member
from aangan.members.visibility import VIEWER_ID
from aangan.notifications.kinds import TEMPLATES, NotificationKind, format_link
from aangan.notifications.models import Notification
from aangan.notifications.schemas import NotificationItem

LAST_READ_ID = (
    select(Member.last_read_notification_id).where(Member.id == VIEWER_ID).scalar_subquery()
)
JOINED_AT = select(Member.created_at).where(Member.id == VIEWER_ID).scalar_subquery()
# Older posts are in News.
RECENT_BROADCAST_IDS = (
    select(Notification.id)
    .where(Notification.recipient_id.is_(None))
    .order_by(Notification.id.desc())
    .limit(50)
)
IS_LISTED = or_(
    # Messages are pushed, but the Chat tab is their list.
    and_(
        Notification.recipient_id == VIEWER_ID,
        Notification.kind != NotificationKind.MESSAGE_RECEIVED,
    ),
    and_(Notification.id.in_(RECENT_BROADCAST_IDS), Notification.created_at >= JOINED_AT),
)
LIST_QUERY = KeysetQuery(
    select(Notification.__table__, (Notification.id <= LAST_READ_ID).label("is_read")).where(
        IS_LISTED
    ),
    [Notification.id],
    is_descending=True,
)
UNREAD_COUNT_STATEMENT = select(func.count()).where(IS_LISTED, Notification.id > LAST_READ_ID)


def build_notification_item(row: AnyRow) -> NotificationItem:
    template = TEMPLATES[row.kind]
    return NotificationItem(
        **row._asdict(),
        titles=LocalizedNames(en=template.en, hi=template.hi),
        link=format_link(row.kind, row.target_id),
    )


def list_notifications(
    session: Session, viewer_id: int, page: PageRequest
) -> Page[NotificationItem]:
    return LIST_QUERY.fetch_page(session, page, viewer_id=viewer_id).map_rows(
        build_notification_item
    )


def count_unread_notifications(session: Session, viewer_id: int) -> int:
    return fetch_count(session, UNREAD_COUNT_STATEMENT, viewer_id=viewer_id)


def mark_notifications_read(session: Session, viewer_id: int, last_read_id: int) -> None:
    member = get_record(session, Member, viewer_id)
    newest_id = session.scalar(select(func.max(Notification.id))) or 0
    member.last_read_notification_id = max(
        member.last_read_notification_id, min(last_read_id, newest_id)
    )
