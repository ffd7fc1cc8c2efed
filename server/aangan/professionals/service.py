from collections.abc import Sequence

from sqlalchemy import bindparam, exists, func, or_, select
from sqlalchemy.orm import Session

from aangan.core.pagination import Page
from aangan.core.records import get_record
from aangan.core.rows import AnyRow, fetch_row
from aangan.core.search_query import SearchQuery
from aangan.gazetteer.service import (
    compute_city_terms,
    find_city_keys,
    get_place_fields,
    resolve_city_key,
)
from aangan.members.models import Member
from aangan.members.visibility import IS_VISIBLE_MEMBER, get_visible_members
from aangan.professionals.models import PROFESSIONAL_SEARCH_INDEX, Offer, ProfessionalProfile
from aangan.professionals.schemas import Professional, ProfessionalDetails, ProfessionalListRequest
from aangan.text_matching.terms import compute_document_terms, compute_prose_terms

PROFESSIONAL_STATEMENT = select(ProfessionalProfile.__table__).where(
    exists().where(Member.id == ProfessionalProfile.member_id, IS_VISIBLE_MEMBER)
)
DETAIL_STATEMENT = PROFESSIONAL_STATEMENT.where(
    ProfessionalProfile.member_id == bindparam("member_id")
)
SEARCH_QUERY = SearchQuery(
    PROFESSIONAL_SEARCH_INDEX,
    PROFESSIONAL_STATEMENT,
    ProfessionalProfile.sort_name,
    {
        "category": ProfessionalProfile.category == bindparam("category"),
        "city_key": ProfessionalProfile.city_key == bindparam("city_key"),
        "state": or_(
            ProfessionalProfile.state.is_(None), ProfessionalProfile.state == bindparam("state")
        ),
        "offer": func.instr(ProfessionalProfile.offers, func.json_quote(bindparam("offer"))) > 0,
    },
    find_city_keys,
)


def build_professionals(
    session: Session, viewer_id: int, rows: Sequence[AnyRow]
) -> list[Professional]:
    members = get_visible_members(session, viewer_id, [row.member_id for row in rows])
    return [
        Professional(
            **{**row._asdict(), **get_place_fields(row)},
            id=row.member_id,
            user_id=row.member_id,
            member=members[row.member_id],
        )
        for row in rows
    ]


def search_professionals(
    session: Session, viewer_id: int, request: ProfessionalListRequest
) -> Page[Professional]:
    page = SEARCH_QUERY.fetch_page(
        session,
        request,
        viewer_id=viewer_id,
        category=request.category,
        offer=request.offer,
        **request.get_place_parameters(),
    )
    return Page(
        items=build_professionals(session, viewer_id, page.rows), next_cursor=page.next_cursor
    )


def get_professional(session: Session, viewer_id: int, member_id: int) -> Professional:
    row = fetch_row(session, DETAIL_STATEMENT, viewer_id=viewer_id, member_id=member_id)
    return build_professionals(session, viewer_id, [row])[0]


def index_professional(session: Session, member_id: int) -> None:
    """Also call this when the member's name may have changed."""
    profile = session.get(ProfessionalProfile, member_id)
    if profile is None:
        return
    member = get_record(session, Member, member_id)
    profile.sort_name = member.sort_name
    terms = compute_document_terms([member.name, profile.title, profile.organisation or ""])
    terms |= compute_prose_terms([profile.description]) | compute_city_terms(profile)
    PROFESSIONAL_SEARCH_INDEX.replace_document(session, member_id, member.sort_name, terms)


def save_professional(session: Session, member_id: int, details: ProfessionalDetails) -> None:
    city_key = resolve_city_key(details.city, details.state)
    values = {**dict(details), "offers": [offer for offer in Offer if offer in details.offers]}
    session.merge(
        ProfessionalProfile(**values, member_id=member_id, city_key=city_key, sort_name="")
    )
    index_professional(session, member_id)
