from datetime import date

from sqlmodel import col, func, or_
from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom.acts.models import Act
from plantroom.acts.schemas import ActStatus
from plantroom.acts.visibility import select_visible_acts
from plantroom.auth.actor import Actor
from plantroom.companies.models import Company
from plantroom.faults.models import Fault
from plantroom.faults.visibility import select_visible_faults
from plantroom.jobs.models import Job
from plantroom.jobs.schemas import JobStatus
from plantroom.media.models import MediaFile
from plantroom.quotes.models import Quote
from plantroom.quotes.schemas import QuoteStatus
from plantroom.reports.months import Month
from plantroom.reports.queries import (
    COMPLETES_JOB,
    ON_SITE_SECONDS,
    fetch_rows,
    get_company_month,
    get_period_number,
    is_on_time,
    select_approved_act_files,
    select_decided_quotes,
    select_month_acts,
)
from plantroom.reports.schemas import MonthJobCount, MonthReport, QuoteTotal, TechnicianTotals
from plantroom.users.models import User

_TREND_MONTH_COUNT = 6


async def _sum_work(session: AsyncSession, actor: Actor, month: Month) -> list[TechnicianTotals]:
    done_job_count = func.count().filter(COMPLETES_JOB).label("done_job_count")
    rows = await fetch_rows(
        session,
        select_month_acts(actor, month)
        .join(Job)
        .join(User, col(User.id) == Act.technician_id)
        .group_by(col(Act.technician_id), col(User.full_name))
        .order_by(done_job_count.desc(), col(User.full_name)),
        Act.technician_id,
        User.full_name,
        done_job_count,
        func.count().filter(is_on_time(month), COMPLETES_JOB).label("on_time_job_count"),
        func.count().label("visit_count"),
        func.round(func.sum(ON_SITE_SECONDS)).label("on_site_seconds"),
    )
    return [TechnicianTotals.model_validate(row) for row in rows]


async def _sum_quotes(session: AsyncSession, actor: Actor, month: Month) -> list[QuoteTotal]:
    rows = await fetch_rows(
        session,
        select_decided_quotes(actor, month)
        .where(Quote.status == QuoteStatus.APPROVED, Job.status != JobStatus.CANCELLED)
        .group_by(Quote.currency)
        .order_by(Quote.currency),
        Quote.currency,
        func.sum(Quote.amount).label("amount"),
        func.count().label("quote_count"),
    )
    return [QuoteTotal.model_validate(row) for row in rows]


async def _count_open_faults(session: AsyncSession, actor: Actor, month: Month) -> int:
    statement = select_visible_faults(actor).where(
        Fault.opened_at < month.end,
        or_(col(Fault.closed_at).is_(None), col(Fault.closed_at) >= month.end),
    )
    [(fault_count,)] = await fetch_rows(session, statement, func.count())
    return int(fault_count)


async def _count_trend(session: AsyncSession, actor: Actor, month: Month) -> list[MonthJobCount]:
    months = [month.add_months(offset) for offset in range(1 - _TREND_MONTH_COUNT, 1)]
    starts = [item.start for item in months]
    month_number = get_period_number(col(Act.closed_at), starts).label("month_number")
    rows = await fetch_rows(
        session,
        select_visible_acts(actor)
        .where(Act.closed_at >= starts[0], Act.closed_at < month.end)
        .group_by(month_number),
        month_number,
        func.count().filter(COMPLETES_JOB).label("job_count"),
    )
    job_counts = {row.month_number: row.job_count for row in rows}
    return [
        MonthJobCount(month=item.first_day, done_job_count=job_counts.get(number, 0))
        for number, item in enumerate(months, start=1)
    ]


async def summarize_month(session: AsyncSession, *, actor: Actor, first_day: date) -> MonthReport:
    month = get_company_month(await session.get_one(Company, actor.company_id), first_day)
    technicians = await _sum_work(session, actor, month)
    [(waiting_act_count,)] = await fetch_rows(
        session,
        select_month_acts(actor, month).where(Act.status == ActStatus.SUBMITTED),
        func.count(),
    )
    [(approved_act_count, approved_act_bytes)] = await fetch_rows(
        session,
        select_approved_act_files(actor, month),
        func.count(),
        func.coalesce(func.sum(MediaFile.size), 0),
    )
    return MonthReport(
        month=first_day,
        done_job_count=sum(item.done_job_count for item in technicians),
        on_time_job_count=sum(item.on_time_job_count for item in technicians),
        visit_count=sum(item.visit_count for item in technicians),
        on_site_seconds=sum(item.on_site_seconds for item in technicians),
        open_fault_count=await _count_open_faults(session, actor, month),
        approved_quotes=await _sum_quotes(session, actor, month),
        waiting_act_count=waiting_act_count,
        approved_act_count=approved_act_count,
        approved_act_bytes=approved_act_bytes,
        technicians=technicians,
        trend=await _count_trend(session, actor, month),
    )
