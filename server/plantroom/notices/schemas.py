from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from plantroom import limits
from plantroom.core.schemas import RequestModel, ResponseModel


class NoticeKind(StrEnum):
    NEW_JOB = "newJob"
    DEPARTURE_REMINDER = "departureReminder"
    JOB_CHANGED = "jobChanged"
    JOB_REASSIGNED = "jobReassigned"
    JOB_CANCELLED = "jobCancelled"
    JOB_COMMENTED = "jobCommented"
    ACT_SUBMITTED = "actSubmitted"
    ACT_APPROVED = "actApproved"
    ACT_REJECTED = "actRejected"
    ACT_DISMISSED = "actDismissed"
    CONFLICT = "conflict"
    QUOTE_WAITING = "quoteWaiting"
    QUOTE_DECIDED = "quoteDecided"
    REQUEST_REPORTED = "requestReported"
    SCHEDULE_REQUEST_FILED = "scheduleRequestFiled"
    SCHEDULE_REQUEST_DECIDED = "scheduleRequestDecided"


class NoticeSelection(RequestModel):
    """The notices listed in `ids`, or every notice of the user when `all` is true."""

    ids: list[UUID] = Field(default=[], max_length=limits.MAX_NOTICE_IDS)
    all: bool = False


class NoticeRead(ResponseModel):
    """Names are those at `createdAt`, so that a notice reads the same without its record."""

    id: UUID
    kind: NoticeKind
    ref_id: UUID = Field(description="The act, schedule request or job that `kind` is about.")
    job_id: UUID | None
    job_number: int | None
    job_count: int | None = Field(description="Above 1, `jobId` is the earliest of that many jobs.")
    job_title: str | None
    building_name: str | None
    visit_id: UUID | None
    actor_name: str | None
    reason: str | None = Field(description="Why an act was rejected or dismissed, or a comment.")
    read: bool
    created_at: datetime
    window_time: datetime | None
