from datetime import datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, DateTime
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from plantroom.core.models import TenantModel, create_foreign_key


class ReadingSeries(TenantModel, table=True):
    """A summary, bounded in size, of the approved readings of one item on one unit of equipment."""

    __tablename__ = "reading_series"
    __table_args__ = (
        create_foreign_key("building_id", "buildings"),
        create_foreign_key("equipment_id", "equipment"),
    )

    building_id: UUID = Field(primary_key=True)
    equipment_id: UUID = Field(primary_key=True)
    item_id: UUID = Field(primary_key=True)

    # The newest reading
    text: str
    reading: Decimal
    unit: str | None
    cumulative: bool
    read_at: datetime

    # Oldest first
    replacement_times: list[datetime] = Field(
        default_factory=list, sa_type=ARRAY(DateTime(timezone=True))
    )
    # The newest `Sample` objects of the meter that is installed now, oldest first
    samples: list[dict[str, Any]] = Field(default_factory=list, sa_type=JSONB)
    # Calculated from `samples`, for a cumulative meter
    usual_daily_use: Decimal | None = None
    monthly_use: list[dict[str, Any]] = Field(default_factory=list, sa_type=JSONB)
