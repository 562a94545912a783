"""Index quotes and faults by the times that a month's report filters on."""

from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.create_index("ix_quotes_company_id_decided_at", "quotes", ["company_id", "decided_at"])
    op.create_index("ix_faults_company_id_closed_at", "faults", ["company_id", "closed_at"])
