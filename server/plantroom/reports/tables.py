"""The workbook's tables: which rows each has, and its columns."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Select, String, case, cast, select
from sqlalchemy.orm import aliased
from sqlmodel import col, func

from plantroom.acts.models import Act
from plantroom.auth.actor import Actor
from plantroom.buildings.models import Building
from plantroom.jobs.models import Job
from plantroom.quotes.models import Quote
from plantroom.quotes.schemas import QuoteStatus
from plantroom.quotes.visibility import select_visible_quotes
from plantroom.reports.months import Month
from plantroom.reports.queries import (
    COMPLETES_JOB,
    ON_SITE_SECONDS,
    is_on_time,
    select_decided_quotes,
    select_month_acts,
)
from plantroom.reports.xlsx_stream import CellStyle
from plantroom.users.models import User
from plantroom.visits.models import Answer, Material
from plantroom.visits.schemas import AnswerResult

_SECONDS_PER_HOUR = 3600


@dataclass(frozen=True)
class Field:
    # A key of `columns` in locales/*.toml. A section of the same name translates the values.
    name: str
    expression: Any
    width: int
    style: CellStyle = CellStyle.TEXT


_JOB_FIELDS = [
    Field("building", Building.name, 28),
    Field("address", Building.address, 34),
    Field("job_number", Job.number, 10, CellStyle.NUMBER),
    Field("job_title", Job.title, 30),
]
# Every row of a visit, and of its materials and readings, starts with these.
ACT_FIELDS = [
    Field("act_number", Act.number, 13),
    Field("closed_at", Act.closed_at, 18, CellStyle.DATE_TIME),
    *_JOB_FIELDS,
]
MATERIAL_FIELDS = [
    Field("material", Material.name, 32),
    Field("quantity", Material.quantity, 12, CellStyle.NUMBER),
    Field("unit", Material.unit, 10),
]
READING_FIELDS = [
    Field("equipment_kind", Answer.equipment_kind, 18),
    Field("equipment", Answer.equipment_label, 24),
    Field("serial", Answer.equipment_serial, 16),
    Field("item", Answer.text, 28),
    Field("reading", Answer.reading, 14, CellStyle.NUMBER),
    Field("unit", Answer.unit, 10),
    Field("result", Answer.result, 12),
    Field("comment", Answer.comment, 40),
]
QUOTE_FIELDS = [
    Field("decided_at", Quote.decided_at, 18, CellStyle.DATE_TIME),
    *_JOB_FIELDS,
    Field("quote_status", Quote.status, 14),
    Field("amount", Quote.amount, 14, CellStyle.TWO_DECIMALS),
    Field("currency", Quote.currency, 10),
    Field("decided_by", User.full_name, 22),
    Field("job_status", Job.status, 18),
    Field("quote_text", Quote.text, 60),
]


def list_expressions(fields: list[Field]) -> list[Any]:
    return [field.expression for field in fields]


def select_visits(actor: Actor, month: Month) -> tuple[Select[Any], list[Field]]:
    """A job's latest approved quote is on the visit that completes it, so it is invoiced once."""
    latest_quote = aliased(
        Quote,
        select_visible_quotes(actor)
        .where(Quote.job_id == Act.job_id, Quote.status == QuoteStatus.APPROVED)
        .order_by(col(Quote.created_at).desc())
        .limit(1)
        .lateral(),
    )
    statement = (
        select_month_acts(actor, month)
        .join(Job)
        .join(Building, col(Building.id) == Act.building_id)
        .join(User, col(User.id) == Act.technician_id)
        .outerjoin(latest_quote, COMPLETES_JOB)
        .order_by(col(Act.closed_at), col(Act.id))
    )
    return statement, [
        *ACT_FIELDS,
        Field("job_type", Job.type, 12),
        Field("technician", User.full_name, 22),
        Field("started_at", Act.started_at, 18, CellStyle.DATE_TIME),
        Field(
            "hours", func.round(ON_SITE_SECONDS / _SECONDS_PER_HOUR, 4), 10, CellStyle.TWO_DECIMALS
        ),
        Field("act_status", Act.status, 22),
        Field("quote_amount", latest_quote.amount, 14, CellStyle.TWO_DECIMALS),
        Field("currency", latest_quote.currency, 10),
        Field("agreed_time", Job.agreed_time, 18, CellStyle.DATE_TIME),
        Field("deadline", Job.deadline, 12, CellStyle.DATE),
        Field("on_time", case((COMPLETES_JOB, cast(is_on_time(month), String))), 10),
        Field("fault_count", Act.fault_count, 10, CellStyle.NUMBER),
        Field("signer", Act.signer_name, 22),
        Field("work_summary", Act.work_summary, 60),
    ]


def select_quotes(actor: Actor, month: Month) -> Select[Any]:
    return (
        select_decided_quotes(actor, month)
        .join(Building, col(Building.id) == Job.building_id)
        .outerjoin(User, col(User.id) == Quote.decided_by)
        .order_by(col(Quote.decided_at), col(Quote.id))
    )


def select_materials(visit_ids: list[UUID]) -> Select[*tuple[Any, ...]]:
    return (
        select(col(Material.visit_id), *list_expressions(MATERIAL_FIELDS))
        .where(col(Material.visit_id).in_(visit_ids))
        .order_by(col(Material.position))
    )


def select_readings(visit_ids: list[UUID]) -> Select[*tuple[Any, ...]]:
    return (
        select(col(Answer.visit_id), *list_expressions(READING_FIELDS))
        .where(
            col(Answer.visit_id).in_(visit_ids),
            col(Answer.reading).is_not(None),
            col(Answer.result) != AnswerResult.NOT_APPLICABLE,
        )
        .order_by(col(Answer.position))
    )
