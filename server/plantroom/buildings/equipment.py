"""A building's equipment list, and what approved visits last recorded about it."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any

from sqlalchemy.orm.attributes import flag_modified
from sqlmodel import col, not_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom.buildings.models import Building, Equipment
from plantroom.buildings.schemas import CheckResult, EquipmentInput
from plantroom.errors import ApiError, ErrorCode, FieldErrorCode
from plantroom.visits.models import Answer
from plantroom.visits.schemas import AnswerResult


async def replace_equipment(
    session: AsyncSession, *, building: Building, inputs: Sequence[EquipmentInput]
) -> bool:
    """Make the building's equipment equal to `inputs`, and return whether anything changed."""
    statement = select(Equipment).where(
        Equipment.building_id == building.id, not_(Equipment.removed)
    )
    unlisted_units = {unit.id: unit for unit in await session.exec(statement)}
    is_changed = False
    for position, item in enumerate(inputs):
        values: dict[str, Any] = item.model_dump(exclude={"id"}) | {"position": position}
        if item.id is None:
            session.add(
                Equipment(company_id=building.company_id, building_id=building.id, **values)
            )
            is_changed = True
        elif unit := unlisted_units.pop(item.id, None):
            unit.sqlmodel_update(values)
            is_changed = is_changed or session.is_modified(unit)
            # Rows are updated in one batch only when they set the same columns.
            for name in values:
                flag_modified(unit, name)
        else:
            raise ApiError(
                ErrorCode.NOT_FOUND,
                f"equipment {item.id} was not found in building {building.id}",
                fields={f"equipment.{position}.id": FieldErrorCode.NOT_FOUND},
            )
    for unit in unlisted_units.values():
        unit.removed = True
    return is_changed or bool(unlisted_units)


async def record_checks(
    session: AsyncSession, *, answers: Sequence[Answer], time: datetime
) -> None:
    """Update each unit's last check, unless it is later than `time`. N/A is no check."""
    checked_ids = {
        answer.equipment_id for answer in answers if answer.result != AnswerResult.NOT_APPLICABLE
    }
    faulty_ids = {answer.equipment_id for answer in answers if answer.result == AnswerResult.FAULT}
    for unit in await session.exec(select(Equipment).where(col(Equipment.id).in_(checked_ids))):
        if unit.last_checked_at is None or unit.last_checked_at <= time:
            unit.last_checked_at = time
            unit.last_check_result = CheckResult.FAULT if unit.id in faulty_ids else CheckResult.OK
