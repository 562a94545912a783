"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from plantroom.migrations.helpers import (
    add_foreign_key,
    add_index,
    create_company_table,
    enable_tenant_policy,
)

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "attempt_counters",
        sa.Column("key", sa.String(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_attempt_counters")),
    )
    op.create_index(
        op.f("ix_attempt_counters_expires_at"), "attempt_counters", ["expires_at"], unique=False
    )
    op.create_table(
        "companies",
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("time_zone", sa.String(), nullable=False),
        sa.Column("currency", sa.String(), nullable=False),
        sa.Column("language", sa.String(40), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_companies")),
    )
    op.create_table(
        "sync_epoch",
        sa.Column("epoch", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("epoch", name=op.f("pk_sync_epoch")),
    )

    create_company_table(
        "buildings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("address", sa.String(), nullable=False),
        sa.Column("notes", sa.String(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
    )
    add_index("buildings", "revision", "id")

    create_company_table(
        "company_revisions",
        sa.Column("revision", sa.BigInteger(), nullable=False),
        primary_key=(),
    )

    create_company_table(
        "departments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
    )
    add_index("departments", "revision", "id")

    create_company_table(
        "templates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("items", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
    )
    add_index("templates", "revision", "id")

    create_company_table(
        "equipment",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("building_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("kind", sa.String(40), nullable=False),
        sa.Column("label", sa.String(), nullable=False),
        sa.Column("serial", sa.String(), nullable=True),
        sa.Column("removed", sa.Boolean(), nullable=False),
        sa.Column("last_checked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_check_result", sa.String(40), nullable=True),
    )
    add_foreign_key("equipment", "building_id", "buildings")
    add_index("equipment", "building_id")

    create_company_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("full_name", sa.String(), nullable=False),
        sa.Column("role", sa.String(40), nullable=False),
        sa.Column("department_id", sa.Uuid(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("password_hash", sa.String(), nullable=False),
        sa.Column("access_version", sa.Integer(), nullable=False),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    add_foreign_key("users", "department_id", "departments")
    add_index("users", "revision", "id")

    create_company_table(
        "building_links",
        sa.Column("building_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(40), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        primary_key=("building_id", "kind", "user_id"),
    )
    add_foreign_key("building_links", "building_id", "buildings")
    add_foreign_key("building_links", "user_id", "users")
    add_index("building_links", "user_id")

    create_company_table(
        "device_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("generation", sa.Integer(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
    )
    add_foreign_key("device_sessions", "user_id", "users")
    add_index("device_sessions", "user_id")

    create_company_table(
        "idempotency_records",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.String(), nullable=False),
        sa.Column("request_line", sa.String(), nullable=False),
        sa.Column("response_body", sa.LargeBinary(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        primary_key=("user_id", "key"),
    )
    add_foreign_key("idempotency_records", "user_id", "users")

    create_company_table(
        "jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("building_id", sa.Uuid(), nullable=False),
        sa.Column("building_locked", sa.Boolean(), nullable=False),
        sa.Column("type", sa.String(40), nullable=False),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("description", sa.String(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("agreed_time", sa.DateTime(timezone=True), nullable=True),
        sa.Column("season", sa.String(40), nullable=True),
        sa.Column("deadline", sa.Date(), nullable=True),
        sa.Column("checklist_template_id", sa.Uuid(), nullable=True),
        sa.Column("status", sa.String(40), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("window_time", sa.DateTime(timezone=True), nullable=True),
    )
    add_foreign_key("jobs", "assignee_id", "users")
    add_foreign_key("jobs", "building_id", "buildings")
    add_foreign_key("jobs", "checklist_template_id", "templates")
    add_index("jobs", "assignee_id", "window_time")
    add_index("jobs", "building_id", "window_time")
    add_index("jobs", "number", unique=True)
    add_index("jobs", "revision", "id")
    add_index("jobs", "window_time")

    create_company_table(
        "media_files",
        sa.Column("key", sa.String(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column("storage_path", sa.String(), nullable=False),
        sa.Column("size", sa.Integer(), nullable=False),
        sa.Column("sha256", sa.String(), nullable=False),
        sa.Column("uploaded_sha256", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        primary_key=("key",),
    )
    add_foreign_key("media_files", "uploader_id", "users")

    create_company_table(
        "removals",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("table_name", sa.String(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
    )
    add_foreign_key("removals", "user_id", "users")
    add_index("removals", "revision")

    create_company_table(
        "job_assignments",
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        primary_key=("job_id", "user_id"),
    )
    add_foreign_key("job_assignments", "job_id", "jobs")
    add_foreign_key("job_assignments", "user_id", "users")

    create_company_table(
        "job_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(40), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    add_foreign_key("job_events", "actor_id", "users")
    add_foreign_key("job_events", "job_id", "jobs")
    add_index("job_events", "job_id", "created_at", "id")

    create_company_table(
        "job_photos",
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("remote_key", sa.String(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("taken_at", sa.DateTime(timezone=True), nullable=False),
        primary_key=("job_id", "remote_key"),
    )
    add_foreign_key("job_photos", "job_id", "jobs")
    add_foreign_key("job_photos", "remote_key", "media_files", "key")
    add_index("job_photos", "remote_key")

    create_company_table(
        "visits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("technician_id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("signature_png", sa.LargeBinary(), nullable=False),
        sa.Column("content_sha256", sa.String(), nullable=False),
    )
    add_foreign_key("visits", "job_id", "jobs")
    add_foreign_key("visits", "technician_id", "users")

    create_company_table(
        "acts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.String(), nullable=False),
        sa.Column("signer_name", sa.String(), nullable=False),
        sa.Column("pdf_remote_key", sa.String(), nullable=False),
        sa.Column("work_summary", sa.String(), nullable=False),
        sa.Column("client_remarks", sa.String(), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("building_id", sa.Uuid(), nullable=False),
        sa.Column("technician_id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("fault_count", sa.Integer(), nullable=False),
        sa.Column("material_count", sa.Integer(), nullable=False),
        sa.Column("photo_count", sa.Integer(), nullable=False),
        sa.Column("status", sa.String(40), nullable=False),
        sa.Column("conflict_reason", sa.String(40), nullable=True),
        sa.Column("reject_reason", sa.String(), nullable=True),
        sa.Column("approver_id", sa.Uuid(), nullable=True),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
    )
    add_foreign_key("acts", "approver_id", "users")
    add_foreign_key("acts", "building_id", "buildings")
    add_foreign_key("acts", "job_id", "jobs")
    add_foreign_key("acts", "pdf_remote_key", "media_files", "key")
    add_foreign_key("acts", "technician_id", "users")
    add_foreign_key("acts", "visit_id", "visits")
    add_index("acts", "building_id", "closed_at", "id")
    add_index("acts", "closed_at", "id")
    add_index("acts", "job_id")
    add_index("acts", "pdf_remote_key")
    add_index("acts", "status", "closed_at", "id")
    add_index("acts", "visit_id", unique=True)

    create_company_table(
        "answers",
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("equipment_id", sa.Uuid(), nullable=True),
        sa.Column("equipment_kind", sa.String(40), nullable=False),
        sa.Column("equipment_label", sa.String(), nullable=True),
        sa.Column("equipment_serial", sa.String(), nullable=True),
        sa.Column("text", sa.String(), nullable=False),
        sa.Column("needs_reading", sa.Boolean(), nullable=False),
        sa.Column("unit", sa.String(), nullable=True),
        sa.Column("result", sa.String(40), nullable=False),
        sa.Column("reading", sa.Numeric(), nullable=True),
        sa.Column("comment", sa.String(), nullable=False),
        primary_key=("visit_id", "position"),
    )
    add_foreign_key("answers", "equipment_id", "equipment")
    add_foreign_key("answers", "visit_id", "visits")
    add_index("answers", "equipment_id", "item_id")

    create_company_table(
        "book_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("building_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("text", sa.String(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    add_foreign_key("book_entries", "author_id", "users")
    add_foreign_key("book_entries", "building_id", "buildings")
    add_foreign_key("book_entries", "visit_id", "visits")
    add_index("book_entries", "building_id", "date", "created_at", "id")
    add_index("book_entries", "visit_id", unique=True)

    create_company_table(
        "materials",
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("quantity", sa.Numeric(), nullable=False),
        sa.Column("unit", sa.String(), nullable=False),
        primary_key=("visit_id", "position"),
    )
    add_foreign_key("materials", "visit_id", "visits")

    create_company_table(
        "notices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(40), nullable=False),
        sa.Column("ref_id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=True),
        sa.Column("job_number", sa.Integer(), nullable=True),
        sa.Column("job_title", sa.String(), nullable=True),
        sa.Column("building_name", sa.String(), nullable=True),
        sa.Column("visit_id", sa.Uuid(), nullable=True),
        sa.Column("actor_name", sa.String(), nullable=True),
        sa.Column("reason", sa.String(), nullable=True),
        sa.Column("read", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
    )
    add_foreign_key("notices", "job_id", "jobs")
    add_foreign_key("notices", "user_id", "users")
    add_foreign_key("notices", "visit_id", "visits")
    add_index("notices", "user_id", "created_at")
    add_index("notices", "user_id", "revision", "id")

    create_company_table(
        "visit_photos",
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("remote_key", sa.String(), nullable=False),
        sa.Column("taken_at", sa.DateTime(timezone=True), nullable=False),
        primary_key=("visit_id", "position"),
    )
    add_foreign_key("visit_photos", "remote_key", "media_files", "key")
    add_foreign_key("visit_photos", "visit_id", "visits")
    add_index("visit_photos", "remote_key")

    op.execute("INSERT INTO sync_epoch VALUES (gen_random_uuid())")
    enable_tenant_policy("companies", column="id")
