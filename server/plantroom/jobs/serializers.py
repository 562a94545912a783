from collections.abc import Sequence

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom.acts.models import Act
from plantroom.acts.schemas import ActStatus, ConflictReason
from plantroom.acts.visibility import select_visible_acts
from plantroom.auth.actor import Actor
from plantroom.core.records import create_response, load_children
from plantroom.jobs.models import Job, JobPhoto
from plantroom.jobs.schemas import ClientJobRead, JobRead, JobStatus
from plantroom.quotes.models import Quote
from plantroom.quotes.schemas import QuoteStatus
from plantroom.quotes.visibility import select_visible_quotes
from plantroom.visits.serializers import serialize_visits


def _find_conflict_reason(acts: Sequence[Act]) -> ConflictReason | None:
    """A job is in conflict while it has an undecided act that is."""
    reasons = (act.conflict_reason for act in acts if act.status == ActStatus.SUBMITTED)
    return next(filter(None, reasons), None)


def _find_rework_act(job: Job, acts: Sequence[Act]) -> Act | None:
    if job.status != JobStatus.IN_PROGRESS:
        return None
    return next((act for act in reversed(acts) if act.status == ActStatus.REJECTED), None)


async def serialize_jobs(
    session: AsyncSession, actor: Actor, jobs: Sequence[Job]
) -> list[JobRead | ClientJobRead]:
    ids = [job.id for job in jobs]
    photos = await load_children(
        session,
        select(JobPhoto).order_by(col(JobPhoto.position)),
        parent_column="job_id",
        parent_ids=ids,
    )
    acts = await load_children(
        session,
        select_visible_acts(actor).order_by(col(Act.received_at), col(Act.id)),
        parent_column="job_id",
        parent_ids=ids,
    )
    quotes = await load_children(
        session,
        select_visible_quotes(actor)
        .where(Quote.status != QuoteStatus.WITHDRAWN)
        .order_by(col(Quote.created_at)),
        parent_column="job_id",
        parent_ids=ids,
    )
    rework_acts = [act for job in jobs if (act := _find_rework_act(job, acts[job.id]))]
    rework_visits = {
        visit.job_id: visit for visit in await serialize_visits(session, actor, rework_acts)
    }

    def create_job_response(job: Job) -> JobRead | ClientJobRead:
        conflict_reason = _find_conflict_reason(acts[job.id])
        return create_response(
            ClientJobRead if actor.is_client else JobRead,
            job,
            photos=photos[job.id],
            acts=acts[job.id],
            quotes=quotes[job.id],
            conflict=conflict_reason is not None,
            conflict_reason=conflict_reason,
            rework_visit=rework_visits.get(job.id),
        )

    return [create_job_response(job) for job in jobs]


async def serialize_job(session: AsyncSession, actor: Actor, job: Job) -> JobRead | ClientJobRead:
    return (await serialize_jobs(session, actor, [job]))[0]
