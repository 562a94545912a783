from fastapi import Response

from plantroom.core.routing import create_router
from plantroom.dependencies import AnyActor, ReadSession
from plantroom.sync import service
from plantroom.sync.schemas import SyncPage

router = create_router("sync")


@router.get("/sync", response_model=SyncPage)
async def get_sync_page(
    actor: AnyActor, session: ReadSession, since: str | None = None
) -> Response:
    """Request again with `since` set to `cursor` until `hasMore` is false."""
    page = await service.fetch_sync_page_json(session, actor=actor, since=since)
    return Response(page, media_type="application/json")
