from alembic import command
from alembic.config import Config
from sqlalchemy import NullPool, create_engine, func, select, text

from plantroom.core.database import get_driver_url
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
END $$
"""


def migrate_database(database_url: str) -> None:
    engine = create_engine(get_driver_url(database_url), poolclass=NullPool)
    with engine.begin() as connection:
        # Serializes runs that start together, such as those of several API hosts.
        connection.execute(select(func.pg_advisory_xact_lock(func.hashtext("plantroom.migrate"))))
        config = Config(attributes={"connection": connection})
        config.set_main_option("script_location", "plantroom:migrations")
        command.upgrade(config, "head")
        connection.execute(text(_ENSURE_TENANT_ROLE))
