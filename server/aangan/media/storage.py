"""Photo files in the media directory."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from aangan.media.images import PhotoSize


def get_photo_path(media_directory: Path, photo_id: str, size: PhotoSize) -> Path:
    return media_directory / photo_id[:2] / f"{photo_id}.{size}.jpg"


def delete_photo_files(media_directory: Path, photo_id: str) -> None:
    for size in PhotoSize:
        get_photo_path(media_directory, photo_id, size).unlink(missing_ok=True)


@contextmanager
def write_photo_files(
    media_directory: Path, encoded_sizes: dict[PhotoSize, bytes]
) -> Iterator[str]:
    """Yield the new photo id. If writing or the block fails, no file remains."""
    photo_id = secrets.token_hex(16)
    try:
        for size, content in encoded_sizes.items():
            path = get_photo_path(media_directory, photo_id, size)
            path.parent.mkdir(parents=True, exist_ok=True)
            with path.open("wb") as photo_file:
                photo_file.write(content)
                photo_file.flush()
                os.fsync(photo_file.fileno())
        yield photo_id
    except Exception:
        delete_photo_files(media_directory, photo_id)
        raise
