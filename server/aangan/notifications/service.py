"""Creation of notifications, in the transaction of the event that causes them."""

from sqlalchemy import ColumnElement, delete, select, update
from sqlalchemy.orm import Session

from aangan.members.administrators import IS_ACTIVE_ADMINISTRATOR
from aangan.members.models import Member
from aangan.notifications.kinds import NotificationKind
from aangan.notifications.models import Channel, Delivery, Notification


def delete_notifications(
    session: Session,
    kind: NotificationKind,
    target_id: int | None,
    *conditions: ColumnElement[bool],
) -> None:
    session.execute(
        delete(Notification).where(
            Notification.kind == kind, Notification.target_id == target_id, *conditions
        )
    )


def notify_member(
    session: Session,
    recipient_id: int,
    kind: NotificationKind,
    target_id: int | None = None,
    body: str = "",
    subject_id: int | None = None,
) -> None:
    """The notification replaces the recipient's earlier one of the same kind and target."""
    delete_notifications(session, kind, target_id, Notification.recipient_id == recipient_id)
    notification = Notification(
        recipient_id=recipient_id, kind=kind, target_id=target_id, body=body, subject_id=subject_id
    )
    session.add(notification)
    session.flush()
    # An applicant may have no push, so an approval is also sent by SMS.
    channels = list(Channel) if kind is NotificationKind.MEMBERSHIP_APPROVED else [Channel.PUSH]
    session.add_all(
        Delivery(notification_id=notification.id, recipient_id=recipient_id, channel=channel)
        for channel in channels
    )


def notify_administrators(session: Session, kind: NotificationKind) -> None:
    for member_id in session.scalars(select(Member.id).where(IS_ACTIVE_ADMINISTRATOR)).all():
        notify_member(session, member_id, kind)


def create_broadcast(session: Session, kind: NotificationKind, target_id: int, body: str) -> None:
    session.add(Notification(kind=kind, target_id=target_id, body=body, delivery_cursor=0))


def update_notification_body(
    session: Session, kind: NotificationKind, target_id: int, body: str
) -> None:
    session.execute(
        update(Notification)
        .where(Notification.kind == kind, Notification.target_id == target_id)
        .values(body=body)
    )
