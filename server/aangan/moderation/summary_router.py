from sqlalchemy import select

from aangan.core.records import select_count
from aangan.core.routing import create_router
from aangan.core.rows import fetch_row
from aangan.core.services import AppServices
from aangan.member_imports.listing import JOINED_COUNT
from aangan.member_imports.models import ImportedMember
from aangan.members.access import Administrator
from aangan.members.administrators import IS_ACTIVE_ADMINISTRATOR
from aangan.members.directory import ACTIVE_MEMBER_COUNT
from aangan.members.models import Member
from aangan.members.visibility import IS_ACTIVE_MEMBER
from aangan.moderation.member_search import IS_APPLICANT, MATCHES_IMPORTED_LIST
from aangan.moderation.schemas import AdminSummary
from aangan.reports.models import Report, ReportStatus

COUNTS = {
    "member_count": ACTIVE_MEMBER_COUNT,
    "administrator_count": select_count(Member, IS_ACTIVE_ADMINISTRATOR),
    "representative_count": select_count(Member, IS_ACTIVE_MEMBER, Member.is_representative),
    "applicant_count": select_count(Member, IS_APPLICANT),
    "matched_applicant_count": select_count(Member, IS_APPLICANT, MATCHES_IMPORTED_LIST),
    "imported_count": select_count(ImportedMember),
    "joined_count": JOINED_COUNT,
    "open_report_count": select_count(Report, Report.status == ReportStatus.OPEN),
}
SUMMARY_STATEMENT = select(*(count.label(name) for name, count in COUNTS.items()))

router = create_router("moderation")


@router.get("/admin/summary")
def get_admin_summary(_viewer: Administrator, services: AppServices) -> AdminSummary:
    with services.database.begin_read() as session:
        return AdminSummary(**fetch_row(session, SUMMARY_STATEMENT)._asdict())
