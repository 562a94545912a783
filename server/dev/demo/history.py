"""Six months of approved rounds in every building."""

from datetime import datetime, time, timedelta

from dateutil.relativedelta import FR, relativedelta

from dev.demo.buildings import BuildingSource, load_building_sources
from dev.demo.templates import MONTHLY_TEMPLATE_NAME
from dev.demo.visits import Fault, VisitSource, close_visit, review_act
from dev.demo.workspace import Workspace
from plantroom.buildings.schemas import EquipmentKind
from plantroom.jobs.planning import create_job
from plantroom.jobs.schemas import JobCreate
from plantroom.visits.schemas import MaterialInput

_MONTH_COUNT = 6
_SATURDAY = 5
_PLANNING_LEAD_TIME = timedelta(days=5)

# Five of them, so that buildings with different intervals do not repeat one
_ROUNDS = [
    VisitSource(
        summary="Checked the plant room and read the meters. The heat exchanger needs a gasket.",
        minutes=58,
        fault=Fault(
            kind=EquipmentKind.HEATING_UNIT, item="No leaks", comment="Drip at the lower flange"
        ),
        photos=[EquipmentKind.HEATING_UNIT, EquipmentKind.WATER_METER],
    ),
    VisitSource(summary="Read the meters. Everything works as it should.", minutes=35),
    VisitSource(
        summary="Cleaned the strainers and renewed their gaskets. Readings are normal.",
        minutes=64,
        materials=[MaterialInput(name="Gasket DN32", quantity=2, unit="pcs")],
        photos=[EquipmentKind.VALVE, EquipmentKind.WATER_METER],
    ),
    VisitSource(
        summary="Vented the pump and topped up the heating circuit.",
        minutes=52,
        materials=[MaterialInput(name="Glycol", quantity="1.5", unit="l")],
        photos=[EquipmentKind.PUMP, EquipmentKind.WATER_METER],
    ),
    VisitSource(summary="Exercised the valves and read the meters. No faults found.", minutes=41),
]


def _calculate_round_time(workspace: Workspace, *, index: int, month_count: int) -> datetime:
    """Return a time on a weekday, `month_count` months before the building's latest round."""
    latest_time = workspace.get_time(-4 - 2 * index, time(9 + index % 6, 30 * (index % 2)))
    round_time = latest_time - relativedelta(months=month_count)
    if round_time.weekday() >= _SATURDAY:
        return round_time + relativedelta(weekday=FR(-1))
    return round_time


async def _seed_round(
    workspace: Workspace, *, building: BuildingSource, source: VisitSource, started_at: datetime
) -> None:
    technician = workspace.actors[building.technicians[0]]
    body = JobCreate(
        building_id=workspace.buildings[building.name].id,
        title="Monthly inspection"
        if building.round_interval_months == 1
        else "Quarterly inspection",
        description="Check the plant room and read the meters.",
        assignee_id=technician.id,
        agreed_time=started_at,
        deadline=started_at.date(),
        checklist_template_id=workspace.templates[MONTHLY_TEMPLATE_NAME].id,
    )
    with workspace.set_clock(started_at - _PLANNING_LEAD_TIME):
        job = await create_job(workspace.session, actor=workspace.manager, body=body)
    act = await close_visit(
        workspace, job=job, technician=technician, source=source, started_at=started_at
    )
    await review_act(workspace, act)


async def seed_history(workspace: Workspace) -> None:
    rounds = [
        (
            _calculate_round_time(workspace, index=index, month_count=month_count),
            building,
            _ROUNDS[(index + month_count) % len(_ROUNDS)],
        )
        for index, building in enumerate(load_building_sources(workspace).values())
        for month_count in range(0, _MONTH_COUNT, building.round_interval_months)
    ]
    # In order of time, so that job numbers rise with it
    for started_at, building, source in sorted(rounds, key=lambda item: item[0]):
        await _seed_round(workspace, building=building, source=source, started_at=started_at)
