from datetime import datetime
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom.auth.actor import Actor
from plantroom.core.pagination import Cursor, PageQuery, fetch_page
from plantroom.core.records import get_record
from plantroom.job_history.schemas import JobCommentCreate, JobEventPage, JobEventRead
from plantroom.job_history.serializers import serialize_events
from plantroom.jobs.events import record_job_event
from plantroom.jobs.models import Job, JobEvent
from plantroom.jobs.schemas import JobEventKind
from plantroom.jobs.service import get_job
from plantroom.jobs.visibility import select_ever_assigned_jobs, select_visible_jobs
from plantroom.notices.schemas import NoticeKind
from plantroom.notices.service import create_notices
from plantroom.users.queries import get_manager_ids, get_staff_ids
from plantroom.users.schemas import Role


class EventCursor(Cursor):
    created_at: datetime
    id: UUID


async def list_events(
    session: AsyncSession, *, actor: Actor, job_id: UUID, query: PageQuery
) -> JobEventPage:
    job = await get_job(session, actor=actor, job_id=job_id)
    statement = select(JobEvent).where(JobEvent.job_id == job.id)
    events, next_cursor = await fetch_page(session, statement, cursor_type=EventCursor, query=query)
    items = await serialize_events(session, actor, events)
    return JobEventPage(items=items, next_cursor=next_cursor)


async def _find_recipient_ids(session: AsyncSession, *, actor: Actor, job: Job) -> set[UUID]:
    """A manager's comment to the assignee reaches only those managers who have commented."""
    recipient_ids = await get_manager_ids(session)
    if actor.role != Role.TECHNICIAN and job.assignee_id not in (None, actor.id):
        statement = select(JobEvent.actor_id).where(
            JobEvent.job_id == job.id, JobEvent.kind == JobEventKind.COMMENTED
        )
        recipient_ids.intersection_update(await session.exec(statement))
    # The assignee may since have become a property manager.
    if job.assignee_id and job.assignee_id in await get_staff_ids(session):
        recipient_ids.add(job.assignee_id)
    return recipient_ids


async def create_comment(
    session: AsyncSession, *, actor: Actor, job_id: UUID, body: JobCommentCreate
) -> JobEventRead:
    # A technician's comment may have been queued before the job was reassigned.
    select_jobs = (
        select_ever_assigned_jobs if actor.role == Role.TECHNICIAN else select_visible_jobs
    )
    job = await get_record(session, select_jobs(actor), job_id)
    await create_notices(
        session,
        kind=NoticeKind.JOB_COMMENTED,
        actor=actor,
        recipient_ids=await _find_recipient_ids(session, actor=actor, job=job),
        job=job,
        comment=body.text,
    )
    event = await record_job_event(
        session, actor=actor, job=job, kind=JobEventKind.COMMENTED, text=body.text
    )
    return (await serialize_events(session, actor, [event]))[0]
