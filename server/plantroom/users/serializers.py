from collections.abc import Sequence

from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom.auth.actor import Actor
from plantroom.users.models import User
from plantroom.users.schemas import ClientUserRead, UserRead


async def serialize_users(
    _: AsyncSession, actor: Actor, users: Sequence[User]
) -> list[UserRead | ClientUserRead]:
    return [
        ClientUserRead.model_validate(user)
        if actor.is_client and user.id != actor.id
        else UserRead.model_validate(user)
        for user in users
    ]
