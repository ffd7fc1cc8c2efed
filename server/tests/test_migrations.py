from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from aangan.auth.models import Account
from aangan.core.models import Base


def test_migrations_match_the_models(services):
    with services.database.begin_read() as session:
        context = MigrationContext.configure(session.connection())
        assert compare_metadata(context, Base.metadata) == []


def test_account_id_is_not_reused(community, services):
    deleted_id = community.create_account().id
    with services.database.begin_write() as session:
        session.delete(session.get(Account, deleted_id))
    assert community.create_account().id != deleted_id
