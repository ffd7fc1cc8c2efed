from typing import Annotated

from pydantic import Field

from aangan.core.schemas import MULTILINE, OMITTED, ApiModel, UpdateModel
from aangan.members.models import MemberStatus

Reason = Annotated[str, Field(max_length=500), MULTILINE]


class AdminMemberUpdate(UpdateModel):
    status: MemberStatus = OMITTED
    reason: Reason | None = OMITTED


class AdminSummary(ApiModel):
    member_count: int
    applicant_count: int
