from datetime import datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from plantroom.buildings.schemas import EquipmentKind
from plantroom.core.models import (
    Record,
    TenantModel,
    create_enum_type,
    create_foreign_key,
    create_index,
)
from plantroom.visits.schemas import AnswerResult


class Visit(Record, table=True):
    """A closed visit, with the ID and times of the phone. It and its rows never change."""

    __tablename__ = "visits"
    __table_args__ = (
        create_foreign_key("job_id", "jobs"),
        create_foreign_key("technician_id", "users"),
    )

    job_id: UUID
    technician_id: UUID
    started_at: datetime
    closed_at: datetime
    signature_png: bytes = Field(repr=False)
    # Tells a replay from a different visit with the same ID
    content_sha256: str


class VisitRow(TenantModel):
    visit_id: UUID = Field(primary_key=True)
    position: int = Field(primary_key=True)


class Answer(VisitRow, table=True):
    __tablename__ = "answers"
    __table_args__ = (
        create_foreign_key("visit_id", "visits"),
        create_foreign_key("equipment_id", "equipment"),
        create_index("equipment_id", "item_id"),
    )

    item_id: UUID
    equipment_id: UUID | None
    equipment_kind: EquipmentKind = Field(sa_type=create_enum_type(EquipmentKind))
    equipment_label: str | None
    equipment_serial: str | None
    text: str
    needs_reading: bool
    unit: str | None
    result: AnswerResult = Field(sa_type=create_enum_type(AnswerResult))
    reading: Decimal | None
    comment: str
    cumulative: bool
    meter_replaced: bool
    # `ReadingWarning` objects
    warnings: list[dict[str, Any]] = Field(sa_type=JSONB)
    # Keys of the visit's photos
    photo_keys: list[str] = Field(sa_type=JSONB)


class Material(VisitRow, table=True):
    __tablename__ = "materials"
    __table_args__ = (create_foreign_key("visit_id", "visits"),)

    name: str
    quantity: Decimal
    unit: str


class VisitPhoto(VisitRow, table=True):
    __tablename__ = "visit_photos"
    __table_args__ = (
        create_foreign_key("visit_id", "visits"),
        create_foreign_key("remote_key", "media_files", "key"),
        create_index("remote_key"),
    )

    remote_key: str
    taken_at: datetime
