"""Index the lookups that would otherwise read or sort a company's history."""

from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.drop_index("ix_acts_company_id_job_id")
    for table, *columns in (
        ("acts", "job_id", "received_at", "id"),
        ("jobs", "checklist_template_id", "window_time"),
        ("shifts", "department_id"),
    ):
        op.create_index(
            f"ix_{table}_company_id_{'_'.join(columns)}", table, ["company_id", *columns]
        )
    op.create_index(
        "ix_notices_unread", "notices", ["company_id", "user_id"], postgresql_where="NOT read"
    )
