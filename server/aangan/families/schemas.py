from typing import Annotated

from pydantic import Field

from aangan.core.schemas import SINGLE_LINE, ApiModel, Id, Name
from aangan.families.models import Relation
from aangan.members.schemas import PublicMember


class FamilyDetails(ApiModel):
    name: Name
    native_place: Annotated[str, Field(max_length=100), SINGLE_LINE] = ""


class RelationUpdate(ApiModel):
    relation: Relation


class RelativeCreate(RelationUpdate):
    name: Name


class FamilyInvitationCreate(RelationUpdate):
    member_id: Id


class FamilyPersonItem(ApiModel):
    id: Id
    name: str
    # Null for the head, and for everyone if the viewer may not see the head.
    relation: Relation | None
    is_head: bool
    is_invited: bool
    member: PublicMember | None


class FamilyListing(FamilyDetails):
    people: list[FamilyPersonItem]


class FamilyInvitation(ApiModel):
    id: Id
    family_name: str
    head_name: str
    relation: Relation


class OwnFamily(ApiModel):
    family: FamilyListing | None
    invitations: list[FamilyInvitation]
