"""Deletion of photos that no record refers to."""

from datetime import timedelta

from sqlalchemy import ColumnElement, delete, exists, or_, select

from aangan.core.dates import get_current_time
from aangan.core.file_locks import lock_media_directory
from aangan.core.models import Base
from aangan.core.services import Services
from aangan.media.models import Photo
from aangan.media.storage import delete_photo_files

# A form or an outbox may hold an upload this long before attaching it.
UNATTACHED_UPLOAD_LIFETIME = timedelta(days=1)


def build_reference_condition() -> ColumnElement[bool]:
    """Derived from the foreign keys, so that it covers any table that is added later."""
    return or_(
        *(
            exists().where(foreign_key.parent == Photo.id)
            for table in Base.metadata.tables.values()
            for foreign_key in table.foreign_keys
            if foreign_key.column.table is Photo.__table__
        )
    )


def delete_unreferenced_photos(services: Services) -> None:
    is_abandoned = or_(
        Photo.purpose.is_not(None),
        Photo.owner_id.is_(None),
        Photo.created_at < get_current_time() - UNATTACHED_UPLOAD_LIFETIME,
    )
    statement = delete(Photo).where(is_abandoned, ~build_reference_condition()).returning(Photo.id)
    with lock_media_directory(services.settings.data_directory):
        with services.database.begin_write() as session:
            photo_ids = session.scalars(statement).all()
        for photo_id in photo_ids:
            delete_photo_files(services.settings.media_directory, photo_id)


def delete_orphaned_files(services: Services) -> None:
    """Delete files without a row, which a crash during an upload or a cleanup leaves."""
    cutoff_timestamp = (get_current_time() - timedelta(hours=1)).timestamp()
    with lock_media_directory(services.settings.data_directory):
        with services.database.begin_read() as session:
            photo_ids = set(session.scalars(select(Photo.id)))
        for path in services.settings.media_directory.glob("*/*.jpg"):
            if (
                path.name.partition(".")[0] not in photo_ids
                and path.stat().st_mtime < cutoff_timestamp
            ):
                path.unlink()
