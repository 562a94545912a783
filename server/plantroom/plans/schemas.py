from datetime import date, time
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from plantroom import limits
from plantroom.core.schemas import (
    OMITTED,
    LongText,
    RequestModel,
    ResponseModel,
    UpdateModel,
    create_field_error,
)
from plantroom.errors import FieldErrorCode
from plantroom.jobs.schemas import Title
from plantroom.plans.recurrence import IntervalUnit


def _require_naive_time(value: time) -> time:
    if value.tzinfo:
        raise create_field_error(FieldErrorCode.INVALID, "localTime must have no UTC offset")
    return value


LocalTime = Annotated[time, AfterValidator(_require_naive_time)]
IntervalCount = Annotated[int, Field(ge=1, le=limits.MAX_PLAN_INTERVAL_COUNT)]


class PlansCreate(RequestModel):
    """One plan for each building. `startDate` and `localTime` are in the company's time zone."""

    building_ids: list[UUID] = Field(min_length=1, max_length=limits.MAX_PLAN_BUILDINGS)
    title: Title
    description: LongText = ""
    assignee_id: UUID | None = None
    checklist_template_id: UUID | None = None
    start_date: date
    local_time: LocalTime
    interval_count: IntervalCount
    interval_unit: IntervalUnit


class PlanUpdate(UpdateModel):
    title: Title = OMITTED
    description: LongText = OMITTED
    assignee_id: UUID | None = OMITTED
    checklist_template_id: UUID | None = OMITTED
    start_date: date = OMITTED
    local_time: LocalTime = OMITTED
    interval_count: IntervalCount = OMITTED
    interval_unit: IntervalUnit = OMITTED


class PlanRead(ResponseModel):
    id: UUID
    building_id: UUID
    title: str
    description: str
    assignee_id: UUID | None
    checklist_template_id: UUID | None
    start_date: date
    local_time: time
    interval_count: int
    interval_unit: IntervalUnit
    paused: bool
    next_date: date = Field(description="The first occurrence that has no job yet.")
    version: int


class PlanList(ResponseModel):
    items: list[PlanRead]
