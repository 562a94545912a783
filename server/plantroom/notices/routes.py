from plantroom.core.routing import create_router
from plantroom.core.schemas import Acknowledgement
from plantroom.dependencies import AnyActor, WriteSession
from plantroom.notices import service
from plantroom.notices.schemas import NoticeSelection

router = create_router("notices")


@router.post("/notices/read")
async def mark_notices_read(
    actor: AnyActor, session: WriteSession, body: NoticeSelection
) -> Acknowledgement:
    await service.mark_notices_read(session, actor=actor, selection=body)
    return Acknowledgement(ok=True)
