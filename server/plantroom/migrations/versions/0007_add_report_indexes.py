"""Index quotes and faults by the times that a month's report filters on."""

from plantroom.migrations.helpers import add_index

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    add_index("quotes", "decided_at")
    add_index("faults", "closed_at")
