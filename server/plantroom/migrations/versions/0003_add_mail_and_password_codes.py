"""Add queued mail, password codes, invited users and the mark of unreferenced media."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from plantroom.migrations.helpers import add_foreign_key, create_company_table

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.alter_column("users", "password_hash", nullable=True)
    op.add_column("media_files", sa.Column("unreferenced_since", sa.DateTime(timezone=True)))

    create_company_table(
        "password_codes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.String(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        primary_key=("user_id", "code_hash"),
    )
    add_foreign_key("password_codes", "user_id", "users")

    create_company_table(
        "queued_mails",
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
    )
    add_foreign_key("queued_mails", "user_id", "users")
    add_foreign_key("queued_mails", "job_id", "jobs")
    add_foreign_key("queued_mails", "act_id", "acts")
    op.create_index(op.f("ix_queued_mails_next_attempt_at"), "queued_mails", ["next_attempt_at"])
