"""Opening and closing faults as acts are approved, which may be in any order."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom.acts.models import Act
from plantroom.acts.schemas import ActStatus
from plantroom.faults.models import Fault
from plantroom.visits.models import Answer
from plantroom.visits.schemas import AnswerResult

# The equipment ID and the item ID
CheckKey = tuple[UUID | None, UUID]

_REPORT_FIELDS = {"visit_id", "equipment_kind", "equipment_label", "text"}


async def _find_resolved_keys(session: AsyncSession, *, act: Act) -> set[CheckKey]:
    """Return the items that a later visit marked OK, or a manager closed since `act` arrived."""
    later_checks = select(Answer.equipment_id, Answer.item_id).where(
        Answer.visit_id == Act.visit_id,
        Answer.result == AnswerResult.OK,
        Act.building_id == act.building_id,
        Act.status == ActStatus.APPROVED,
        Act.closed_at > act.checked_at,
        Act.received_at > act.checked_at,
    )
    later_closings = select(Fault.equipment_id, Fault.item_id).where(
        Fault.building_id == act.building_id,
        col(Fault.closed_by_id).is_not(None),
        col(Fault.closed_at) > act.received_at,
    )
    rows = [*await session.exec(later_checks), *await session.exec(later_closings)]
    return {(equipment_id, item_id) for equipment_id, item_id in rows}


def _create_fault(*, act: Act, answer: Answer) -> Fault:
    return Fault(
        building_id=act.building_id,
        opened_at=act.checked_at,
        reported_at=act.checked_at,
        **answer.model_dump(
            include={"company_id", "equipment_id", "item_id", "comment", "photo_keys"}
            | _REPORT_FIELDS
        ),
    )


def _apply_repeated_report(fault: Fault, *, answer: Answer, time: datetime) -> None:
    """The latest report wins, but a comment or photo is never replaced by none."""
    fault.opened_at = min(fault.opened_at, time)
    is_latest = time >= fault.reported_at
    if is_latest:
        fault.sqlmodel_update(answer.model_dump(include=_REPORT_FIELDS) | {"reported_at": time})
    if answer.comment and (is_latest or not fault.comment):
        fault.comment = answer.comment
    if answer.photo_keys and (is_latest or not fault.photo_keys):
        fault.photo_keys = answer.photo_keys


def _apply_ok_result(fault: Fault, *, time: datetime) -> None:
    if time > fault.reported_at:
        fault.closed_at = time
    elif time > fault.opened_at:
        # The item was in order between two reports.
        fault.opened_at = fault.reported_at


async def track_faults(session: AsyncSession, *, act: Act, answers: Sequence[Answer]) -> None:
    """Apply the answers of the newly approved `act`. An N/A answer changes nothing."""
    statement = select(Fault).where(
        Fault.building_id == act.building_id, col(Fault.closed_at).is_(None)
    )
    open_faults = {
        (fault.equipment_id, fault.item_id): fault for fault in await session.exec(statement)
    }
    resolved_keys = await _find_resolved_keys(session, act=act) if act.fault_count else set()
    for answer in answers:
        key = (answer.equipment_id, answer.item_id)
        fault = open_faults.get(key)
        if answer.result == AnswerResult.OK and fault:
            _apply_ok_result(fault, time=act.checked_at)
        elif answer.result == AnswerResult.FAULT and key not in resolved_keys:
            if fault:
                _apply_repeated_report(fault, answer=answer, time=act.checked_at)
            else:
                session.add(_create_fault(act=act, answer=answer))
