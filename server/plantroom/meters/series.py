"""Keeping each `ReadingSeries` current as acts are approved, which may be in any order."""

from collections.abc import Sequence
from datetime import datetime

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom.acts.models import Act
from plantroom.companies.models import Company
from plantroom.meters.models import ReadingSeries
from plantroom.meters.usage import Sample, calculate_monthly_use, calculate_usual_daily_use
from plantroom.visits.models import Answer
from plantroom.visits.schemas import AnswerResult

# Covers the months of `calculate_monthly_use` for a meter that is read every day
_MAX_SAMPLE_COUNT = 200
_READING_FIELDS = {"text", "reading", "unit", "cumulative"}


def _summarize_series(series: ReadingSeries, *, time_zone: str) -> None:
    samples = [
        sample
        for sample in map(Sample.model_validate, series.samples)
        if all(sample.time >= time for time in series.replacement_times)
    ]
    samples = sorted(samples, key=lambda sample: sample.time)[-_MAX_SAMPLE_COUNT:]
    series.samples = [sample.model_dump(mode="json") for sample in samples]
    meter_samples = samples if series.cumulative else []
    series.usual_daily_use = calculate_usual_daily_use(meter_samples)
    series.monthly_use = [
        month.model_dump(mode="json")
        for month in calculate_monthly_use(meter_samples, time_zone=time_zone)
    ]


def add_replacement(series: ReadingSeries, *, time: datetime, time_zone: str) -> None:
    """Readings taken at `time` or later are those of the new meter."""
    series.replacement_times = sorted({*series.replacement_times, time})
    _summarize_series(series, time_zone=time_zone)


def _add_reading(series: ReadingSeries, *, answer: Answer, time: datetime, time_zone: str) -> None:
    if time >= series.read_at:
        if answer.unit != series.unit:
            series.samples = []
        series.sqlmodel_update(answer.model_dump(include=_READING_FIELDS) | {"read_at": time})
    if answer.unit == series.unit:
        sample = Sample(time=time, value=answer.reading)
        series.samples = [*series.samples, sample.model_dump(mode="json")]
    if answer.meter_replaced:
        add_replacement(series, time=time, time_zone=time_zone)
    else:
        _summarize_series(series, time_zone=time_zone)


async def record_readings(session: AsyncSession, *, act: Act, answers: Sequence[Answer]) -> None:
    """Add the readings of the newly approved `act`, except those of N/A answers."""
    company = await session.get_one(Company, act.company_id)
    statement = select(ReadingSeries).where(ReadingSeries.building_id == act.building_id)
    series_by_key = {(row.equipment_id, row.item_id): row for row in await session.exec(statement)}
    for answer in answers:
        if (
            answer.equipment_id is None
            or answer.reading is None
            or answer.result == AnswerResult.NOT_APPLICABLE
        ):
            continue
        series = series_by_key.get((answer.equipment_id, answer.item_id)) or ReadingSeries(
            building_id=act.building_id,
            read_at=act.checked_at,
            **answer.model_dump(
                include={"company_id", "equipment_id", "item_id", *_READING_FIELDS}
            ),
        )
        _add_reading(series, answer=answer, time=act.checked_at, time_zone=company.time_zone)
        session.add(series)
