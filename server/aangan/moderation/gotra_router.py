from collections import defaultdict

from sqlalchemy import func, select

from aangan.audit.models import AuditAction
from aangan.audit.service import record_action
from aangan.core.pagination import Page
from aangan.core.routing import create_router
from aangan.core.schemas import Id, SearchText
from aangan.core.services import AppServices
from aangan.gotras import service
from aangan.gotras.models import GotraSpelling
from aangan.gotras.schemas import GotraMerge, GotraWithSpellings, Spelling
from aangan.members.access import Administrator
from aangan.members.models import Member

SPELLING_STATEMENT = select(
    GotraSpelling.gotra_id,
    GotraSpelling.id,
    GotraSpelling.text,
    select(func.count()).where(Member.gotra_spelling_id == GotraSpelling.id).label("member_count"),
).order_by(GotraSpelling.id)

router = create_router("moderation", prefix="/admin")


@router.get("/gotras")
def list_gotra_spellings(
    _viewer: Administrator, services: AppServices, q: SearchText = ""
) -> Page[GotraWithSpellings]:
    spellings_by_gotra_id = defaultdict(list)
    with services.database.begin_read() as session:
        gotras = service.search_gotras(session, q)
        for row in session.execute(SPELLING_STATEMENT):
            spellings_by_gotra_id[row.gotra_id].append(Spelling(**row._asdict()))
    items = [
        GotraWithSpellings(
            id=gotra.id, names=gotra.names, spellings=spellings_by_gotra_id[gotra.id]
        )
        for gotra in gotras
    ]
    return Page(items=items, next_cursor=None)


@router.post("/gotras/{gotra_id}/merge", status_code=204)
def merge_gotras(
    gotra_id: Id, body: GotraMerge, viewer: Administrator, services: AppServices
) -> None:
    with services.database.begin_write() as session:
        service.merge_gotras(session, gotra_id, body.target_gotra_id)
        record_action(session, AuditAction.GOTRAS_MERGED, viewer.id)


@router.post("/gotra-spellings/{spelling_id}/split", status_code=204)
def split_spelling(spelling_id: Id, viewer: Administrator, services: AppServices) -> None:
    with services.database.begin_write() as session:
        service.split_spelling(session, spelling_id)
        record_action(session, AuditAction.GOTRA_SPLIT, viewer.id)
