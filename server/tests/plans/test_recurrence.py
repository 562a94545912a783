from datetime import date, time
from zoneinfo import ZoneInfo

import pytest

from plantroom.core.clock import convert_to_utc
from plantroom.plans.propagation import match_dates
from plantroom.plans.recurrence import Recurrence


@pytest.mark.parametrize(
    ("start_date", "count", "unit", "expected_dates"),
    [
        ("2027-01-31", 1, "month", ["2027-02-28", "2027-03-31", "2027-04-30"]),
        ("2027-11-30", 3, "month", ["2028-02-29", "2028-05-30"]),
        ("2028-02-29", 2, "year", ["2030-02-28", "2032-02-29"]),
        ("2027-03-22", 2, "week", ["2027-04-05", "2027-04-19"]),
    ],
)
def test_dates_are_counted_from_the_start_date(start_date, count, unit, expected_dates):
    recurrence = Recurrence(date.fromisoformat(start_date), count, unit)

    dates = recurrence.list_dates(date.min, date.fromisoformat(expected_dates[-1]))

    assert [day.isoformat() for day in dates] == [start_date, *expected_dates]


@pytest.mark.parametrize(
    ("day", "local_time", "expected_time"),
    [
        (date(2027, 3, 22), time(9), "2027-03-22T07:00:00+00:00"),
        (date(2027, 3, 29), time(9), "2027-03-29T06:00:00+00:00"),
        (date(2027, 3, 28), time(3, 30), "2027-03-28T01:30:00+00:00"),
        (date(2027, 10, 31), time(3, 30), "2027-10-31T00:30:00+00:00"),
    ],
    ids=["standard time", "summer time", "skipped hour", "repeated hour"],
)
def test_occurrence_follows_the_local_clock(day, local_time, expected_time):
    occurrence_time = convert_to_utc(day, local_time, ZoneInfo("Europe/Tallinn"))

    assert occurrence_time.isoformat() == expected_time


def test_current_dates_are_kept_then_moved_then_dropped():
    first, second, third, fourth = (date(2027, 3, day) for day in (1, 8, 15, 20))

    new_dates = match_dates([first, second, third], [second, fourth])

    assert new_dates == {first: fourth, second: second, third: None}
