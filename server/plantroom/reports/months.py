from dataclasses import dataclass, replace
from datetime import date, datetime, time, timedelta
from typing import Self
from zoneinfo import ZoneInfo

from dateutil.relativedelta import relativedelta
from sqlalchemy import ColumnElement
from sqlalchemy.orm import Mapped
from sqlmodel import and_


@dataclass(frozen=True)
class Month:
    """A calendar month in a company's time zone, from `start` up to but excluding `end`."""

    first_day: date
    time_zone: ZoneInfo

    @property
    def start(self) -> datetime:
        return datetime.combine(self.first_day, time.min, self.time_zone)

    @property
    def end(self) -> datetime:
        return self.add_months(1).start

    def add_months(self, month_count: int) -> Self:
        return replace(self, first_day=self.first_day + relativedelta(months=month_count))

    def list_day_starts(self) -> list[datetime]:
        # Arithmetic within one time zone follows the wall clock across a change of offset.
        return [self.start + timedelta(days=index) for index in range((self.end - self.start).days)]

    def contains(self, column: Mapped[datetime] | Mapped[datetime | None]) -> ColumnElement[bool]:
        return and_(column >= self.start, column < self.end)
