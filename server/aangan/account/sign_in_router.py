from fastapi import APIRouter
from sqlalchemy import select

from aangan.auth import codes, devices
from aangan.auth.dependencies import ClientAddress
from aangan.auth.schemas import CodeRequest, CodeVerification
from aangan.core.schemas import ApiModel, Id
from aangan.core.services import AppServices
from aangan.members.access import SignedInAccount, reject_suspended_status
from aangan.members.models import Member, MemberStatus

router = APIRouter(prefix="/auth", tags=["auth"])


class SignInResult(ApiModel):
    token: str
    account_id: Id
    status: MemberStatus | None


@router.post("/otp", status_code=204)
def send_code(body: CodeRequest, client_address: ClientAddress, services: AppServices) -> None:
    codes.send_code(services, body.phone, body.language, client_address)


@router.post("/verify")
def verify_code(body: CodeVerification, services: AppServices) -> SignInResult:
    codes.consume_code(services.database, body.phone, body.code)
    with services.database.begin_write() as session:
        account = devices.get_or_create_account(session, body.phone)
        status = session.scalar(select(Member.status).where(Member.id == account.id))
        reject_suspended_status(status)
        token = devices.issue_token(session, services.settings, account.id)
        return SignInResult(token=token, account_id=account.id, status=status)


@router.post("/sign-out", status_code=204)
def sign_out_device(viewer: SignedInAccount, services: AppServices) -> None:
    with services.database.begin_write() as session:
        devices.delete_device(session, viewer.device_id)
    services.sockets.close_connections(viewer.id, viewer.device_id)
