"""Add faults, reading series, and the warnings and photos of an answer."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from plantroom.migrations.helpers import enable_tenant_policy

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "faults",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("building_id", sa.Uuid(), nullable=False),
        sa.Column("equipment_id", sa.Uuid(), nullable=True),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("opened_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("reported_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("equipment_kind", sa.String(40), nullable=False),
        sa.Column("equipment_label", sa.String(), nullable=True),
        sa.Column("text", sa.String(), nullable=False),
        sa.Column("comment", sa.String(), nullable=False),
        sa.Column("photo_keys", postgresql.JSONB(), nullable=False),
        sa.Column("follow_up_job_id", sa.Uuid(), nullable=True),
        sa.Column("follow_up_job_number", sa.Integer(), nullable=True),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("closed_by_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id", "building_id"],
            ["buildings.company_id", "buildings.id"],
            name=op.f("fk_faults_company_id_building_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "equipment_id"],
            ["equipment.company_id", "equipment.id"],
            name=op.f("fk_faults_company_id_equipment_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "visit_id"],
            ["visits.company_id", "visits.id"],
            name=op.f("fk_faults_company_id_visit_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "follow_up_job_id"],
            ["jobs.company_id", "jobs.id"],
            name=op.f("fk_faults_company_id_follow_up_job_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "closed_by_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_faults_company_id_closed_by_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_faults_company_id")
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("pk_faults")),
    )
    op.create_index(
        op.f("ix_faults_company_id_building_id_closed_at"),
        "faults",
        ["company_id", "building_id", "closed_at"],
    )
    op.create_index(
        "ix_faults_open",
        "faults",
        ["company_id", "building_id"],
        postgresql_where="closed_at IS NULL",
    )
    enable_tenant_policy("faults")

    op.create_table(
        "reading_series",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("building_id", sa.Uuid(), nullable=False),
        sa.Column("equipment_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.String(), nullable=False),
        sa.Column("reading", sa.Numeric(), nullable=False),
        sa.Column("unit", sa.String(), nullable=True),
        sa.Column("cumulative", sa.Boolean(), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("replacement_times", sa.ARRAY(sa.DateTime(timezone=True)), nullable=False),
        sa.Column("samples", postgresql.JSONB(), nullable=False),
        sa.Column("usual_daily_use", sa.Numeric(), nullable=True),
        sa.Column("monthly_use", postgresql.JSONB(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "building_id"],
            ["buildings.company_id", "buildings.id"],
            name=op.f("fk_reading_series_company_id_building_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "equipment_id"],
            ["equipment.company_id", "equipment.id"],
            name=op.f("fk_reading_series_company_id_equipment_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_reading_series_company_id")
        ),
        sa.PrimaryKeyConstraint(
            "company_id", "building_id", "equipment_id", "item_id", name=op.f("pk_reading_series")
        ),
    )
    enable_tenant_policy("reading_series")

    op.add_column("acts", sa.Column("warning_count", sa.Integer(), nullable=False))
    op.add_column("answers", sa.Column("cumulative", sa.Boolean(), nullable=False))
    op.add_column("answers", sa.Column("meter_replaced", sa.Boolean(), nullable=False))
    op.add_column("answers", sa.Column("warnings", postgresql.JSONB(), nullable=False))
    op.add_column("answers", sa.Column("photo_keys", postgresql.JSONB(), nullable=False))
