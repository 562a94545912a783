from sqlmodel import select
from sqlmodel.sql.expression import SelectOfScalar

from plantroom.auth.actor import Actor
from plantroom.companies.models import Company


def select_visible_companies(actor: Actor) -> SelectOfScalar[Company]:
    return select(Company).where(Company.id == actor.company_id)
