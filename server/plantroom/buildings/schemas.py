from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from plantroom import limits
from plantroom.core.schemas import (
    OMITTED,
    DecimalString,
    LongText,
    Name,
    OptionalSerial,
    RequestModel,
    ResponseModel,
    UpdateModel,
    require_unique,
)


class EquipmentKind(StrEnum):
    HEATING_UNIT = "heatingUnit"
    WATER_METER = "waterMeter"
    PUMP = "pump"
    VALVE = "valve"


class CheckResult(StrEnum):
    OK = "ok"
    FAULT = "fault"


class EquipmentInput(RequestModel):
    id: UUID | None = Field(default=None, description="Absent for a new unit.")
    kind: EquipmentKind
    label: Name
    serial: OptionalSerial = None


def _validate_equipment_ids(equipment: list[EquipmentInput]) -> list[EquipmentInput]:
    require_unique((unit.id for unit in equipment if unit.id), name="equipment id")
    return equipment


Address = Annotated[str, StringConstraints(min_length=1, max_length=limits.MAX_ADDRESS_LENGTH)]
EquipmentList = Annotated[
    list[EquipmentInput],
    Field(max_length=limits.MAX_BUILDING_EQUIPMENT),
    AfterValidator(_validate_equipment_ids),
]
UserIds = Annotated[list[UUID], Field(max_length=limits.MAX_BUILDING_USERS)]


class BuildingCreate(RequestModel):
    name: Name
    address: Address
    notes: LongText = ""
    equipment: EquipmentList = Field(default_factory=list)
    manager_user_ids: UserIds = Field(default_factory=list)
    technician_user_ids: UserIds = Field(default_factory=list)


class BuildingUpdate(UpdateModel):
    """Each list replaces the stored one. Equipment left out of `equipment` is removed."""

    name: Name = OMITTED
    address: Address = OMITTED
    notes: LongText = OMITTED
    equipment: EquipmentList = OMITTED
    manager_user_ids: UserIds = OMITTED
    technician_user_ids: UserIds = OMITTED


class LastCheckRead(ResponseModel):
    checked_at: datetime
    result: CheckResult


class LastReadingRead(ResponseModel):
    text: str
    reading: DecimalString
    unit: str | None
    read_at: datetime


class EquipmentRead(ResponseModel):
    """`lastCheck` and `lastReadings` come from approved visits only."""

    id: UUID
    kind: EquipmentKind
    label: str
    serial: str | None
    last_check: LastCheckRead | None
    last_readings: dict[str, LastReadingRead] = Field(description="Keyed by template item ID.")


class ClientBuildingRead(ResponseModel):
    id: UUID
    name: str
    address: str
    archived: bool
    equipment: list[EquipmentRead]


class BuildingRead(ClientBuildingRead):
    notes: str
    manager_user_ids: list[UUID]
    technician_user_ids: list[UUID]
    version: int
