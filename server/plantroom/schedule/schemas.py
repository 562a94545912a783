import datetime as dt
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints, ValidationInfo, field_validator

from plantroom import limits
from plantroom.core.schemas import (
    OMITTED,
    RequestModel,
    ResponseModel,
    UpdateModel,
    create_field_error,
)
from plantroom.errors import FieldErrorCode

Note = Annotated[str, StringConstraints(max_length=limits.MAX_COMMENT_LENGTH)]


class ScheduleRequestKind(StrEnum):
    SHIFT = "shift"
    HOLIDAY = "holiday"


class ScheduleRequestStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    DECLINED = "declined"


class SkipReason(StrEnum):
    HOLIDAY = "holiday"
    OVERLAP = "overlap"
    INACTIVE = "inactive"


class ShiftHours(RequestModel):
    """Times in the company's time zone. An end at or before the start is on the next day."""

    start_time: dt.time
    end_time: dt.time


class ShiftCreate(ShiftHours):
    user_id: UUID
    date: dt.date


class ShiftUpdate(UpdateModel):
    user_id: UUID = OMITTED
    date: dt.date = OMITTED
    start_time: dt.time = OMITTED
    end_time: dt.time = OMITTED


class ShiftRead(ResponseModel):
    id: UUID
    user_id: UUID
    department_id: UUID | None = Field(description="The user's when the shift was last saved.")
    start: dt.datetime
    end: dt.datetime
    window_time: dt.datetime | None
    version: int


class WeekSelection(RequestModel):
    """The seven days from `weekStart`, in the company's time zone."""

    week_start: dt.date


class SkippedShift(ResponseModel):
    user_id: UUID
    date: dt.date
    reason: SkipReason


class ShiftBatchResult(ResponseModel):
    created_count: int
    skipped: list[SkippedShift]


class ScheduleRequestCreate(RequestModel):
    """Both dates are inclusive."""

    kind: ScheduleRequestKind
    from_date: dt.date = Field(alias="from")
    to_date: dt.date = Field(alias="to")
    note: Note = ""

    @field_validator("to_date")
    @classmethod
    def validate_date_range(cls, to_date: dt.date, info: ValidationInfo) -> dt.date:
        day_count = (to_date - info.data.get("from_date", to_date)).days + 1
        is_shift = info.data.get("kind") == ScheduleRequestKind.SHIFT
        max_day_count = limits.MAX_SHIFT_REQUEST_DAYS if is_shift else limits.MAX_HOLIDAY_DAYS
        if day_count < 1:
            raise create_field_error(FieldErrorCode.BEFORE_START, "to must not precede from")
        if day_count > max_day_count:
            raise create_field_error(
                FieldErrorCode.TOO_MANY_DAYS, f"from..to has {day_count} days, over {max_day_count}"
            )
        return to_date


class ScheduleRequestDecision(RequestModel):
    decision: Literal["approve", "decline"]
    hours: ShiftHours | None = Field(default=None, description="Needed to approve a shift request.")


class ScheduleRequestRead(ResponseModel):
    id: UUID
    user_id: UUID
    kind: ScheduleRequestKind
    from_date: dt.date = Field(alias="from")
    to_date: dt.date = Field(alias="to")
    note: str | None = Field(description="Null for everyone but the author and managers.")
    status: ScheduleRequestStatus
    decided_by: UUID | None
    window_time: dt.datetime | None


class ScheduleWeek(ResponseModel):
    shifts: list[ShiftRead]
    holidays: list[ScheduleRequestRead]
