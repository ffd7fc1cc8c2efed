from aangan.account.deletion import delete_account
from aangan.audit.models import AuditAction
from aangan.audit.service import record_action
from aangan.core.routing import create_router
from aangan.core.schemas import Id
from aangan.core.services import AppServices
from aangan.members.access import Administrator, SignedInAccount

router = create_router("account")


@router.delete("/me", status_code=204)
def delete_own_account(viewer: SignedInAccount, services: AppServices) -> None:
    with services.database.begin_write() as session:
        delete_account(session, viewer.id)
    services.sockets.close_connections(viewer.id)


@router.delete("/admin/members/{member_id}", status_code=204)
def remove_member(member_id: Id, viewer: Administrator, services: AppServices) -> None:
    with services.database.begin_write() as session:
        record_action(session, AuditAction.MEMBER_REMOVED, viewer.id)
        delete_account(session, member_id)
    services.sockets.close_connections(member_id)
