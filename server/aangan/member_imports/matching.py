"""Matching of applicants and members with imported rows."""

from collections import defaultdict
from collections.abc import Sequence

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from aangan.auth.models import Account
from aangan.core.records import get_record
from aangan.gazetteer.places import get_state_names
from aangan.member_imports.models import ImportedMember
from aangan.member_imports.schemas import Prefill
from aangan.members.models import Member
from aangan.text_matching.honorifics import remove_honorifics
from aangan.text_matching.normalization import split_words
from aangan.text_matching.phonetics import compute_name_keys, compute_phonetic_keys

MAX_PREFILL_ATTEMPT_COUNT = 5


def list_name_words(name: str) -> list[str]:
    return remove_honorifics(split_words(name))


def is_same_person(typed_name: str, listed_name: str) -> bool:
    """Every typed word must match. A surname alone does not, since anyone could guess it."""
    typed_words, listed_words = list_name_words(typed_name), list_name_words(listed_name)
    if (
        compute_name_keys(" ".join(typed_words)).strict
        == compute_name_keys(" ".join(listed_words)).strict
    ):
        return True
    typed_keys = {compute_phonetic_keys(word).strict for word in typed_words}
    listed_keys = [compute_phonetic_keys(word).strict for word in listed_words]
    return len(typed_keys) > 1 and listed_keys[0] in typed_keys and typed_keys <= set(listed_keys)


def find_matching_row(name: str, rows: Sequence[ImportedMember]) -> ImportedMember | None:
    """Of the relatives on one number, return the one with the fewest further words and titles."""
    matching_rows = [row for row in rows if is_same_person(name, row.name)]
    word_count = len(split_words(name))
    return min(
        matching_rows, key=lambda row: abs(len(split_words(row.name)) - word_count), default=None
    )


def link_imported_rows(session: Session, account_condition: ColumnElement[bool]) -> None:
    """Update the links of the rows that have the phone number of a selected account."""
    rows = session.execute(
        select(ImportedMember, Member.id, Member.name)
        .join(Account, Account.phone == ImportedMember.phone)
        .join(Member, Member.id == Account.id)
        .where(account_condition)
    )
    rows_by_member = defaultdict(list)
    for imported_row, member_id, member_name in rows:
        rows_by_member[member_id, member_name].append(imported_row)
    for (member_id, member_name), imported_rows in rows_by_member.items():
        matching_row = find_matching_row(member_name, imported_rows)
        for imported_row in imported_rows:
            if imported_row is matching_row:
                imported_row.member_id = member_id
            elif imported_row.member_id == member_id:
                imported_row.member_id = None


def find_prefill(session: Session, account_id: int, typed_name: str) -> Prefill | None:
    """An unlisted number, a wrong name and exhausted attempts all return None."""
    rows = session.scalars(
        select(ImportedMember).where(
            ImportedMember.phone == get_record(session, Account, account_id).phone,
            ImportedMember.prefill_attempt_count < MAX_PREFILL_ATTEMPT_COUNT,
        )
    ).all()
    if matching_row := find_matching_row(typed_name, rows):
        prefill = Prefill.model_validate(matching_row)
        prefill.state_names = get_state_names().get(matching_row.state or "")
        return prefill
    for row in rows:
        row.prefill_attempt_count += 1
    return None
