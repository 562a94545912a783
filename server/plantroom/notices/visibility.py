from sqlmodel import select
from sqlmodel.sql.expression import SelectOfScalar

from plantroom.auth.actor import Actor
from plantroom.notices.models import Notice


def select_visible_notices(actor: Actor) -> SelectOfScalar[Notice]:
    return select(Notice).where(Notice.company_id == actor.company_id, Notice.user_id == actor.id)
