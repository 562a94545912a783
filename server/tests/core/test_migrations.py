from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlmodel import SQLModel

from plantroom.migrations.runner import migrate_database
from tests.support.cache import download_records


def test_migrations_match_the_models(connection):
    assert compare_metadata(MigrationContext.configure(connection), SQLModel.metadata) == []


def test_migrating_again_keeps_the_data(database_url, admin, building):
    migrate_database(database_url)

    assert list(download_records(admin)["buildings"]) == [building["id"]]
