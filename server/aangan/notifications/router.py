import logging

from sqlalchemy import delete

from aangan.core.pagination import Page, PageParameters
from aangan.core.push import PushToken, PushUnavailableError
from aangan.core.routing import create_router
from aangan.core.services import AppServices
from aangan.members.access import ActiveMember
from aangan.notifications import inbox
from aangan.notifications.models import PushRegistration
from aangan.notifications.schemas import (
    NotificationItem,
    NotificationReadMarker,
    NotificationSummary,
)

logger = logging.getLogger(__name__)
router = create_router("notifications")


@router.get("/notifications")
async def list_notifications(
    page: PageParameters, viewer: ActiveMember, services: AppServices
) -> Page[NotificationItem]:
    with services.database.begin_read() as session:
        return inbox.list_notifications(session, viewer.id, page)


@router.get("/notifications/summary")
async def get_notification_summary(
    viewer: ActiveMember, services: AppServices
) -> NotificationSummary:
    with services.database.begin_read() as session:
        return NotificationSummary(
            unread_count=inbox.count_unread_notifications(session, viewer.id)
        )


@router.put("/notifications/read-marker", status_code=204)
def mark_notifications_read(
    body: NotificationReadMarker, viewer: ActiveMember, services: AppServices
) -> None:
    with services.database.begin_write() as session:
        inbox.mark_notifications_read(session, viewer.id, body.last_read_id)


@router.put("/me/push-token", status_code=204)
def register_push_token(body: PushToken, viewer: ActiveMember, services: AppServices) -> None:
    with services.database.begin_write() as session:
        # On a shared phone, the token moves to the account that signed in last.
        session.execute(delete(PushRegistration).where(PushRegistration.token == body.token))
        session.merge(
            PushRegistration(device_id=viewer.device_id, member_id=viewer.id, **body.model_dump())
        )
    if services.push_sender:
        try:
            services.push_sender.register(body)
        except PushUnavailableError as error:
            # Every send carries its tokens, so delivery does not depend on this call.
            logger.warning("push token was not announced: %s", error)


@router.delete("/me/push-token", status_code=204)
def delete_push_token(viewer: ActiveMember, services: AppServices) -> None:
    with services.database.begin_write() as session:
        session.execute(
            delete(PushRegistration).where(PushRegistration.device_id == viewer.device_id)
        )
