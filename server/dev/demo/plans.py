"""Recurring plans that continue each building's rounds."""

from datetime import time, timedelta

from dev.demo.buildings import load_building_sources
from dev.demo.templates import MONTHLY_TEMPLATE_NAME
from dev.demo.workspace import Workspace
from plantroom.plans.recurrence import IntervalUnit
from plantroom.plans.schemas import PlansCreate
from plantroom.plans.service import create_plans, set_paused
from plantroom.users.schemas import Role


async def seed_plans(workspace: Workspace) -> None:
    session, manager = workspace.session, workspace.manager
    buildings = list(load_building_sources(workspace).values())
    with workspace.set_clock(workspace.now - timedelta(hours=20)):
        for index, building in enumerate(buildings):
            month_count = building.round_interval_months
            body = PlansCreate(
                building_ids=[workspace.buildings[building.name].id],
                title="Monthly inspection" if month_count == 1 else "Quarterly inspection",
                description="Check the plant room and read the meters.",
                assignee_id=workspace.actors[building.technicians[0]].id,
                checklist_template_id=workspace.templates[MONTHLY_TEMPLATE_NAME].id,
                start_date=workspace.get_date(30 * month_count - 4 - 2 * index),
                local_time=time(9 + index % 6, 30 * (index % 2)),
                interval_count=month_count,
                interval_unit=IntervalUnit.MONTH,
            )
            await create_plans(session, actor=manager, body=body)

        first_building_ids = [workspace.buildings[buildings[0].name].id]
        weekly_body = PlansCreate(
            building_ids=first_building_ids,
            title="Hot water temperature check",
            assignee_id=workspace.logins[Role.TECHNICIAN].id,
            start_date=workspace.get_date(2),
            local_time=time(8),
            interval_count=1,
            interval_unit=IntervalUnit.WEEK,
        )
        await create_plans(session, actor=manager, body=weekly_body)

        yearly_body = PlansCreate(
            building_ids=first_building_ids,
            title="Pressure test",
            start_date=workspace.get_date(150),
            local_time=time(10),
            interval_count=1,
            interval_unit=IntervalUnit.YEAR,
        )
        [plan] = await create_plans(session, actor=manager, body=yearly_body)
        await set_paused(session, actor=manager, plan_id=plan.id, paused=True)
