"""Search for matches on behalf of a profile."""

from sqlalchemy import and_, bindparam, func, or_, select
from sqlalchemy.orm import Session

from aangan.core.dates import get_latest_dob
from aangan.core.errors import InvalidFieldsError
from aangan.core.pagination import Page
from aangan.core.records import get_record
from aangan.core.search_query import SearchQuery
from aangan.matrimony.models import MATRIMONY_SEARCH_INDEX, MatrimonyProfile
from aangan.matrimony.profiles import get_managed_profile
from aangan.matrimony.schemas import MIN_AGE_BY_GENDER, MatchProfile, MatchSearchRequest
from aangan.matrimony.visibility import (
    IS_AVAILABLE_PROFILE,
    IS_OWN_PROFILE,
    MATCH_STATEMENT,
    build_match_profile,
)
from aangan.members.models import Gender, Member
from aangan.text_matching.normalization import split_words
from aangan.text_matching.phrases import compute_phrase_key

OTHER_GENDER = {Gender.FEMALE: Gender.MALE, Gender.MALE: Gender.FEMALE}

HAS_MINIMUM_AGE = or_(
    *(
        and_(
            MatrimonyProfile.gender == gender,
            MatrimonyProfile.dob <= bindparam(f"latest_{gender}_dob"),
        )
        for gender in Gender
    )
)
FIRST_PROFILE_STATEMENT = (
    select(MatrimonyProfile).where(IS_OWN_PROFILE).order_by(MatrimonyProfile.id).limit(1)
)
MATCH_QUERY = SearchQuery(
    MATRIMONY_SEARCH_INDEX,
    MATCH_STATEMENT.where(
        ~IS_OWN_PROFILE, MatrimonyProfile.visible, HAS_MINIMUM_AGE, IS_AVAILABLE_PROFILE
    ),
    MatrimonyProfile.sort_key,
    {
        **{
            name: getattr(MatrimonyProfile, name) == bindparam(name)
            for name in ("gender", "marital_status", "state", "city_key")
        },
        "latest_dob": MatrimonyProfile.dob <= bindparam("latest_dob"),
        "latest_excluded_dob": MatrimonyProfile.dob > bindparam("latest_excluded_dob"),
        "education_key": func.instr(MatrimonyProfile.education_keys, bindparam("education_key"))
        > 0,
        "profession_key": func.instr(MatrimonyProfile.profession_keys, bindparam("profession_key"))
        > 0,
        "excluded_gotra_id": MatrimonyProfile.gotra_id != bindparam("excluded_gotra_id"),
    },
)


def get_searcher(
    session: Session, viewer_id: int, profile_id: int | None
) -> MatrimonyProfile | Member:
    if profile_id:
        return get_managed_profile(session, viewer_id, profile_id)
    first_profile = session.scalar(FIRST_PROFILE_STATEMENT, {"viewer_id": viewer_id})
    return first_profile or get_record(session, Member, viewer_id)


def compute_filter_key(text: str) -> str | None:
    return compute_phrase_key(split_words(text)) if text else None


def search_matches(
    session: Session, viewer_id: int, request: MatchSearchRequest
) -> Page[MatchProfile]:
    if request.min_age and request.max_age and request.min_age > request.max_age:
        raise InvalidFieldsError({"maxAge": "invalid"}, "maxAge is less than minAge")
    searcher = get_searcher(session, viewer_id, request.profile_id)
    gender = request.gender or OTHER_GENDER.get(searcher.gender)
    return MATCH_QUERY.fetch_page(
        session,
        request,
        viewer_id=viewer_id,
        gender=None if gender == "any" else gender,
        marital_status=request.marital_status,
        latest_dob=get_latest_dob(request.min_age) if request.min_age else None,
        latest_excluded_dob=None
        if request.max_age is None
        else get_latest_dob(request.max_age + 1),
        education_key=compute_filter_key(request.education),
        profession_key=compute_filter_key(request.profession),
        excluded_gotra_id=searcher.gotra_id if request.exclude_gotra else None,
        **{
            f"latest_{gender}_dob": get_latest_dob(age) for gender, age in MIN_AGE_BY_GENDER.items()
        },
        **request.get_place_parameters(),
    ).map_rows(lambda row: build_match_profile(row, viewer_id))
