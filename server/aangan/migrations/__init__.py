"""Schema migrations."""

from contextlib import closing
from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory

from aangan.core.database import Database
from aangan.core.settings import ConfigurationError


def create_alembic_config(database_path: Path) -> Config:
    config = Config(attributes={"database_path": database_path})
    config.set_main_option("script_location", "aangan:migrations")
    return config


def migrate_database(database_path: Path, revision: str = "head") -> None:
    database_path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
    command.upgrade(create_alembic_config(database_path), revision)


def require_current_schema(database_path: Path) -> None:
    scripts = ScriptDirectory.from_config(create_alembic_config(database_path))
    revision = None
    if database_path.exists():
        with closing(Database(database_path)) as database, database.begin_read() as session:
            revision = MigrationContext.configure(session.connection()).get_current_revision()
    if revision not in (None, *(script.revision for script in scripts.walk_revisions())):
        raise ConfigurationError(f"database revision {revision} needs a newer version of aangan")
    if revision != scripts.get_current_head():
        raise ConfigurationError(
            "database is missing or out of date; run `python -m aangan migrate`"
        )
