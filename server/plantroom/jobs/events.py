from collections.abc import Mapping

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


def add_job_event(
    session: AsyncSession, *, actor: Actor | None, job: Job, kind: JobEventKind, **details: object
) -> JobEvent:
    """Write history for a change that leaves `job` open. Many such changes are sent in batches."""
    job.updated_at = get_current_time()
    event = JobEvent(
        company_id=job.company_id,
        job_id=job.id,
        kind=kind,
        actor_id=actor.id if actor else None,
        details=to_jsonable_python(details),
    )
    session.add(event)
    return event


def add_edit_event(
    session: AsyncSession,
    *,
    actor: Actor,
    job: Job,
    previous_values: Mapping[str, object],
    **details: object,
) -> None:
    """`previous_values` is the result of `apply_changes`."""
    add_job_event(
        session,
        actor=actor,
        job=job,
        kind=JobEventKind.EDITED,
        previous_values=previous_values,
        new_values={name: getattr(job, name) for name in previous_values},
        **details,
    )


async def record_job_event(
    session: AsyncSession, *, actor: Actor, job: Job, kind: JobEventKind, **details: object
) -> JobEvent:
    """End any other change to a job or its children with this: it writes history and feeds sync."""
    undecided_acts = select(Act).where(Act.job_id == job.id, Act.status == ActStatus.SUBMITTED)
    is_finished = job.status in CLOSED_STATUSES and not await has_rows(session, undecided_acts)
    job.window_time = get_current_time() if is_finished else None
    mark_changed(job)
    return add_job_event(session, actor=actor, job=job, kind=kind, **details)
