from datetime import time, timedelta
from itertools import cycle

from sqlmodel import col, select

from dev.demo.workspace import Workspace, create_actor
from plantroom.auth.actor import Actor
from plantroom.schedule.models import ScheduleRequest
from plantroom.schedule.planner import create_shifts
from plantroom.schedule.requests import create_request, decide_request
from plantroom.schedule.rules import list_days
from plantroom.schedule.schemas import (
    ScheduleRequestCreate,
    ScheduleRequestDecision,
    ScheduleRequestKind,
    ShiftCreate,
)
from plantroom.users.models import User
from plantroom.users.schemas import Role

# One character a day from Monday: a day shift, a night shift or neither
_WEEK_PATTERNS = ["DDDDD--", "DDD-NN-", "-DDDD-N", "NN-DD--", "DDDD-D-"]
_HOURS_BY_CHARACTER = {"D": (time(8), time(17)), "N": (time(17), time(8))}
_PAST_WEEK_COUNT = 6


async def _create_request(
    workspace: Workspace, author: Actor, kind: ScheduleRequestKind, days: range, note: str
) -> ScheduleRequest:
    """`days` are offsets from today."""
    dates = {"from": workspace.get_date(days[0]), "to": workspace.get_date(days[-1])}
    body = ScheduleRequestCreate.model_validate({"kind": kind, "note": note} | dates)
    return await create_request(workspace.session, actor=author, body=body)


async def _seed_shifts(workspace: Workspace, technicians: list[Actor]) -> None:
    """Plan until the end of next week."""
    monday = workspace.get_date(-workspace.get_date(0).weekday())
    days = list_days(
        first_day=monday - timedelta(weeks=_PAST_WEEK_COUNT), last_day=monday + timedelta(days=13)
    )
    plans = [
        ShiftCreate(user_id=technician.id, date=day, start_time=hours[0], end_time=hours[1])
        for technician, pattern in zip(technicians, cycle(_WEEK_PATTERNS))
        for day in days
        if (hours := _HOURS_BY_CHARACTER.get(pattern[day.weekday()]))
    ]
    await create_shifts(workspace.session, actor=workspace.manager, plans=plans)


async def seed_schedule(workspace: Workspace) -> None:
    login = workspace.logins[Role.TECHNICIAN]
    statement = select(User).where(User.role == Role.TECHNICIAN, User.active, User.id != login.id)
    users = await workspace.session.exec(statement.order_by(col(User.full_name)))
    colleagues = [create_actor(user) for user in users]
    await _seed_shifts(workspace, [login, *colleagues])

    holiday, shift = ScheduleRequestKind.HOLIDAY, ScheduleRequestKind.SHIFT
    approved_holidays = [
        (colleagues[-1], range(2, 7), "Moving house."),
        (login, range(42, 49), "Skiing with the family."),
    ]
    with workspace.set_clock(workspace.get_time(-9, time(10, 20))):
        for author, days, note in approved_holidays:
            request = await _create_request(workspace, author, holiday, days, note)
            await decide_request(
                workspace.session,
                actor=workspace.manager,
                request_id=request.id,
                body=ScheduleRequestDecision(decision="approve"),
            )
    with workspace.set_clock(workspace.get_time(-1, time(15, 40))):
        await _create_request(workspace, colleagues[0], holiday, range(7, 10), "")
        await _create_request(workspace, login, shift, range(19, 21), "I can take extra days.")
