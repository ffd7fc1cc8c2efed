from datetime import timedelta
from typing import Annotated

from fastapi import Query
from sqlalchemy import JSON, bindparam, func, select

from aangan.audit.models import AuditAction
from aangan.audit.service import record_action
from aangan.core.pagination import KeysetQuery, Page
from aangan.core.rate_limits import RateLimit, check_row_limit
from aangan.core.records import get_record, set_attributes
from aangan.core.routing import create_router
from aangan.core.schemas import Id
from aangan.core.services import AppServices
from aangan.matrimony.models import MatrimonyProfile
from aangan.media.service import format_photo_url
from aangan.members.access import ActiveMember, Administrator
from aangan.members.errors import StatusConflictError
from aangan.members.models import Member
from aangan.members.profiles import select_member_name
from aangan.moderation.evidence import EVIDENCE_COPIERS
from aangan.moderation.schemas import (
    ProfileTakedown,
    ReportClosure,
    ReportCreate,
    ReportItem,
    ReportListRequest,
    ReportReceipt,
)
from aangan.notifications.kinds import NotificationKind
from aangan.notifications.service import notify_administrators
from aangan.reports.models import Report, ReportPhoto, ReportStatus, ReportTarget

REPORT_LIMIT = RateLimit("reports per member per day", 20, timedelta(days=1))
REPORT_QUERY = KeysetQuery(
    select(
        Report.__table__,
        select(MatrimonyProfile.is_taken_down)
        .where(Report.target_type == ReportTarget.PROFILE, MatrimonyProfile.id == Report.target_id)
        .label("is_taken_down"),
        select_member_name(Report.reporter_id).label("reporter_name"),
        select_member_name(Report.subject_id).label("subject_name"),
        select(Member.status).where(Member.id == Report.subject_id).label("subject_status"),
        select(func.json_group_array(ReportPhoto.photo_id, type_=JSON))
        .where(ReportPhoto.report_id == Report.id)
        .label("photo_ids"),
    ).where(Report.status == bindparam("status")),
    [Report.id],
    is_descending=True,
)

router = create_router("moderation")


@router.post("/reports", status_code=201)
def create_report(body: ReportCreate, viewer: ActiveMember, services: AppServices) -> ReportReceipt:
    with services.database.begin_write() as session:
        evidence = EVIDENCE_COPIERS[body.target_type](session, viewer.id, body.target_id)
        values = {**dict(body), "reporter_id": viewer.id, "status": ReportStatus.OPEN}
        # An identical open report is a retry.
        report = session.scalar(select(Report).filter_by(**values))
        if report is None:
            check_row_limit(
                session, REPORT_LIMIT, Report.created_at, Report.reporter_id == viewer.id
            )
            report = Report(**values, subject_id=evidence.subject_id, content=evidence.content)
            session.add(report)
            session.flush()
            session.add_all(
                ReportPhoto(report_id=report.id, photo_id=photo_id)
                for photo_id in evidence.photo_ids
                if photo_id
            )
            notify_administrators(session, NotificationKind.REPORT_RECEIVED)
        return ReportReceipt(id=report.id, status=report.status)


@router.get("/admin/reports")
async def list_reports(
    request: Annotated[ReportListRequest, Query()], _viewer: Administrator, services: AppServices
) -> Page[ReportItem]:
    with services.database.begin_read() as session:
        page = REPORT_QUERY.fetch_page(session, request, status=request.status)
    return page.map_rows(
        lambda row: ReportItem(
            **row._asdict(), photo_urls=list(map(format_photo_url, row.photo_ids))
        )
    )


@router.patch("/admin/reports/{report_id}")
def close_report(
    report_id: Id, body: ReportClosure, viewer: Administrator, services: AppServices
) -> ReportReceipt:
    with services.database.begin_write() as session:
        report = get_record(session, Report, report_id)
        if report.status is ReportStatus.CLOSED:
            raise StatusConflictError(f"report {report_id} is already closed")
        set_attributes(report, dict(body))
        record_action(session, AuditAction.REPORT_CLOSED, viewer.id, report.subject_id)
        return ReportReceipt(id=report.id, status=report.status)


@router.patch("/admin/matrimony-profiles/{profile_id}", status_code=204)
def set_profile_takedown(
    profile_id: Id, body: ProfileTakedown, viewer: Administrator, services: AppServices
) -> None:
    with services.database.begin_write() as session:
        get_record(session, MatrimonyProfile, profile_id).is_taken_down = body.is_taken_down
        action = (
            AuditAction.PROFILE_TAKEN_DOWN if body.is_taken_down else AuditAction.PROFILE_RESTORED
        )
        # The entry omits the owner, or a takedown would reveal who manages any profile.
        record_action(session, action, viewer.id)
