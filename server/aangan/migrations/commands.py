"""Alembic commands."""

from pathlib import Path

from alembic import command
from alembic.config import Config


def create_alembic_config(database_path: Path) -> Config:
    config = Config(attributes={"database_path": database_path})
    config.set_main_option("script_location", "aangan:migrations")
    return config


def migrate_database(database_path: Path, revision: str = "head") -> None:
    database_path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
    command.upgrade(create_alembic_config(database_path), revision)
