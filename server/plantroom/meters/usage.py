"""How much a cumulative meter counted. Samples are those of one meter, oldest first."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime, time, timedelta
from decimal import Decimal
from itertools import pairwise
from statistics import median
from zoneinfo import ZoneInfo

from dateutil.relativedelta import relativedelta
from pydantic import BaseModel

from plantroom import limits
from plantroom.buildings.schemas import MonthlyUseRead
from plantroom.core.clock import convert_to_utc

_MONTH_COUNT = 6
_USUAL_INTERVAL_COUNT = 6
_ONE_DAY = timedelta(days=1)


class Sample(BaseModel):
    time: datetime
    value: Decimal


@dataclass(frozen=True)
class _Interval:
    start: datetime
    end: datetime
    use: Decimal

    def calculate_use(self, duration: timedelta) -> Decimal:
        """Return the use in `duration`, at the interval's average rate."""
        return self.use * Decimal(duration / (self.end - self.start))


def _list_intervals(samples: Sequence[Sample]) -> Iterator[_Interval]:
    """A decrease is a mistake in one of two readings, so it says nothing about use."""
    for first, second in pairwise(samples):
        if second.time > first.time and second.value >= first.value:
            yield _Interval(first.time, second.time, second.value - first.value)


def calculate_usual_daily_use(samples: Sequence[Sample]) -> Decimal | None:
    """Return the median of the latest daily rates, which one leak or typo does not move."""
    daily_samples: list[Sample] = []
    for sample in samples:
        # A rate over a few hours depends on the time of day.
        if not daily_samples or sample.time - daily_samples[-1].time >= _ONE_DAY:
            daily_samples.append(sample)
    rates = [interval.calculate_use(_ONE_DAY) for interval in _list_intervals(daily_samples)]
    if not rates:
        return None
    return round(median(rates[-_USUAL_INTERVAL_COUNT:]), limits.MAX_READING_DECIMAL_PLACES)


def calculate_monthly_use(samples: Sequence[Sample], *, time_zone: str) -> list[MonthlyUseRead]:
    """Spread each interval evenly over its time, and sum the months up to the newest sample."""
    intervals = list(_list_intervals(samples))
    if not intervals:
        return []
    zone = ZoneInfo(time_zone)
    last_day = intervals[-1].end.astimezone(zone).date()
    months = [
        last_day + relativedelta(months=offset, day=1) for offset in range(1 - _MONTH_COUNT, 2)
    ]
    boundaries = [convert_to_utc(month, time.min, zone) for month in months]
    monthly_use = []
    for month, (start, end) in zip(months, pairwise(boundaries), strict=False):
        shares = [
            interval.calculate_use(min(interval.end, end) - max(interval.start, start))
            for interval in intervals
            if interval.start < end and interval.end > start
        ]
        if shares:
            use = round(sum(shares, Decimal()), limits.MAX_QUANTITY_DECIMAL_PLACES)
            monthly_use.append(MonthlyUseRead(month=month, use=use))
    return monthly_use
