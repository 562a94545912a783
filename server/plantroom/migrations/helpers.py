"""Operations on company tables. `SQLModel.metadata` names their constraints and indexes."""

import sqlalchemy as sa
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


def create_company_table(
    table_name: str, *items: sa.schema.SchemaItem, primary_key: tuple[str, ...] = ("id",)
) -> None:
    """Add `company_id`, which leads the primary key, and the tenant policy to `items`."""
    op.create_table(
        table_name,
        sa.Column("company_id", sa.Uuid(), sa.ForeignKey("companies.id"), nullable=False),
        *items,
        sa.PrimaryKeyConstraint("company_id", *primary_key),
    )
    enable_tenant_policy(table_name)


def add_foreign_key(table_name: str, column: str, target_table: str, target: str = "id") -> None:
    op.create_foreign_key(
        None,
        table_name,
        target_table,
        ["company_id", column],
        ["company_id", target],
        initially="DEFERRED",
        deferrable=True,
    )


def add_index(table_name: str, *columns: str, unique: bool = False) -> None:
    op.create_index(None, table_name, ["company_id", *columns], unique=unique)
