from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from plantroom.buildings.schemas import EquipmentKind
from plantroom.core.models import Record, create_enum_type, create_foreign_key, create_index


class Fault(Record, table=True):
    """A checklist item that approved visits found faulty. It is open while `closed_at` is null."""

    __tablename__ = "faults"
    __table_args__ = (
        create_foreign_key("building_id", "buildings"),
        create_foreign_key("equipment_id", "equipment"),
        create_foreign_key("visit_id", "visits"),
        create_foreign_key("follow_up_job_id", "jobs"),
        create_foreign_key("closed_by_id", "users"),
        create_index("building_id", "closed_at"),
        create_index("closed_at"),
        Index("ix_faults_open", "company_id", "building_id", postgresql_where="closed_at IS NULL"),
    )

    building_id: UUID
    # Null for an item whose building lists no unit of its kind
    equipment_id: UUID | None
    item_id: UUID
    opened_at: datetime

    # From the latest visit that reported the fault
    visit_id: UUID
    reported_at: datetime
    equipment_kind: EquipmentKind = Field(sa_type=create_enum_type(EquipmentKind))
    equipment_label: str | None
    text: str
    comment: str
    # Photos of approved visits, whose rows keep the files referenced and visible
    photo_keys: list[str] = Field(sa_type=JSONB)

    follow_up_job_id: UUID | None = None
    follow_up_job_number: int | None = None
    closed_at: datetime | None = None
    # Null when a visit closed the fault
    closed_by_id: UUID | None = None
