"""Which members a viewer may see, and which of their fields."""

import json
from collections.abc import Sequence
from typing import cast

from sqlalchemy import Boolean, and_, bindparam, exists, or_, select, union_all
from sqlalchemy.orm import Session

from aangan.auth.models import Account
from aangan.core.errors import NotFoundError
from aangan.core.json_arrays import is_in_json_array
from aangan.core.rows import AnyRow, fetch_row, fetch_rows
from aangan.gazetteer.service import get_place_fields
from aangan.gotras.models import Gotra
from aangan.gotras.service import GOTRA_NAME_COLUMNS, get_gotra_fields
from aangan.media.service import PHOTO_ID, format_optional_photo_url
from aangan.members.models import Block, Member, MemberStatus
from aangan.members.schemas import PublicMember

VIEWER_ID = bindparam("viewer_id", type_=Member.id.type)
VIEWER_IS_ADMINISTRATOR = bindparam("is_administrator", type_=Boolean)

# Members who blocked the viewer or whom the viewer blocked.
BLOCK_PARTNER_IDS = union_all(
    select(Block.blocked_id).where(Block.blocker_id == VIEWER_ID),
    select(Block.blocker_id).where(Block.blocked_id == VIEWER_ID),
)
IS_ACTIVE_MEMBER = Member.status == MemberStatus.ACTIVE
# Lists the statuses, because an inequality could not use an index.
IS_INACTIVE_MEMBER = Member.status.in_(sorted(set(MemberStatus) - {MemberStatus.ACTIVE}))
IS_VISIBLE_MEMBER = and_(IS_ACTIVE_MEMBER, Member.id.not_in(BLOCK_PARTNER_IDS))

# Selects the input of `build_public_member`. Callers add their joins and `IS_VISIBLE_MEMBER`.
PUBLIC_MEMBER_STATEMENT = (
    select(
        Member.id,
        Member.name,
        Member.gotra,
        *GOTRA_NAME_COLUMNS,
        Member.allow_chat,
        Account.phone,
        Member.dob,
        Member.gender,
        Member.father_name,
        Member.photo_id,
        Member.city,
        Member.city_key,
        Member.state,
        Member.shows_phone,
        Member.shows_dob,
        Member.shows_gender,
        Member.shows_father_name,
        Member.shows_photo,
        Member.shows_city,
    )
    .select_from(Member)
    # Outer joins keep SQLite from choosing either table as the outer loop.
    .outerjoin(Account, Account.id == Member.id)
    .outerjoin(Gotra, Gotra.id == Member.gotra_id)
)
VISIBLE_MEMBER_STATEMENT = PUBLIC_MEMBER_STATEMENT.where(IS_VISIBLE_MEMBER)
MEMBER_BATCH_STATEMENT = PUBLIC_MEMBER_STATEMENT.where(
    is_in_json_array(Member.id, "member_ids"),
    # IS TRUE hides the status index from the planner, which would otherwise scan it.
    IS_VISIBLE_MEMBER.is_(True),
)
MEMBER_DETAIL_STATEMENT = VISIBLE_MEMBER_STATEMENT.where(Member.id == bindparam("member_id"))
# Only the admin panel gives an administrator the URL of a hidden or unapproved photo.
CAN_VIEW_PHOTO = exists().where(
    Member.photo_id == PHOTO_ID,
    or_(VIEWER_IS_ADMINISTRATOR, and_(IS_VISIBLE_MEMBER, Member.shows_photo)),
)


def build_public_member(row: AnyRow) -> PublicMember:
    fields = {
        "id": row.id,
        "name": row.name,
        "allow_chat": row.allow_chat,
        "phone": row.phone if row.shows_phone else None,
        "dob": row.dob if row.shows_dob else None,
        "gender": row.gender if row.shows_gender else None,
        "father_name": row.father_name if row.shows_father_name else None,
        "photo_url": format_optional_photo_url(row.photo_id) if row.shows_photo else None,
        **get_gotra_fields(row),
        **(get_place_fields(row) if row.shows_city else {}),
    }
    return cast(PublicMember, {name: value for name, value in fields.items() if value is not None})


def get_visible_member(session: Session, viewer_id: int, member_id: int) -> PublicMember:
    return build_public_member(
        fetch_row(session, MEMBER_DETAIL_STATEMENT, viewer_id=viewer_id, member_id=member_id)
    )


def get_visible_members(
    session: Session, viewer_id: int, member_ids: Sequence[int | None]
) -> dict[int | None, PublicMember]:
    """Return members by id. Ids that are None or invisible to the viewer have no entry."""
    rows = fetch_rows(
        session, MEMBER_BATCH_STATEMENT, viewer_id=viewer_id, member_ids=json.dumps(member_ids)
    )
    return {row.id: build_public_member(row) for row in rows}


def get_approved_member(session: Session, member_id: int) -> Member:
    """Return an active or suspended member, whatever the blocks. Applicants are not disclosed."""
    member = session.get(Member, member_id)
    if member is None or member.status in (MemberStatus.PENDING, MemberStatus.REJECTED):
        raise NotFoundError(f"member {member_id} not found")
    return member
