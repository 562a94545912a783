from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom.acts.models import Act
from plantroom.acts.schemas import ActStatus
from plantroom.acts.service import ActCursor
from plantroom.acts.visibility import select_visible_acts
from plantroom.auth.actor import Actor
from plantroom.buildings.models import Building
from plantroom.buildings.service import get_building
from plantroom.buildings.visibility import select_visible_equipment
from plantroom.companies.models import Company
from plantroom.core.clock import get_current_time
from plantroom.core.models import mark_changed
from plantroom.core.pagination import PageQuery, fetch_page
from plantroom.core.records import create_response, get_record, load_children
from plantroom.errors import ApiError, ErrorCode, FieldErrorCode
from plantroom.meters.models import ReadingSeries
from plantroom.meters.schemas import EquipmentCheckPage, EquipmentCheckRead, MeterReplacementCreate
from plantroom.meters.series import add_replacement
from plantroom.visits.models import Answer
from plantroom.visits.schemas import AnswerRead, AnswerResult, ClientAnswerRead


async def list_equipment_checks(
    session: AsyncSession, *, actor: Actor, equipment_id: UUID, query: PageQuery
) -> EquipmentCheckPage:
    unit = await get_record(session, select_visible_equipment(actor), equipment_id)
    unit_answers = select(Answer).where(
        Answer.equipment_id == unit.id, Answer.result != AnswerResult.NOT_APPLICABLE
    )
    statement = select_visible_acts(actor).where(
        Act.building_id == unit.building_id,
        Act.status == ActStatus.APPROVED,
        unit_answers.where(Answer.visit_id == Act.visit_id).exists(),
    )
    acts, next_cursor = await fetch_page(session, statement, cursor_type=ActCursor, query=query)
    answers = await load_children(
        session,
        unit_answers.order_by(col(Answer.position)),
        parent_column="visit_id",
        parent_ids=[act.visit_id for act in acts],
    )
    answer_schema = ClientAnswerRead if actor.is_client else AnswerRead
    items = [
        create_response(
            EquipmentCheckRead,
            act,
            answers=[answer_schema.model_validate(answer) for answer in answers[act.visit_id]],
        )
        for act in acts
    ]
    return EquipmentCheckPage(items=items, next_cursor=next_cursor)


async def replace_meter(
    session: AsyncSession, *, actor: Actor, equipment_id: UUID, body: MeterReplacementCreate
) -> Building:
    """Start a new series of readings, and return the meter's building."""
    unit = await get_record(session, select_visible_equipment(actor), equipment_id)
    series = await session.get(
        ReadingSeries, (unit.company_id, unit.building_id, unit.id, body.item_id)
    )
    if series is None or not series.cumulative:
        raise ApiError(
            ErrorCode.NOT_FOUND,
            f"equipment {unit.id} has no cumulative readings of item {body.item_id}",
            fields={"itemId": FieldErrorCode.NOT_FOUND},
        )
    company = await session.get_one(Company, actor.company_id)
    # A time in the future would discard every reading until then.
    time = min(body.replaced_at, get_current_time())
    add_replacement(series, time=time, time_zone=company.time_zone)

    building = await get_building(session, actor=actor, building_id=unit.building_id)
    if body.serial and body.serial != unit.serial:
        unit.serial = body.serial
        building.version += 1
    mark_changed(building)
    return building
