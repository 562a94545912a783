"""What follows a change of assignee. However many jobs change, a user gets one notice a kind."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom.auth.actor import Actor
from plantroom.jobs.models import Job, JobAssignment
from plantroom.mail.service import queue_new_job_mail
from plantroom.notices.schemas import NoticeKind
from plantroom.notices.service import create_notices
from plantroom.sync.removals import add_removal

JobsByUser = dict[UUID, list[Job]]


def _group_by_user(pairs: Iterable[tuple[Job, UUID | None]]) -> JobsByUser:
    jobs_by_user = defaultdict(list)
    for job, user_id in pairs:
        if user_id:
            jobs_by_user[user_id].append(job)
    return jobs_by_user


def _find_earliest_job(jobs: Sequence[Job]) -> Job:
    return min(jobs, key=lambda job: (job.agreed_time is None, job.agreed_time, job.number))


async def _notify_users(
    session: AsyncSession, *, actor: Actor, kind: NoticeKind, jobs_by_user: JobsByUser
) -> None:
    for user_id, jobs in jobs_by_user.items():
        job = _find_earliest_job(jobs)
        await create_notices(
            session, kind=kind, actor=actor, recipient_ids=[user_id], job=job, job_count=len(jobs)
        )
        if kind == NoticeKind.NEW_JOB and user_id != actor.id:
            queue_new_job_mail(session, job=job, user_id=user_id)


async def notify_assignees(
    session: AsyncSession, *, actor: Actor, kind: NoticeKind, jobs: Iterable[Job]
) -> None:
    """Each notice, and the mail about new jobs, names the assignee's earliest job."""
    jobs_by_user = _group_by_user((job, job.assignee_id) for job in jobs)
    await _notify_users(session, actor=actor, kind=kind, jobs_by_user=jobs_by_user)


async def store_assignments(session: AsyncSession, jobs: Iterable[Job]) -> None:
    """Allow each job's assignee to submit a visit from now on, whoever gets the job later."""
    rows = [
        {"company_id": job.company_id, "job_id": job.id, "user_id": job.assignee_id}
        for job in jobs
        if job.assignee_id
    ]
    if rows:
        await session.exec(insert(JobAssignment).on_conflict_do_nothing(), params=rows)


async def record_assignments(
    session: AsyncSession, *, actor: Actor, assignments: Sequence[tuple[Job, UUID | None]]
) -> None:
    """`assignments` pairs each job, which already has its new assignee, with the previous one."""
    for job, previous_assignee_id in assignments:
        if job.assignee_id:
            job.building_locked = True
        if previous_assignee_id:
            add_removal(session, job, user_id=previous_assignee_id)
    jobs = [job for job, _ in assignments]
    await store_assignments(session, jobs)
    await _notify_users(
        session,
        actor=actor,
        kind=NoticeKind.JOB_REASSIGNED,
        jobs_by_user=_group_by_user(assignments),
    )
    await notify_assignees(session, actor=actor, kind=NoticeKind.NEW_JOB, jobs=jobs)
