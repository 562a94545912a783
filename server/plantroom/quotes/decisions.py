"""A property manager's decision on a quote."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom.auth.actor import Actor
from plantroom.buildings.service import require_active_building
from plantroom.companies.service import get_company_date
from plantroom.core.clock import get_current_time
from plantroom.core.records import apply_changes
from plantroom.errors import ApiError, ErrorCode, FieldErrorCode
from plantroom.jobs.events import record_job_event
from plantroom.jobs.models import Job
from plantroom.jobs.schemas import JobEventKind, JobStatus
from plantroom.jobs.seasons import calculate_season_deadline
from plantroom.notices.schemas import NoticeKind
from plantroom.notices.service import create_notices
from plantroom.quotes.models import Quote
from plantroom.quotes.rules import (
    is_same_decision,
    require_deadline,
    require_decided_version,
    require_pending,
)
from plantroom.quotes.schemas import QuoteDecisionCreate, QuoteStatus
from plantroom.quotes.service import get_quote_with_job
from plantroom.users.queries import get_manager_ids


async def _validate_work_time(
    session: AsyncSession, *, actor: Actor, body: QuoteDecisionCreate
) -> None:
    now = get_current_time()
    if body.agreed_time and body.agreed_time < now:
        raise ApiError(
            ErrorCode.SLOT_IN_PAST,
            f"agreedTime {body.agreed_time} is before {now}",
            fields={"agreedTime": FieldErrorCode.IN_PAST},
        )
    day = await get_company_date(session, company_id=actor.company_id, time=body.agreed_time or now)
    deadline = calculate_season_deadline(season=body.season, today=day) if body.season else day
    require_deadline(body.deadline, expected_deadline=deadline)


async def _approve_quote(
    session: AsyncSession, *, actor: Actor, job: Job, quote: Quote, body: QuoteDecisionCreate
) -> None:
    await _validate_work_time(session, actor=actor, body=body)
    work_time = body.get_work_time()
    quote.sqlmodel_update(work_time)
    apply_changes(job, work_time)
    job.status = JobStatus.SCHEDULED
    await create_notices(
        session, kind=NoticeKind.JOB_CHANGED, actor=actor, recipient_ids=[job.assignee_id], job=job
    )
    await record_job_event(
        session,
        actor=actor,
        job=job,
        kind=JobEventKind.QUOTE_APPROVED,
        quote_id=quote.id,
        **work_time,
    )


async def _reject_quote(
    session: AsyncSession, *, actor: Actor, job: Job, quote: Quote, reason: str
) -> None:
    quote.reject_reason = reason or None
    job.status = JobStatus.DRAFT
    await record_job_event(
        session, actor=actor, job=job, kind=JobEventKind.QUOTE_REJECTED, quote_id=quote.id
    )


async def decide_quote(
    session: AsyncSession, *, actor: Actor, quote_id: UUID, body: QuoteDecisionCreate
) -> Quote:
    """The first decision wins. Repeating it changes nothing."""
    quote, job = await get_quote_with_job(session, actor=actor, quote_id=quote_id)
    if is_same_decision(quote, body):
        return quote
    require_pending(quote)
    require_decided_version(quote, body.version)
    await require_active_building(session, actor=actor, building_id=job.building_id)

    if body.status == QuoteStatus.APPROVED:
        await _approve_quote(session, actor=actor, job=job, quote=quote, body=body)
    else:
        await _reject_quote(session, actor=actor, job=job, quote=quote, reason=body.reason)
    quote.status = body.status
    quote.decided_by = actor.id
    quote.decided_at = get_current_time()
    await create_notices(
        session,
        kind=NoticeKind.QUOTE_DECIDED,
        actor=actor,
        recipient_ids=await get_manager_ids(session),
        job=job,
    )
    return quote
