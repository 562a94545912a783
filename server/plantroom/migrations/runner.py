from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Engine, NullPool, create_engine, func, select, text

from plantroom.core.database import CONNECTION_TIMEOUTS, get_driver_url
from plantroom.core.tenancy import TENANT_ROLE

# The role is cluster-wide and absent from dumps, so every run ensures it. A run on another
# database of the cluster may be creating it at the same moment.
_ENSURE_TENANT_ROLE = f"""
DO $$
DECLARE
    table_name regclass;
BEGIN
    IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = '{TENANT_ROLE}') THEN
        BEGIN
            CREATE ROLE {TENANT_ROLE} NOLOGIN;
        EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
        END;
    END IF;

    BEGIN
        SET LOCAL ROLE {TENANT_ROLE};
        RESET ROLE;
    EXCEPTION WHEN insufficient_privilege THEN
        BEGIN
            GRANT {TENANT_ROLE} TO CURRENT_USER;
        EXCEPTION WHEN unique_violation THEN NULL;
        END;
    END;

    FOR table_name IN SELECT polrelid FROM pg_policy WHERE polname = 'tenant_isolation' LOOP
        EXECUTE 'GRANT SELECT, INSERT, UPDATE, DELETE ON ' || table_name || ' TO {TENANT_ROLE}';
    END LOOP;
    GRANT SELECT ON sync_epoch TO {TENANT_ROLE};
    GRANT EXECUTE ON FUNCTION search_job_numbers TO {TENANT_ROLE};
END $$
"""


def _create_engine(database_url: str) -> Engine:
    return create_engine(
        get_driver_url(database_url), poolclass=NullPool, connect_args=CONNECTION_TIMEOUTS
    )


def _create_config() -> Config:
    config = Config()
    config.set_main_option("script_location", "plantroom:migrations")
    return config


def is_database_migrated(database_url: str) -> bool:
    """A restored dump has the current revision but lacks the tenant role or its grants."""
    head = ScriptDirectory.from_config(_create_config()).get_current_head()
    has_grants = text(
        "SELECT has_table_privilege(oid, 'sync_epoch', 'SELECT')"
        " FROM pg_roles WHERE rolname = :role"
    )
    with _create_engine(database_url).connect() as connection:
        revision = MigrationContext.configure(connection).get_current_revision()
        return revision == head and bool(connection.scalar(has_grants, {"role": TENANT_ROLE}))


def migrate_database(database_url: str) -> None:
    with _create_engine(database_url).begin() as connection:
        # Serializes runs that start together, such as those of several API hosts.
        connection.execute(select(func.pg_advisory_xact_lock(func.hashtext("plantroom.migrate"))))
        config = _create_config()
        config.attributes["connection"] = connection
        command.upgrade(config, "head")
        connection.execute(text(_ENSURE_TENANT_ROLE))
