"""The status flow of a job."""

from plantroom.errors import ApiError, ErrorCode
from plantroom.jobs.models import Job
from plantroom.jobs.schemas import JobStatus

CLOSED_STATUSES = (JobStatus.APPROVED, JobStatus.CANCELLED)
WORKABLE_STATUSES = (JobStatus.SCHEDULED, JobStatus.IN_PROGRESS)
EDITABLE_STATUSES = (JobStatus.DRAFT, JobStatus.QUOTED, *WORKABLE_STATUSES)

_ERROR_CODE_BY_STATUS = {
    JobStatus.SUBMITTED: ErrorCode.JOB_ALREADY_SUBMITTED,
    JobStatus.APPROVED: ErrorCode.JOB_ALREADY_APPROVED,
    JobStatus.CANCELLED: ErrorCode.JOB_CANCELLED,
}


def calculate_planning_status(job: Job) -> JobStatus:
    """Return the status after an edit. Only a draft or scheduled job follows its time."""
    if job.status not in (JobStatus.DRAFT, JobStatus.SCHEDULED):
        return job.status
    return JobStatus.SCHEDULED if job.agreed_time or job.season else JobStatus.DRAFT


def require_status(job: Job, allowed_statuses: tuple[JobStatus, ...]) -> None:
    if job.status not in allowed_statuses:
        raise ApiError(
            _ERROR_CODE_BY_STATUS.get(job.status, ErrorCode.JOB_NOT_SCHEDULED),
            f"job {job.number} has status {job.status}, expected {' or '.join(allowed_statuses)}",
        )
