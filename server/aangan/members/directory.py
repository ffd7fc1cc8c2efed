"""Listing, filtering and searching of members."""

from sqlalchemy import and_, bindparam, exists, func, select
from sqlalchemy.orm import Session

from aangan.core.pagination import KeysetQuery, Page, RowPage
from aangan.core.schemas import LocalizedNames
from aangan.core.search_index import SearchIndex, SearchQuery
from aangan.gazetteer.service import list_city_spellings, resolve_city_key
from aangan.gotras.models import Gotra
from aangan.gotras.service import find_gotra_id
from aangan.members.models import Member
from aangan.members.schemas import DirectoryRequest, GotraOption, PublicMember
from aangan.members.visibility import (
    IS_ACTIVE_MEMBER,
    IS_VISIBLE_MEMBER,
    VISIBLE_MEMBER_STATEMENT,
    build_public_member,
)
from aangan.text_matching.normalization import normalize_text

MEMBER_SEARCH_INDEX = SearchIndex("member_search_terms", Member.id)

DIRECTORY_FILTERS = {
    "state": and_(Member.state == bindparam("state"), Member.shows_city),
    "city_key": and_(Member.city_key == bindparam("city_key"), Member.shows_city),
    "gotra_id": Member.gotra_id == bindparam("gotra_id"),
}
LIST_QUERY = KeysetQuery(VISIBLE_MEMBER_STATEMENT, [Member.sort_name, Member.id], DIRECTORY_FILTERS)
SEARCH_QUERY = SearchQuery(MEMBER_SEARCH_INDEX, VISIBLE_MEMBER_STATEMENT, DIRECTORY_FILTERS)
COUNT_STATEMENT = select(func.count()).select_from(Member).where(IS_VISIBLE_MEMBER)


def index_member(session: Session, member: Member) -> None:
    city_spellings = list_city_spellings(member) if member.shows_city else []
    MEMBER_SEARCH_INDEX.replace_document(
        session, member.id, member.sort_name, [member.name, *city_spellings]
    )


def list_members(session: Session, viewer_id: int, request: DirectoryRequest) -> Page[PublicMember]:
    state = request.state or None
    gotra_id = find_gotra_id(session, request.gotra) if request.gotra else None
    parameters = {
        "viewer_id": viewer_id,
        "state": state,
        "city_key": resolve_city_key(request.city, state) if request.city else None,
        "gotra_id": gotra_id,
    }
    if request.gotra and gotra_id is None:
        page = RowPage()
    elif request.q:
        page = SEARCH_QUERY.fetch_page(session, request, request.q, **parameters)
    else:
        page = LIST_QUERY.fetch_page(session, request, **parameters)
    return page.map_rows(build_public_member)


def count_visible_members(session: Session, viewer_id: int) -> int:
    return session.execute(COUNT_STATEMENT, {"viewer_id": viewer_id}).scalar_one()


def list_gotras(session: Session, search_text: str) -> list[GotraOption]:
    """Return gotras of active members only, so that unreviewed text is never suggested."""
    gotras = session.scalars(
        select(Gotra)
        .where(exists().where(Member.gotra_id == Gotra.id, IS_ACTIVE_MEMBER))
        .order_by(func.coalesce(Gotra.name_en, Gotra.name_hi))
    )
    prefix = normalize_text(search_text)
    return [
        GotraOption(id=gotra.id, names=LocalizedNames(en=gotra.name_en, hi=gotra.name_hi))
        for gotra in gotras
        if normalize_text(gotra.name_en or gotra.name_hi or "").startswith(prefix)
    ]
