from uuid import UUID

from plantroom.core.routing import create_router
from plantroom.core.schemas import Acknowledgement
from plantroom.dependencies import AdminActor, UnlockedWriteSession, WriteSession
from plantroom.users import service
from plantroom.users.schemas import UserCreate, UserRead, UserUpdate

router = create_router("users")


@router.post("/users")
async def create_user(
    actor: AdminActor, session: UnlockedWriteSession, body: UserCreate
) -> UserRead:
    return UserRead.model_validate(await service.create_user(session, actor=actor, body=body))


@router.patch("/users/{id}")
async def update_user(
    actor: AdminActor, session: WriteSession, id: UUID, body: UserUpdate
) -> UserRead:
    user = await service.update_user(session, actor=actor, user_id=id, body=body)
    return UserRead.model_validate(user)


@router.post("/users/{id}/invitation")
async def resend_invitation(actor: AdminActor, session: WriteSession, id: UUID) -> Acknowledgement:
    await service.resend_invitation(session, actor=actor, user_id=id)
    return Acknowledgement(ok=True)
