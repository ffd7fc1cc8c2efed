from sqlalchemy import select

from aangan.account.name_changes import refresh_dependent_records
from aangan.auth import codes, devices
from aangan.auth.dependencies import ClientAddress
from aangan.auth.schemas import CodeRequest, CodeVerification
from aangan.core.concurrency import SLOW_REQUEST_LIMIT
from aangan.core.routing import create_router
from aangan.core.schemas import ApiModel, Id
from aangan.core.services import AppServices
from aangan.members.access import SignedInAccount, reject_suspended_status
from aangan.members.models import Member, MemberStatus
from aangan.members.phone_changes import change_phone

router = create_router("auth")


class SignInResult(ApiModel):
    token: str
    account_id: Id
    status: MemberStatus | None


@router.post("/auth/otp", status_code=204, dependencies=[SLOW_REQUEST_LIMIT])
def send_code(body: CodeRequest, client_address: ClientAddress, services: AppServices) -> None:
    codes.send_code(services, body.phone, body.language, client_address)


@router.post("/auth/verify", dependencies=[SLOW_REQUEST_LIMIT])
def verify_code(body: CodeVerification, services: AppServices) -> SignInResult:
    codes.consume_code(services.database, body.phone, body.code)
    with services.database.begin_write() as session:
        account = devices.get_or_create_account(session, body.phone)
        status = session.scalar(select(Member.status).where(Member.id == account.id))
        reject_suspended_status(status)
        token = devices.issue_token(session, services.settings, account.id)
        return SignInResult(token=token, account_id=account.id, status=status)


@router.post("/auth/sign-out", status_code=204)
def sign_out_device(viewer: SignedInAccount, services: AppServices) -> None:
    with services.database.begin_write() as session:
        devices.delete_device(session, viewer.device_id)
    services.sockets.close_connections(viewer.id, viewer.device_id)


@router.post("/auth/sign-out-all", status_code=204)
def sign_out_all_devices(viewer: SignedInAccount, services: AppServices) -> None:
    with services.database.begin_write() as session:
        devices.delete_account_devices(session, viewer.id)
    services.sockets.close_connections(viewer.id)


@router.put("/me/phone", status_code=204, dependencies=[SLOW_REQUEST_LIMIT])
def change_own_phone(
    body: CodeVerification, viewer: SignedInAccount, services: AppServices
) -> None:
    """`code` is the one that `POST /auth/otp` sent to the new `phone`."""
    codes.consume_code(services.database, body.phone, body.code)
    with services.database.begin_write() as session:
        change_phone(session, viewer.id, body.phone, kept_device_id=viewer.device_id)
        refresh_dependent_records(session, viewer.id)
    services.sockets.close_connections(viewer.id)
