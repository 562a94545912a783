"""The definitions that the summary and the exports share."""

from collections.abc import Sequence
from datetime import date, datetime
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import ARRAY, ColumnElement, DateTime, Integer, Row, Select, literal, tuple_
from sqlalchemy.orm import Mapped, aliased
from sqlmodel import and_, col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from plantroom.acts.models import Act
from plantroom.acts.schemas import ActStatus
from plantroom.acts.visibility import select_visible_acts
from plantroom.auth.actor import Actor
from plantroom.companies.models import Company
from plantroom.jobs.models import Job
from plantroom.media.models import MediaFile
from plantroom.quotes.models import Quote
from plantroom.quotes.visibility import select_visible_quotes
from plantroom.reports.months import Month

_FETCH_SIZE = 500

IS_APPROVED = col(Act.status) == ActStatus.APPROVED
# The phone's clock may be set back during a visit.
ON_SITE_SECONDS = func.greatest(func.extract("epoch", col(Act.closed_at) - Act.started_at), 0)

_earlier_act = aliased(Act)
# A job can have several approved acts, and only the earliest makes it done.
COMPLETES_JOB = and_(
    IS_APPROVED,
    ~select(_earlier_act.id)
    .where(
        _earlier_act.company_id == Act.company_id,
        _earlier_act.job_id == Act.job_id,
        _earlier_act.status == ActStatus.APPROVED,
        tuple_(col(_earlier_act.closed_at), col(_earlier_act.id))
        < tuple_(col(Act.closed_at), col(Act.id)),
    )
    .exists(),
)


def get_company_month(company: Company, first_day: date) -> Month:
    return Month(first_day, ZoneInfo(company.time_zone))


def get_period_number(
    column: Mapped[datetime] | Mapped[datetime | None], starts: Sequence[datetime]
) -> ColumnElement[int]:
    """Count from 1, with 0 before `starts[0]`. PostgreSQL may not know the company's time zone."""
    return func.width_bucket(column, literal(starts, ARRAY(DateTime(timezone=True))), type_=Integer)


def is_on_time(month: Month) -> ColumnElement[bool]:
    """For an act of `month` joined to its job. A job with no time or deadline is never late."""
    day_starts = month.list_day_starts()
    closing_day = get_period_number(col(Act.closed_at), day_starts)
    agreed_day = get_period_number(col(Job.agreed_time), day_starts)
    deadline_day = col(Job.deadline) - month.first_day + 1
    return closing_day == func.least(closing_day, agreed_day, deadline_day)


def select_month_acts(actor: Actor, month: Month) -> SelectOfScalar[Act]:
    return select_visible_acts(actor).where(month.contains(col(Act.closed_at)))


def select_approved_act_files(actor: Actor, month: Month) -> SelectOfScalar[Act]:
    return select_month_acts(actor, month).where(IS_APPROVED).join(MediaFile)


def select_decided_quotes(actor: Actor, month: Month) -> SelectOfScalar[Quote]:
    return select_visible_quotes(actor).where(month.contains(col(Quote.decided_at))).join(Job)


async def fetch_rows(
    session: AsyncSession, statement: Select[Any], *columns: Any
) -> list[Row[*tuple[Any, ...]]]:
    """Read `columns` in partitions, so that a long result never blocks the event loop."""
    statement = statement.with_only_columns(*columns, maintain_column_froms=True)
    result = await (await session.connection()).stream(statement)
    return [row async for partition in result.partitions(_FETCH_SIZE) for row in partition]
