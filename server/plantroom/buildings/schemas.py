from datetime import date, datetime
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


class MonthlyUseRead(ResponseModel):
    month: date = Field(description="The month's first day, in the company's time zone.")
    use: DecimalString


class LastReadingRead(ResponseModel):
    text: str
    reading: DecimalString
    unit: str | None
    read_at: datetime
    cumulative: bool
    replaced: bool = Field(description="The meter has been replaced since this reading.")
    replacement_times: list[datetime] = Field(description="Oldest first.")
    usual_daily_use: DecimalString | None = Field(description="Of the meter installed now.")
    monthly_use: list[MonthlyUseRead] = Field(description="Of that meter too, oldest first.")


class EquipmentRead(ResponseModel):
    """`lastCheck` and `lastReadings` come from approved visits only."""

    id: UUID
    kind: EquipmentKind
    label: str
    serial: str | None
    last_check: LastCheckRead | None
    last_readings: dict[str, LastReadingRead] = Field(description="Keyed by template item ID.")


class FaultRead(ResponseModel):
    """An open fault. `visitId`, the comment and the photos are those of its latest report."""

    id: UUID
    equipment_id: UUID | None
    equipment_kind: EquipmentKind
    equipment_label: str | None
    item_id: UUID
    text: str
    comment: str
    photo_keys: list[str]
    visit_id: UUID
    opened_at: datetime
    follow_up_job_id: UUID | None
    follow_up_job_number: int | None


class ClientBuildingRead(ResponseModel):
    id: UUID
    name: str
    address: str
    archived: bool
    equipment: list[EquipmentRead]
    open_faults: list[FaultRead] = Field(description="Oldest first.")


class BuildingRead(ClientBuildingRead):
    notes: str
    manager_user_ids: list[UUID]
    technician_user_ids: list[UUID]
    version: int
