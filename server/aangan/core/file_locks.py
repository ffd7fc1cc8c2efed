"""Locks shared by the server and the commands that use the same data directory."""

import fcntl
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from aangan.core.settings import ConfigurationError


@contextmanager
def lock_media_directory(data_directory: Path) -> Iterator[None]:
    """Keep the cleanup job from deleting a photo that a running backup still needs."""
    with (data_directory / "media.lock").open("w") as lock_file:
        fcntl.flock(lock_file, fcntl.LOCK_EX)
        yield


@contextmanager
def lock_data_directory(data_directory: Path) -> Iterator[None]:
    """Held by `serve`, `migrate` and `restore`, none of which may run beside another."""
    data_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
    with (data_directory / "server.lock").open("w") as lock_file:
        try:
            fcntl.flock(lock_file, fcntl.LOCK_EX | fcntl.LOCK_NB)
        except BlockingIOError:
            raise ConfigurationError(
                "AANGAN_DATA_DIRECTORY is in use; stop the running server first"
            ) from None
        yield
