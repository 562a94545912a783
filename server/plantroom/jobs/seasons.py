from calendar import monthrange
from datetime import date
from enum import StrEnum


class Season(StrEnum):
    SPRING = "spring"
    SUMMER = "summer"
    AUTUMN = "autumn"
    WINTER = "winter"


_LAST_MONTH_BY_SEASON = {Season.SPRING: 5, Season.SUMMER: 8, Season.AUTUMN: 11, Season.WINTER: 2}


def calculate_season_deadline(*, season: Season, today: date) -> date:
    """Return the season's next last day, which may be `today`."""
    month = _LAST_MONTH_BY_SEASON[season]
    year = today.year if today.month <= month else today.year + 1
    return date(year, month, monthrange(year, month)[1])
