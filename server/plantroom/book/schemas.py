import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from plantroom.core.schemas import LongText, Page, RequestModel, ResponseModel


class BookEntryCreate(RequestModel):
    date: datetime.date
    text: Annotated[LongText, StringConstraints(min_length=1)]


class BookEntryRead(ResponseModel):
    """`visitId` is set on the entry that an act's approval wrote, and null on a manual entry."""

    id: UUID
    building_id: UUID
    date: datetime.date
    text: str
    author_id: UUID
    visit_id: UUID | None
    created_at: datetime.datetime


class BookEntryPage(Page[BookEntryRead]):
    pass
