"""Add quotes, and the reporter of a client's request."""

import sqlalchemy as sa
from alembic import op

from plantroom.migrations.helpers import enable_tenant_policy

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "quotes",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("amount", sa.Numeric(), nullable=False),
        sa.Column("currency", sa.String(), nullable=False),
        sa.Column("text", sa.String(), nullable=False),
        sa.Column("status", sa.String(40), nullable=False),
        sa.Column("decided_by", sa.Uuid(), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reject_reason", sa.String(), nullable=True),
        sa.Column("season", sa.String(40), nullable=True),
        sa.Column("agreed_time", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deadline", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "job_id"],
            ["jobs.company_id", "jobs.id"],
            name=op.f("fk_quotes_company_id_job_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "decided_by"],
            ["users.company_id", "users.id"],
            name=op.f("fk_quotes_company_id_decided_by"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_quotes_company_id")
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("pk_quotes")),
    )
    op.create_index(
        op.f("ix_quotes_company_id_job_id_created_at"),
        "quotes",
        ["company_id", "job_id", "created_at"],
    )
    op.create_index(
        "ix_quotes_one_pending",
        "quotes",
        ["company_id", "job_id"],
        unique=True,
        postgresql_where="status = 'pending'",
    )
    enable_tenant_policy("quotes")

    op.add_column("jobs", sa.Column("reporter_id", sa.Uuid(), nullable=True))
    op.create_foreign_key(
        op.f("fk_jobs_company_id_reporter_id"),
        "jobs",
        "users",
        ["company_id", "reporter_id"],
        ["company_id", "id"],
        initially="DEFERRED",
        deferrable=True,
    )
