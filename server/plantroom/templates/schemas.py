from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, ValidationInfo, field_validator

from plantroom import limits
from plantroom.buildings.schemas import EquipmentKind
from plantroom.core.schemas import (
    OMITTED,
    ItemText,
    Name,
    OptionalUnit,
    RequestModel,
    ResponseModel,
    UpdateModel,
    create_field_error,
    require_unique,
)
from plantroom.errors import FieldErrorCode


class TemplateItemInput(RequestModel):
    id: UUID | None = Field(
        default=None, description="Absent for a new item. Last readings are keyed by it."
    )
    equipment_kind: EquipmentKind
    text: ItemText
    needs_reading: bool = False
    unit: OptionalUnit = Field(default=None, validate_default=True)

    @field_validator("unit")
    @classmethod
    def validate_unit(cls, unit: str | None, info: ValidationInfo) -> str | None:
        if not info.data.get("needs_reading"):
            return None
        if unit is None:
            raise create_field_error(FieldErrorCode.REQUIRED, "needsReading requires a unit")
        return unit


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


class TemplateRead(ResponseModel):
    id: UUID
    name: str
    items: list[TemplateItemRead]
    version: int
