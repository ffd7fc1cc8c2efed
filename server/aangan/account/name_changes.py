"""Data of higher layers that depends on a member's name or phone."""

from sqlalchemy.orm import Session

from aangan.auth.models import Account
from aangan.member_imports.matching import link_imported_rows
from aangan.professionals.service import index_professional


def refresh_dependent_records(session: Session, member_id: int) -> None:
    index_professional(session, member_id)
    link_imported_rows(session, Account.id == member_id)
