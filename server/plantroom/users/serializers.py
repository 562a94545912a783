from plantroom.auth.actor import Actor
from plantroom.users.models import User
from plantroom.users.schemas import ClientUserRead, UserRead


def serialize_user(actor: Actor, user: User) -> UserRead | ClientUserRead:
    schema = ClientUserRead if actor.is_client and user.id != actor.id else UserRead
    return schema.model_validate(user)
