"""The schema check at startup. It avoids Alembic, whose import would add 12 MB to the server."""

import pkgutil
from contextlib import closing
from pathlib import Path

from sqlalchemy import String, column, inspect, select, table

from aangan.core.database import Database
from aangan.core.settings import ConfigurationError
from aangan.migrations import versions

VERSION_TABLE = table("alembic_version", column("version_num", String))


def list_revisions() -> list[str]:
    modules = pkgutil.iter_modules(versions.__path__)
    return sorted(module.name.partition("_")[0] for module in modules)


def read_revision(database_path: Path) -> str | None:
    if not database_path.exists():
        return None
    with closing(Database(database_path)) as database, database.begin_read() as session:
        has_table = inspect(session.connection()).has_table(VERSION_TABLE.name)
        return session.scalar(select(VERSION_TABLE.c.version_num)) if has_table else None


def require_current_schema(database_path: Path) -> None:
    revision, known_revisions = read_revision(database_path), list_revisions()
    if revision not in (None, *known_revisions):
        raise ConfigurationError(f"database revision {revision} needs a newer version of aangan")
    if revision != known_revisions[-1]:
        raise ConfigurationError(
            "database is missing or out of date; run `python -m aangan migrate`"
        )
