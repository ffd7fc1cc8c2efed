from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field

from aangan.audit.models import AuditAction
from aangan.core.pagination import PageRequest, SearchRequest
from aangan.core.phone_numbers import MobilePhone
from aangan.core.schemas import MULTILINE, OMITTED, ApiModel, Id
from aangan.members.models import MemberStatus
from aangan.members.schemas import IdentityUpdate, Profile, Role
from aangan.reports.models import ReportCategory, ReportStatus, ReportTarget

Reason = Annotated[str, Field(max_length=500), MULTILINE]


class AdminMemberUpdate(IdentityUpdate):
    status: MemberStatus = OMITTED
    reason: Reason | None = OMITTED
    phone: MobilePhone = OMITTED
    roles: Annotated[list[Role], Field(max_length=3)] = OMITTED
    rep_facility_ids: Annotated[list[Id], Field(max_length=200)] = OMITTED
    # An administrator can remove a member's photo, and cannot set one.
    photo_url: None = OMITTED


class AdminProfile(Profile):
    matches_imported_list: bool


class AdminMemberRequest(SearchRequest):
    status: MemberStatus | None = None
    has_role: bool = False


class AdminSummary(ApiModel):
    member_count: int
    applicant_count: int
    matched_applicant_count: int
    imported_count: int
    joined_count: int
    open_report_count: int
    administrator_count: int
    representative_count: int


class BulkApproval(ApiModel):
    approved_count: int


class MemberReference(ApiModel):
    id: Id
    name: str


class ReportCreate(ApiModel):
    target_type: ReportTarget
    target_id: Id
    category: ReportCategory = ReportCategory.OTHER
    reason: Reason = ""


class ReportReceipt(ApiModel):
    id: Id
    status: ReportStatus


class ReportClosure(ApiModel):
    status: Literal[ReportStatus.CLOSED]
    note: Reason = ""


class ReportListRequest(PageRequest):
    status: ReportStatus = ReportStatus.OPEN


class ReportItem(ReportCreate, ReportReceipt):
    reporter_id: Id | None
    reporter_name: str | None
    subject_id: Id | None
    subject_name: str | None
    subject_status: MemberStatus | None
    # Null unless the target is a matrimony profile that still exists.
    is_taken_down: bool | None
    content: str
    photo_urls: list[str]
    note: str | None
    created_at: datetime


class ProfileTakedown(ApiModel):
    is_taken_down: bool


class AuditItem(ApiModel):
    id: Id
    action: AuditAction
    actor_name: str | None
    member_name: str | None
    record_name: Annotated[
        str | None, Field(description="Of the post or facility, while it exists")
    ]
    created_at: datetime
