from uuid import UUID

from sqlmodel import col, select
from sqlmodel.sql.expression import SelectOfScalar

from plantroom.auth.actor import Actor
from plantroom.buildings.models import Building, BuildingLink, LinkKind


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
