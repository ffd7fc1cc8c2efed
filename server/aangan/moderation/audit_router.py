from sqlalchemy import select

from aangan.audit.models import AuditEntry
from aangan.core.pagination import KeysetQuery, Page, PageParameters
from aangan.core.routing import create_router
from aangan.core.services import AppServices
from aangan.members.access import Administrator
from aangan.members.profiles import select_member_name
from aangan.moderation.schemas import AuditItem

AUDIT_QUERY = KeysetQuery(
    select(
        AuditEntry.__table__,
        select_member_name(AuditEntry.actor_id).label("actor_name"),
        select_member_name(AuditEntry.member_id).label("member_name"),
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
