from plantroom.core.routing import create_router
from plantroom.dependencies import AnyActor, ReadSession
from plantroom.sync import service
from plantroom.sync.schemas import SyncPage

router = create_router("sync")


@router.get("/sync")
async def get_sync_page(
    actor: AnyActor, session: ReadSession, since: str | None = None
) -> SyncPage:
    """Request again with `since` set to `cursor` until `hasMore` is false."""
    return await service.get_sync_page(session, actor=actor, since=since)
