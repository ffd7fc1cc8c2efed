"""Sending and answering of interests."""

from datetime import timedelta

from sqlalchemy import and_, select
from sqlalchemy.orm import Session

from aangan.chat.conversations import get_or_create_conversation, require_own_chat
from aangan.core.dates import get_current_time
from aangan.core.errors import ForbiddenError, InvalidFieldsError
from aangan.core.rate_limits import RateLimit, check_row_limit
from aangan.core.records import get_record, set_attributes
from aangan.matrimony.errors import (
    InterestClosedError,
    InterestCooldownError,
    InterestExistsError,
    ProfileHiddenError,
)
from aangan.matrimony.inbox import get_interest
from aangan.matrimony.models import Interest, InterestStatus, MatrimonyProfile
from aangan.matrimony.profiles import get_managed_profile
from aangan.matrimony.schemas import InterestCreate
from aangan.matrimony.visibility import fetch_viewable_row
from aangan.members.models import Block
from aangan.notifications.kinds import NotificationKind
from aangan.notifications.service import delete_notifications, notify_member

DECLINE_COOLDOWN = timedelta(days=90)
INTEREST_LIMIT = RateLimit("interests per profile per day", 30, timedelta(days=1))


def check_earlier_interests(session: Session, body: InterestCreate, pair_key: str) -> None:
    is_same_pair = and_(
        Interest.from_profile_id.in_([body.from_profile, body.to_profile]),
        Interest.pair_key == pair_key,
    )
    for interest in session.scalars(select(Interest).where(is_same_pair)).all():
        has_same_sender = interest.from_profile_id == body.from_profile
        if not has_same_sender and not interest.is_delivered:
            # The caller cannot see this interest, so it must not stand in their way.
            interest.status = InterestStatus.WITHDRAWN
        elif interest.status in (InterestStatus.SENT, InterestStatus.ACCEPTED):
            raise InterestExistsError(f"the pair has an interest with status {interest.status}")
        elif (
            has_same_sender
            and interest.status is InterestStatus.DECLINED
            and interest.decided_at
            and get_current_time() < interest.decided_at + DECLINE_COOLDOWN
        ):
            raise InterestCooldownError(f"toProfile declined within {DECLINE_COOLDOWN.days} days")


def get_shown_profile(session: Session, owner_id: int, profile_id: int) -> MatrimonyProfile:
    profile = get_managed_profile(session, owner_id, profile_id)
    if not profile.visible or profile.is_taken_down:
        raise ProfileHiddenError(f"profile {profile_id} is hidden")
    return profile


def send_interest(session: Session, sender_id: int, body: InterestCreate) -> int:
    source = get_shown_profile(session, sender_id, body.from_profile)
    recipient_id = fetch_viewable_row(session, sender_id, body.to_profile).owner_id
    if recipient_id == sender_id:
        raise InvalidFieldsError({"toProfile": "invalid"}, "the caller manages toProfile")
    require_own_chat(session, sender_id)
    pair_key = ":".join(map(str, sorted([body.from_profile, body.to_profile])))
    check_earlier_interests(session, body, pair_key)
    check_row_limit(
        session, INTEREST_LIMIT, Interest.created_at, Interest.from_profile_id == source.id
    )
    interest = Interest(
        from_profile_id=source.id,
        to_profile_id=body.to_profile,
        pair_key=pair_key,
        is_delivered=session.get(Block, (sender_id, recipient_id)) is None,
    )
    session.add(interest)
    session.flush()
    if interest.is_delivered:
        notify_member(
            session,
            recipient_id,
            NotificationKind.INTEREST_RECEIVED,
            interest.id,
            subject_id=sender_id,
        )
    return interest.id


def answer_interest(
    session: Session, viewer_id: int, interest_id: int, status: InterestStatus
) -> None:
    item = get_interest(session, viewer_id, interest_id)
    if (status is InterestStatus.WITHDRAWN) != (item.direction == "sent"):
        raise ForbiddenError(f"status {status} does not apply to a {item.direction} interest")
    if item.status is status:
        return
    if item.status is not InterestStatus.SENT:
        raise InterestClosedError(f"interest {interest_id} already has status {item.status}")
    set_attributes(
        get_record(session, Interest, interest_id),
        {"status": status, "decided_at": get_current_time()},
    )
    delete_notifications(session, NotificationKind.INTEREST_RECEIVED, interest_id)
    if status is InterestStatus.ACCEPTED:
        require_own_chat(session, viewer_id)
        # While the recipient is hidden, the sender cannot see the interest to withdraw it.
        get_shown_profile(session, viewer_id, item.to_profile)
        sender_id = get_record(session, MatrimonyProfile, item.from_profile).owner_id
        get_or_create_conversation(session, viewer_id, sender_id, is_listed_for_partner=True)
        if session.get(Block, (viewer_id, sender_id)) is None:
            notify_member(
                session,
                sender_id,
                NotificationKind.INTEREST_ACCEPTED,
                interest_id,
                subject_id=viewer_id,
            )
