"""Creates the jobs of plans. The company's lock and a unique index allow one job a date."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import date, time, timedelta
from itertools import count
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlmodel import col, not_, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from plantroom import limits
from plantroom.auth.actor import Actor
from plantroom.buildings.models import Building
from plantroom.companies.models import Company
from plantroom.core.clock import convert_to_utc, get_current_time, get_local_date
from plantroom.jobs.assignments import store_assignments
from plantroom.jobs.events import add_job_event
from plantroom.jobs.models import Job
from plantroom.jobs.planning import get_next_job_number
from plantroom.jobs.schemas import JobEventKind, JobStatus, JobType
from plantroom.plans.models import RecurringJobPlan
from plantroom.users.queries import get_staff_ids

# The fields that a job copies from its plan
COPIED_FIELDS = {
    "title",
    "description",
    "assignee_id",
    "checklist_template_id",
    "interval_count",
    "interval_unit",
}


@dataclass(frozen=True)
class PlanningWindow:
    """The days that must have their jobs, in a company's time zone. Both bounds are inclusive."""

    time_zone: str
    first_date: date
    last_date: date

    def get_timing_fields(self, day: date, local_time: time) -> dict[str, Any]:
        agreed_time = convert_to_utc(day, local_time, ZoneInfo(self.time_zone))
        return {"occurrence_date": day, "agreed_time": agreed_time, "deadline": day}


def calculate_planning_window(company: Company) -> PlanningWindow:
    today = get_local_date(get_current_time(), time_zone=company.time_zone)
    return PlanningWindow(company.time_zone, today, today + timedelta(limits.PLAN_HORIZON_DAYS))


def select_due_plans(company: Company) -> SelectOfScalar[RecurringJobPlan]:
    return (
        select(RecurringJobPlan)
        .join(Building)
        .where(
            RecurringJobPlan.company_id == company.id,
            RecurringJobPlan.next_date <= calculate_planning_window(company).last_date,
            not_(RecurringJobPlan.paused),
            not_(Building.archived),
        )
        .order_by(col(Building.name), col(RecurringJobPlan.id))
    )


async def _find_missing_occurrences(
    session: AsyncSession, *, plans: Sequence[RecurringJobPlan], window: PlanningWindow
) -> list[tuple[RecurringJobPlan, date]]:
    """Return them by date. A date that has passed, such as during a pause, is skipped."""
    statement = select(col(Job.plan_id), col(Job.occurrence_date)).where(
        col(Job.plan_id).in_([plan.id for plan in plans]),
        col(Job.occurrence_date) >= window.first_date,
    )
    existing_keys = {(plan_id, day) for plan_id, day in await session.exec(statement)}
    occurrences = [
        (plan, day)
        for plan in plans
        for day in plan.recurrence.list_dates(window.first_date, window.last_date)
        if (plan.id, day) not in existing_keys
    ]
    return sorted(occurrences, key=lambda occurrence: occurrence[1])


async def create_due_jobs(
    session: AsyncSession,
    *,
    company_id: UUID,
    actor: Actor | None,
    plan_ids: Collection[UUID] | None = None,
) -> list[Job]:
    """The caller holds the company's lock. `actor` is None for the worker. Notifies nobody."""
    company = await session.get_one(Company, company_id)
    window = calculate_planning_window(company)
    statement = select_due_plans(company)
    if plan_ids is not None:
        statement = statement.where(col(RecurringJobPlan.id).in_(plan_ids))
    plans = (await session.exec(statement)).all()
    occurrences = await _find_missing_occurrences(session, plans=plans, window=window)
    staff_ids = await get_staff_ids(session)
    numbers = count(await get_next_job_number(session, company_id=company_id))

    jobs = []
    for plan, day in occurrences:
        job = Job(
            company_id=company_id,
            number=next(numbers),
            building_id=plan.building_id,
            building_locked=True,
            type=JobType.JOB,
            status=JobStatus.SCHEDULED,
            plan_id=plan.id,
            **plan.model_dump(include=COPIED_FIELDS),
            **window.get_timing_fields(day, plan.local_time),
        )
        if job.assignee_id not in staff_ids:
            job.assignee_id = None
        session.add(job)
        add_job_event(
            session,
            actor=actor,
            job=job,
            kind=JobEventKind.CREATED,
            assignee_id=job.assignee_id,
            plan_id=plan.id,
        )
        jobs.append(job)
    for plan in plans:
        plan.next_date = plan.recurrence.find_next_date(window.last_date + timedelta(days=1))
    await store_assignments(session, jobs)
    return jobs
