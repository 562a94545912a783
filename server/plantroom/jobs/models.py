from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from plantroom.core.clock import get_current_time
from plantroom.core.models import (
    Record,
    Synced,
    TenantModel,
    Versioned,
    create_enum_type,
    create_foreign_key,
    create_index,
)
from plantroom.jobs.schemas import JobEventKind, JobStatus, JobType
from plantroom.jobs.seasons import Season
from plantroom.plans.recurrence import IntervalUnit


class Job(Synced, Versioned, Record, table=True):
    __tablename__ = "jobs"
    __table_args__ = (
        create_foreign_key("building_id", "buildings"),
        create_foreign_key("assignee_id", "users"),
        create_foreign_key("reporter_id", "users"),
        create_foreign_key("checklist_template_id", "templates"),
        create_foreign_key("plan_id", "plans"),
        create_index("number", unique=True),
        create_index("plan_id", "occurrence_date", unique=True),
        create_index("assignee_id", "number"),
        Index(
            "ix_jobs_search_text",
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
        create_index("revision", "id"),
        create_index("building_id", "revision"),
        create_index("window_time"),
        create_index("assignee_id", "window_time"),
        create_index("building_id", "window_time"),
        create_index("checklist_template_id", "window_time"),
    )

    number: int
    building_id: UUID
    building_locked: bool = False
    type: JobType = Field(sa_type=create_enum_type(JobType))
    title: str
    description: str = ""
    assignee_id: UUID | None = None
    reporter_id: UUID | None = None
    agreed_time: datetime | None = None
    season: Season | None = Field(default=None, sa_type=create_enum_type(Season))
    deadline: date | None = None
    checklist_template_id: UUID | None = None
    status: JobStatus = Field(default=JobStatus.DRAFT, sa_type=create_enum_type(JobStatus))
    created_at: datetime = Field(default_factory=get_current_time)
    updated_at: datetime = Field(default_factory=get_current_time)
    # When the job ceased to need anyone's attention. Sync omits it some time after that.
    window_time: datetime | None = None
    plan_id: UUID | None = None
    # The plan's date that this job covers, wherever it is moved. Null once the plan cancels it.
    occurrence_date: date | None = None
    interval_count: int | None = None
    interval_unit: IntervalUnit | None = Field(default=None, sa_type=create_enum_type(IntervalUnit))
    # Written by a trigger, and read by the SQL function `search_job_numbers`
    search_text: str | None = None


class JobAssignment(TenantModel, table=True):
    """A user who is or was the job's assignee, and whose visit is therefore always stored."""

    __tablename__ = "job_assignments"
    __table_args__ = (create_foreign_key("job_id", "jobs"), create_foreign_key("user_id", "users"))

    job_id: UUID = Field(primary_key=True)
    user_id: UUID = Field(primary_key=True)


class JobPhoto(TenantModel, table=True):
    __tablename__ = "job_photos"
    __table_args__ = (
        create_foreign_key("job_id", "jobs"),
        create_foreign_key("remote_key", "media_files", "key"),
        create_index("remote_key"),
    )

    job_id: UUID = Field(primary_key=True)
    remote_key: str = Field(primary_key=True)
    position: int
    taken_at: datetime


class JobEvent(Record, table=True):
    __tablename__ = "job_events"
    __table_args__ = (
        create_foreign_key("job_id", "jobs"),
        create_foreign_key("actor_id", "users"),
        create_index("job_id", "created_at", "id"),
    )

    job_id: UUID
    kind: JobEventKind = Field(sa_type=create_enum_type(JobEventKind))
    # Null when the server acted by itself
    actor_id: UUID | None
    details: dict[str, Any] = Field(sa_type=JSONB)
    created_at: datetime = Field(default_factory=get_current_time)
