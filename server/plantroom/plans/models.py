from datetime import date, time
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
from plantroom.plans.recurrence import IntervalUnit, Recurrence


class RecurringJobPlan(Synced, Versioned, Record, table=True):
    __tablename__ = "plans"
    __table_args__ = (
        create_foreign_key("building_id", "buildings"),
        create_foreign_key("assignee_id", "users"),
        create_foreign_key("checklist_template_id", "templates"),
        create_index("revision", "id"),
    )

    building_id: UUID
    title: str
    description: str = ""
    assignee_id: UUID | None = None
    checklist_template_id: UUID | None = None
    start_date: date
    local_time: time
    interval_count: int
    interval_unit: IntervalUnit = Field(sa_type=create_enum_type(IntervalUnit))
    paused: bool = False
    # Jobs keep referring to a deleted plan, which is also paused.
    deleted: bool = False
    # The first occurrence that has no job yet
    next_date: date

    @property
    def recurrence(self) -> Recurrence:
        return Recurrence(self.start_date, self.interval_count, self.interval_unit)
