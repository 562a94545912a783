"""The checks that every saved shift passes. The company's write lock keeps them true."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Self
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom.auth.actor import Actor
from plantroom.companies.models import Company
from plantroom.schedule.models import ScheduleRequest, Shift
from plantroom.schedule.rules import (
    ONE_DAY,
    Interval,
    calculate_days_interval,
    calculate_shift_interval,
)
from plantroom.schedule.schemas import ShiftBatchResult, ShiftCreate, SkippedShift, SkipReason
from plantroom.schedule.visibility import select_overlapping_holidays, select_overlapping_shifts
from plantroom.users.models import User
from plantroom.users.schemas import STAFF_ROLES
from plantroom.users.visibility import select_visible_users


async def get_company_zone(session: AsyncSession, actor: Actor) -> ZoneInfo:
    return ZoneInfo((await session.get_one(Company, actor.company_id)).time_zone)


@dataclass(frozen=True)
class ShiftPlanner:
    company_id: UUID
    zone: ZoneInfo
    active_staff: dict[UUID, User]
    # By user ID. Holidays come first, so that a holiday is the reason when both apply.
    blocked_intervals: defaultdict[UUID, list[tuple[SkipReason, Interval]]]

    @classmethod
    async def load(
        cls,
        session: AsyncSession,
        *,
        actor: Actor,
        plans: Sequence[ShiftCreate],
        ignored_shift_id: UUID | None = None,
    ) -> Self:
        """Load what `plans`, which must not be empty, can collide with."""
        zone = await get_company_zone(session, actor)
        user_ids = {plan.user_id for plan in plans}
        first_day = min(plan.date for plan in plans)
        last_day = max(plan.date for plan in plans) + ONE_DAY
        days = calculate_days_interval(first_day=first_day, last_day=last_day, zone=zone)

        blocked: defaultdict[UUID, list[tuple[SkipReason, Interval]]] = defaultdict(list)
        holidays = select_overlapping_holidays(actor, first_day=first_day, last_day=last_day)
        for holiday in await session.exec(
            holidays.where(col(ScheduleRequest.user_id).in_(user_ids))
        ):
            interval = calculate_days_interval(
                first_day=holiday.from_date, last_day=holiday.to_date, zone=zone
            )
            blocked[holiday.user_id].append((SkipReason.HOLIDAY, interval))
        shifts = select_overlapping_shifts(actor, days).where(
            col(Shift.user_id).in_(user_ids), Shift.id != ignored_shift_id
        )
        for shift in await session.exec(shifts):
            blocked[shift.user_id].append((SkipReason.OVERLAP, Interval(shift.start, shift.end)))

        staff = select_visible_users(actor).where(
            col(User.id).in_(user_ids), col(User.role).in_(STAFF_ROLES), User.active
        )
        active_staff = {user.id: user for user in await session.exec(staff)}
        return cls(actor.company_id, zone, active_staff, blocked)

    def reserve_shift(self, plan: ShiftCreate) -> Shift | SkipReason:
        """Return an unsaved shift, which then blocks later plans, or why there can be none."""
        user = self.active_staff.get(plan.user_id)
        if user is None:
            return SkipReason.INACTIVE
        interval = calculate_shift_interval(
            day=plan.date, start_time=plan.start_time, end_time=plan.end_time, zone=self.zone
        )
        for reason, blocked_interval in self.blocked_intervals[user.id]:
            if interval.overlaps(blocked_interval):
                return reason
        self.blocked_intervals[user.id].append((SkipReason.OVERLAP, interval))
        return Shift(
            company_id=self.company_id,
            user_id=user.id,
            department_id=user.department_id,
            start=interval.start,
            end=interval.end,
        )


async def create_shifts(
    session: AsyncSession, *, actor: Actor, plans: Sequence[ShiftCreate]
) -> ShiftBatchResult:
    """Create a shift for each plan that collides with nothing, and report the others."""
    skipped = []
    if plans:
        planner = await ShiftPlanner.load(session, actor=actor, plans=plans)
        for plan in plans:
            outcome = planner.reserve_shift(plan)
            if isinstance(outcome, Shift):
                session.add(outcome)
            else:
                skipped.append(SkippedShift(user_id=plan.user_id, date=plan.date, reason=outcome))
    return ShiftBatchResult(created_count=len(plans) - len(skipped), skipped=skipped)
