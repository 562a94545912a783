"""Index the lookups that would otherwise read or sort a company's history."""

from alembic import op

from plantroom.migrations.helpers import add_index

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.drop_index("ix_acts_company_id_job_id")
    add_index("acts", "job_id", "received_at", "id")
    add_index("jobs", "building_id", "revision")
    add_index("jobs", "checklist_template_id", "window_time")
    add_index("shifts", "department_id")
    op.create_index(
        "ix_notices_unread", "notices", ["company_id", "user_id"], postgresql_where="NOT read"
    )
