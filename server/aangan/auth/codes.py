"""Sending and verification of one-time codes.

These functions open their own transactions, because bcrypt and the SMS request run between them.
"""

import logging
import secrets
from datetime import timedelta

import bcrypt
from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from aangan.auth.errors import CodeAttemptsExhaustedError, CodeExpiredError, CodeIncorrectError
from aangan.auth.models import OneTimeCode
from aangan.core.concurrency import CPU_BOUND_SEMAPHORE
from aangan.core.database import Database
from aangan.core.dates import get_current_time
from aangan.core.rate_limits import RateLimit, check_row_limit
from aangan.core.schemas import Language
from aangan.core.services import Services
from aangan.core.settings import Settings
from aangan.core.sms import SmsUnavailableError

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
CODE_ROW_RETENTION = timedelta(days=1)
MAX_ATTEMPT_COUNT = 5
BCRYPT_ROUNDS = 10
PHONE_LIMITS = (
    RateLimit("codes per phone per day", 10, timedelta(days=1)),
    RateLimit("codes per phone per hour", 5, timedelta(hours=1)),
    RateLimit("code resend interval", 1, timedelta(seconds=30)),
)
# Members at an event share one IP address.
ADDRESS_LIMIT = RateLimit("codes per IP address per hour", 300, timedelta(hours=1))

logger = logging.getLogger(__name__)


def check_send_limits(session: Session, settings: Settings, phone: str) -> None:
    daily_limit = RateLimit("codes per day", settings.sms_daily_limit, timedelta(days=1))
    check_row_limit(session, daily_limit, OneTimeCode.created_at)
    for limit in PHONE_LIMITS:
        check_row_limit(session, limit, OneTimeCode.created_at, OneTimeCode.phone == phone)


def send_code(services: Services, phone: str, language: Language, client_address: str) -> None:
    settings = services.settings
    # Checked before hashing, so that a refused request costs no bcrypt time.
    with services.database.begin_read() as session:
        check_send_limits(session, settings, phone)
    services.rate_limiter.consume_quota(ADDRESS_LIMIT, client_address)

    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    with CPU_BOUND_SEMAPHORE:
        code_hash = bcrypt.hashpw(code.encode(), bcrypt.gensalt(BCRYPT_ROUNDS))
    stored_code = OneTimeCode(phone=phone, code_hash=code_hash)
    with services.database.begin_write() as session:
        check_send_limits(session, settings, phone)
        session.add(stored_code)

    template = settings.sms_code_text_hi if language is Language.HI else settings.sms_code_text_en
    try:
        services.sms_sender.send_sms(phone, template.replace("{code}", code))
    except SmsUnavailableError as error:
        logger.error("one-time code was not sent: %s", error)
        # An unsent code neither counts towards the limits nor replaces the previous code.
        with services.database.begin_write() as session:
            session.execute(delete(OneTimeCode).where(OneTimeCode.id == stored_code.id))
        raise


def count_attempt(session: Session, phone: str) -> OneTimeCode:
    stored_code = session.scalar(
        select(OneTimeCode)
        .where(OneTimeCode.phone == phone)
        .order_by(OneTimeCode.id.desc())
        .limit(1)
    )
    if (
        stored_code is None
        or stored_code.is_used
        or stored_code.created_at + CODE_LIFETIME <= get_current_time()
    ):
        raise CodeExpiredError("phone has no unused, unexpired code")
    if stored_code.attempt_count >= MAX_ATTEMPT_COUNT:
        raise CodeAttemptsExhaustedError(f"code has had {MAX_ATTEMPT_COUNT} attempts")
    stored_code.attempt_count += 1
    return stored_code


def consume_code(database: Database, phone: str, code: str) -> None:
    """Mark the latest code of `phone` as used if it equals `code`; otherwise raise an error."""
    # The attempt is committed before bcrypt runs, so that parallel guesses are all counted.
    with database.begin_write() as session:
        stored_code = count_attempt(session, phone)
    with CPU_BOUND_SEMAPHORE:
        is_correct = bcrypt.checkpw(code.encode(), stored_code.code_hash)
    if not is_correct:
        raise CodeIncorrectError(MAX_ATTEMPT_COUNT - stored_code.attempt_count)
    with database.begin_write() as session:
        current_code = session.get(OneTimeCode, stored_code.id)
        if current_code is None or current_code.is_used:
            raise CodeExpiredError("code was used by a concurrent request")
        current_code.is_used = True


def delete_expired_codes(session: Session) -> None:
    cutoff_time = get_current_time() - CODE_ROW_RETENTION
    session.execute(delete(OneTimeCode).where(OneTimeCode.created_at < cutoff_time))


def anonymize_codes(session: Session, phone: str) -> None:
    """Erase `phone` from its code rows, which still count towards the daily SMS total."""
    session.execute(update(OneTimeCode).where(OneTimeCode.phone == phone).values(phone=""))
