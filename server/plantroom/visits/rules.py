from base64 import b64decode
from io import BytesIO
from uuid import UUID

from plantroom.acts.schemas import ConflictReason
from plantroom.errors import ApiError, ErrorCode, FieldErrorCode
from plantroom.jobs.models import Job
from plantroom.jobs.rules import WORKABLE_STATUSES
from plantroom.jobs.schemas import JobStatus
from plantroom.media.content import decode_image

_SIGNATURE_PREFIX = "data:image/png;base64,"


def format_act_number(*, job_number: int, visit_id: UUID) -> str:
    """The phone prints the same number on the PDF while offline."""
    return f"{job_number}-{visit_id.hex[:4].upper()}"


def detect_conflict(
    *, job: Job, technician_id: UUID, is_building_archived: bool
) -> ConflictReason | None:
    """Return why a visit by `technician_id` cannot submit `job`, or None when it can."""
    if job.status == JobStatus.CANCELLED:
        return ConflictReason.CANCELLED
    if job.status in (JobStatus.SUBMITTED, JobStatus.APPROVED):
        return ConflictReason.ALREADY_CLOSED
    if job.assignee_id != technician_id:
        return ConflictReason.REASSIGNED
    if is_building_archived:
        return ConflictReason.ARCHIVED
    if job.status not in WORKABLE_STATUSES:
        return ConflictReason.UNSCHEDULED
    return None


def _create_signature_error(code: FieldErrorCode, message: str) -> ApiError:
    return ApiError(ErrorCode.VALIDATION_FAILED, message, fields={"act.signaturePng": code})


def decode_signature(data_uri: str) -> bytes:
    """Return the PNG in `data_uri`, unless it is damaged or blank. This blocks."""
    try:
        png = b64decode(data_uri.removeprefix(_SIGNATURE_PREFIX), validate=True)
        image = decode_image(BytesIO(png), formats=["PNG"])
    except (ValueError, ApiError) as error:
        raise _create_signature_error(
            FieldErrorCode.INVALID, "act.signaturePng is not a PNG data URI"
        ) from error
    if image.convert("RGBA").getcolors(maxcolors=1):
        raise _create_signature_error(FieldErrorCode.REQUIRED, "act.signaturePng is blank")
    return png
