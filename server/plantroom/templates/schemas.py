from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, ValidationInfo, field_validator

from plantroom import limits
from plantroom.buildings.schemas import EquipmentKind
from plantroom.core.schemas import (
    OMITTED,
    DecimalString,
    ItemText,
    Name,
    OptionalUnit,
    Reading,
    RequestModel,
    ResponseModel,
    UpdateModel,
    create_field_error,
    require_unique,
)
from plantroom.errors import FieldErrorCode


class TemplateItemInput(RequestModel):
    id: UUID | None = Field(
        default=None,
        description="Readings and open faults are keyed by it. An item without one takes the ID of"
        " the same item in another template, or else a new ID.",
    )
    equipment_kind: EquipmentKind
    text: ItemText
    needs_reading: bool = False
    unit: OptionalUnit = Field(default=None, validate_default=True)
    cumulative: bool = Field(default=False, description="The reading is a meter's running total.")
    expected_min: Reading | None = None
    expected_max: Reading | None = None

    @field_validator("unit")
    @classmethod
    def validate_unit(cls, unit: str | None, info: ValidationInfo) -> str | None:
        if not info.data.get("needs_reading"):
            return None
        if unit is None:
            raise create_field_error(FieldErrorCode.REQUIRED, "needsReading requires a unit")
        return unit

    @field_validator("cumulative")
    @classmethod
    def validate_cumulative(cls, cumulative: bool, info: ValidationInfo) -> bool:
        return cumulative and bool(info.data.get("needs_reading"))

    @field_validator("expected_min", "expected_max")
    @classmethod
    def validate_bound(cls, bound: Decimal | None, info: ValidationInfo) -> Decimal | None:
        if bound is None or not info.data.get("needs_reading"):
            return None
        if bound < (info.data.get("expected_min") or 0):
            raise create_field_error(FieldErrorCode.TOO_SMALL, "expectedMax is below expectedMin")
        return bound


def _validate_item_ids(items: list[TemplateItemInput]) -> list[TemplateItemInput]:
    require_unique((item.id for item in items if item.id), name="item id")
    return items


TemplateItemList = Annotated[
    list[TemplateItemInput],
    Field(min_length=1, max_length=limits.MAX_TEMPLATE_ITEMS),
    AfterValidator(_validate_item_ids),
]


class TemplateCreate(RequestModel):
    name: Name
    items: TemplateItemList


class TemplateUpdate(UpdateModel):
    name: Name = OMITTED
    items: TemplateItemList = OMITTED


class TemplateItemRead(ResponseModel):
    id: UUID
    equipment_kind: EquipmentKind
    text: str
    needs_reading: bool
    unit: str | None
    cumulative: bool
    expected_min: DecimalString | None
    expected_max: DecimalString | None


class TemplateRead(ResponseModel):
    id: UUID
    name: str
    items: list[TemplateItemRead]
    version: int
