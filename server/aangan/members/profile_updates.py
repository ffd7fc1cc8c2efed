"""Creation and modification of profiles."""

from typing import Any

from sqlalchemy.orm import Session

from aangan.core.dates import get_current_time
from aangan.core.errors import InvalidFieldsError
from aangan.core.schemas import Language
from aangan.gazetteer.service import resolve_city_key
from aangan.geo.coordinates import round_coordinate
from aangan.geo.geohash import encode_geohash
from aangan.gotras.service import adopt_gotra_name, resolve_gotra
from aangan.media.models import PhotoPurpose
from aangan.media.service import attach_photo
from aangan.members.directory import index_member
from aangan.members.errors import ProfileExistsError, ProfileNotFoundError
from aangan.members.models import Member, MemberStatus
from aangan.members.schemas import (
    Identity,
    PreferencesUpdate,
    ProfileCreate,
    ProfileUpdate,
    Visibility,
)
from aangan.text_matching.honorifics import compute_sort_key

# A 150 m cell, which holds at most one rounded position.
MEMBER_GEOHASH_PRECISION = 7
SCALAR_PREFERENCE_NAMES = {"language", "allow_chat", "allow_push"}


def apply_status(session: Session, member: Member, status: MemberStatus) -> None:
    member.status = status
    if status is MemberStatus.ACTIVE:
        member.status_reason = None
        adopt_gotra_name(session, member)


def apply_identity(session: Session, member: Member, changes: dict[str, Any]) -> None:
    for field_name in Identity.model_fields.keys() & changes.keys():
        setattr(member, field_name, changes[field_name])
    member.sort_name = compute_sort_key(member.name)
    member.city_key = resolve_city_key(member.city, member.state)
    resolve_gotra(session, member)
    apply_status(session, member, member.status)


def apply_location(member: Member, update: PreferencesUpdate) -> None:
    if update.share_location and not member.shows_city:
        raise InvalidFieldsError(
            {"shareLocation": "city_hidden"}, "shareLocation requires privacy.city to be everyone"
        )
    was_sharing = member.geohash is not None
    is_sharing = member.shows_city and update.get_changes().get("share_location", was_sharing)
    if not is_sharing:
        member.lat = member.lng = member.geohash = None
    elif update.lat is not None and update.lng is not None:
        member.lat = round_coordinate(update.lat)
        member.lng = round_coordinate(update.lng)
        member.geohash = encode_geohash(member.lat, member.lng, MEMBER_GEOHASH_PRECISION)
    elif not was_sharing or (update.lat, update.lng) != (None, None):
        field_name = "lat" if update.lat is None else "lng"
        raise InvalidFieldsError({field_name: "missing"}, "sharing requires both lat and lng")


def apply_preferences(session: Session, member: Member, update: PreferencesUpdate) -> None:
    changes = update.get_changes()
    for field_name in SCALAR_PREFERENCE_NAMES & changes.keys():
        setattr(member, field_name, changes[field_name])
    if "privacy" in changes:
        for field_name, visibility in update.privacy.get_changes().items():
            setattr(member, f"shows_{field_name}", visibility is Visibility.EVERYONE)
    if "photo_url" in changes:
        member.photo_id = update.photo_url and attach_photo(
            session, update.photo_url, member.id, PhotoPurpose.PROFILE
        )
    apply_location(member, update)


def create_profile(session: Session, account_id: int, profile: ProfileCreate) -> Member:
    if session.get(Member, account_id):
        raise ProfileExistsError(f"account {account_id} already has a profile")
    member = Member(id=account_id, status=MemberStatus.PENDING, language=Language.EN)
    apply_identity(session, member, profile.get_changes())
    session.add(member)
    # Applies the column defaults, which the preferences then override.
    session.flush()
    apply_preferences(session, member, profile)
    index_member(session, member)
    return member


def update_profile(session: Session, account_id: int, update: ProfileUpdate) -> bool:
    """Return True if the update resubmits a rejected application, as any identity field does."""
    is_resubmission = False
    member = session.get(Member, account_id)
    if member is None:
        raise ProfileNotFoundError(f"account {account_id} has no profile")
    changes_identity = update.model_fields_set & Identity.model_fields.keys()
    if changes_identity:
        apply_identity(session, member, update.get_changes())
        is_resubmission = member.status is MemberStatus.REJECTED
        if is_resubmission:
            member.status = MemberStatus.PENDING
            member.status_reason = None
            member.submitted_at = get_current_time()
    showed_city = member.shows_city
    apply_preferences(session, member, update)
    if changes_identity or member.shows_city != showed_city:
        index_member(session, member)
    return is_resubmission
