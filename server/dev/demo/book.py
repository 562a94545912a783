from datetime import time

from pydantic import BaseModel

from dev.demo.workspace import Workspace
from plantroom.book.schemas import BookEntryCreate
from plantroom.book.service import create_manual_entry


class BookEntrySource(BaseModel, extra="forbid"):
    building: str
    day_offset: int
    text: str


async def seed_book_entries(workspace: Workspace) -> None:
    for source in map(BookEntrySource.model_validate, workspace.source["book_entries"]):
        with workspace.set_clock(workspace.get_time(source.day_offset, time(16))):
            await create_manual_entry(
                workspace.session,
                actor=workspace.manager,
                building_id=workspace.buildings[source.building].id,
                body=BookEntryCreate(date=workspace.get_date(source.day_offset), text=source.text),
            )
