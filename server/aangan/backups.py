"""Backup and restore. A backup is a ZIP archive of the database file and the media directory."""

import shutil
import sqlite3
import zlib
from contextlib import closing
from datetime import timedelta
from pathlib import Path
from tempfile import TemporaryDirectory
from zipfile import ZIP_DEFLATED, BadZipFile, ZipFile

from aangan.core.dates import get_current_time
from aangan.core.file_locks import lock_data_directory, lock_media_directory
from aangan.core.settings import ConfigurationError, StorageSettings

BACKUP_RETENTION = timedelta(days=14)


def copy_database(source_path: Path, target_path: Path) -> None:
    with (
        closing(sqlite3.connect(source_path)) as source,
        closing(sqlite3.connect(target_path)) as target,
    ):
        source.backup(target)


def write_backup(settings: StorageSettings, backup_path: Path) -> None:
    """Safe while the server runs. `backup_path` appears only once it is complete."""
    if not settings.database_path.exists():
        raise ConfigurationError(f"AANGAN_DATA_DIRECTORY has no {settings.database_path.name}")
    with (
        lock_media_directory(settings.data_directory),
        TemporaryDirectory(dir=backup_path.parent) as staging_directory,
    ):
        snapshot_path = Path(staging_directory) / settings.database_path.name
        archive_path = Path(staging_directory) / "archive.zip"
        copy_database(settings.database_path, snapshot_path)
        with ZipFile(archive_path, "w") as archive:
            archive.write(snapshot_path, snapshot_path.name, ZIP_DEFLATED, compresslevel=1)
            for photo_path in settings.media_directory.glob("*/*.jpg"):
                archive.write(photo_path, photo_path.relative_to(settings.data_directory))
        archive_path.chmod(0o600)
        archive_path.replace(backup_path)


def extract_backup(backup_path: Path, target: StorageSettings) -> None:
    try:
        with ZipFile(backup_path) as archive:
            archive.getinfo(target.database_path.name)
            # Extraction verifies each entry's checksum.
            archive.extractall(target.data_directory)
    except (BadZipFile, KeyError, zlib.error) as error:
        raise ConfigurationError(f"FILE is not a complete backup: {error}") from None


def move_data(source_directory: Path, target_directory: Path, settings: StorageSettings) -> None:
    # The pattern includes SQLite's -wal and -shm files.
    for pattern in (f"{settings.database_path.name}*", settings.media_directory.name):
        for path in source_directory.glob(pattern):
            path.rename(target_directory / path.name)


def create_backup_path(settings: StorageSettings, suffix: str) -> Path:
    settings.backup_directory.mkdir(exist_ok=True)
    return settings.backup_directory / f"{get_current_time():%Y-%m-%dT%H%M%S}{suffix}"


def restore_backup(settings: StorageSettings, backup_path: Path) -> Path:
    """Return the directory to which the replaced data was moved."""
    with (
        lock_data_directory(settings.data_directory),
        TemporaryDirectory(dir=settings.data_directory) as staging_directory,
    ):
        extract_backup(backup_path, StorageSettings(data_directory=Path(staging_directory)))
        replaced_directory = create_backup_path(settings, "-before-restore")
        replaced_directory.mkdir()
        move_data(settings.data_directory, replaced_directory, settings)
        move_data(Path(staging_directory), settings.data_directory, settings)
    return replaced_directory


def write_daily_backup(settings: StorageSettings) -> None:
    backup_path = create_backup_path(settings, ".zip")
    # Expiry comes first, because it must also happen when the disk is too full for a new backup.
    for path in settings.backup_directory.iterdir():
        if path.stat().st_mtime >= (get_current_time() - BACKUP_RETENTION).timestamp():
            continue
        if path.is_dir():
            shutil.rmtree(path)
        else:
            path.unlink()
    write_backup(settings, backup_path)
