"""Sending of queued notifications.

Sends run outside any transaction and are recorded afterwards, so a restart can repeat one but
cannot lose one.
"""

import logging
import time
from datetime import timedelta
from typing import Any

from sqlalchemy import bindparam, delete, select, update

from aangan.auth.models import Account
from aangan.core.dates import get_current_time
from aangan.core.push import PushPayload, PushToken, PushUnavailableError
from aangan.core.records import has_record
from aangan.core.services import Services
from aangan.core.sms import SmsUnavailableError
from aangan.members.models import Member
from aangan.members.visibility import IS_ACTIVE_MEMBER
from aangan.notifications.kinds import TEMPLATES, format_link
from aangan.notifications.models import Channel, Delivery, Notification, PushRegistration

BATCH_SIZE = 50
# The scheduler starts the next run, so a shutdown never waits for a whole broadcast.
MAX_RUN_SECONDS = 5
# Leaves most of the interpreter's time to requests during a broadcast.
BROADCAST_PAUSE_SECONDS = 0.005
RETRY_DELAYS = [timedelta(seconds=seconds) for seconds in (10, 60, 600, 3600)]

logger = logging.getLogger(__name__)

PUSH_RECIPIENT_STATEMENT = (
    select(Member.id, Member.language, PushRegistration.token, PushRegistration.platform)
    .join(PushRegistration)
    .where(IS_ACTIVE_MEMBER, Member.allow_push, Member.id == bindparam("recipient_id"))
)
SMS_RECIPIENT_STATEMENT = (
    select(Account.phone, Member.language)
    .join(Member)
    .where(IS_ACTIVE_MEMBER, Member.id == bindparam("recipient_id"))
)


def send_push(services: Services, notification: Notification, recipient_id: int) -> None:
    with services.database.begin_read() as session:
        rows = session.execute(PUSH_RECIPIENT_STATEMENT, {"recipient_id": recipient_id}).all()
    if rows and services.push_sender:
        payload = PushPayload(
            devices=[PushToken(token=row.token, platform=row.platform) for row in rows],
            title=getattr(TEMPLATES[notification.kind], rows[0].language),
            body=notification.body,
            link=format_link(notification.kind, notification.target_id),
        )
        services.push_sender.send(recipient_id, payload)


def send_approval_sms(services: Services, recipient_id: int) -> None:
    with services.database.begin_read() as session:
        row = session.execute(SMS_RECIPIENT_STATEMENT, {"recipient_id": recipient_id}).first()
    if row:
        services.sms_sender.send_sms(
            row.phone, getattr(services.settings, f"sms_approval_text_{row.language}")
        )


def attempt_delivery(
    services: Services, notification: Notification, recipient_id: int, channel: Channel
) -> bool:
    try:
        if channel is Channel.SMS:
            send_approval_sms(services, recipient_id)
        else:
            send_push(services, notification, recipient_id)
    except (PushUnavailableError, SmsUnavailableError) as error:
        logger.warning("notification %d was not delivered: %s", notification.id, error)
        return False
    return True


def deliver_queued_batch(services: Services, channel: Channel) -> bool:
    """Return True if the batch had deliveries and all succeeded. A failure ends the batch."""
    with services.database.begin_read() as session:
        rows = session.execute(
            select(Delivery, Notification)
            .join(Notification)
            .where(Delivery.due_at <= get_current_time(), Delivery.channel == channel)
            .order_by(Notification.recipient_id.is_(None), Delivery.due_at)
            .limit(BATCH_SIZE)
        ).all()
    for delivery, notification in rows:
        is_delivered = attempt_delivery(services, notification, delivery.recipient_id, channel)
        with services.database.begin_write() as session:
            if is_delivered or delivery.failure_count == len(RETRY_DELAYS):
                session.execute(delete(Delivery).where(Delivery.id == delivery.id))
            else:
                session.execute(
                    update(Delivery)
                    .where(Delivery.id == delivery.id)
                    .values(compute_retry_values(delivery.failure_count))
                )
        if not is_delivered:
            return False
    return bool(rows)


def compute_retry_values(earlier_failure_count: int) -> dict[str, Any]:
    return {
        "failure_count": earlier_failure_count + 1,
        "due_at": get_current_time() + RETRY_DELAYS[earlier_failure_count],
    }


def deliver_broadcast_batch(services: Services) -> bool:
    """Return True if a broadcast advanced without a failure. A failed member is queued."""
    with services.database.begin_read() as session:
        broadcast = session.scalar(
            select(Notification).where(Notification.delivery_cursor >= 0).limit(1)
        )
        if broadcast is None:
            return False
        recipient_ids = session.scalars(
            select(PushRegistration.member_id)
            .distinct()
            .where(PushRegistration.member_id > broadcast.delivery_cursor)
            .order_by(PushRegistration.member_id)
            .limit(BATCH_SIZE if services.push_sender else 0)
        ).all()
    cursor = None
    is_delivered = True
    for cursor in recipient_ids:
        is_delivered = attempt_delivery(services, broadcast, cursor, Channel.PUSH)
        if not is_delivered:
            break
        time.sleep(BROADCAST_PAUSE_SECONDS)
    with services.database.begin_write() as session:
        # The post or the member may have been deleted during the batch.
        stored_broadcast = session.get(Notification, broadcast.id)
        if stored_broadcast:
            stored_broadcast.delivery_cursor = cursor
            if not is_delivered and has_record(session, Member.id == cursor):
                session.add(
                    Delivery(
                        notification_id=broadcast.id,
                        recipient_id=cursor,
                        channel=Channel.PUSH,
                        **compute_retry_values(0),
                    )
                )
    return is_delivered


def deliver_notifications(services: Services, channel: Channel) -> None:
    deadline = time.monotonic() + MAX_RUN_SECONDS
    has_progress = True
    while has_progress and time.monotonic() < deadline:
        has_progress = deliver_queued_batch(services, channel) or (
            channel is Channel.PUSH and deliver_broadcast_batch(services)
        )
