from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AwareDatetime, Field, StringConstraints, model_validator

from plantroom import limits
from plantroom.core.schemas import (
    OMITTED,
    Amount,
    DecimalString,
    LongText,
    RequestModel,
    ResponseModel,
    UpdateModel,
    create_field_error,
)
from plantroom.errors import FieldErrorCode
from plantroom.jobs.seasons import Season


class QuoteStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"


QuoteText = Annotated[LongText, StringConstraints(min_length=1)]


class QuoteCreate(RequestModel):
    """The quote takes the company's currency."""

    job_id: UUID
    amount: Amount
    text: QuoteText


class QuoteUpdate(UpdateModel):
    amount: Amount = OMITTED
    text: QuoteText = OMITTED


class QuoteDecisionCreate(RequestModel):
    """An approval takes `deadline` and either `season` or `agreedTime`. A rejection takes none."""

    decision: Literal["approve", "reject"]
    version: int = Field(description="The version of the quote that the user saw.")
    season: Season | None = None
    agreed_time: AwareDatetime | None = None
    deadline: date | None = Field(default=None, description="The deadline that the user saw.")
    reason: str = Field(
        default="", max_length=limits.MAX_REASON_LENGTH, description="Optional, for a rejection."
    )

    @model_validator(mode="after")
    def validate_work_time(self) -> Self:
        if self.decision == "approve":
            is_valid = self.deadline is not None and bool(self.season) != bool(self.agreed_time)
        else:
            is_valid = not (self.season or self.agreed_time or self.deadline)
        if not is_valid:
            raise create_field_error(
                FieldErrorCode.INVALID,
                "approve takes deadline and one of season and agreedTime; reject takes none",
            )
        return self

    @property
    def status(self) -> QuoteStatus:
        return QuoteStatus.APPROVED if self.decision == "approve" else QuoteStatus.REJECTED

    def get_work_time(self) -> dict[str, object]:
        return self.model_dump(include={"season", "agreed_time", "deadline"})


class QuoteRead(ResponseModel):
    id: UUID
    job_id: UUID
    amount: DecimalString
    currency: str
    text: str
    status: QuoteStatus
    decided_by: UUID | None
    decided_at: datetime | None
    reject_reason: str | None
    created_at: datetime
    version: int
