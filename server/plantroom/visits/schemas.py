from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field, ValidationInfo, field_validator

from plantroom import limits
from plantroom.acts.schemas import ActInput, ActRead, ClientActRead
from plantroom.buildings.schemas import EquipmentKind
from plantroom.core.schemas import (
    DecimalString,
    ItemText,
    Name,
    OptionalSerial,
    OptionalUnit,
    Quantity,
    Reading,
    RequestModel,
    ResponseModel,
    Unit,
    create_field_error,
    require_unique,
)
from plantroom.errors import FieldErrorCode
from plantroom.media.schemas import UNIQUE_PHOTO_KEYS, ImageKey, PhotoInput, PhotoRead


class AnswerResult(StrEnum):
    OK = "ok"
    FAULT = "fault"
    NOT_APPLICABLE = "na"


class ReadingWarningKind(StrEnum):
    BELOW_RANGE = "belowRange"
    ABOVE_RANGE = "aboveRange"
    DECREASED = "decreased"
    HIGH_USE = "highUse"


class ReadingWarning(RequestModel):
    """What the phone showed beside a reading. Only the phone has the rule, since it is offline."""

    kind: ReadingWarningKind
    actual: Reading = Field(description="The reading, or for `highUse` the use per day.")
    expected: Reading = Field(description="The bound, the last reading or the usual use per day.")


class AnswerInput(RequestModel):
    """A result, with the item and equipment as they were when the visit started."""

    item_id: UUID
    equipment_id: UUID | None = None
    equipment_kind: EquipmentKind
    equipment_label: Name | None = None
    equipment_serial: OptionalSerial = None
    text: ItemText
    needs_reading: bool
    unit: OptionalUnit = None
    result: AnswerResult
    reading: Reading | None = Field(default=None, validate_default=True)
    comment: str = Field(default="", max_length=limits.MAX_COMMENT_LENGTH)
    cumulative: bool = False
    meter_replaced: bool = Field(default=False, description="The reading starts a new series.")
    warnings: list[ReadingWarning] = Field(default_factory=list, max_length=len(ReadingWarningKind))
    photo_keys: list[ImageKey] = Field(
        default_factory=list,
        max_length=limits.MAX_VISIT_PHOTOS,
        description="Each is the `remoteKey` of one of the visit's photos.",
    )

    @field_validator("reading")
    @classmethod
    def validate_reading(cls, reading: Decimal | None, info: ValidationInfo) -> Decimal | None:
        if not info.data.get("needs_reading"):
            return None
        if reading is None:
            raise create_field_error(FieldErrorCode.REQUIRED, "needsReading requires a reading")
        return reading

    @field_validator("warnings")
    @classmethod
    def validate_warnings(
        cls, warnings: list[ReadingWarning], info: ValidationInfo
    ) -> list[ReadingWarning]:
        is_applicable = info.data.get("result") != AnswerResult.NOT_APPLICABLE
        return warnings if is_applicable and info.data.get("needs_reading") else []

    @field_validator("photo_keys")
    @classmethod
    def validate_photo_keys(cls, photo_keys: list[str]) -> list[str]:
        require_unique(photo_keys, name="photoKeys")
        return photo_keys


class MaterialInput(RequestModel):
    name: Name
    quantity: Quantity
    unit: Unit


class VisitCreate(RequestModel):
    id: UUID
    job_id: UUID
    started_at: AwareDatetime
    closed_at: AwareDatetime
    answers: list[AnswerInput] = Field(max_length=limits.MAX_VISIT_ANSWERS)
    materials: list[MaterialInput] = Field(max_length=limits.MAX_VISIT_MATERIALS)
    photos: Annotated[
        list[PhotoInput], Field(max_length=limits.MAX_VISIT_PHOTOS), UNIQUE_PHOTO_KEYS
    ]
    act: ActInput

    @field_validator("answers")
    @classmethod
    def validate_answer_keys(cls, answers: list[AnswerInput]) -> list[AnswerInput]:
        keys = ((answer.item_id, answer.equipment_id) for answer in answers)
        require_unique(keys, name="(itemId, equipmentId)")
        return answers

    @field_validator("photos")
    @classmethod
    def validate_answer_photos(
        cls, photos: list[PhotoInput], info: ValidationInfo
    ) -> list[PhotoInput]:
        answer_keys = {key for answer in info.data.get("answers", []) for key in answer.photo_keys}
        if not answer_keys <= {photo.remote_key for photo in photos}:
            raise create_field_error(
                FieldErrorCode.INVALID, "photos must contain the photoKeys of every answer"
            )
        return photos


class ClientAnswerRead(ResponseModel):
    item_id: UUID
    equipment_id: UUID | None
    equipment_kind: EquipmentKind
    equipment_label: str | None
    equipment_serial: str | None
    text: str
    needs_reading: bool
    unit: str | None
    result: AnswerResult
    reading: DecimalString | None
    comment: str
    cumulative: bool
    meter_replaced: bool
    photo_keys: list[str]


class AnswerRead(ClientAnswerRead):
    warnings: list[ReadingWarning]


class MaterialRead(ResponseModel):
    name: str
    quantity: DecimalString
    unit: str


class ClientVisitRead(ResponseModel):
    id: UUID
    job_id: UUID
    technician_id: UUID
    started_at: datetime
    closed_at: datetime
    answers: Sequence[ClientAnswerRead]
    materials: list[MaterialRead]
    photos: list[PhotoRead]
    act: ClientActRead


class VisitRead(ClientVisitRead):
    answers: Sequence[AnswerRead]
    act: ActRead
