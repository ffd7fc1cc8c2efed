"""The profiles that an account manages."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from aangan.core.dates import calculate_age
from aangan.core.errors import ForbiddenError, InvalidFieldsError
from aangan.core.records import has_record, set_attributes
from aangan.core.rows import fetch_rows
from aangan.core.schemas import MAX_SQLITE_INTEGER
from aangan.gazetteer.service import resolve_city_key
from aangan.gotras.service import adopt_gotra_name, resolve_gotra
from aangan.matrimony.errors import MatrimonyProfileLimitError, SelfProfileExistsError
from aangan.matrimony.models import (
    MATRIMONY_ALBUMS,
    MATRIMONY_SEARCH_INDEX,
    CreatedFor,
    Interest,
    MatrimonyProfile,
)
from aangan.matrimony.schemas import (
    MAX_PROFILE_COUNT,
    MIN_AGE_BY_GENDER,
    MatchProfile,
    MatrimonyProfileCreate,
    MatrimonyProfileUpdate,
)
from aangan.matrimony.visibility import IS_OWN_PROFILE, MATCH_STATEMENT, build_match_profile
from aangan.notifications.kinds import NotificationKind
from aangan.notifications.service import delete_notifications
from aangan.text_matching.phrases import encode_phrase_keys
from aangan.text_matching.terms import compute_prose_terms

OWN_PROFILES_STATEMENT = MATCH_STATEMENT.where(IS_OWN_PROFILE).order_by(MatrimonyProfile.id)


def list_own_profiles(session: Session, owner_id: int) -> list[MatchProfile]:
    return [
        build_match_profile(row, owner_id)
        for row in fetch_rows(session, OWN_PROFILES_STATEMENT, viewer_id=owner_id)
    ]


def get_managed_profile(session: Session, owner_id: int, profile_id: int) -> MatrimonyProfile:
    profile = session.get(MatrimonyProfile, profile_id)
    if profile is None or profile.owner_id != owner_id:
        raise ForbiddenError(f"the caller manages no matrimony profile {profile_id}")
    return profile


def save_matrimony_profile(
    session: Session, profile: MatrimonyProfile, body: MatrimonyProfileUpdate
) -> None:
    if body.created_for is CreatedFor.SELF and has_record(
        session,
        MatrimonyProfile.owner_id == profile.owner_id,
        MatrimonyProfile.created_for == CreatedFor.SELF,
        MatrimonyProfile.id.is_distinct_from(profile.id),
    ):
        raise SelfProfileExistsError("the account already has a profile with createdFor self")
    changes = body.get_changes()
    changes.pop("has_consent", None)
    photo_urls = changes.pop("photo_urls", None)
    set_attributes(profile, changes)
    min_age = MIN_AGE_BY_GENDER[profile.gender]
    if calculate_age(profile.dob) < min_age:
        raise InvalidFieldsError(
            {"dob": "below_marriage_age"},
            f"age must be at least {min_age} for gender {profile.gender}",
        )
    profile.city_key = resolve_city_key(profile.city, profile.state)
    profile.education_keys = encode_phrase_keys(profile.education)
    profile.profession_keys = encode_phrase_keys(profile.profession)
    resolve_gotra(session, profile)
    adopt_gotra_name(session, profile)
    session.add(profile)
    session.flush()
    profile.sort_key = str(MAX_SQLITE_INTEGER - profile.id)
    terms = compute_prose_terms([profile.family_details, profile.preferences])
    MATRIMONY_SEARCH_INDEX.replace_document(session, profile.id, profile.sort_key, terms)
    if photo_urls is not None:
        MATRIMONY_ALBUMS.replace_photos(session, profile.id, photo_urls, profile.owner_id)


def create_matrimony_profile(session: Session, owner_id: int, body: MatrimonyProfileCreate) -> int:
    own_profiles = session.scalars(
        select(MatrimonyProfile).where(MatrimonyProfile.owner_id == owner_id)
    ).all()
    profile = next(
        (other for other in own_profiles if body.client_id and other.client_id == body.client_id),
        None,
    )
    if profile is None and len(own_profiles) >= MAX_PROFILE_COUNT:
        raise MatrimonyProfileLimitError(f"the account already has {MAX_PROFILE_COUNT} profiles")
    profile = profile or MatrimonyProfile(owner_id=owner_id)
    save_matrimony_profile(session, profile, body)
    return profile.id


def delete_matrimony_profile(session: Session, owner_id: int, profile_id: int) -> None:
    profile = get_managed_profile(session, owner_id, profile_id)
    for interest_id in session.scalars(
        select(Interest.id).where(Interest.from_profile_id == profile_id)
    ).all():
        delete_notifications(session, NotificationKind.INTEREST_RECEIVED, interest_id)
    session.delete(profile)
