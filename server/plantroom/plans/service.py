from collections.abc import Collection
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom.auth.actor import Actor
from plantroom.buildings.rules import require_unarchived
from plantroom.buildings.visibility import select_visible_buildings
from plantroom.core.records import (
    apply_changes,
    filter_changes,
    get_record,
    get_records,
    require_version,
)
from plantroom.jobs.assignments import notify_assignees
from plantroom.jobs.planning import validate_references
from plantroom.notices.schemas import NoticeKind
from plantroom.plans.generation import create_due_jobs
from plantroom.plans.models import RecurringJobPlan
from plantroom.plans.propagation import update_unstarted_jobs
from plantroom.plans.schemas import PlansCreate, PlanUpdate
from plantroom.plans.visibility import select_visible_plans
from plantroom.sync.removals import add_removal


async def _create_jobs(session: AsyncSession, *, actor: Actor, plan_ids: Collection[UUID]) -> None:
    jobs = await create_due_jobs(
        session, company_id=actor.company_id, actor=actor, plan_ids=plan_ids
    )
    await notify_assignees(session, actor=actor, kind=NoticeKind.NEW_JOB, jobs=jobs)


async def create_plans(
    session: AsyncSession, *, actor: Actor, body: PlansCreate
) -> list[RecurringJobPlan]:
    buildings = await get_records(
        session, select_visible_buildings(actor), body.building_ids, field="buildingIds"
    )
    for building in buildings:
        require_unarchived(building, field="buildingIds")
    values = body.model_dump(exclude={"building_ids"})
    await validate_references(session, actor=actor, values=values)

    plans = [
        RecurringJobPlan(
            company_id=actor.company_id,
            building_id=building.id,
            next_date=body.start_date,
            **values,
        )
        for building in buildings
    ]
    session.add_all(plans)
    await _create_jobs(session, actor=actor, plan_ids=[plan.id for plan in plans])
    return plans


async def update_plan(
    session: AsyncSession, *, actor: Actor, plan_id: UUID, body: PlanUpdate
) -> RecurringJobPlan:
    plan = await get_record(session, select_visible_plans(actor), plan_id)
    require_version(plan, body.version)
    changes = filter_changes(plan, body.get_changes())
    await validate_references(session, actor=actor, values=changes)
    if apply_changes(plan, changes):
        await update_unstarted_jobs(session, actor=actor, plan=plan, changed_fields=changes)
        await _create_jobs(session, actor=actor, plan_ids=[plan.id])
    return plan


async def set_paused(
    session: AsyncSession, *, actor: Actor, plan_id: UUID, paused: bool
) -> RecurringJobPlan:
    plan = await get_record(session, select_visible_plans(actor), plan_id)
    if plan.paused != paused:
        plan.paused = paused
        await update_unstarted_jobs(session, actor=actor, plan=plan, changed_fields=())
        await _create_jobs(session, actor=actor, plan_ids=[plan.id])
    return plan


async def delete_plan(session: AsyncSession, *, actor: Actor, plan_id: UUID) -> None:
    plan = await set_paused(session, actor=actor, plan_id=plan_id, paused=True)
    plan.deleted = True
    add_removal(session, plan)
