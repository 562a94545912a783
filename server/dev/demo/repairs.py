"""Quoted repairs of the past months, a few of them late, which the reports add up."""

from dataclasses import dataclass
from datetime import time, timedelta
from decimal import Decimal
from itertools import cycle

from dev.demo.buildings import BuildingSource, load_building_sources
from dev.demo.visits import VisitSource, close_visit, review_act
from dev.demo.workspace import Workspace
from plantroom.jobs.planning import create_job
from plantroom.jobs.schemas import JobCreate
from plantroom.quotes.decisions import decide_quote
from plantroom.quotes.schemas import QuoteCreate, QuoteDecisionCreate
from plantroom.quotes.service import create_quote
from plantroom.visits.schemas import MaterialInput

_QUOTE_LEAD_TIME = timedelta(days=2)


@dataclass(frozen=True)
class _Repair:
    days_ago: int
    title: str
    part: str
    amount: str
    minutes: int
    late_day_count: int = 0


_REPAIRS = [
    _Repair(139, "Renew the pressure gauges", "Pressure gauge", "164", 70),
    _Repair(112, "Renew the mixing valve", "Mixing valve DN40", "690", 165, late_day_count=1),
    _Repair(97, "Fit a dirt separator", "Dirt separator DN50", "845", 190),
    _Repair(76, "Renew the outdoor sensor", "Outdoor sensor", "138.50", 55),
    _Repair(62, "Renew the heating controller", "Heating controller", "1420", 240),
    _Repair(47, "Insulate the supply pipes", "Insulation kit", "560", 210, late_day_count=2),
    _Repair(33, "Renew the valve actuator", "Actuator 24 V", "475", 95),
    _Repair(26, "Descale the hot water exchanger", "Descaler pack", "780", 225),
    _Repair(18, "Renew the non-return valve", "Non-return valve", "215", 80, late_day_count=1),
    _Repair(6, "Fit a top-up unit", "Top-up unit", "1260", 200, late_day_count=1),
    _Repair(4, "Renew the air vents", "Air vent set", "186.40", 75),
]


async def _seed_repair(workspace: Workspace, *, building: BuildingSource, repair: _Repair) -> None:
    session, manager = workspace.session, workspace.manager
    technician = workspace.actors[building.technicians[-1]]
    agreed_time = workspace.get_time(-repair.days_ago, time(13))
    with workspace.set_clock(agreed_time - _QUOTE_LEAD_TIME):
        job_body = JobCreate(
            building_id=workspace.buildings[building.name].id,
            title=repair.title,
            assignee_id=technician.id,
        )
        job = await create_job(session, actor=manager, body=job_body)
        quote_body = QuoteCreate(
            job_id=job.id, amount=Decimal(repair.amount), text=f"{repair.part} and labour."
        )
        quote = await create_quote(session, actor=manager, body=quote_body)
        approval = QuoteDecisionCreate(
            decision="approve",
            version=quote.version,
            agreed_time=agreed_time,
            deadline=agreed_time.date(),
        )
        client = workspace.actors[building.client]
        await decide_quote(session, actor=client, quote_id=quote.id, body=approval)

    source = VisitSource(
        summary="Done as quoted, and tested under pressure.",
        minutes=repair.minutes,
        materials=[MaterialInput(name=repair.part, quantity=1, unit="pcs")],
        photos=[],
    )
    started_at = agreed_time + timedelta(days=repair.late_day_count)
    act = await close_visit(
        workspace, job=job, technician=technician, source=source, started_at=started_at
    )
    await review_act(workspace, act)


async def seed_repairs(workspace: Workspace) -> None:
    buildings = load_building_sources(workspace).values()
    for building, repair in zip(cycle(buildings), _REPAIRS):
        await _seed_repair(workspace, building=building, repair=repair)
