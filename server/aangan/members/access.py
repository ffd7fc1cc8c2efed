"""Access levels of routes. Each dependency reads the caller from the database once."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select

from aangan.auth.devices import decode_token_id, record_device_use
from aangan.auth.errors import UnauthenticatedError
from aangan.auth.models import Device
from aangan.core.errors import ForbiddenError
from aangan.core.services import AppServices, Services
from aangan.members.errors import AccountSuspendedError, MembershipRequiredError
from aangan.members.models import Member, MemberStatus

VIEWER_STATEMENT = (
    select(
        Device.id,
        Device.account_id,
        Device.last_used_at,
        Member.status,
        Member.is_administrator,
        Member.is_representative,
    )
    .outerjoin(Member, Member.id == Device.account_id)
    .where(Device.token_id == bindparam("token_id"))
)

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


@dataclass(frozen=True, slots=True)
class Viewer:
    """The caller. `id` is the account id, which is also the member id."""

    id: int
    device_id: int
    is_active: bool
    is_administrator: bool
    is_representative: bool


def reject_suspended_status(status: MemberStatus | None) -> None:
    if status is MemberStatus.SUSPENDED:
        raise AccountSuspendedError("account is suspended")


async def authenticate_token(services: Services, token: str) -> Viewer:
    token_id = decode_token_id(services.settings.secret_key, token)
    # Every request runs this, and a session would cost more than the query.
    with services.database.read_engine.connect() as connection:
        row = connection.execute(VIEWER_STATEMENT, {"token_id": token_id}).first()
    if row is None:
        raise UnauthenticatedError("bearer token is revoked")
    reject_suspended_status(row.status)
    await record_device_use(services.database, row.id, row.last_used_at)
    is_active = row.status is MemberStatus.ACTIVE
    return Viewer(
        id=row.account_id,
        device_id=row.id,
        is_active=is_active,
        is_administrator=is_active and row.is_administrator,
        is_representative=is_active and row.is_representative,
    )


async def require_account(services: AppServices, credentials: BearerCredentials) -> Viewer:
    if credentials is None:
        raise UnauthenticatedError("Authorization header has no bearer token")
    return await authenticate_token(services, credentials.credentials)


async def require_active_member(services: AppServices, credentials: BearerCredentials) -> Viewer:
    viewer = await require_account(services, credentials)
    if not viewer.is_active:
        raise MembershipRequiredError("route requires member status active")
    return viewer


async def require_administrator(services: AppServices, credentials: BearerCredentials) -> Viewer:
    viewer = await require_active_member(services, credentials)
    if not viewer.is_administrator:
        raise ForbiddenError("route requires role admin")
    return viewer


async def require_facility_editor(services: AppServices, credentials: BearerCredentials) -> Viewer:
    viewer = await require_active_member(services, credentials)
    if not (viewer.is_administrator or viewer.is_representative):
        raise ForbiddenError("route requires role rep or admin")
    return viewer


SignedInAccount = Annotated[Viewer, Depends(require_account)]
ActiveMember = Annotated[Viewer, Depends(require_active_member)]
Administrator = Annotated[Viewer, Depends(require_administrator)]
FacilityEditor = Annotated[Viewer, Depends(require_facility_editor)]
