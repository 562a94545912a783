from typing import Annotated
from uuid import UUID

from fastapi import Query

from plantroom.core.routing import create_router
from plantroom.core.schemas import Acknowledgement
from plantroom.dependencies import ManagerActor, ReadSession, StaffActor, WriteSession
from plantroom.schedule import requests, shifts
from plantroom.schedule.schemas import (
    ScheduleRequestCreate,
    ScheduleRequestDecision,
    ScheduleRequestRead,
    ScheduleWeek,
    ShiftBatchResult,
    ShiftCreate,
    ShiftRead,
    ShiftUpdate,
    WeekSelection,
)
from plantroom.schedule.serializers import serialize_schedule_request

router = create_router("schedule")


@router.get("/schedule")
async def get_schedule_week(
    actor: StaffActor, session: ReadSession, query: Annotated[WeekSelection, Query()]
) -> ScheduleWeek:
    return await shifts.get_week(session, actor=actor, week_start=query.week_start)


@router.post("/schedule/copy")
async def copy_previous_week(
    actor: ManagerActor, session: WriteSession, body: WeekSelection
) -> ShiftBatchResult:
    return await shifts.copy_previous_week(session, actor=actor, week_start=body.week_start)


@router.post("/shifts")
async def create_shift(actor: ManagerActor, session: WriteSession, body: ShiftCreate) -> ShiftRead:
    return ShiftRead.model_validate(await shifts.create_shift(session, actor=actor, body=body))


@router.patch("/shifts/{id}")
async def update_shift(
    actor: ManagerActor, session: WriteSession, id: UUID, body: ShiftUpdate
) -> ShiftRead:
    shift = await shifts.update_shift(session, actor=actor, shift_id=id, body=body)
    return ShiftRead.model_validate(shift)


@router.delete("/shifts/{id}")
async def delete_shift(actor: ManagerActor, session: WriteSession, id: UUID) -> Acknowledgement:
    await shifts.delete_shift(session, actor=actor, shift_id=id)
    return Acknowledgement(ok=True)


@router.post("/schedule-requests")
async def create_schedule_request(
    actor: StaffActor, session: WriteSession, body: ScheduleRequestCreate
) -> ScheduleRequestRead:
    request = await requests.create_request(session, actor=actor, body=body)
    return serialize_schedule_request(actor, request)


@router.delete("/schedule-requests/{id}")
async def withdraw_schedule_request(
    actor: StaffActor, session: WriteSession, id: UUID
) -> Acknowledgement:
    await requests.withdraw_request(session, actor=actor, request_id=id)
    return Acknowledgement(ok=True)


@router.post("/schedule-requests/{id}/decision")
async def decide_schedule_request(
    actor: ManagerActor, session: WriteSession, id: UUID, body: ScheduleRequestDecision
) -> ScheduleRequestRead:
    request = await requests.decide_request(session, actor=actor, request_id=id, body=body)
    return serialize_schedule_request(actor, request)


@router.post("/schedule-requests/{id}/cancel")
async def cancel_holiday(
    actor: ManagerActor, session: WriteSession, id: UUID
) -> ScheduleRequestRead:
    request = await requests.cancel_holiday(session, actor=actor, request_id=id)
    return serialize_schedule_request(actor, request)
