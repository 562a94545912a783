"""Applies a plan's change to those of its jobs that have not started.

No job is deleted, because a technician may have started it offline. Their visit is then stored
like any other, with a conflict if the job was reassigned or cancelled.
"""

from collections.abc import Collection, Sequence
from datetime import date
from typing import Any

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom.auth.actor import Actor
from plantroom.companies.models import Company
from plantroom.core.records import apply_changes
from plantroom.jobs.assignments import notify_assignees, record_assignments
from plantroom.jobs.events import add_edit_event, record_job_event
from plantroom.jobs.models import Job
from plantroom.jobs.rules import calculate_planning_status
from plantroom.jobs.schemas import JobEventKind, JobStatus
from plantroom.notices.schemas import NoticeKind
from plantroom.plans.generation import COPIED_FIELDS, PlanningWindow, calculate_planning_window
from plantroom.plans.models import RecurringJobPlan

_UNSTARTED_STATUSES = (JobStatus.DRAFT, JobStatus.SCHEDULED)


def match_dates(
    current_dates: Sequence[date], new_dates: Sequence[date]
) -> dict[date, date | None]:
    """Map each current date to itself if it remains, else to the next free new date, else None."""
    free_dates = (day for day in new_dates if day not in current_dates)
    return {day: day if day in new_dates else next(free_dates, None) for day in current_dates}


async def _calculate_new_dates(
    session: AsyncSession, *, plan: RecurringJobPlan, window: PlanningWindow
) -> dict[date, date | None]:
    """Return the new date of each upcoming unstarted job, keyed by its current date."""
    statement = (
        select(col(Job.occurrence_date), Job.status)
        .where(Job.plan_id == plan.id, col(Job.occurrence_date) >= window.first_date)
        .order_by(col(Job.occurrence_date))
    )
    status_by_date = {day: status for day, status in await session.exec(statement) if day}
    movable_dates = [day for day, status in status_by_date.items() if status in _UNSTARTED_STATUSES]
    plan_dates = plan.recurrence.list_dates(window.first_date, window.last_date)
    available_dates = [
        day for day in plan_dates if day in movable_dates or day not in status_by_date
    ]
    return match_dates(movable_dates, [] if plan.paused else available_dates)


async def _cancel_jobs(session: AsyncSession, *, actor: Actor, jobs: Sequence[Job]) -> None:
    for job in jobs:
        job.status = JobStatus.CANCELLED
        # Frees the date, so that resuming the plan creates a job for it.
        job.occurrence_date = None
        await record_job_event(
            session, actor=actor, job=job, kind=JobEventKind.CANCELLED, plan_id=job.plan_id
        )
    await notify_assignees(session, actor=actor, kind=NoticeKind.JOB_CANCELLED, jobs=jobs)


async def _edit_jobs(
    session: AsyncSession, *, actor: Actor, edits: Sequence[tuple[Job, dict[str, Any]]]
) -> None:
    reassignments = []
    changed_jobs = []
    for job, changes in edits:
        if previous_values := apply_changes(job, changes):
            job.status = calculate_planning_status(job)
            add_edit_event(
                session, actor=actor, job=job, previous_values=previous_values, plan_id=job.plan_id
            )
            if "assignee_id" in previous_values:
                reassignments.append((job, previous_values["assignee_id"]))
            else:
                changed_jobs.append(job)
    await record_assignments(session, actor=actor, assignments=reassignments)
    await notify_assignees(session, actor=actor, kind=NoticeKind.JOB_CHANGED, jobs=changed_jobs)


async def update_unstarted_jobs(
    session: AsyncSession, *, actor: Actor, plan: RecurringJobPlan, changed_fields: Collection[str]
) -> None:
    """Copy only `changed_fields`, so that a job keeps the other edits that were made to it.

    An overdue job is still owed, so it is neither moved nor cancelled.
    """
    window = calculate_planning_window(await session.get_one(Company, plan.company_id))
    new_dates = await _calculate_new_dates(session, plan=plan, window=window)
    copied_values = plan.model_dump(include=COPIED_FIELDS.intersection(changed_fields))
    statement = select(Job).where(
        Job.plan_id == plan.id,
        col(Job.window_time).is_(None),
        col(Job.status).in_(_UNSTARTED_STATUSES),
    )

    surplus_jobs = []
    edits = []
    for job in await session.exec(statement):
        if job.occurrence_date is None or job.occurrence_date not in new_dates:
            edits.append((job, copied_values))
        elif (new_date := new_dates[job.occurrence_date]) is None:
            surplus_jobs.append(job)
        elif new_date != job.occurrence_date or "local_time" in changed_fields:
            edits.append((job, copied_values | window.get_timing_fields(new_date, plan.local_time)))
        else:
            edits.append((job, copied_values))
    await _cancel_jobs(session, actor=actor, jobs=surplus_jobs)
    await _edit_jobs(session, actor=actor, edits=edits)
    plan.next_date = plan.recurrence.find_next_date(window.first_date)
