from typing import Any

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from plantroom.core.models import Record, Synced, Versioned, create_index


class Template(Synced, Versioned, Record, table=True):
    __tablename__ = "templates"
    __table_args__ = (create_index("revision", "id"),)

    name: str
    # `TemplateItemRead` objects. Answers copy an item, so no row refers to one.
    items: list[dict[str, Any]] = Field(sa_type=JSONB)
    # Closed jobs keep referring to a deleted template.
    deleted: bool = False
