"""Expiry of reports about a deleted member."""

from datetime import timedelta

from sqlalchemy import delete, update
from sqlalchemy.orm import Session

from aangan.core.dates import get_current_time
from aangan.reports.models import Report

RETENTION_AFTER_DELETION = timedelta(days=14)


def schedule_report_expiry(session: Session, subject_id: int) -> None:
    expires_at = get_current_time() + RETENTION_AFTER_DELETION
    session.execute(
        update(Report).where(Report.subject_id == subject_id).values(expires_at=expires_at)
    )


def delete_expired_reports(session: Session) -> None:
    session.execute(delete(Report).where(Report.expires_at <= get_current_time()))
