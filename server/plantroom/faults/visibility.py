from sqlmodel import col, select
from sqlmodel.sql.expression import SelectOfScalar

from plantroom.auth.actor import Actor
from plantroom.buildings.visibility import select_managed_building_ids
from plantroom.faults.models import Fault


def select_visible_faults(actor: Actor) -> SelectOfScalar[Fault]:
    """A fault comes from an approved act, so it is visible exactly when its building is."""
    statement = select(Fault).where(Fault.company_id == actor.company_id)
    if actor.is_client:
        return statement.where(col(Fault.building_id).in_(select_managed_building_ids(actor)))
    return statement
