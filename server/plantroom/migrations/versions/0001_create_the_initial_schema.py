"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from plantroom.migrations.helpers import enable_tenant_policy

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
    op.create_table(
        "buildings",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("address", sa.String(), nullable=False),
        sa.Column("notes", sa.String(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_buildings_company_id")
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("pk_buildings")),
    )
    op.create_index(
        op.f("ix_buildings_company_id_revision_id"),
        "buildings",
        ["company_id", "revision", "id"],
        unique=False,
    )
    op.create_table(
        "company_revisions",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_company_revisions_company_id")
        ),
        sa.PrimaryKeyConstraint("company_id", name=op.f("pk_company_revisions")),
    )
    op.create_table(
        "departments",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_departments_company_id")
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("pk_departments")),
    )
    op.create_index(
        op.f("ix_departments_company_id_revision_id"),
        "departments",
        ["company_id", "revision", "id"],
        unique=False,
    )
    op.create_table(
        "templates",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("items", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("deleted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_templates_company_id")
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("pk_templates")),
    )
    op.create_index(
        op.f("ix_templates_company_id_revision_id"),
        "templates",
        ["company_id", "revision", "id"],
        unique=False,
    )
    op.create_table(
        "equipment",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("building_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("kind", sa.String(40), nullable=False),
        sa.Column("label", sa.String(), nullable=False),
        sa.Column("serial", sa.String(), nullable=True),
        sa.Column("removed", sa.Boolean(), nullable=False),
        sa.Column("last_checked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("last_check_result", sa.String(40), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id", "building_id"],
            ["buildings.company_id", "buildings.id"],
            name=op.f("fk_equipment_company_id_building_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_equipment_company_id")
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("pk_equipment")),
    )
    op.create_index(
        op.f("ix_equipment_company_id_building_id"),
        "equipment",
        ["company_id", "building_id"],
        unique=False,
    )
    op.create_table(
        "users",
        sa.Column("company_id", sa.Uuid(), nullable=False),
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
        sa.ForeignKeyConstraint(
            ["company_id", "department_id"],
            ["departments.company_id", "departments.id"],
            name=op.f("fk_users_company_id_department_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_users_company_id")),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(
        op.f("ix_users_company_id_revision_id"),
        "users",
        ["company_id", "revision", "id"],
        unique=False,
    )
    op.create_table(
        "building_links",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("building_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(40), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "building_id"],
            ["buildings.company_id", "buildings.id"],
            name=op.f("fk_building_links_company_id_building_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "user_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_building_links_company_id_user_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_building_links_company_id")
        ),
        sa.PrimaryKeyConstraint(
            "company_id", "building_id", "kind", "user_id", name=op.f("pk_building_links")
        ),
    )
    op.create_index(
        op.f("ix_building_links_company_id_user_id"),
        "building_links",
        ["company_id", "user_id"],
        unique=False,
    )
    op.create_table(
        "device_sessions",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("generation", sa.Integer(), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "user_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_device_sessions_company_id_user_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_device_sessions_company_id")
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("pk_device_sessions")),
    )
    op.create_index(
        op.f("ix_device_sessions_company_id_user_id"),
        "device_sessions",
        ["company_id", "user_id"],
        unique=False,
    )
    op.create_table(
        "idempotency_records",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.String(), nullable=False),
        sa.Column("request_line", sa.String(), nullable=False),
        sa.Column("response_body", sa.LargeBinary(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "user_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_idempotency_records_company_id_user_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_idempotency_records_company_id")
        ),
        sa.PrimaryKeyConstraint(
            "company_id", "user_id", "key", name=op.f("pk_idempotency_records")
        ),
    )
    op.create_table(
        "jobs",
        sa.Column("company_id", sa.Uuid(), nullable=False),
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
        sa.ForeignKeyConstraint(
            ["company_id", "assignee_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_jobs_company_id_assignee_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "building_id"],
            ["buildings.company_id", "buildings.id"],
            name=op.f("fk_jobs_company_id_building_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "checklist_template_id"],
            ["templates.company_id", "templates.id"],
            name=op.f("fk_jobs_company_id_checklist_template_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_jobs_company_id")),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("pk_jobs")),
    )
    op.create_index(
        op.f("ix_jobs_company_id_assignee_id_window_time"),
        "jobs",
        ["company_id", "assignee_id", "window_time"],
        unique=False,
    )
    op.create_index(
        op.f("ix_jobs_company_id_building_id_window_time"),
        "jobs",
        ["company_id", "building_id", "window_time"],
        unique=False,
    )
    op.create_index(
        op.f("ix_jobs_company_id_number"), "jobs", ["company_id", "number"], unique=True
    )
    op.create_index(
        op.f("ix_jobs_company_id_revision_id"),
        "jobs",
        ["company_id", "revision", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_jobs_company_id_window_time"), "jobs", ["company_id", "window_time"], unique=False
    )
    op.create_table(
        "media_files",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.String(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=False),
        sa.Column("storage_path", sa.String(), nullable=False),
        sa.Column("size", sa.Integer(), nullable=False),
        sa.Column("sha256", sa.String(), nullable=False),
        sa.Column("uploaded_sha256", sa.String(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "uploader_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_media_files_company_id_uploader_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_media_files_company_id")
        ),
        sa.PrimaryKeyConstraint("company_id", "key", name=op.f("pk_media_files")),
    )
    op.create_table(
        "removals",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("table_name", sa.String(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id", "user_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_removals_company_id_user_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_removals_company_id")
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("pk_removals")),
    )
    op.create_index(
        op.f("ix_removals_company_id_revision"),
        "removals",
        ["company_id", "revision"],
        unique=False,
    )
    op.create_table(
        "job_assignments",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "job_id"],
            ["jobs.company_id", "jobs.id"],
            name=op.f("fk_job_assignments_company_id_job_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "user_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_job_assignments_company_id_user_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_job_assignments_company_id")
        ),
        sa.PrimaryKeyConstraint("company_id", "job_id", "user_id", name=op.f("pk_job_assignments")),
    )
    op.create_table(
        "job_events",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(40), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "actor_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_job_events_company_id_actor_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "job_id"],
            ["jobs.company_id", "jobs.id"],
            name=op.f("fk_job_events_company_id_job_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_job_events_company_id")
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("pk_job_events")),
    )
    op.create_index(
        op.f("ix_job_events_company_id_job_id_created_at_id"),
        "job_events",
        ["company_id", "job_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "job_photos",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("remote_key", sa.String(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("taken_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "job_id"],
            ["jobs.company_id", "jobs.id"],
            name=op.f("fk_job_photos_company_id_job_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "remote_key"],
            ["media_files.company_id", "media_files.key"],
            name=op.f("fk_job_photos_company_id_remote_key"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_job_photos_company_id")
        ),
        sa.PrimaryKeyConstraint("company_id", "job_id", "remote_key", name=op.f("pk_job_photos")),
    )
    op.create_index(
        op.f("ix_job_photos_company_id_remote_key"),
        "job_photos",
        ["company_id", "remote_key"],
        unique=False,
    )
    op.create_table(
        "visits",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("technician_id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("signature_png", sa.LargeBinary(), nullable=False),
        sa.Column("content_sha256", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "job_id"],
            ["jobs.company_id", "jobs.id"],
            name=op.f("fk_visits_company_id_job_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "technician_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_visits_company_id_technician_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_visits_company_id")
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("pk_visits")),
    )
    op.create_table(
        "acts",
        sa.Column("company_id", sa.Uuid(), nullable=False),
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
        sa.ForeignKeyConstraint(
            ["company_id", "approver_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_acts_company_id_approver_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "building_id"],
            ["buildings.company_id", "buildings.id"],
            name=op.f("fk_acts_company_id_building_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "job_id"],
            ["jobs.company_id", "jobs.id"],
            name=op.f("fk_acts_company_id_job_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "pdf_remote_key"],
            ["media_files.company_id", "media_files.key"],
            name=op.f("fk_acts_company_id_pdf_remote_key"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "technician_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_acts_company_id_technician_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "visit_id"],
            ["visits.company_id", "visits.id"],
            name=op.f("fk_acts_company_id_visit_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_acts_company_id")),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("pk_acts")),
    )
    op.create_index(
        op.f("ix_acts_company_id_building_id_closed_at_id"),
        "acts",
        ["company_id", "building_id", "closed_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_acts_company_id_closed_at_id"),
        "acts",
        ["company_id", "closed_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_acts_company_id_job_id"), "acts", ["company_id", "job_id"], unique=False
    )
    op.create_index(
        op.f("ix_acts_company_id_pdf_remote_key"),
        "acts",
        ["company_id", "pdf_remote_key"],
        unique=False,
    )
    op.create_index(
        op.f("ix_acts_company_id_status_closed_at_id"),
        "acts",
        ["company_id", "status", "closed_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_acts_company_id_visit_id"), "acts", ["company_id", "visit_id"], unique=True
    )
    op.create_table(
        "answers",
        sa.Column("company_id", sa.Uuid(), nullable=False),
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
        sa.ForeignKeyConstraint(
            ["company_id", "equipment_id"],
            ["equipment.company_id", "equipment.id"],
            name=op.f("fk_answers_company_id_equipment_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "visit_id"],
            ["visits.company_id", "visits.id"],
            name=op.f("fk_answers_company_id_visit_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_answers_company_id")
        ),
        sa.PrimaryKeyConstraint("company_id", "visit_id", "position", name=op.f("pk_answers")),
    )
    op.create_index(
        op.f("ix_answers_company_id_equipment_id_item_id"),
        "answers",
        ["company_id", "equipment_id", "item_id"],
        unique=False,
    )
    op.create_table(
        "book_entries",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("building_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("text", sa.String(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "author_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_book_entries_company_id_author_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "building_id"],
            ["buildings.company_id", "buildings.id"],
            name=op.f("fk_book_entries_company_id_building_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "visit_id"],
            ["visits.company_id", "visits.id"],
            name=op.f("fk_book_entries_company_id_visit_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_book_entries_company_id")
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("pk_book_entries")),
    )
    op.create_index(
        op.f("ix_book_entries_company_id_building_id_date_created_at_id"),
        "book_entries",
        ["company_id", "building_id", "date", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_book_entries_company_id_visit_id"),
        "book_entries",
        ["company_id", "visit_id"],
        unique=True,
    )
    op.create_table(
        "materials",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("quantity", sa.Numeric(), nullable=False),
        sa.Column("unit", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "visit_id"],
            ["visits.company_id", "visits.id"],
            name=op.f("fk_materials_company_id_visit_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_materials_company_id")
        ),
        sa.PrimaryKeyConstraint("company_id", "visit_id", "position", name=op.f("pk_materials")),
    )
    op.create_table(
        "notices",
        sa.Column("company_id", sa.Uuid(), nullable=False),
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
        sa.ForeignKeyConstraint(
            ["company_id", "job_id"],
            ["jobs.company_id", "jobs.id"],
            name=op.f("fk_notices_company_id_job_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "user_id"],
            ["users.company_id", "users.id"],
            name=op.f("fk_notices_company_id_user_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "visit_id"],
            ["visits.company_id", "visits.id"],
            name=op.f("fk_notices_company_id_visit_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_notices_company_id")
        ),
        sa.PrimaryKeyConstraint("company_id", "id", name=op.f("pk_notices")),
    )
    op.create_index(
        op.f("ix_notices_company_id_user_id_created_at"),
        "notices",
        ["company_id", "user_id", "created_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notices_company_id_user_id_revision_id"),
        "notices",
        ["company_id", "user_id", "revision", "id"],
        unique=False,
    )
    op.create_table(
        "visit_photos",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("visit_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("remote_key", sa.String(), nullable=False),
        sa.Column("taken_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id", "remote_key"],
            ["media_files.company_id", "media_files.key"],
            name=op.f("fk_visit_photos_company_id_remote_key"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id", "visit_id"],
            ["visits.company_id", "visits.id"],
            name=op.f("fk_visit_photos_company_id_visit_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_visit_photos_company_id")
        ),
        sa.PrimaryKeyConstraint("company_id", "visit_id", "position", name=op.f("pk_visit_photos")),
    )
    op.create_index(
        op.f("ix_visit_photos_company_id_remote_key"),
        "visit_photos",
        ["company_id", "remote_key"],
        unique=False,
    )

    op.execute("INSERT INTO sync_epoch VALUES (gen_random_uuid())")
    enable_tenant_policy("companies", column="id")
    for table_name in (
        "acts",
        "answers",
        "book_entries",
        "building_links",
        "buildings",
        "company_revisions",
        "departments",
        "device_sessions",
        "equipment",
        "idempotency_records",
        "job_assignments",
        "job_events",
        "job_photos",
        "jobs",
        "materials",
        "media_files",
        "notices",
        "removals",
        "templates",
        "users",
        "visit_photos",
        "visits",
    ):
        enable_tenant_policy(table_name)
