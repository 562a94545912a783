from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field

from plantroom.buildings.schemas import CheckResult, EquipmentKind
from plantroom.core.models import (
    Record,
    Synced,
    TenantModel,
    Versioned,
    create_enum_type,
    create_foreign_key,
    create_index,
)


class Building(Synced, Versioned, Record, table=True):
    __tablename__ = "buildings"
    __table_args__ = (create_index("revision", "id"),)

    name: str
    address: str
    notes: str = ""
    archived: bool = False


class LinkKind(StrEnum):
    MANAGER = "manager"
    TECHNICIAN = "technician"


class BuildingLink(TenantModel, table=True):
    """One entry of a building's `managerUserIds` or `technicianUserIds`."""

    __tablename__ = "building_links"
    __table_args__ = (
        create_foreign_key("building_id", "buildings"),
        create_foreign_key("user_id", "users"),
        create_index("user_id"),
    )

    building_id: UUID = Field(primary_key=True)
    kind: LinkKind = Field(primary_key=True, sa_type=create_enum_type(LinkKind))
    user_id: UUID = Field(primary_key=True)


class Equipment(Record, table=True):
    __tablename__ = "equipment"
    __table_args__ = (create_foreign_key("building_id", "buildings"), create_index("building_id"))

    building_id: UUID
    position: int
    kind: EquipmentKind = Field(sa_type=create_enum_type(EquipmentKind))
    label: str
    serial: str | None = None
    # Visits keep referring to removed equipment.
    removed: bool = False
    last_checked_at: datetime | None = None
    last_check_result: CheckResult | None = Field(
        default=None, sa_type=create_enum_type(CheckResult)
    )
