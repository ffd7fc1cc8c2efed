"""Photo files in the media directory."""

import os
import secrets
from pathlib import Path

from aangan.media.images import PhotoSize


def get_photo_path(media_directory: Path, photo_id: str, size: PhotoSize) -> Path:
    return media_directory / photo_id[:2] / f"{photo_id}.{size}.jpg"


def delete_photo_files(media_directory: Path, photo_id: str) -> None:
    for size in PhotoSize:
        get_photo_path(media_directory, photo_id, size).unlink(missing_ok=True)


def write_photo_files(media_directory: Path, encoded_sizes: dict[PhotoSize, bytes]) -> str:
    """Write every size or none, and return the new photo id."""
    photo_id = secrets.token_hex(16)
    try:
        for size, content in encoded_sizes.items():
            path = get_photo_path(media_directory, photo_id, size)
            path.parent.mkdir(parents=True, exist_ok=True)
            with path.open("wb") as photo_file:
                photo_file.write(content)
                photo_file.flush()
                os.fsync(photo_file.fileno())
    except OSError:
        delete_photo_files(media_directory, photo_id)
        raise
    return photo_id
