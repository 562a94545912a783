from datetime import date

from sqlalchemy import false
from sqlmodel import and_, or_, select
from sqlmodel.sql.expression import SelectOfScalar

from plantroom.auth.actor import Actor
from plantroom.schedule.models import ScheduleRequest, Shift
from plantroom.schedule.rules import Interval
from plantroom.schedule.schemas import ScheduleRequestKind, ScheduleRequestStatus
from plantroom.users.schemas import MANAGER_ROLES

_IS_APPROVED_HOLIDAY = and_(
    ScheduleRequest.kind == ScheduleRequestKind.HOLIDAY,
    ScheduleRequest.status == ScheduleRequestStatus.APPROVED,
)


def select_visible_shifts(actor: Actor) -> SelectOfScalar[Shift]:
    statement = select(Shift).where(Shift.company_id == actor.company_id)
    return statement.where(false()) if actor.is_client else statement


def select_visible_schedule_requests(actor: Actor) -> SelectOfScalar[ScheduleRequest]:
    statement = select(ScheduleRequest).where(ScheduleRequest.company_id == actor.company_id)
    if actor.is_client:
        return statement.where(false())
    if actor.role in MANAGER_ROLES:
        return statement
    return statement.where(or_(ScheduleRequest.user_id == actor.id, _IS_APPROVED_HOLIDAY))


def select_overlapping_shifts(actor: Actor, interval: Interval) -> SelectOfScalar[Shift]:
    return select_visible_shifts(actor).where(
        Shift.start < interval.end, Shift.end > interval.start
    )


def select_overlapping_holidays(
    actor: Actor, *, first_day: date, last_day: date
) -> SelectOfScalar[ScheduleRequest]:
    return select_visible_schedule_requests(actor).where(
        _IS_APPROVED_HOLIDAY,
        ScheduleRequest.from_date <= last_day,
        ScheduleRequest.to_date >= first_day,
    )
