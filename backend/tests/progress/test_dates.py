from datetime import date, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from chiron.progress.dates import count_streak_days, get_month_start, get_week_start

dates = st.dates(date(2000, 1, 1), date(2100, 1, 1))
day_offsets = st.sets(st.integers(1, 30))


def subtract_days(day, offsets):
    return {day - timedelta(days=offset) for offset in offsets}


@given(dates, st.integers(0, 1), st.integers(1, 400), day_offsets)
def test_streak_is_the_run_after_the_last_gap(today, age, run_length, earlier_offsets):
    run = subtract_days(today, range(age, age + run_length))
    earlier_dates = subtract_days(min(run) - timedelta(days=1), earlier_offsets)

    assert count_streak_days(run | earlier_dates, today=today) == run_length


@given(dates, day_offsets)
def test_streak_is_zero_without_activity_today_or_yesterday(today, offsets):
    activity_dates = subtract_days(today - timedelta(days=1), offsets)

    assert count_streak_days(activity_dates, today=today) == 0


@given(dates, day_offsets)
def test_first_activity_of_today_adds_one_day(today, offsets):
    activity_dates = subtract_days(today, offsets)
    expected_count = count_streak_days(activity_dates, today=today) + 1

    assert count_streak_days(activity_dates | {today}, today=today) == expected_count


@given(dates)
def test_week_starts_on_the_iso_monday(day):
    year, week_number, _ = day.isocalendar()

    assert get_week_start(day) == date.fromisocalendar(year, week_number, 1)


@pytest.mark.parametrize(
    ("day", "offset", "expected"),
    [
        (date(2027, 3, 31), -1, date(2027, 2, 1)),
        (date(2027, 1, 13), -1, date(2026, 12, 1)),
        (date(2026, 12, 31), 1, date(2027, 1, 1)),
    ],
)
def test_month_offset_crosses_short_months_and_years(day, offset, expected):
    assert get_month_start(day, offset) == expected
