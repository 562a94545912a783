from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field

from plantroom.core.clock import get_current_time
from plantroom.core.models import (
    Record,
    Versioned,
    create_enum_type,
    create_foreign_key,
    create_index,
)
from plantroom.jobs.seasons import Season
from plantroom.quotes.schemas import QuoteStatus


class Quote(Versioned, Record, table=True):
    """Travels in sync with its job."""

    __tablename__ = "quotes"
    __table_args__ = (
        create_foreign_key("job_id", "jobs"),
        create_foreign_key("decided_by", "users"),
        create_index("job_id", "created_at"),
        create_index("decided_at"),
        Index(
            "ix_quotes_one_pending",
            "company_id",
            "job_id",
            unique=True,
            postgresql_where="status = 'pending'",
        ),
    )

    job_id: UUID
    amount: Decimal
    currency: str
    text: str
    status: QuoteStatus = Field(default=QuoteStatus.PENDING, sa_type=create_enum_type(QuoteStatus))
    decided_by: UUID | None = None
    decided_at: datetime | None = None
    reject_reason: str | None = None
    # The client's choice. The job's own time may be edited afterwards.
    season: Season | None = Field(default=None, sa_type=create_enum_type(Season))
    agreed_time: datetime | None = None
    deadline: date | None = None
    created_at: datetime = Field(default_factory=get_current_time)
