"""Calendar rules. They use local dates, so a day of 23 or 25 hours is one day."""

from collections.abc import Set
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

ONE_DAY = timedelta(days=1)
ONE_WEEK = timedelta(weeks=1)


def get_day_start(day: date, time_zone: ZoneInfo) -> datetime:
    return datetime.combine(day, time.min, time_zone)


def get_week_start(day: date, offset: int = 0) -> date:
    """Return the Monday that is `offset` weeks from the week of `day`."""
    return day - timedelta(days=day.weekday()) + offset * ONE_WEEK


def get_month_start(day: date, offset: int = 0) -> date:
    """Return the first day of the month that is `offset` months from the month of `day`."""
    year, month_index = divmod(day.year * 12 + day.month - 1 + offset, 12)
    return date(year, month_index + 1, 1)


def count_streak_days(activity_dates: Set[date], *, today: date) -> int:
    """Return the length of the run of consecutive dates that ends today or yesterday."""
    last_date = today if today in activity_dates else today - ONE_DAY
    day_count = 0
    while last_date - day_count * ONE_DAY in activity_dates:
        day_count += 1
    return day_count
