from sqlmodel import col, or_, select
from sqlmodel.sql.expression import SelectOfScalar

from plantroom.auth.actor import Actor
from plantroom.users.models import User
from plantroom.users.schemas import STAFF_ROLES


def select_visible_users(actor: Actor) -> SelectOfScalar[User]:
    statement = select(User).where(User.company_id == actor.company_id)
    if actor.is_client:
        return statement.where(or_(col(User.role).in_(STAFF_ROLES), User.id == actor.id))
    return statement
