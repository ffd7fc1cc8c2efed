"""Scheduled jobs."""

from datetime import UTC

from apscheduler.schedulers.background import BackgroundScheduler

from aangan.account.deletion import delete_abandoned_accounts
from aangan.auth.codes import delete_expired_codes
from aangan.auth.devices import delete_idle_devices
from aangan.backups import write_daily_backup
from aangan.core.services import Services
from aangan.media.cleanup import delete_orphaned_files, delete_unreferenced_photos
from aangan.notifications.delivery import deliver_notifications
from aangan.notifications.models import Channel
from aangan.reports.retention import delete_expired_reports


def delete_expired_data(services: Services) -> None:
    services.rate_limiter.evict_idle_buckets()
    with services.database.begin_write() as session:
        delete_expired_codes(session)
        delete_idle_devices(session)
        delete_abandoned_accounts(session)
        delete_expired_reports(session)
    delete_unreferenced_photos(services)
    services.database.truncate_write_ahead_log()


def run_nightly_maintenance(services: Services) -> None:
    delete_orphaned_files(services)
    write_daily_backup(services.settings)


def create_scheduler(services: Services) -> BackgroundScheduler:
    scheduler = BackgroundScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    scheduler.add_job(delete_expired_data, "interval", [services], minutes=15)
    # 03:00 in India.
    scheduler.add_job(run_nightly_maintenance, "cron", [services], hour=21, minute=30)
    for channel in Channel:
        scheduler.add_job(deliver_notifications, "interval", [services, channel], seconds=1)
    return scheduler
