"""Creating, editing and assigning jobs."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom.auth.actor import Actor
from plantroom.buildings.models import LinkKind
from plantroom.buildings.rules import require_unarchived
from plantroom.buildings.service import get_linked_user_ids
from plantroom.buildings.visibility import select_visible_buildings
from plantroom.companies.service import get_company_date
from plantroom.core.clock import get_current_time
from plantroom.core.records import apply_changes, filter_changes, get_record, require_version
from plantroom.errors import ApiError, ErrorCode, FieldErrorCode
from plantroom.jobs.assignments import notify_assignees, record_assignments
from plantroom.jobs.events import add_edit_event, record_job_event
from plantroom.jobs.models import Job
from plantroom.jobs.rules import EDITABLE_STATUSES, calculate_planning_status, require_status
from plantroom.jobs.schemas import JobCreate, JobEventKind, JobStatus, JobUpdate
from plantroom.jobs.seasons import calculate_season_deadline
from plantroom.jobs.visibility import select_visible_jobs
from plantroom.notices.schemas import NoticeKind
from plantroom.sync.removals import add_removal
from plantroom.templates.visibility import select_visible_templates
from plantroom.users.schemas import STAFF_ROLES
from plantroom.users.visibility import select_visible_users


async def validate_references(
    session: AsyncSession, *, actor: Actor, values: Mapping[str, Any]
) -> None:
    """Check the building, assignee and template that `values` names."""
    if building_id := values.get("building_id"):
        buildings = select_visible_buildings(actor)
        building = await get_record(session, buildings, building_id, field="buildingId")
        require_unarchived(building, field="buildingId")
    if assignee_id := values.get("assignee_id"):
        user = await get_record(
            session, select_visible_users(actor), assignee_id, field="assigneeId"
        )
        if not user.active or user.role not in STAFF_ROLES:
            raise ApiError(
                ErrorCode.VALIDATION_FAILED,
                f"user {assignee_id} is disabled or is not staff",
                fields={"assigneeId": FieldErrorCode.NOT_ASSIGNABLE},
            )
    if template_id := values.get("checklist_template_id"):
        templates = select_visible_templates(actor)
        await get_record(session, templates, template_id, field="checklistTemplateId")


async def _add_season_deadline(
    session: AsyncSession, *, actor: Actor, values: dict[str, Any]
) -> None:
    if values.get("season") and not values.get("deadline"):
        now = get_current_time()
        today = await get_company_date(session, company_id=actor.company_id, time=now)
        values["deadline"] = calculate_season_deadline(season=values["season"], today=today)


async def get_next_job_number(session: AsyncSession, *, company_id: UUID) -> int:
    statement = select(func.max(Job.number)).where(Job.company_id == company_id)
    return (await session.scalar(statement) or 0) + 1


async def create_job(session: AsyncSession, *, actor: Actor, body: JobCreate) -> Job:
    values = body.model_dump()
    await validate_references(session, actor=actor, values=values)
    await _add_season_deadline(session, actor=actor, values=values)
    number = await get_next_job_number(session, company_id=actor.company_id)
    job = Job(company_id=actor.company_id, number=number, **values)
    job.status = calculate_planning_status(job)
    session.add(job)
    await record_assignments(session, actor=actor, assignments=[(job, None)])
    await record_job_event(
        session, actor=actor, job=job, kind=JobEventKind.CREATED, assignee_id=job.assignee_id
    )
    return job


async def update_job(session: AsyncSession, *, actor: Actor, job_id: UUID, body: JobUpdate) -> Job:
    job = await get_record(session, select_visible_jobs(actor), job_id)
    require_status(job, EDITABLE_STATUSES)
    require_version(job, body.version)
    changes = filter_changes(job, body.get_changes())
    if not changes:
        return job
    if "building_id" in changes and job.building_locked:
        raise ApiError(ErrorCode.JOB_BUILDING_LOCKED, f"job {job.number} was quoted or assigned")
    if job.status == JobStatus.QUOTED and (changes.get("agreed_time") or changes.get("season")):
        raise ApiError(ErrorCode.QUOTE_PENDING, f"job {job.number} has a pending quote")
    await validate_references(session, actor=actor, values=changes)
    # `changes` lacks a deadline that was sent and equals the stored one.
    if not body.deadline:
        await _add_season_deadline(session, actor=actor, values=changes)

    previous_values = apply_changes(job, changes)
    job.status = calculate_planning_status(job)
    if previous_building_id := previous_values.get("building_id"):
        for user_id in await get_linked_user_ids(
            session, building_id=previous_building_id, kind=LinkKind.MANAGER
        ):
            add_removal(session, job, user_id=user_id)
    if "assignee_id" in previous_values:
        assignments = [(job, previous_values["assignee_id"])]
        await record_assignments(session, actor=actor, assignments=assignments)
    else:
        await notify_assignees(session, actor=actor, kind=NoticeKind.JOB_CHANGED, jobs=[job])
    add_edit_event(session, actor=actor, job=job, previous_values=previous_values)
    return job
