from collections.abc import Sequence
from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field, StringConstraints

from plantroom import limits
from plantroom.acts.schemas import ActSummary, ClientActSummary, ConflictReason
from plantroom.core.schemas import OMITTED, LongText, RequestModel, ResponseModel, UpdateModel
from plantroom.jobs.seasons import Season
from plantroom.media.schemas import UNIQUE_PHOTO_KEYS, PhotoInput, PhotoRead
from plantroom.plans.recurrence import IntervalUnit
from plantroom.quotes.schemas import QuoteRead
from plantroom.visits.schemas import VisitRead


class JobType(StrEnum):
    JOB = "job"
    REQUEST = "request"


class JobStatus(StrEnum):
    """No job stays `rejected`: a rejection returns it to `inProgress` in the same transaction."""

    DRAFT = "draft"
    QUOTED = "quoted"
    SCHEDULED = "scheduled"
    IN_PROGRESS = "inProgress"
    SUBMITTED = "submitted"
    APPROVED = "approved"
    REJECTED = "rejected"
    CANCELLED = "cancelled"


class JobEventKind(StrEnum):
    CREATED = "created"
    EDITED = "edited"
    COMMENTED = "commented"
    PHOTOS_ADDED = "photosAdded"
    STARTED = "started"
    SUBMITTED = "submitted"
    CONFLICT = "conflict"
    APPROVED = "approved"
    REJECTED = "rejected"
    DISMISSED = "dismissed"
    # The details of these two hold the amount, which technicians must not receive.
    QUOTE_ATTACHED = "quoteAttached"
    QUOTE_REVISED = "quoteRevised"
    QUOTE_WITHDRAWN = "quoteWithdrawn"
    QUOTE_APPROVED = "quoteApproved"
    QUOTE_REJECTED = "quoteRejected"
    CANCELLED = "cancelled"


Title = Annotated[str, StringConstraints(min_length=1, max_length=limits.MAX_TITLE_LENGTH)]


class JobCreate(RequestModel):
    """A `season` without a `deadline` sets the deadline to the season's last day."""

    building_id: UUID
    type: JobType = JobType.JOB
    title: Title
    description: LongText = ""
    assignee_id: UUID | None = None
    agreed_time: AwareDatetime | None = None
    season: Season | None = None
    deadline: date | None = None
    checklist_template_id: UUID | None = None


class JobUpdate(UpdateModel):
    """A new `season` without a `deadline` sets the deadline to the season's last day."""

    building_id: UUID = OMITTED
    type: JobType = OMITTED
    title: Title = OMITTED
    description: LongText = OMITTED
    assignee_id: UUID | None = OMITTED
    agreed_time: AwareDatetime | None = OMITTED
    season: Season | None = OMITTED
    deadline: date | None = OMITTED
    checklist_template_id: UUID | None = OMITTED


class JobPhotosCreate(RequestModel):
    photos: Annotated[
        list[PhotoInput], Field(min_length=1, max_length=limits.MAX_JOB_PHOTOS), UNIQUE_PHOTO_KEYS
    ]


class ClientJobRead(ResponseModel):
    id: UUID
    number: int
    building_id: UUID
    type: JobType
    title: str
    description: str
    assignee_id: UUID | None
    agreed_time: datetime | None
    season: Season | None
    deadline: date | None
    status: JobStatus
    reporter_id: UUID | None = Field(description="The property manager who reported the problem.")
    photos: list[PhotoRead]
    quotes: list[QuoteRead] = Field(
        description="Oldest first, without withdrawn ones. Empty for a technician."
    )
    acts: Sequence[ClientActSummary] = Field(description="Approved acts, oldest first.")
    created_at: datetime
    updated_at: datetime
    window_time: datetime | None = Field(
        description="Null while the job is open or has an undecided act."
    )


class JobRead(ClientJobRead):
    acts: Sequence[ActSummary] = Field(description="Every act, oldest first.")
    checklist_template_id: UUID | None
    building_locked: bool = Field(description="True once the job has been quoted or assigned.")
    plan_id: UUID | None
    interval_count: int | None = Field(description="How often the job's plan recurs.")
    interval_unit: IntervalUnit | None
    conflict: bool
    conflict_reason: ConflictReason | None
    rework_visit: VisitRead | None = Field(description="The rejected visit, during its rework.")
    version: int


class VisitReceipt(ResponseModel):
    """The acknowledgement of a stored visit."""

    visit_id: UUID
    act: ActSummary
    job: JobRead | None = Field(description="Null when the sender can no longer see the job.")
