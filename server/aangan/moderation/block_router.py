from sqlalchemy import delete, select

from aangan.chat.conversations import find_conversation_id
from aangan.chat.frames import BlockedConversation, BlockedFrame
from aangan.core.errors import InvalidFieldsError
from aangan.core.pagination import KeysetQuery, Page, PageParameters
from aangan.core.routing import create_router
from aangan.core.schemas import Id
from aangan.core.services import AppServices
from aangan.members.access import ActiveMember
from aangan.members.models import Block, Member
from aangan.members.visibility import VIEWER_ID, get_approved_member
from aangan.moderation.schemas import MemberReference
from aangan.notifications.kinds import NotificationKind
from aangan.notifications.models import Notification
from aangan.notifications.service import delete_notifications

BLOCKED_MEMBER_QUERY = KeysetQuery(
    select(Member.id, Member.name)
    .join(Block, Block.blocked_id == Member.id)
    .where(Block.blocker_id == VIEWER_ID),
    [Member.sort_name, Member.id],
)

router = create_router("moderation", prefix="/me/blocks")


@router.get("")
async def list_blocked_members(
    page: PageParameters, viewer: ActiveMember, services: AppServices
) -> Page[MemberReference]:
    with services.database.begin_read() as session:
        rows = BLOCKED_MEMBER_QUERY.fetch_page(session, page, viewer_id=viewer.id)
    return rows.map_rows(lambda row: MemberReference(id=row.id, name=row.name))


@router.put("/{member_id}", status_code=204)
def block_member(member_id: Id, viewer: ActiveMember, services: AppServices) -> None:
    if member_id == viewer.id:
        raise InvalidFieldsError({"memberId": "invalid"}, "memberId is the caller's own id")
    with services.database.begin_write() as session:
        get_approved_member(session, member_id)
        session.merge(Block(blocker_id=viewer.id, blocked_id=member_id))
        for head_id, invited_id in ((viewer.id, member_id), (member_id, viewer.id)):
            delete_notifications(
                session,
                NotificationKind.FAMILY_INVITATION,
                head_id,
                Notification.recipient_id == invited_id,
            )
        conversation_id = find_conversation_id(session, viewer.id, member_id)
    if conversation_id:
        frame = BlockedFrame(data=BlockedConversation(conversation_id=conversation_id))
        services.sockets.publish_frame([viewer.id, member_id], frame)


@router.delete("/{member_id}", status_code=204)
def unblock_member(member_id: Id, viewer: ActiveMember, services: AppServices) -> None:
    with services.database.begin_write() as session:
        session.execute(
            delete(Block).where(Block.blocker_id == viewer.id, Block.blocked_id == member_id)
        )
