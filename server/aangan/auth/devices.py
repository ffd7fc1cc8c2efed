"""Signed-in devices and their bearer tokens."""

import secrets
from datetime import datetime, timedelta
from functools import lru_cache

import jwt
from fastapi.concurrency import run_in_threadpool
from pydantic import SecretStr
from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from aangan.auth.errors import UnauthenticatedError
from aangan.auth.models import Account, Device
from aangan.core.database import Database
from aangan.core.dates import get_current_time
from aangan.core.settings import Settings

TOKEN_ALGORITHM = "HS256"
DEVICE_IDLE_TIMEOUT = timedelta(days=180)
# Bounds the writes that read requests cause.
LAST_USE_UPDATE_INTERVAL = timedelta(days=1)


def get_or_create_account(session: Session, phone: str) -> Account:
    account = session.scalar(select(Account).where(Account.phone == phone))
    if account is None:
        account = Account(phone=phone)
        session.add(account)
        session.flush()
    return account


def issue_token(session: Session, settings: Settings, account_id: int) -> str:
    token_id = secrets.token_urlsafe(16)
    session.add(Device(account_id=account_id, token_id=token_id))
    return jwt.encode({"jti": token_id}, settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)


@lru_cache(maxsize=10_000)
def decode_token_id(secret_key: SecretStr, token: str) -> str:
    """Only the signature check is cached. Each request looks the token id up in the database."""
    try:
        claims = jwt.decode(
            token, secret_key.get_secret_value(), [TOKEN_ALGORITHM], {"require": ["jti"]}
        )
    except jwt.InvalidTokenError as error:
        raise UnauthenticatedError(f"bearer token is invalid: {type(error).__name__}") from None
    return str(claims["jti"])


def update_last_use(database: Database, device_id: int) -> None:
    with database.begin_write() as session:
        session.execute(
            update(Device).where(Device.id == device_id).values(last_used_at=get_current_time())
        )


async def record_device_use(database: Database, device_id: int, last_used_at: datetime) -> None:
    """Extend the sign-in of `device_id`, or raise `UnauthenticatedError` if it has timed out."""
    idle_duration = get_current_time() - last_used_at
    if idle_duration >= DEVICE_IDLE_TIMEOUT:
        raise UnauthenticatedError(f"device was unused for {DEVICE_IDLE_TIMEOUT.days} days")
    if idle_duration >= LAST_USE_UPDATE_INTERVAL:
        await run_in_threadpool(update_last_use, database, device_id)


def delete_device(session: Session, device_id: int) -> None:
    session.execute(delete(Device).where(Device.id == device_id))


def delete_idle_devices(session: Session) -> None:
    cutoff_time = get_current_time() - DEVICE_IDLE_TIMEOUT
    session.execute(delete(Device).where(Device.last_used_at < cutoff_time))


def delete_account_devices(
    session: Session, account_id: int, kept_device_id: int | None = None
) -> None:
    session.execute(
        delete(Device).where(
            Device.account_id == account_id, Device.id.is_distinct_from(kept_device_id)
        )
    )
