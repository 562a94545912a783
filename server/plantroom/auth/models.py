from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel

from plantroom.core.clock import get_current_time
from plantroom.core.models import Record, TenantModel, create_foreign_key, create_index


class DeviceSession(Record, table=True):
    """One sign-in on one device. Deleting the row revokes its tokens."""

    __tablename__ = "device_sessions"
    __table_args__ = (create_foreign_key("user_id", "users"), create_index("user_id"))

    user_id: UUID
    # The highest refresh token generation presented so far
    generation: int = 0
    last_used_at: datetime = Field(default_factory=get_current_time)


class PasswordCode(TenantModel, table=True):
    """A code that was mailed in an invitation or a password reset."""

    __tablename__ = "password_codes"
    __table_args__ = (create_foreign_key("user_id", "users"),)

    user_id: UUID = Field(primary_key=True)
    code_hash: str = Field(primary_key=True, repr=False)
    expires_at: datetime


class AttemptCounter(SQLModel, table=True):
    """Attempts by one account or address in the current window. It belongs to no company."""

    __tablename__ = "attempt_counters"

    key: str = Field(primary_key=True)
    attempt_count: int
    expires_at: datetime = Field(index=True)
