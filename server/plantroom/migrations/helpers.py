from alembic import op

from plantroom.core.tenancy import COMPANY_SETTING


def enable_tenant_policy(table_name: str, *, column: str = "company_id") -> None:
    """Restrict `table_name` to the request's company. Only such tables are granted to requests.

    The policy is not forced, so the tables' owner (migrations, sign-in, pg_dump) bypasses it.
    """
    op.execute(f"ALTER TABLE {table_name} ENABLE ROW LEVEL SECURITY")
    op.execute(
        f"CREATE POLICY tenant_isolation ON {table_name}"
        f" USING ({column} = current_setting('{COMPANY_SETTING}')::uuid)"
    )
