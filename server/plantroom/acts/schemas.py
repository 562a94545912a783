from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from plantroom import limits
from plantroom.core.schemas import (
    LongText,
    Name,
    Page,
    RequestModel,
    ResponseModel,
    create_field_error,
)
from plantroom.errors import FieldErrorCode
from plantroom.media.schemas import PdfKey


class ActStatus(StrEnum):
    SUBMITTED = "submitted"
    APPROVED = "approved"
    REJECTED = "rejected"
    DISMISSED = "dismissed"


class ConflictReason(StrEnum):
    """What happened to the job before its visit could be accepted."""

    REASSIGNED = "reassigned"
    CANCELLED = "cancelled"
    ARCHIVED = "archived"
    ALREADY_CLOSED = "alreadyClosed"
    UNSCHEDULED = "unscheduled"


class ActDecision(StrEnum):
    """`reject` applies to an act without a conflict, and `dismiss` to an act with one."""

    APPROVE = "approve"
    REJECT = "reject"
    DISMISS = "dismiss"


class ActInput(RequestModel):
    signer_name: Name
    signature_png: str = Field(
        min_length=1,
        max_length=limits.MAX_SIGNATURE_LENGTH,
        description="A `data:image/png;base64,` URI. An image of a single colour is refused.",
    )
    pdf_remote_key: PdfKey
    work_summary: LongText = ""
    client_remarks: LongText = ""


class ActDecisionCreate(RequestModel):
    decision: ActDecision
    reason: str = Field(
        default="",
        max_length=limits.MAX_REASON_LENGTH,
        validate_default=True,
        description="Required to reject or dismiss.",
    )

    @field_validator("reason")
    @classmethod
    def validate_reason(cls, reason: str, info: ValidationInfo) -> str:
        decision = info.data.get("decision")
        if decision in (ActDecision.REJECT, ActDecision.DISMISS) and not reason:
            raise create_field_error(FieldErrorCode.REQUIRED, f"{decision} requires a reason")
        return reason


class ClientActSummary(ResponseModel):
    id: UUID
    number: str
    visit_id: UUID
    status: ActStatus
    technician_id: UUID
    signer_name: str
    started_at: datetime
    closed_at: datetime
    pdf_remote_key: str
    fault_count: int
    material_count: int
    photo_count: int
    decided_at: datetime | None


class ActSummary(ClientActSummary):
    received_at: datetime
    warning_count: int = Field(description="The number of readings with a warning.")
    approver_id: UUID | None = Field(description="Who approved, rejected or dismissed the act.")
    reject_reason: str | None = Field(description="Why the act was rejected or dismissed.")
    conflict_reason: ConflictReason | None


class ClientActRead(ClientActSummary):
    """An act with what a screen needs when its job is no longer in the cache."""

    job_id: UUID
    job_number: int
    job_title: str
    building_id: UUID
    building_name: str
    work_summary: str
    client_remarks: str


class ActRead(ActSummary, ClientActRead):
    pass


class ActPage(Page[ActRead | ClientActRead]):
    pass
