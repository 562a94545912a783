"""The dates on which a plan occurs."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date
from enum import StrEnum
from itertools import count, takewhile

from dateutil.relativedelta import relativedelta


class IntervalUnit(StrEnum):
    WEEK = "week"
    MONTH = "month"
    YEAR = "year"


_DELTA_BY_UNIT = {
    IntervalUnit.WEEK: relativedelta(weeks=1),
    IntervalUnit.MONTH: relativedelta(months=1),
    IntervalUnit.YEAR: relativedelta(years=1),
}


@dataclass(frozen=True)
class Recurrence:
    start_date: date
    interval_count: int
    interval_unit: IntervalUnit

    def _iterate_dates(self, earliest_date: date) -> Iterator[date]:
        # Each date is counted from `start_date`, so that the 31st returns after a shorter month.
        interval = _DELTA_BY_UNIT[self.interval_unit] * self.interval_count
        dates = (self.start_date + interval * index for index in count())
        return (day for day in dates if day >= earliest_date)

    def find_next_date(self, earliest_date: date) -> date:
        return next(self._iterate_dates(earliest_date))

    def list_dates(self, first_date: date, last_date: date) -> list[date]:
        """Both bounds are inclusive."""
        return list(takewhile(lambda day: day <= last_date, self._iterate_dates(first_date)))
