import datetime
from uuid import UUID

from sqlmodel import Field

from plantroom.core.clock import get_current_time
from plantroom.core.models import Record, create_foreign_key, create_index


class BookEntry(Record, table=True):
    __tablename__ = "book_entries"
    __table_args__ = (
        create_foreign_key("building_id", "buildings"),
        create_foreign_key("author_id", "users"),
        create_foreign_key("visit_id", "visits"),
        create_index("building_id", "date", "created_at", "id"),
        create_index("visit_id", unique=True),
    )

    building_id: UUID
    date: datetime.date
    text: str
    author_id: UUID
    visit_id: UUID | None = None
    created_at: datetime.datetime = Field(default_factory=get_current_time)
