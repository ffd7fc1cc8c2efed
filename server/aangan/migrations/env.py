"""Alembic environment."""

from typing import Any, Literal

from alembic import context

import aangan.routes  # noqa: F401  (imports every feature, which registers its tables)
from aangan.core.database import create_sqlite_engine
from aangan.core.models import Base, UtcDateTime
from aangan.core.settings import StorageSettings, load_settings


def render_item(item_type: str, item: Any, _context: Any) -> str | Literal[False]:
    """Keep generated revisions independent of application code."""
    return "sa.DateTime()" if item_type == "type" and isinstance(item, UtcDateTime) else False


def run_migrations() -> None:
    database_path = (
        context.config.attributes.get("database_path")
        or load_settings(StorageSettings).database_path
    )
    # With foreign keys on, the DROP TABLE of a batch alter would empty cascading child tables.
    engine = create_sqlite_engine(database_path, "BEGIN IMMEDIATE", "foreign_keys=OFF")
    with engine.begin() as connection:
        context.configure(
            connection, target_metadata=Base.metadata, render_as_batch=True, render_item=render_item
        )
        context.run_migrations()
        violations = connection.exec_driver_sql("PRAGMA foreign_key_check").fetchmany(10)
        if violations:
            raise RuntimeError(f"migration was rolled back; foreign key violations: {violations}")
    engine.dispose()


run_migrations()
