"""Conversions between the company's calendar and instants."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from typing import Self
from zoneinfo import ZoneInfo

from plantroom.core.clock import convert_to_utc

ONE_DAY = timedelta(days=1)


@dataclass(frozen=True)
class Interval:
    """Includes `start` and excludes `end`, so one shift may begin when another ends."""

    start: datetime
    end: datetime

    def overlaps(self, other: Self) -> bool:
        return self.start < other.end and other.start < self.end


def calculate_days_interval(*, first_day: date, last_day: date, zone: ZoneInfo) -> Interval:
    return Interval(
        convert_to_utc(first_day, time.min, zone),
        convert_to_utc(last_day + ONE_DAY, time.min, zone),
    )


def calculate_shift_interval(
    *, day: date, start_time: time, end_time: time, zone: ZoneInfo
) -> Interval:
    """An `end_time` at or before `start_time` is on the next day."""
    local_start = datetime.combine(day, start_time, tzinfo=None)
    local_end = datetime.combine(day, end_time, tzinfo=None)
    if local_end <= local_start:
        local_end += ONE_DAY
    start = convert_to_utc(day, start_time, zone)
    end = convert_to_utc(local_end.date(), end_time, zone)
    # A start in the hour that daylight saving skips moves forward, possibly past the end.
    return Interval(start, end if end > start else start + (local_end - local_start))


def list_days(*, first_day: date, last_day: date) -> list[date]:
    return [first_day + index * ONE_DAY for index in range((last_day - first_day).days + 1)]
