from datetime import datetime
from uuid import UUID

from pydantic import AwareDatetime, Field

from plantroom.core.schemas import OptionalSerial, Page, RequestModel, ResponseModel
from plantroom.visits.schemas import AnswerRead, ClientAnswerRead


class MeterReplacementCreate(RequestModel):
    item_id: UUID = Field(description="A key of the equipment's `lastReadings`.")
    replaced_at: AwareDatetime
    serial: OptionalSerial = Field(default=None, description="The equipment's new serial, if any.")


class EquipmentCheckRead(ResponseModel):
    """An approved visit, with its answers about one unit of equipment, except the N/A ones."""

    visit_id: UUID
    technician_id: UUID
    closed_at: datetime
    answers: list[AnswerRead | ClientAnswerRead]


class EquipmentCheckPage(Page[EquipmentCheckRead]):
    pass
