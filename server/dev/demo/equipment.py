"""A fault with a follow-up job, and a replaced meter."""

from datetime import time

from dev.demo.workspace import Workspace
from plantroom.buildings.schemas import ClientBuildingRead, EquipmentKind
from plantroom.buildings.serializers import serialize_building
from plantroom.buildings.service import get_building
from plantroom.faults.schemas import FollowUpCreate
from plantroom.faults.service import create_follow_up
from plantroom.meters.schemas import MeterReplacementCreate
from plantroom.meters.service import replace_meter


async def _load_building(workspace: Workspace, name: str) -> ClientBuildingRead:
    session, manager = workspace.session, workspace.manager
    building = await get_building(session, actor=manager, building_id=workspace.buildings[name].id)
    return await serialize_building(session, manager, building)


async def seed_equipment_events(workspace: Workspace) -> None:
    session, manager = workspace.session, workspace.manager
    for name in workspace.source.get("buildings_with_follow_up", []):
        fault = (await _load_building(workspace, name)).open_faults[0]
        await create_follow_up(session, actor=manager, fault_id=fault.id, body=FollowUpCreate())
    for name in workspace.source.get("buildings_with_new_meter", []):
        equipment = (await _load_building(workspace, name)).equipment
        meter = next(unit for unit in equipment if unit.kind == EquipmentKind.WATER_METER)
        body = MeterReplacementCreate(
            item_id=next(iter(meter.last_readings)),
            replaced_at=workspace.get_time(-2, time(11)),
            serial="48210377",
        )
        await replace_meter(session, actor=manager, equipment_id=meter.id, body=body)
