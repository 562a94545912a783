"""What a manager does with a quote. A job is `quoted` exactly while it has a pending one."""

from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom.auth.actor import Actor
from plantroom.buildings.service import require_active_building
from plantroom.companies.models import Company
from plantroom.core.records import apply_changes, get_record, require_version
from plantroom.jobs.events import record_job_event
from plantroom.jobs.models import Job
from plantroom.jobs.schemas import JobEventKind, JobStatus
from plantroom.jobs.visibility import select_visible_jobs
from plantroom.mail.service import queue_quote_waiting_mail
from plantroom.notices.schemas import NoticeKind
from plantroom.notices.service import create_notices
from plantroom.quotes.models import Quote
from plantroom.quotes.rules import require_pending, require_quotable
from plantroom.quotes.schemas import QuoteCreate, QuoteStatus, QuoteUpdate
from plantroom.quotes.visibility import select_visible_quotes
from plantroom.users.queries import get_property_manager_ids


async def get_quote_with_job(
    session: AsyncSession, *, actor: Actor, quote_id: UUID
) -> tuple[Quote, Job]:
    quote = await get_record(session, select_visible_quotes(actor), quote_id)
    return quote, await session.get_one(Job, (quote.company_id, quote.job_id))


async def _offer_quote(
    session: AsyncSession, *, actor: Actor, job: Job, quote: Quote, event_kind: JobEventKind
) -> None:
    await create_notices(
        session,
        kind=NoticeKind.QUOTE_WAITING,
        actor=actor,
        recipient_ids=await get_property_manager_ids(session, building_id=job.building_id),
        job=job,
    )
    await queue_quote_waiting_mail(session, job=job, quote=quote)
    await record_job_event(
        session,
        actor=actor,
        job=job,
        kind=event_kind,
        quote_id=quote.id,
        amount=quote.amount,
        currency=quote.currency,
    )


async def create_quote(session: AsyncSession, *, actor: Actor, body: QuoteCreate) -> Quote:
    job = await get_record(session, select_visible_jobs(actor), body.job_id, field="jobId")
    require_quotable(job)
    await require_active_building(session, actor=actor, building_id=job.building_id)

    company = await session.get_one(Company, actor.company_id)
    quote = Quote(company_id=company.id, currency=company.currency, **body.model_dump())
    session.add(quote)
    job.status = JobStatus.QUOTED
    job.building_locked = True
    await _offer_quote(
        session, actor=actor, job=job, quote=quote, event_kind=JobEventKind.QUOTE_ATTACHED
    )
    return quote


async def update_quote(
    session: AsyncSession, *, actor: Actor, quote_id: UUID, body: QuoteUpdate
) -> Quote:
    quote, job = await get_quote_with_job(session, actor=actor, quote_id=quote_id)
    require_pending(quote)
    require_version(quote, body.version)
    await require_active_building(session, actor=actor, building_id=job.building_id)

    if apply_changes(quote, body.get_changes()):
        await _offer_quote(
            session, actor=actor, job=job, quote=quote, event_kind=JobEventKind.QUOTE_REVISED
        )
    return quote


async def withdraw_pending_quote(session: AsyncSession, *, actor: Actor, job: Job) -> None:
    """Return a quoted job to draft. Any other job stays as it is."""
    if job.status != JobStatus.QUOTED:
        return
    statement = select(Quote).where(Quote.job_id == job.id, Quote.status == QuoteStatus.PENDING)
    quote = (await session.exec(statement)).one()
    quote.status = QuoteStatus.WITHDRAWN
    job.status = JobStatus.DRAFT
    await record_job_event(
        session, actor=actor, job=job, kind=JobEventKind.QUOTE_WITHDRAWN, quote_id=quote.id
    )


async def withdraw_quote(session: AsyncSession, *, actor: Actor, quote_id: UUID) -> Quote:
    quote, job = await get_quote_with_job(session, actor=actor, quote_id=quote_id)
    if quote.status != QuoteStatus.WITHDRAWN:
        require_pending(quote)
        await withdraw_pending_quote(session, actor=actor, job=job)
    return quote
