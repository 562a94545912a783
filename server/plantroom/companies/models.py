from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field

from plantroom.companies.schemas import Language
from plantroom.core.clock import get_current_time
from plantroom.core.models import Synced, Versioned, create_enum_type


class Company(Synced, Versioned, table=True):
    __tablename__ = "companies"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    name: str
    time_zone: str
    currency: str
    language: Language = Field(sa_type=create_enum_type(Language))
    created_at: datetime = Field(default_factory=get_current_time)
