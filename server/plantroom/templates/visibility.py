from sqlalchemy import false
from sqlmodel import not_, select
from sqlmodel.sql.expression import SelectOfScalar

from plantroom.auth.actor import Actor
from plantroom.templates.models import Template


def select_visible_templates(actor: Actor) -> SelectOfScalar[Template]:
    statement = select(Template).where(
        Template.company_id == actor.company_id, not_(Template.deleted)
    )
    return statement.where(false()) if actor.is_client else statement
