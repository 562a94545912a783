"""Add shifts and schedule requests."""

import sqlalchemy as sa

from plantroom.migrations.helpers import (
    add_foreign_key,
    add_index,
    create_company_table,
)

revision = "0002"
down_revision = "0001"


def upgrade() -> None:

    create_company_table(
        "shifts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("department_id", sa.Uuid(), nullable=True),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
    )
    add_foreign_key("shifts", "user_id", "users")
    add_foreign_key("shifts", "department_id", "departments")
    add_index("shifts", "revision", "id")
    add_index("shifts", "end")

    create_company_table(
        "schedule_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(40), nullable=False),
        sa.Column("from_date", sa.Date(), nullable=False),
        sa.Column("to_date", sa.Date(), nullable=False),
        sa.Column("note", sa.String(), nullable=False),
        sa.Column("status", sa.String(40), nullable=False),
        sa.Column("decided_by", sa.Uuid(), nullable=True),
        sa.Column("window_time", sa.DateTime(timezone=True), nullable=True),
    )
    add_foreign_key("schedule_requests", "user_id", "users")
    add_foreign_key("schedule_requests", "decided_by", "users")
    add_index("schedule_requests", "revision", "id")
    add_index("schedule_requests", "to_date")
    add_index("schedule_requests", "window_time")
