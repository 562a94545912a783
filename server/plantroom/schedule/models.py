from datetime import date, datetime
from uuid import UUID

from sqlmodel import Field

from plantroom.core.models import (
    Record,
    Synced,
    Versioned,
    create_enum_type,
    create_foreign_key,
    create_index,
)
from plantroom.schedule.schemas import ScheduleRequestKind, ScheduleRequestStatus


class Shift(Synced, Versioned, Record, table=True):
    __tablename__ = "shifts"
    __table_args__ = (
        create_foreign_key("user_id", "users"),
        create_foreign_key("department_id", "departments"),
        create_index("revision", "id"),
        create_index("end"),
        create_index("department_id"),
    )

    user_id: UUID
    department_id: UUID | None
    start: datetime
    end: datetime

    @property
    def window_time(self) -> datetime:
        return self.end


class ScheduleRequest(Synced, Record, table=True):
    __tablename__ = "schedule_requests"
    __table_args__ = (
        create_foreign_key("user_id", "users"),
        create_foreign_key("decided_by", "users"),
        create_index("revision", "id"),
        create_index("to_date"),
        create_index("window_time"),
    )

    user_id: UUID
    kind: ScheduleRequestKind = Field(sa_type=create_enum_type(ScheduleRequestKind))
    from_date: date
    to_date: date
    note: str
    status: ScheduleRequestStatus = Field(
        default=ScheduleRequestStatus.PENDING, sa_type=create_enum_type(ScheduleRequestStatus)
    )
    decided_by: UUID | None = None
    # Null while pending, then the later of the decision and the end of `to_date`
    window_time: datetime | None = None
