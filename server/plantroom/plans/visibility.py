from sqlalchemy import false
from sqlmodel import not_, select
from sqlmodel.sql.expression import SelectOfScalar

from plantroom.auth.actor import Actor
from plantroom.plans.models import RecurringJobPlan
from plantroom.users.schemas import MANAGER_ROLES


def select_visible_plans(actor: Actor) -> SelectOfScalar[RecurringJobPlan]:
    statement = select(RecurringJobPlan).where(
        RecurringJobPlan.company_id == actor.company_id, not_(RecurringJobPlan.deleted)
    )
    return statement if actor.role in MANAGER_ROLES else statement.where(false())
