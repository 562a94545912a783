from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom.auth.actor import Actor
from plantroom.core.clock import get_current_time
from plantroom.core.records import get_record, has_rows
from plantroom.errors import ApiError, ErrorCode, FieldErrorCode
from plantroom.notices.schemas import NoticeKind
from plantroom.notices.service import add_notices
from plantroom.schedule.models import ScheduleRequest, Shift
from plantroom.schedule.planner import create_shifts, get_company_zone
from plantroom.schedule.rules import Interval, calculate_days_interval, list_days
from plantroom.schedule.schemas import (
    ScheduleRequestCreate,
    ScheduleRequestDecision,
    ScheduleRequestKind,
    ScheduleRequestStatus,
    ShiftCreate,
    ShiftHours,
)
from plantroom.schedule.shifts import remove_shift
from plantroom.schedule.visibility import (
    select_overlapping_holidays,
    select_overlapping_shifts,
    select_visible_schedule_requests,
)
from plantroom.sync.removals import add_removal
from plantroom.users.queries import get_manager_ids


def _require_pending(request: ScheduleRequest) -> None:
    if request.status != ScheduleRequestStatus.PENDING:
        raise ApiError(
            ErrorCode.SCHEDULE_REQUEST_DECIDED,
            f"schedule request {request.id} has status {request.status}, expected pending",
        )


async def _require_no_holiday(
    session: AsyncSession, *, actor: Actor, request: ScheduleRequest
) -> None:
    holidays = select_overlapping_holidays(
        actor, first_day=request.from_date, last_day=request.to_date
    )
    if await has_rows(session, holidays.where(ScheduleRequest.user_id == request.user_id)):
        raise ApiError(
            ErrorCode.HOLIDAY_OVERLAP,
            f"user {request.user_id} has a holiday within {request.from_date}..{request.to_date}",
            fields={"to": FieldErrorCode.HOLIDAY_OVERLAP},
        )


async def _get_interval(
    session: AsyncSession, *, actor: Actor, request: ScheduleRequest
) -> Interval:
    zone = await get_company_zone(session, actor)
    return calculate_days_interval(first_day=request.from_date, last_day=request.to_date, zone=zone)


async def _approve_holiday(
    session: AsyncSession, *, actor: Actor, request: ScheduleRequest
) -> None:
    await _require_no_holiday(session, actor=actor, request=request)
    interval = await _get_interval(session, actor=actor, request=request)
    shifts = select_overlapping_shifts(actor, interval).where(Shift.user_id == request.user_id)
    for shift in (await session.exec(shifts)).all():
        await remove_shift(session, shift)


async def _approve_shifts(
    session: AsyncSession, *, actor: Actor, request: ScheduleRequest, hours: ShiftHours | None
) -> None:
    if hours is None:
        raise ApiError(
            ErrorCode.VALIDATION_FAILED,
            "hours is required to approve a shift request",
            fields={"hours": FieldErrorCode.REQUIRED},
        )
    plans = [
        ShiftCreate(user_id=request.user_id, date=day, **hours.model_dump())
        for day in list_days(first_day=request.from_date, last_day=request.to_date)
    ]
    if (await create_shifts(session, actor=actor, plans=plans)).created_count == 0:
        raise ApiError(
            ErrorCode.NO_FREE_DAYS,
            f"user {request.user_id} can take no shift in {request.from_date}..{request.to_date}",
        )


async def _record_decision(
    session: AsyncSession, *, actor: Actor, request: ScheduleRequest, status: ScheduleRequestStatus
) -> None:
    interval = await _get_interval(session, actor=actor, request=request)
    request.status = status
    request.decided_by = actor.id
    request.window_time = max(get_current_time(), interval.end)
    add_notices(
        session,
        kind=NoticeKind.SCHEDULE_REQUEST_DECIDED,
        actor=actor,
        recipient_ids=[request.user_id],
        ref_id=request.id,
    )


async def create_request(
    session: AsyncSession, *, actor: Actor, body: ScheduleRequestCreate
) -> ScheduleRequest:
    request = ScheduleRequest(company_id=actor.company_id, user_id=actor.id, **body.model_dump())
    await _require_no_holiday(session, actor=actor, request=request)
    add_notices(
        session,
        kind=NoticeKind.SCHEDULE_REQUEST_FILED,
        actor=actor,
        recipient_ids=await get_manager_ids(session),
        ref_id=request.id,
    )
    session.add(request)
    return request


async def withdraw_request(session: AsyncSession, *, actor: Actor, request_id: UUID) -> None:
    request = await get_record(session, select_visible_schedule_requests(actor), request_id)
    if request.user_id != actor.id:
        raise ApiError(
            ErrorCode.FORBIDDEN, f"user {actor.id} is not the author of request {request.id}"
        )
    _require_pending(request)
    add_removal(session, request)
    await session.delete(request)


async def decide_request(
    session: AsyncSession, *, actor: Actor, request_id: UUID, body: ScheduleRequestDecision
) -> ScheduleRequest:
    """Approving a holiday deletes the shifts that overlap it, and leaves jobs assigned.

    Approving a shift request creates a shift on each of its days that is free.
    """
    request = await get_record(session, select_visible_schedule_requests(actor), request_id)
    _require_pending(request)
    status = ScheduleRequestStatus.APPROVED
    if body.decision == "decline":
        status = ScheduleRequestStatus.DECLINED
    elif request.kind == ScheduleRequestKind.HOLIDAY:
        await _approve_holiday(session, actor=actor, request=request)
    else:
        await _approve_shifts(session, actor=actor, request=request, hours=body.hours)
    await _record_decision(session, actor=actor, request=request, status=status)
    return request


async def cancel_holiday(
    session: AsyncSession, *, actor: Actor, request_id: UUID
) -> ScheduleRequest:
    """Decline a holiday that was approved, which frees its days."""
    holidays = select_visible_schedule_requests(actor).where(
        ScheduleRequest.kind == ScheduleRequestKind.HOLIDAY,
        ScheduleRequest.status == ScheduleRequestStatus.APPROVED,
    )
    request = await get_record(session, holidays, request_id)
    await _record_decision(
        session, actor=actor, request=request, status=ScheduleRequestStatus.DECLINED
    )
    # Colleagues see only approved holidays.
    add_removal(session, request)
    return request
