from datetime import date

from plantroom.errors import ApiError, ErrorCode
from plantroom.jobs.models import Job
from plantroom.jobs.rules import EDITABLE_STATUSES, require_status
from plantroom.jobs.schemas import JobStatus
from plantroom.quotes.models import Quote
from plantroom.quotes.schemas import QuoteDecisionCreate, QuoteStatus


def require_quotable(job: Job) -> None:
    require_status(job, EDITABLE_STATUSES)
    if job.status == JobStatus.QUOTED:
        raise ApiError(ErrorCode.QUOTE_PENDING, f"job {job.number} already has a pending quote")
    if job.status != JobStatus.DRAFT:
        raise ApiError(
            ErrorCode.JOB_ALREADY_SCHEDULED,
            f"job {job.number} has status {job.status}, expected draft",
        )


def require_pending(quote: Quote) -> None:
    if quote.status == QuoteStatus.WITHDRAWN:
        raise ApiError(ErrorCode.QUOTE_WITHDRAWN, f"quote {quote.id} was withdrawn")
    if quote.status != QuoteStatus.PENDING:
        raise ApiError(ErrorCode.QUOTE_ALREADY_DECIDED, f"quote {quote.id} is {quote.status}")


def require_decided_version(quote: Quote, version: int) -> None:
    if quote.version != version:
        raise ApiError(
            ErrorCode.QUOTE_REVISED, f"quote {quote.id} has version {quote.version}, not {version}"
        )


def require_deadline(deadline: date | None, *, expected_deadline: date) -> None:
    if deadline != expected_deadline:
        raise ApiError(
            ErrorCode.QUOTE_DEADLINE_CHANGED, f"deadline is {expected_deadline}, not {deadline}"
        )


def is_same_decision(quote: Quote, body: QuoteDecisionCreate) -> bool:
    return (
        quote.status == body.status
        and quote.version == body.version
        and all(getattr(quote, name) == value for name, value in body.get_work_time().items())
    )
