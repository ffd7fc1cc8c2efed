import os
import sqlite3
from contextlib import closing

import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import func, select

from aangan.auth.models import Account
from aangan.core.models import Base
from aangan.migrations.commands import create_alembic_config
from aangan.migrations.revisions import list_revisions


def test_migrations_match_the_models(services):
    with services.database.begin_read() as session:
        context = MigrationContext.configure(session.connection())
        assert compare_metadata(context, Base.metadata) == []


def test_file_names_list_the_revisions_in_upgrade_order(settings):
    scripts = ScriptDirectory.from_config(create_alembic_config(settings.database_path))
    assert list_revisions() == [script.revision for script in scripts.walk_revisions()][::-1]


def test_account_id_is_not_reused(community, services):
    deleted_id = community.create_account().id
    with services.database.begin_write() as session:
        session.delete(session.get(Account, deleted_id))
    assert community.create_account().id != deleted_id


def test_every_generated_id_column_is_autoincrement(services):
    """A batch alter drops this option unless the revision passes it in `table_kwargs`."""
    with closing(sqlite3.connect(services.settings.database_path)) as connection:
        definitions = dict(connection.execute("SELECT name, sql FROM sqlite_schema"))
    table_names = [
        table.name
        for table in Base.metadata.sorted_tables
        if table.autoincrement_column is not None
    ]
    assert [name for name in table_names if "AUTOINCREMENT" not in definitions[name]] == []


def apply_extra_revision(settings, revision_directory, statement):
    config = create_alembic_config(settings.database_path)
    scripts = ScriptDirectory.from_config(config)
    (revision_directory / "extra.py").write_text(
        "from alembic import op\nrevision = 'extra'\n"
        f"down_revision = '{scripts.get_current_head()}'\n"
        f"def upgrade():\n    {statement}"
    )
    config.set_main_option("path_separator", "os")
    config.set_main_option(
        "version_locations", f"{scripts.versions}{os.pathsep}{revision_directory}"
    )
    command.upgrade(config, "extra")


def count_rows_by_table(services):
    with services.database.begin_read() as session:
        return {
            table.name: session.scalar(select(func.count()).select_from(table))
            for table in Base.metadata.sorted_tables
        }


def test_rebuilding_a_parent_table_keeps_every_row(services, world, tmp_path):
    expected_counts = count_rows_by_table(services)
    apply_extra_revision(
        services.settings, tmp_path, "with op.batch_alter_table('members', recreate='always'): pass"
    )
    assert count_rows_by_table(services) == expected_counts


def test_revision_that_breaks_a_foreign_key_is_rolled_back(services, world, tmp_path):
    expected_counts = count_rows_by_table(services)
    with pytest.raises(RuntimeError, match="foreign key"):
        apply_extra_revision(services.settings, tmp_path, "op.execute('DELETE FROM accounts')")
    assert count_rows_by_table(services) == expected_counts
