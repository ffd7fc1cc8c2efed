"""Access levels of routes. Each dependency reads the caller from the database once."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.openapi.models import HTTPBearer
from fastapi.requests import HTTPConnection
from fastapi.security.base import SecurityBase
from fastapi.security.utils import get_authorization_scheme_param
from sqlalchemy import bindparam, select

from aangan.auth.devices import decode_token_id, record_device_use
from aangan.auth.errors import UnauthenticatedError
from aangan.auth.models import Device
from aangan.core.errors import ForbiddenError
from aangan.core.services import Services, get_services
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
    device_id, account_id, last_used_at, status, is_administrator, is_representative = row
    reject_suspended_status(status)
    await record_device_use(services.database, device_id, last_used_at)
    is_active = status is MemberStatus.ACTIVE
    return Viewer(
        id=account_id,
        device_id=device_id,
        is_active=is_active,
        is_administrator=is_active and is_administrator,
        is_representative=is_active and is_representative,
    )


class AccessLevel(SecurityBase):
    """Authenticates a request or socket handshake, and passes the viewer to each of `checks`.

    It has no dependencies of its own, since FastAPI resolves each of them on every request.
    """

    model = HTTPBearer()
    scheme_name = "HTTPBearer"

    def __init__(self, *checks: Callable[[Viewer], None]) -> None:
        self._checks = checks

    async def __call__(self, connection: HTTPConnection) -> Viewer:
        scheme, token = get_authorization_scheme_param(connection.headers.get("Authorization"))
        if scheme.lower() != "bearer":
            raise UnauthenticatedError("Authorization header has no bearer token")
        viewer = await authenticate_token(await get_services(connection), token)
        for check_viewer in self._checks:
            check_viewer(viewer)
        return viewer


def require_active_status(viewer: Viewer) -> None:
    if not viewer.is_active:
        raise MembershipRequiredError("route requires member status active")


def require_admin_role(viewer: Viewer) -> None:
    if not viewer.is_administrator:
        raise ForbiddenError("route requires role admin")


def require_editor_role(viewer: Viewer) -> None:
    if not (viewer.is_administrator or viewer.is_representative):
        raise ForbiddenError("route requires role rep or admin")


authenticate_member = AccessLevel(require_active_status)

SignedInAccount = Annotated[Viewer, Depends(AccessLevel())]
ActiveMember = Annotated[Viewer, Depends(authenticate_member)]
Administrator = Annotated[Viewer, Depends(AccessLevel(require_active_status, require_admin_role))]
FacilityEditor = Annotated[Viewer, Depends(AccessLevel(require_active_status, require_editor_role))]
