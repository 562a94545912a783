from datetime import date

import pytest

from plantroom.jobs.seasons import Season, calculate_season_deadline


@pytest.mark.parametrize(
    ("season", "today", "expected_deadline"),
    [
        (Season.SUMMER, date(2027, 3, 10), date(2027, 8, 31)),
        (Season.SPRING, date(2027, 5, 31), date(2027, 5, 31)),
        (Season.AUTUMN, date(2027, 12, 1), date(2028, 11, 30)),
        (Season.WINTER, date(2027, 1, 11), date(2027, 2, 28)),
        (Season.WINTER, date(2027, 3, 1), date(2028, 2, 29)),
    ],
)
def test_season_deadline_is_the_next_last_day_of_the_season(season, today, expected_deadline):
    assert calculate_season_deadline(season=season, today=today) == expected_deadline
