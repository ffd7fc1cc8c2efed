from datetime import datetime

from aangan.core.schemas import ApiModel, Id, LocalizedNames
from aangan.notifications.kinds import NotificationKind


class NotificationItem(ApiModel):
    id: Id
    kind: NotificationKind
    # Both languages, so that a cached list follows a change of language.
    titles: LocalizedNames
    body: str
    link: str
    is_read: bool
    created_at: datetime


class NotificationSummary(ApiModel):
    unread_count: int


class NotificationReadMarker(ApiModel):
    last_read_id: Id
