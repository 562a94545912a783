"""Plausible readings. A meter's value is a function of time, so it rises in any visit order."""

from datetime import datetime
from decimal import Decimal
from math import sin, tau
from random import Random

_DAYS_PER_YEAR = 365.25
_SECONDS_PER_DAY = 86_400
_METER_AGE_DAYS = 1_400

# Daily use, and the share by which it is higher in January than on average
_USE_BY_METER_ITEM = {"Reading": (2.7, 0.2), "Heat meter": (0.55, 0.85)}
_RANGE_BY_GAUGE_ITEM = {
    "Primary supply": (66.0, 74.0),
    "Primary return": (38.0, 45.0),
    "Hot water": (53.0, 57.0),
    "Heating pressure": (2.1, 2.6),
    "Differential pressure": (32.0, 48.0),
}


def _calculate_meter_value(
    *, item_text: str, meter_name: str, time: datetime, now: datetime
) -> float:
    daily_use, seasonal_share = _USE_BY_METER_ITEM[item_text]
    age_days = _METER_AGE_DAYS - (now - time).total_seconds() / _SECONDS_PER_DAY
    year_angle = tau * time.timestamp() / _SECONDS_PER_DAY / _DAYS_PER_YEAR
    # The integral of 1 + seasonal_share * cos(year_angle), which is always positive
    weighted_days = age_days + seasonal_share * sin(year_angle) * _DAYS_PER_YEAR / tau
    return daily_use * Random(meter_name).uniform(0.7, 1.6) * weighted_days


def calculate_reading(*, item_text: str, meter_name: str, time: datetime, now: datetime) -> Decimal:
    if item_text in _USE_BY_METER_ITEM:
        value = _calculate_meter_value(
            item_text=item_text, meter_name=meter_name, time=time, now=now
        )
    else:
        random = Random(f"{meter_name} {item_text} {time.date()}")
        value = random.uniform(*_RANGE_BY_GAUGE_ITEM[item_text])
    return Decimal(f"{value:.1f}")
