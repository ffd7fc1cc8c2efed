"""Demo conversations, a block and a report."""

from datetime import timedelta
from uuid import uuid4

from aangan.chat.conversations import get_or_create_conversation
from aangan.chat.frames import OutgoingMessage, ReadMarker
from aangan.chat.messages import mark_messages_read, store_message
from aangan.chat.models import Message
from aangan.core.dates import get_current_time
from aangan.core.records import get_record
from aangan.media.service import PHOTO_URL_PREFIX
from aangan.members.models import Block, Member
from aangan.reports.models import Report, ReportCategory, ReportTarget
from dev.demo.buildings import draw_building
from dev.demo.context import DemoContext
from dev.demo.logins import Login

# Speakers alternate. A conversation starts with its first member.
CAREER_TEXTS = [
    "Namaste Anil ji. My son is looking for an articleship. Could you guide him?",
    "ज़रूर। उसे गुरुवार को भवन में मिलने के लिए कहिए।",
    "Thank you, we will both be there.",
]
HOSTEL_TEXTS = [
    "नमस्ते जी। कोटा के छात्रावास में अभी कमरा मिल सकता है?",
    "जी, दो कमरे खाली हैं।",
    "बहुत धन्यवाद।",
]
SPAM_TEXT = "Double your savings in 30 days. Send ₹5,000 today to join."


def create_exchange(
    context: DemoContext, members: tuple[Member, Member], contents: list[str], elapsed_hours: int
) -> int:
    """Each of `contents` is a text or a photo URL. Return the id of the last message."""
    conversation_id = get_or_create_conversation(context.session, members[0].id, members[1].id)
    for index, content in enumerate(contents):
        sender_id = members[index % 2].id
        field_name = "photo_url" if content.startswith(PHOTO_URL_PREFIX) else "text"
        mark_messages_read(context.session, sender_id, ReadMarker(conversation_id=conversation_id))
        outgoing = OutgoingMessage(
            conversation_id=conversation_id, client_id=str(uuid4()), **{field_name: content}
        )
        message, _ = store_message(context.session, sender_id, outgoing)
        age = timedelta(hours=elapsed_hours, minutes=-7 * index)
        get_record(context.session, Message, message.id).created_at = get_current_time() - age
    return message.id


def create_conversations(context: DemoContext) -> None:
    administrator = context.login_members[Login.ADMINISTRATOR]
    member = context.login_members[Login.MEMBER]
    spammer, parent, neighbour = [other for other in context.members if other.allow_chat][:3]
    spam_id = create_exchange(context, (spammer, neighbour), [SPAM_TEXT], 30)
    context.session.add(
        Report(
            reporter_id=neighbour.id,
            subject_id=spammer.id,
            target_type=ReportTarget.MESSAGE,
            target_id=spam_id,
            content=SPAM_TEXT,
            category=ReportCategory.SPAM,
            reason="Sent to me three times.",
        )
    )
    context.session.add(Block(blocker_id=administrator.id, blocked_id=spammer.id))
    create_exchange(context, (parent, administrator), HOSTEL_TEXTS, 26)
    photo_url = context.upload_photo(member.id, draw_building("hall", 0))
    create_exchange(context, (administrator, member), [*CAREER_TEXTS, photo_url], 1)
