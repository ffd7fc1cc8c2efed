"""Reading of complete profiles, for their owner and the admin panel."""

from typing import Any

from sqlalchemy import JSON, Select, bindparam, func, select
from sqlalchemy.orm import Session

from aangan.auth.models import Account
from aangan.core.rows import AnyColumn, AnyRow, fetch_rows
from aangan.gazetteer.service import get_place_fields
from aangan.gotras.models import Gotra
from aangan.gotras.service import GOTRA_NAME_COLUMNS, get_gotra_fields
from aangan.media.service import format_optional_photo_url
from aangan.members.errors import ProfileNotFoundError
from aangan.members.models import FacilityAssignment, Member
from aangan.members.schemas import OwnProfile, Privacy, Role, Visibility

REP_FACILITY_IDS = (
    select(func.json_group_array(FacilityAssignment.facility_id, type_=JSON))
    .where(FacilityAssignment.member_id == Member.id)
    .label("rep_facility_ids")
)
PROFILE_STATEMENT = (
    select(Member.__table__, Account.phone, *GOTRA_NAME_COLUMNS, REP_FACILITY_IDS)
    .select_from(Member)
    .outerjoin(Account, Account.id == Member.id)
    .outerjoin(Gotra, Gotra.id == Member.gotra_id)
)
PROFILE_DETAIL_STATEMENT = PROFILE_STATEMENT.where(Member.id == bindparam("member_id"))


def get_profile_fields(row: AnyRow) -> dict[str, Any]:
    is_held_by_role = {
        Role.MEMBER: True,
        Role.REP: row.is_representative,
        Role.ADMIN: row.is_administrator,
    }
    return {
        **row._asdict(),
        **get_place_fields(row),
        **get_gotra_fields(row),
        "photo_url": format_optional_photo_url(row.photo_id),
        "roles": [role for role, is_held in is_held_by_role.items() if is_held],
    }


def get_own_profile(session: Session, account_id: int) -> OwnProfile:
    rows = fetch_rows(session, PROFILE_DETAIL_STATEMENT, member_id=account_id)
    if not rows:
        raise ProfileNotFoundError(f"account {account_id} has no profile")
    (row,) = rows
    visibilities = {
        field_name: Visibility.EVERYONE if getattr(row, f"shows_{field_name}") else Visibility.NONE
        for field_name in Privacy.model_fields
    }
    return OwnProfile(
        **get_profile_fields(row),
        privacy=Privacy(**visibilities),
        share_location=row.geohash is not None,
    )


def select_member_name(member_id: AnyColumn) -> Select[str]:
    """Return a correlated subquery, which is null once that member is deleted."""
    return select(Member.name).where(Member.id == member_id)
