"""Listing, filtering and searching of members."""

from sqlalchemy import and_, bindparam, exists, select
from sqlalchemy.orm import Session

from aangan.core.pagination import Page
from aangan.core.records import select_count
from aangan.core.rows import fetch_count
from aangan.core.search_query import SearchQuery
from aangan.gazetteer.service import find_city_keys, list_city_texts
from aangan.gotras.models import Gotra
from aangan.gotras.schemas import GotraOption
from aangan.gotras.service import find_gotra_id, search_gotras
from aangan.members.models import MEMBER_SEARCH_INDEX, Member
from aangan.members.schemas import DirectoryRequest, PublicMember
from aangan.members.visibility import (
    BLOCK_PARTNER_IDS,
    IS_ACTIVE_MEMBER,
    IS_INACTIVE_MEMBER,
    VISIBLE_MEMBER_STATEMENT,
    build_public_member,
)
from aangan.text_matching.terms import compute_document_terms, compute_pair_terms

DIRECTORY_QUERY = SearchQuery(
    MEMBER_SEARCH_INDEX,
    VISIBLE_MEMBER_STATEMENT,
    Member.sort_name,
    {
        "state": and_(Member.state == bindparam("state"), Member.shows_city),
        "city_key": and_(Member.city_key == bindparam("city_key"), Member.shows_city),
        "gotra_id": Member.gotra_id == bindparam("gotra_id"),
    },
    find_city_keys,
)
# SQLite counts a whole table by pages but a filtered one by rows, so the few others are subtracted.
ACTIVE_MEMBER_COUNT = select_count(Member) - select_count(Member, IS_INACTIVE_MEMBER)
COUNT_STATEMENT = select(
    ACTIVE_MEMBER_COUNT
    - select_count(Member, Member.id.in_(BLOCK_PARTNER_IDS), IS_ACTIVE_MEMBER.is_(True))
)


def compute_member_terms(member: Member) -> set[str]:
    city_texts, tags = (
        (list_city_texts(member), [member.city_key]) if member.shows_city else ([], [])
    )
    texts = [member.name, *city_texts]
    return {*tags, *compute_document_terms(texts), *compute_pair_terms(texts, tags)}


def index_member(session: Session, member: Member) -> None:
    MEMBER_SEARCH_INDEX.replace_document(
        session, member.id, member.sort_name, compute_member_terms(member)
    )


def list_members(session: Session, viewer_id: int, request: DirectoryRequest) -> Page[PublicMember]:
    gotra_id = find_gotra_id(session, request.gotra) if request.gotra else None
    if request.gotra and gotra_id is None:
        return Page(items=[], next_cursor=None)
    return DIRECTORY_QUERY.fetch_page(
        session, request, viewer_id=viewer_id, gotra_id=gotra_id, **request.get_place_parameters()
    ).map_rows(build_public_member)


def count_visible_members(session: Session, viewer_id: int) -> int:
    return fetch_count(session, COUNT_STATEMENT, viewer_id=viewer_id)


def list_gotras(session: Session, search_text: str) -> list[GotraOption]:
    """Return gotras of active members only, so that unreviewed text is never suggested."""
    return search_gotras(
        session, search_text, exists().where(Member.gotra_id == Gotra.id, IS_ACTIVE_MEMBER)
    )
