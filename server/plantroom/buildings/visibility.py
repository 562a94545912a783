from uuid import UUID

from sqlmodel import col, not_, select
from sqlmodel.sql.expression import SelectOfScalar

from plantroom.auth.actor import Actor
from plantroom.buildings.models import Building, BuildingLink, Equipment, LinkKind


def select_managed_building_ids(actor: Actor) -> SelectOfScalar[UUID]:
    """Select the buildings that list `actor` in `managerUserIds`."""
    return select(BuildingLink.building_id).where(
        BuildingLink.user_id == actor.id, BuildingLink.kind == LinkKind.MANAGER
    )


def select_visible_buildings(actor: Actor) -> SelectOfScalar[Building]:
    statement = select(Building).where(Building.company_id == actor.company_id)
    if actor.is_client:
        return statement.where(col(Building.id).in_(select_managed_building_ids(actor)))
    return statement


def select_visible_equipment(actor: Actor) -> SelectOfScalar[Equipment]:
    building = select_visible_buildings(actor).where(Building.id == Equipment.building_id)
    return select(Equipment).where(building.exists(), not_(Equipment.removed))
