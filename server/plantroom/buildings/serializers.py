from collections.abc import Sequence

from sqlmodel import col, not_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom.auth.actor import Actor
from plantroom.buildings.models import Building, BuildingLink, Equipment, LastReading, LinkKind
from plantroom.buildings.schemas import BuildingRead, ClientBuildingRead, EquipmentRead
from plantroom.core.records import create_response, load_children


def _serialize_equipment(unit: Equipment, readings: list[LastReading]) -> EquipmentRead:
    last_check = {"checked_at": unit.last_checked_at, "result": unit.last_check_result}
    return create_response(
        EquipmentRead,
        unit,
        last_check=last_check if unit.last_checked_at else None,
        last_readings={str(row.item_id): row for row in readings if row.equipment_id == unit.id},
    )


async def serialize_buildings(
    session: AsyncSession, actor: Actor, buildings: Sequence[Building]
) -> list[BuildingRead | ClientBuildingRead]:
    ids = [building.id for building in buildings]
    equipment = await load_children(
        session,
        select(Equipment).where(not_(Equipment.removed)).order_by(col(Equipment.position)),
        parent_column="building_id",
        parent_ids=ids,
    )
    readings = await load_children(
        session,
        select(LastReading).order_by(col(LastReading.item_id)),
        parent_column="building_id",
        parent_ids=ids,
    )
    links = await load_children(
        session,
        select(BuildingLink).order_by(col(BuildingLink.user_id)),
        parent_column="building_id",
        parent_ids=ids,
    )
    return [
        create_response(
            ClientBuildingRead if actor.is_client else BuildingRead,
            building,
            equipment=[
                _serialize_equipment(unit, readings[building.id]) for unit in equipment[building.id]
            ],
            manager_user_ids=[
                link.user_id for link in links[building.id] if link.kind == LinkKind.MANAGER
            ],
            technician_user_ids=[
                link.user_id for link in links[building.id] if link.kind == LinkKind.TECHNICIAN
            ],
        )
        for building in buildings
    ]


async def serialize_building(
    session: AsyncSession, actor: Actor, building: Building
) -> BuildingRead | ClientBuildingRead:
    return (await serialize_buildings(session, actor, [building]))[0]
