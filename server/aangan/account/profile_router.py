from aangan.account.export import AccountExport, export_account
from aangan.account.name_changes import refresh_dependent_records
from aangan.core.routing import create_router
from aangan.core.services import AppServices
from aangan.members import profile_updates, profiles
from aangan.members.access import SignedInAccount
from aangan.members.schemas import OwnProfile, ProfileCreate, ProfileUpdate
from aangan.notifications.kinds import NotificationKind
from aangan.notifications.service import notify_administrators

router = create_router("account", prefix="/me")


@router.get("")
async def get_own_profile(viewer: SignedInAccount, services: AppServices) -> OwnProfile:
    with services.database.begin_read() as session:
        return profiles.get_own_profile(session, viewer.id)


@router.post("", status_code=201)
def create_profile(
    body: ProfileCreate, viewer: SignedInAccount, services: AppServices
) -> OwnProfile:
    with services.database.begin_write() as session:
        profile_updates.create_profile(session, viewer.id, body)
        refresh_dependent_records(session, viewer.id)
        notify_administrators(session, NotificationKind.APPLICATION_RECEIVED)
        return profiles.get_own_profile(session, viewer.id)


@router.patch("")
def update_profile(
    body: ProfileUpdate, viewer: SignedInAccount, services: AppServices
) -> OwnProfile:
    with services.database.begin_write() as session:
        is_resubmission = profile_updates.update_profile(session, viewer.id, body)
        if body.name:
            refresh_dependent_records(session, viewer.id)
        if is_resubmission:
            notify_administrators(session, NotificationKind.APPLICATION_RECEIVED)
        return profiles.get_own_profile(session, viewer.id)


@router.get("/export")
def export_own_data(viewer: SignedInAccount, services: AppServices) -> AccountExport:
    with services.database.begin_read() as session:
        return export_account(session, viewer.id)
