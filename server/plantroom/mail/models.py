from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from plantroom.core.clock import get_current_time
from plantroom.core.models import Record, create_enum_type, create_foreign_key


class MailKind(StrEnum):
    NEW_JOB = "new_job"
    QUOTE_WAITING = "quote_waiting"
    ACT_APPROVED = "act_approved"
    INVITATION = "invitation"
    PASSWORD_RESET = "password_reset"


class QueuedMail(Record, table=True):
    """A mail to one user. It is rendered when it is sent, and then deleted."""

    __tablename__ = "queued_mails"
    __table_args__ = (
        create_foreign_key("user_id", "users"),
        create_foreign_key("job_id", "jobs"),
        create_foreign_key("act_id", "acts"),
    )

    user_id: UUID
    kind: MailKind = Field(sa_type=create_enum_type(MailKind))
    job_id: UUID | None = None
    act_id: UUID | None = None
    details: dict[str, str] = Field(default_factory=dict, sa_type=JSONB)
    attempt_count: int = 0
    last_error: str | None = None
    next_attempt_at: datetime = Field(default_factory=get_current_time, index=True)
    created_at: datetime = Field(default_factory=get_current_time)
