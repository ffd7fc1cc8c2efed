"""Moving of an account to another phone number."""

from sqlalchemy import delete
from sqlalchemy.orm import Session

from aangan.auth.codes import anonymize_codes
from aangan.auth.devices import delete_account_devices
from aangan.auth.models import Account
from aangan.core.records import get_record, has_record
from aangan.members.errors import PhoneInUseError
from aangan.members.models import Member


def change_phone(
    session: Session, account_id: int, phone: str, kept_device_id: int | None = None
) -> bool:
    """Revoke every token but that of `kept_device_id`. Return False if `phone` is unchanged."""
    account = get_record(session, Account, account_id)
    if account.phone == phone:
        return False
    if has_record(session, Account.phone == phone, Member.id == Account.id):
        raise PhoneInUseError("phone belongs to another member")
    # A member with a new SIM often signs in with it first, which leaves an empty account.
    session.execute(delete(Account).where(Account.phone == phone))
    anonymize_codes(session, account.phone)
    account.phone = phone
    delete_account_devices(session, account_id, kept_device_id)
    return True
