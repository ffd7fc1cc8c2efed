"""Browsing of the imported list."""

from sqlalchemy import and_, bindparam, func, select
from sqlalchemy.orm import Session

from aangan.core.pagination import KeysetQuery, Page
from aangan.core.records import select_count
from aangan.core.search_query import separate_phone
from aangan.member_imports.models import ImportedMember
from aangan.member_imports.schemas import ImportedListRequest, ImportedMemberItem
from aangan.members.models import Member
from aangan.members.visibility import IS_INACTIVE_MEMBER
from aangan.text_matching.honorifics import remove_honorifics
from aangan.text_matching.normalization import split_words
from aangan.text_matching.phonetics import compute_phonetic_keys
from aangan.text_matching.terms import MAX_QUERY_WORD_COUNT

IS_UNMATCHED = ImportedMember.member_id.is_(None)
HAS_INACTIVE_MEMBER = ImportedMember.member_id.in_(select(Member.id).where(IS_INACTIVE_MEMBER))
HAS_JOINED = and_(~IS_UNMATCHED, ~HAS_INACTIVE_MEMBER)
# Each of these counts reads an index range, whereas `HAS_JOINED` is evaluated for every row.
JOINED_COUNT = (
    select_count(ImportedMember)
    - select_count(ImportedMember, IS_UNMATCHED)
    - select_count(ImportedMember, HAS_INACTIVE_MEMBER)
)
IMPORTED_STATEMENT = select(ImportedMember.__table__, HAS_JOINED.label("has_joined"))
# Searching scans the list. A term table would make each import many times slower.
LIST_QUERY = KeysetQuery(
    IMPORTED_STATEMENT,
    [ImportedMember.sort_name, ImportedMember.id],
    {
        "phone": ImportedMember.phone == bindparam("phone"),
        "has_joined": bindparam("has_joined") == HAS_JOINED,
        **{
            f"word_{index}": func.instr(ImportedMember.search_terms, bindparam(f"word_{index}")) > 0
            for index in range(MAX_QUERY_WORD_COUNT)
        },
    },
)


def list_word_prefixes(text: str) -> list[str]:
    """Each key starts with a space, so that a substring test matches the start of a word."""
    return [
        f" {compute_phonetic_keys(word).folded}" for word in remove_honorifics(split_words(text))
    ]


def list_imported_members(
    session: Session, request: ImportedListRequest
) -> Page[ImportedMemberItem]:
    request, phone = separate_phone(request)
    words = {f"word_{index}": prefix for index, prefix in enumerate(list_word_prefixes(request.q))}
    page = LIST_QUERY.fetch_page(
        session, request, phone=phone, has_joined=request.has_joined, **words
    )
    return page.map_rows(ImportedMemberItem.model_validate)
