from sqlmodel import col, select
from sqlmodel.sql.expression import SelectOfScalar

from plantroom.acts.models import Act
from plantroom.acts.schemas import ActStatus
from plantroom.auth.actor import Actor
from plantroom.buildings.visibility import select_managed_building_ids


def select_visible_acts(actor: Actor) -> SelectOfScalar[Act]:
    """A visit is visible exactly when its act is. Staff read every building's history."""
    statement = select(Act).where(Act.company_id == actor.company_id)
    if actor.is_client:
        return statement.where(
            Act.status == ActStatus.APPROVED,
            col(Act.building_id).in_(select_managed_building_ids(actor)),
        )
    return statement
