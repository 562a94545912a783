from datetime import datetime
from decimal import Decimal

from plantroom.meters.usage import Sample, calculate_monthly_use, calculate_usual_daily_use


def create_samples(values_by_time):
    return [
        Sample(time=datetime.fromisoformat(f"{time}+02:00"), value=value)
        for time, value in values_by_time.items()
    ]


def create_daily_samples(*values):
    return create_samples(
        {f"2027-01-{day:02}T09:00": value for day, value in enumerate(values, start=1)}
    )


def calculate_use_by_month(values_by_time):
    months = calculate_monthly_use(create_samples(values_by_time), time_zone="Europe/Tallinn")
    return {str(month.month): month.use for month in months}


def test_one_reading_has_no_usual_use():
    assert calculate_usual_daily_use(create_daily_samples(100)) is None


def test_one_leak_does_not_move_the_usual_use():
    assert calculate_usual_daily_use(create_daily_samples(0, 3, 6, 106, 109)) == 3


def test_decrease_is_left_out_of_the_usual_use():
    assert calculate_usual_daily_use(create_daily_samples(100, 10, 13)) == 3


def test_readings_hours_apart_give_no_rate_of_their_own():
    samples = create_samples({"2027-01-01T09:00": 0, "2027-01-01T10:00": 1, "2027-01-03T09:00": 5})

    assert calculate_usual_daily_use(samples) == Decimal("2.5")


def test_interval_is_divided_at_local_midnight():
    use_by_month = calculate_use_by_month({"2026-12-22T00:00": 0, "2027-01-21T00:00": 90})

    assert use_by_month == {"2026-12-01": 30, "2027-01-01": 60}


def test_monthly_use_covers_six_months():
    use_by_month = calculate_use_by_month({"2025-01-01T00:00": 0, "2027-01-21T00:00": 900})

    assert (min(use_by_month), len(use_by_month)) == ("2026-08-01", 6)
