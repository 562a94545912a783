from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from plantroom import limits
from plantroom.acts.schemas import ConflictReason
from plantroom.core.schemas import DecimalString, Page, RequestModel, ResponseModel
from plantroom.jobs.schemas import JobEventKind


class JobField(StrEnum):
    TITLE = "title"
    BUILDING = "building"
    TYPE = "type"
    ASSIGNEE = "assignee"
    AGREED_TIME = "agreedTime"
    SEASON = "season"
    DEADLINE = "deadline"
    TEMPLATE = "template"
    DESCRIPTION = "description"


class JobCommentCreate(RequestModel):
    text: Annotated[str, StringConstraints(min_length=1, max_length=limits.MAX_COMMENT_LENGTH)]


class JobFieldChange(ResponseModel):
    """A building, an assignee or a template appears as its current name."""

    field: JobField
    previous_value: str | None
    new_value: str | None


class JobEventRead(ResponseModel):
    id: UUID
    kind: JobEventKind
    actor_id: UUID | None = Field(description="Null when the worker created the job.")
    by_plan: bool = Field(description="True when the event follows from a recurring plan.")
    changes: list[JobFieldChange]
    text: str | None = Field(description="A comment, or why an act was rejected or dismissed.")
    photo_count: int
    conflict_reason: ConflictReason | None
    amount: DecimalString | None = Field(description="A quote's amount. Null for a technician.")
    currency: str | None
    created_at: datetime


class JobEventPage(Page[JobEventRead]):
    pass
