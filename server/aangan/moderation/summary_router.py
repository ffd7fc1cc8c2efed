from sqlalchemy import select

from aangan.core.records import count_records
from aangan.core.routing import create_router
from aangan.core.services import AppServices
from aangan.member_imports.listing import HAS_JOINED
from aangan.member_imports.models import ImportedMember
from aangan.members.access import Administrator
from aangan.members.administrators import IS_ACTIVE_ADMINISTRATOR
from aangan.members.directory import ACTIVE_MEMBER_COUNT
from aangan.members.models import Member
from aangan.members.visibility import IS_ACTIVE_MEMBER
from aangan.moderation.member_search import IS_APPLICANT, MATCHES_IMPORTED_LIST
from aangan.moderation.schemas import AdminSummary
from aangan.reports.models import Report, ReportStatus

router = create_router("moderation")


@router.get("/admin/summary")
def get_admin_summary(_viewer: Administrator, services: AppServices) -> AdminSummary:
    with services.database.begin_read() as session:
        return AdminSummary(
            member_count=session.execute(select(ACTIVE_MEMBER_COUNT)).scalar_one(),
            administrator_count=count_records(session, Member, IS_ACTIVE_ADMINISTRATOR),
            representative_count=count_records(
                session, Member, IS_ACTIVE_MEMBER, Member.is_representative
            ),
            applicant_count=count_records(session, Member, IS_APPLICANT),
            matched_applicant_count=count_records(
                session, Member, IS_APPLICANT, MATCHES_IMPORTED_LIST
            ),
            imported_count=count_records(session, ImportedMember),
            joined_count=count_records(session, ImportedMember, HAS_JOINED),
            open_report_count=count_records(session, Report, Report.status == ReportStatus.OPEN),
        )
