from uuid import UUID

from plantroom.book import service
from plantroom.book.schemas import BookEntryCreate, BookEntryPage, BookEntryRead
from plantroom.core.pagination import PageParameters
from plantroom.core.routing import create_router
from plantroom.dependencies import AnyActor, ManagerActor, ReadSession, WriteSession

router = create_router("book")


@router.get("/buildings/{id}/book")
async def list_book_entries(
    actor: AnyActor, session: ReadSession, id: UUID, query: PageParameters
) -> BookEntryPage:
    """The maintenance book, newest first."""
    return await service.list_book_entries(session, actor=actor, building_id=id, query=query)


@router.post("/buildings/{id}/book")
async def create_book_entry(
    actor: ManagerActor, session: WriteSession, id: UUID, body: BookEntryCreate
) -> BookEntryRead:
    entry = await service.create_manual_entry(session, actor=actor, building_id=id, body=body)
    return BookEntryRead.model_validate(entry)
