"""Add shifts and schedule requests."""

import sqlalchemy as sa
from alembic import op

from plantroom.migrations.helpers import enable_tenant_policy

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "shifts",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("department_id", sa.Uuid(), nullable=True),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "user_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_shifts_company_id_user_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "department_id"],
            ["departments.company_id", "departments.id"],
            name=op.f("fk_shifts_company_id_department_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_shifts_company_id")
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("pk_shifts")),
    )
    op.create_index(
        op.f("ix_shifts_company_id_revision_id"), "shifts", ["company_id", "revision", "id"]
    )
    op.create_index(op.f("ix_shifts_company_id_end"), "shifts", ["company_id", "end"])
    enable_tenant_policy("shifts")

    op.create_table(
        "schedule_requests",
        sa.Column("company_id", sa.Uuid(), nullable=False),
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
        sa.ForeignKeyConstraint(
            ["company_id", "user_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_schedule_requests_company_id_user_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "decided_by"],
            ["users.company_id", "users.id"],
            name=op.f("fk_schedule_requests_company_id_decided_by"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_schedule_requests_company_id")
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("pk_schedule_requests")),
    )
    op.create_index(
        op.f("ix_schedule_requests_company_id_revision_id"),
        "schedule_requests",
        ["company_id", "revision", "id"],
    )
    op.create_index(
        op.f("ix_schedule_requests_company_id_to_date"),
        "schedule_requests",
        ["company_id", "to_date"],
    )
    op.create_index(
        op.f("ix_schedule_requests_company_id_window_time"),
        "schedule_requests",
        ["company_id", "window_time"],
    )
    enable_tenant_policy("schedule_requests")
