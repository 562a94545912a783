from collections.abc import Sequence

from sqlalchemy.orm import class_mapper, defer
from sqlmodel import col, not_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom.auth.actor import Actor
from plantroom.buildings.models import Building, BuildingLink, Equipment, LinkKind
from plantroom.buildings.schemas import BuildingRead, ClientBuildingRead, EquipmentRead
from plantroom.core.records import create_response, load_children
from plantroom.faults.models import Fault
from plantroom.meters.models import ReadingSeries


def _serialize_equipment(unit: Equipment, readings: list[ReadingSeries]) -> EquipmentRead:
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
    without_samples = defer(class_mapper(ReadingSeries).attrs.samples.class_attribute)
    readings = await load_children(
        session,
        select(ReadingSeries).options(without_samples).order_by(col(ReadingSeries.item_id)),
        parent_column="building_id",
        parent_ids=ids,
    )
    faults = await load_children(
        session,
        select(Fault)
        .where(col(Fault.closed_at).is_(None))
        .order_by(col(Fault.opened_at), col(Fault.id)),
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
            open_faults=faults[building.id],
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
