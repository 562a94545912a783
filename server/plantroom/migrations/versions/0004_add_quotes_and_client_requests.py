"""Add quotes, and the reporter of a client's request."""

import sqlalchemy as sa
from alembic import op

from plantroom.migrations.helpers import (
    add_foreign_key,
    add_index,
    create_company_table,
)

revision = "0004"
down_revision = "0003"


def upgrade() -> None:

    create_company_table(
        "quotes",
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
    )
    add_foreign_key("quotes", "job_id", "jobs")
    add_foreign_key("quotes", "decided_by", "users")
    add_index("quotes", "job_id", "created_at")
    op.create_index(
        "ix_quotes_one_pending",
        "quotes",
        ["company_id", "job_id"],
        unique=True,
        postgresql_where="status = 'pending'",
    )

    op.add_column("jobs", sa.Column("reporter_id", sa.Uuid(), nullable=True))
    add_foreign_key("jobs", "reporter_id", "users")
