from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_local_date(instant: datetime, *, time_zone: str) -> date:
    return instant.astimezone(ZoneInfo(time_zone)).date()


def convert_to_utc(day: date, local_time: time, zone: ZoneInfo) -> datetime:
    """A `local_time` that a clock change skips moves forward; a repeated one is the first."""
    return datetime.combine(day, local_time, zone).astimezone(UTC)
