"""Deletion of an account. Foreign keys delete or anonymize every row that is not handled here."""

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from aangan.auth.codes import anonymize_codes
from aangan.auth.models import Account
from aangan.chat.models import Conversation, Message, Participant
from aangan.core.records import get_record
from aangan.facilities.models import CommitteeMember
from aangan.families.service import leave_family
from aangan.member_imports.models import ImportedMember
from aangan.members.administrators import reject_last_administrator
from aangan.members.models import Member
from aangan.reports.retention import schedule_report_expiry


def delete_chat_data(session: Session, member_id: int) -> None:
    session.execute(
        delete(Message).where(Message.sender_id == member_id, Message.photo_id.is_not(None))
    )
    abandoned_ids = select(Participant.conversation_id).where(
        Participant.member_id == member_id, Participant.partner_id.is_(None)
    )
    session.execute(delete(Conversation).where(Conversation.id.in_(abandoned_ids)))


def delete_account(session: Session, account_id: int) -> None:
    account = get_record(session, Account, account_id)
    if member := session.get(Member, account_id):
        reject_last_administrator(session, member)
        leave_family(session, account_id)
        delete_chat_data(session, account_id)
        schedule_report_expiry(session, account_id)
        # Only for a member, since an account without a profile may hold a recycled number.
        session.execute(delete(ImportedMember).where(ImportedMember.phone == account.phone))
        session.execute(delete(CommitteeMember).where(CommitteeMember.phone == account.phone))
    anonymize_codes(session, account.phone)
    session.execute(delete(Account).where(Account.id == account_id))
