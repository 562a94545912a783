"""The month's XLSX export.

Visits and quotes are read in the request's snapshot. Materials and readings never change, so they
are read in batches during the download, and no connection is held while the phone receives.
"""

from collections import defaultdict
from collections.abc import AsyncIterator, Callable, Iterator, Sequence
from datetime import date
from typing import Any, TypeVar
from uuid import UUID

from anyio import CancelScope
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom.acts.models import Act
from plantroom.auth.actor import Actor
from plantroom.companies.models import Company
from plantroom.core.database import create_session
from plantroom.core.tenancy import enter_company
from plantroom.core.texts import Texts, load_texts
from plantroom.reports import tables
from plantroom.reports.queries import IS_APPROVED, fetch_rows, get_company_month
from plantroom.reports.tables import Field
from plantroom.reports.xlsx_stream import CellValue, Column, XlsxStream

BATCH_SIZE = 100
# Room for the filter button beside a title, in characters
_FILTER_BUTTON_WIDTH = 4

ItemT = TypeVar("ItemT")
Values = Sequence[Any]
Batches = AsyncIterator[Sequence[Values]]


async def _iterate_batches(items: Sequence[ItemT]) -> AsyncIterator[Sequence[ItemT]]:
    for index in range(0, len(items), BATCH_SIZE):
        yield items[index : index + BATCH_SIZE]


async def _read_visit_details(
    engine: AsyncEngine,
    *,
    company_id: UUID,
    visits: Sequence[tuple[UUID, Values]],
    select_details: Callable[[list[UUID]], Select[*tuple[Any, ...]]],
) -> Batches:
    """Yield the rows of `select_details`, each after the leading values of its visit."""
    async for batch in _iterate_batches(visits):
        details: dict[UUID, list[Values]] = defaultdict(list)
        # A disconnect cancels the response, which must not interrupt the connection's release.
        with CancelScope(shield=True):
            async with create_session(engine) as session:
                await enter_company(session, company_id)
                statement = select_details([visit_id for visit_id, _ in batch])
                for visit_id, *values in await (await session.connection()).execute(statement):
                    details[visit_id].append(values)
        yield [(*leading, *values) for visit_id, leading in batch for values in details[visit_id]]


def _translate_rows(
    rows: Sequence[Values], fields: Sequence[Field], texts: Texts
) -> Iterator[list[CellValue]]:
    labels = [texts.get(field.name) for field in fields]
    for row in rows:
        yield [
            label[value] if label and value else value
            for label, value in zip(labels, row, strict=True)
        ]


async def _stream_tables(
    stream: XlsxStream, texts: Texts, sources: dict[str, tuple[Sequence[Field], Batches]]
) -> AsyncIterator[bytes]:
    try:
        for name, (fields, batches) in sources.items():
            titles = [texts["columns"][field.name] for field in fields]
            columns = [
                Column(title, max(field.width, len(title) + _FILTER_BUTTON_WIDTH), field.style)
                for title, field in zip(titles, fields, strict=True)
            ]
            yield await run_in_threadpool(stream.start_table, texts["sheets"][name], columns)
            async for batch in batches:
                rows = _translate_rows(batch, fields, texts)
                yield await run_in_threadpool(stream.write_rows, rows)
        yield await run_in_threadpool(stream.finish)
    finally:
        stream.discard()


async def export_workbook(
    session: AsyncSession, *, engine: AsyncEngine, actor: Actor, first_day: date
) -> AsyncIterator[bytes]:
    company = await session.get_one(Company, actor.company_id)
    month = get_company_month(company, first_day)
    statement, visit_fields = tables.select_visits(actor, month)
    visits = await fetch_rows(
        session, statement, Act.visit_id, IS_APPROVED, *tables.list_expressions(visit_fields)
    )
    quotes = await fetch_rows(
        session, tables.select_quotes(actor, month), *tables.list_expressions(tables.QUOTE_FIELDS)
    )
    visit_rows = [values for _, _, *values in visits]
    # A rework repeats the materials of its rejected visit, so only approved ones are invoiced.
    approved_visits = [
        (visit_id, values[: len(tables.ACT_FIELDS)])
        for visit_id, is_approved, *values in visits
        if is_approved
    ]
    materials, readings = (
        _read_visit_details(
            engine, company_id=company.id, visits=approved_visits, select_details=select_details
        )
        for select_details in (tables.select_materials, tables.select_readings)
    )
    return _stream_tables(
        XlsxStream(month.time_zone),
        load_texts("plantroom.reports", company.language),
        {
            "visits": (visit_fields, _iterate_batches(visit_rows)),
            "materials": ([*tables.ACT_FIELDS, *tables.MATERIAL_FIELDS], materials),
            "readings": ([*tables.ACT_FIELDS, *tables.READING_FIELDS], readings),
            "quotes": (tables.QUOTE_FIELDS, _iterate_batches(quotes)),
        },
    )
