from sqlalchemy import false
from sqlmodel import select
from sqlmodel.sql.expression import SelectOfScalar

from plantroom.auth.actor import Actor
from plantroom.departments.models import Department


def select_visible_departments(actor: Actor) -> SelectOfScalar[Department]:
    statement = select(Department).where(Department.company_id == actor.company_id)
    return statement.where(false()) if actor.is_client else statement
