import datetime
from uuid import UUID

from pydantic import AwareDatetime
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom.acts.models import Act
from plantroom.auth.actor import Actor
from plantroom.book.models import BookEntry
from plantroom.book.schemas import BookEntryCreate, BookEntryPage, BookEntryRead
from plantroom.buildings.service import get_building
from plantroom.companies.service import get_company_date
from plantroom.core.models import mark_changed
from plantroom.core.pagination import Cursor, PageQuery, fetch_page
from plantroom.jobs.models import Job


class BookCursor(Cursor):
    date: datetime.date
    created_at: AwareDatetime
    id: UUID


async def list_book_entries(
    session: AsyncSession, *, actor: Actor, building_id: UUID, query: PageQuery
) -> BookEntryPage:
    building = await get_building(session, actor=actor, building_id=building_id)
    statement = select(BookEntry).where(BookEntry.building_id == building.id)
    entries, next_cursor = await fetch_page(session, statement, cursor_type=BookCursor, query=query)
    items = [BookEntryRead.model_validate(entry) for entry in entries]
    return BookEntryPage(items=items, next_cursor=next_cursor)


async def create_manual_entry(
    session: AsyncSession, *, actor: Actor, building_id: UUID, body: BookEntryCreate
) -> BookEntry:
    building = await get_building(session, actor=actor, building_id=building_id)
    entry = BookEntry(
        company_id=actor.company_id,
        building_id=building.id,
        date=body.date,
        text=body.text,
        author_id=actor.id,
    )
    session.add(entry)
    # The app refetches a building's book only when a sync brings a change.
    mark_changed(building)
    return entry


async def create_visit_entry(session: AsyncSession, *, job: Job, act: Act) -> None:
    session.add(
        BookEntry(
            company_id=act.company_id,
            building_id=act.building_id,
            date=await get_company_date(session, company_id=act.company_id, time=act.closed_at),
            text=f"{job.title}\n{act.work_summary}".strip(),
            author_id=act.technician_id,
            visit_id=act.visit_id,
        )
    )
