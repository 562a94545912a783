"""Add queued mail, password codes, invited users and the mark of unreferenced media."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from plantroom.migrations.helpers import enable_tenant_policy

revision = "0003"
down_revision = "0002"


def _create_foreign_key(table: str, column: str, target: str) -> sa.ForeignKeyConstraint:
    return sa.ForeignKeyConstraint(
        ["company_id", column],
        [f"{target}.company_id", f"{target}.id"],
        name=op.f(f"fk_{table}_company_id_{column}"),
        initially="DEFERRED",
        deferrable=True,
    )


def upgrade() -> None:
    op.alter_column("users", "password_hash", nullable=True)
    op.add_column("media_files", sa.Column("unreferenced_since", sa.DateTime(timezone=True)))

    op.create_table(
        "password_codes",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.String(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        _create_foreign_key("password_codes", "user_id", "users"),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_password_codes_company_id")
        ),
        sa.PrimaryKeyConstraint(
            "company_id", "user_id", "code_hash", name=op.f("pk_password_codes")
        ),
    )
    enable_tenant_policy("password_codes")

    op.create_table(
        "queued_mails",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(40), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=True),
        sa.Column("act_id", sa.Uuid(), nullable=True),
        sa.Column("details", postgresql.JSONB(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("last_error", sa.String(), nullable=True),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        _create_foreign_key("queued_mails", "user_id", "users"),
        _create_foreign_key("queued_mails", "job_id", "jobs"),
        _create_foreign_key("queued_mails", "act_id", "acts"),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_queued_mails_company_id")
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("pk_queued_mails")),
    )
    op.create_index(op.f("ix_queued_mails_next_attempt_at"), "queued_mails", ["next_attempt_at"])
    enable_tenant_policy("queued_mails")
