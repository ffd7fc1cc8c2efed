from sqlalchemy import case, select

from aangan.audit.models import AuditAction, AuditEntry
from aangan.core.pagination import KeysetQuery, Page, PageParameters
from aangan.core.routing import create_router
from aangan.core.services import AppServices
from aangan.facilities.models import Facility
from aangan.members.access import Administrator
from aangan.members.profiles import select_member_name
from aangan.moderation.schemas import AuditItem
from aangan.news.models import Post

RECORD_NAME = case(
    (
        AuditEntry.action.in_([AuditAction.POST_CREATED, AuditAction.POST_UPDATED]),
        select(Post.title).where(Post.id == AuditEntry.record_id).scalar_subquery(),
    ),
    (
        AuditEntry.action.in_([AuditAction.FACILITY_CREATED, AuditAction.FACILITY_UPDATED]),
        select(Facility.name).where(Facility.id == AuditEntry.record_id).scalar_subquery(),
    ),
)
AUDIT_QUERY = KeysetQuery(
    select(
        AuditEntry.__table__,
        select_member_name(AuditEntry.actor_id).label("actor_name"),
        select_member_name(AuditEntry.member_id).label("member_name"),
        RECORD_NAME.label("record_name"),
    ),
    [AuditEntry.id],
    is_descending=True,
)

router = create_router("moderation")


@router.get("/admin/audit-entries")
async def list_audit_entries(
    page: PageParameters, _viewer: Administrator, services: AppServices
) -> Page[AuditItem]:
    with services.database.begin_read() as session:
        return AUDIT_QUERY.fetch_page(session, page).map_rows(
            lambda row: AuditItem(**row._asdict())
        )
