"""Deletion of an account. Foreign keys delete or anonymize every row that is not handled here."""

from sqlalchemy import delete, exists, or_, select
from sqlalchemy.orm import Session

from aangan.auth.codes import anonymize_codes
from aangan.auth.models import Account, Device
from aangan.chat.models import Conversation, Message, Participant
from aangan.core.records import get_record
from aangan.facilities.models import CommitteeMember
from aangan.families.service import leave_family
from aangan.member_imports.matching import is_same_person
from aangan.members.administrators import reject_last_administrator
from aangan.members.models import Member
from aangan.members.visibility import BLOCK_PARTNER_IDS, VIEWER_ID
from aangan.reports.retention import schedule_report_expiry


def delete_chat_data(session: Session, member_id: int) -> None:
    session.execute(
        delete(Message).where(Message.sender_id == member_id, Message.photo_id.is_not(None))
    )
    abandoned_ids = select(Participant.conversation_id).where(
        Participant.member_id == VIEWER_ID,
        # A blocked conversation would reappear once its block is deleted.
        or_(Participant.partner_id.is_(None), Participant.partner_id.in_(BLOCK_PARTNER_IDS)),
    )
    session.execute(
        delete(Conversation).where(Conversation.id.in_(abandoned_ids)), {"viewer_id": member_id}
    )


def delete_rows_keyed_by_phone(session: Session, name: str, phone: str) -> None:
    """Rows of a relative who shares `phone` remain. A linked imported row is a foreign key."""
    for entry in session.scalars(select(CommitteeMember).where(CommitteeMember.phone == phone)):
        if is_same_person(name, entry.name) or is_same_person(entry.name, name):
            session.delete(entry)


def delete_account(session: Session, account_id: int) -> None:
    account = get_record(session, Account, account_id)
    if member := session.get(Member, account_id):
        reject_last_administrator(session, member)
        leave_family(session, account_id)
        delete_chat_data(session, account_id)
        schedule_report_expiry(session, account_id)
        delete_rows_keyed_by_phone(session, member.name, account.phone)
    anonymize_codes(session, account.phone)
    session.execute(delete(Account).where(Account.id == account_id))


def delete_abandoned_accounts(session: Session) -> None:
    """Delete the numbers that signed in, made no profile and are signed out again."""
    session.execute(
        delete(Account).where(
            ~exists().where(Member.id == Account.id),
            ~exists().where(Device.account_id == Account.id),
        )
    )
