"""Create and migrate the database in DATABASE_URL, without the demo data."""

from dev.databases import create_database_if_missing, get_database_url
from plantroom.migrations.runner import migrate_database

create_database_if_missing(get_database_url())
migrate_database(get_database_url())
