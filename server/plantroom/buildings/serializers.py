from typing import Any

from sqlalchemy import ColumnElement, any_, literal_column
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlmodel import case, col, func, not_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom.auth.actor import Actor
from plantroom.buildings.models import Building, BuildingLink, Equipment, LinkKind
from plantroom.buildings.schemas import (
    BuildingRead,
    ClientBuildingRead,
    EquipmentRead,
    FaultRead,
    LastCheckRead,
    LastReadingRead,
)
from plantroom.core.projection import (
    FieldValues,
    Projection,
    build_list,
    build_object,
    build_value,
)
from plantroom.faults.models import Fault
from plantroom.meters.models import ReadingSeries


def _build_last_readings() -> ColumnElement[Any]:
    series = select(ReadingSeries).where(
        ReadingSeries.building_id == Equipment.building_id,
        ReadingSeries.equipment_id == Equipment.id,
    )
    is_replaced = col(ReadingSeries.read_at) < any_(col(ReadingSeries.replacement_times))
    reading = build_object(LastReadingRead, ReadingSeries, replaced=is_replaced)
    item_id = col(ReadingSeries.item_id)
    readings = func.json_object_agg(item_id, aggregate_order_by(reading, item_id))
    return build_value(series, func.coalesce(readings, literal_column("'{}'")))


def _build_equipment() -> ColumnElement[Any]:
    last_check = build_object(
        LastCheckRead,
        Equipment,
        checked_at=Equipment.last_checked_at,
        result=Equipment.last_check_result,
    )
    unit = build_object(
        EquipmentRead,
        Equipment,
        last_check=case((col(Equipment.last_checked_at).is_not(None), last_check)),
        last_readings=_build_last_readings(),
    )
    units = select(Equipment).where(Equipment.building_id == Building.id, not_(Equipment.removed))
    return build_list(units.order_by(col(Equipment.position)), unit)


def _build_linked_user_ids(kind: LinkKind) -> ColumnElement[Any]:
    links = select(BuildingLink).where(
        BuildingLink.building_id == Building.id, BuildingLink.kind == kind
    )
    return build_list(links.order_by(col(BuildingLink.user_id)), BuildingLink.user_id)


def _get_building_values(_: Actor) -> FieldValues:
    open_faults = (
        select(Fault)
        .where(Fault.building_id == Building.id, col(Fault.closed_at).is_(None))
        .order_by(col(Fault.opened_at), col(Fault.id))
    )
    return {
        "equipment": _build_equipment(),
        "open_faults": build_list(open_faults, build_object(FaultRead, Fault)),
        "manager_user_ids": _build_linked_user_ids(LinkKind.MANAGER),
        "technician_user_ids": _build_linked_user_ids(LinkKind.TECHNICIAN),
    }


BUILDING_PROJECTION = Projection(Building, BuildingRead, ClientBuildingRead, _get_building_values)


async def serialize_building(
    session: AsyncSession, actor: Actor, building: Building
) -> BuildingRead | ClientBuildingRead:
    return (await BUILDING_PROJECTION.fetch_responses(session, actor, [building.id]))[0]
