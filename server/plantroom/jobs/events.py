from pydantic_core import to_jsonable_python
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom.acts.models import Act
from plantroom.acts.schemas import ActStatus
from plantroom.auth.actor import Actor
from plantroom.core.clock import get_current_time
from plantroom.core.models import mark_changed
from plantroom.core.records import has_rows
from plantroom.jobs.models import Job, JobEvent
from plantroom.jobs.rules import CLOSED_STATUSES
from plantroom.jobs.schemas import JobEventKind


async def record_job_event(
    session: AsyncSession, *, actor: Actor, job: Job, kind: JobEventKind, **details: object
) -> None:
    """End every change to a job or its children with this: it writes history and feeds sync."""
    now = get_current_time()
    undecided_acts = select(Act).where(Act.job_id == job.id, Act.status == ActStatus.SUBMITTED)
    is_finished = job.status in CLOSED_STATUSES and not await has_rows(session, undecided_acts)
    job.window_time = now if is_finished else None
    job.updated_at = now
    mark_changed(job)
    session.add(
        JobEvent(
            company_id=job.company_id,
            job_id=job.id,
            kind=kind,
            actor_id=actor.id,
            details=to_jsonable_python(details),
        )
    )
