"""Add faults, reading series, and the warnings and photos of an answer."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from plantroom.migrations.helpers import (
    add_foreign_key,
    add_index,
    create_company_table,
)

revision = "0006"
down_revision = "0005"


def upgrade() -> None:

    create_company_table(
        "faults",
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
    )
    add_foreign_key("faults", "building_id", "buildings")
    add_foreign_key("faults", "equipment_id", "equipment")
    add_foreign_key("faults", "visit_id", "visits")
    add_foreign_key("faults", "follow_up_job_id", "jobs")
    add_foreign_key("faults", "closed_by_id", "users")
    add_index("faults", "building_id", "closed_at")
    op.create_index(
        "ix_faults_open",
        "faults",
        ["company_id", "building_id"],
        postgresql_where="closed_at IS NULL",
    )

    create_company_table(
        "reading_series",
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
        primary_key=("building_id", "equipment_id", "item_id"),
    )
    add_foreign_key("reading_series", "building_id", "buildings")
    add_foreign_key("reading_series", "equipment_id", "equipment")

    op.add_column("acts", sa.Column("warning_count", sa.Integer(), nullable=False))
    op.add_column("answers", sa.Column("cumulative", sa.Boolean(), nullable=False))
    op.add_column("answers", sa.Column("meter_replaced", sa.Boolean(), nullable=False))
    op.add_column("answers", sa.Column("warnings", postgresql.JSONB(), nullable=False))
    op.add_column("answers", sa.Column("photo_keys", postgresql.JSONB(), nullable=False))
