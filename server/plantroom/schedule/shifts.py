from datetime import date, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom.auth.actor import Actor
from plantroom.core.records import apply_changes, get_record, require_version
from plantroom.errors import ApiError, ErrorCode, FieldErrorCode
from plantroom.schedule.models import Shift
from plantroom.schedule.planner import ShiftPlanner, create_shifts, get_company_zone
from plantroom.schedule.rules import ONE_DAY, calculate_days_interval
from plantroom.schedule.schemas import (
    ScheduleWeek,
    ShiftBatchResult,
    ShiftCreate,
    ShiftRead,
    ShiftUpdate,
    SkipReason,
)
from plantroom.schedule.serializers import serialize_schedule_request
from plantroom.schedule.visibility import (
    select_overlapping_holidays,
    select_overlapping_shifts,
    select_visible_shifts,
)
from plantroom.sync.removals import add_removal
from plantroom.users.visibility import select_visible_users

ONE_WEEK = timedelta(weeks=1)

_ERROR_BY_REASON = {
    SkipReason.HOLIDAY: (ErrorCode.HOLIDAY_OVERLAP, {"date": FieldErrorCode.HOLIDAY_OVERLAP}),
    SkipReason.OVERLAP: (ErrorCode.SHIFT_OVERLAP, {"date": FieldErrorCode.SHIFT_OVERLAP}),
    SkipReason.INACTIVE: (ErrorCode.VALIDATION_FAILED, {"userId": FieldErrorCode.NOT_ASSIGNABLE}),
}


def _convert_to_plan(shift: Shift, zone: ZoneInfo) -> ShiftCreate:
    start = shift.start.astimezone(zone)
    return ShiftCreate(
        user_id=shift.user_id,
        date=start.date(),
        start_time=start.time(),
        end_time=shift.end.astimezone(zone).time(),
    )


async def _build_shift(
    session: AsyncSession, *, actor: Actor, plan: ShiftCreate, ignored_shift_id: UUID | None = None
) -> Shift:
    await get_record(session, select_visible_users(actor), plan.user_id, field="userId")
    planner = await ShiftPlanner.load(
        session, actor=actor, plans=[plan], ignored_shift_id=ignored_shift_id
    )
    outcome = planner.reserve_shift(plan)
    if isinstance(outcome, SkipReason):
        code, fields = _ERROR_BY_REASON[outcome]
        message = f"user {plan.user_id} cannot have a shift on {plan.date}: {outcome}"
        raise ApiError(code, message, fields=fields)
    return outcome


async def create_shift(session: AsyncSession, *, actor: Actor, body: ShiftCreate) -> Shift:
    shift = await _build_shift(session, actor=actor, plan=body)
    session.add(shift)
    return shift


async def update_shift(
    session: AsyncSession, *, actor: Actor, shift_id: UUID, body: ShiftUpdate
) -> Shift:
    shift = await get_record(session, select_visible_shifts(actor), shift_id)
    require_version(shift, body.version)
    zone = await get_company_zone(session, actor)
    plan = _convert_to_plan(shift, zone).model_copy(update=body.get_changes())
    edited = await _build_shift(session, actor=actor, plan=plan, ignored_shift_id=shift.id)
    apply_changes(shift, edited.model_dump(include={"user_id", "department_id", "start", "end"}))
    return shift


async def remove_shift(session: AsyncSession, shift: Shift) -> None:
    add_removal(session, shift)
    await session.delete(shift)


async def delete_shift(session: AsyncSession, *, actor: Actor, shift_id: UUID) -> None:
    await remove_shift(session, await get_record(session, select_visible_shifts(actor), shift_id))


async def copy_previous_week(
    session: AsyncSession, *, actor: Actor, week_start: date
) -> ShiftBatchResult:
    """Repeat the shifts that start in the week before `week_start`, at the same local times."""
    zone = await get_company_zone(session, actor)
    source = calculate_days_interval(
        first_day=week_start - ONE_WEEK, last_day=week_start - ONE_DAY, zone=zone
    )
    shifts = select_overlapping_shifts(actor, source).where(Shift.start >= source.start)
    plans = [
        _convert_to_plan(shift, zone)
        for shift in await session.exec(shifts.order_by(col(Shift.start)))
    ]
    for plan in plans:
        plan.date += ONE_WEEK
    return await create_shifts(session, actor=actor, plans=plans)


async def get_week(session: AsyncSession, *, actor: Actor, week_start: date) -> ScheduleWeek:
    last_day = week_start + ONE_WEEK - ONE_DAY
    zone = await get_company_zone(session, actor)
    week = calculate_days_interval(first_day=week_start, last_day=last_day, zone=zone)
    shifts = await session.exec(select_overlapping_shifts(actor, week))
    holidays = await session.exec(
        select_overlapping_holidays(actor, first_day=week_start, last_day=last_day)
    )
    return ScheduleWeek(
        shifts=[ShiftRead.model_validate(shift) for shift in shifts],
        holidays=[serialize_schedule_request(actor, holiday) for holiday in holidays],
    )
