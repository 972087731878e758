from datetime import datetime

import pytest

from chiron.progress.models import ActivityDay
from tests.factories import list_records
from tests.labs.factories import create_lab


@pytest.fixture
async def view_briefing(client, course):
    """Send a queued briefing view for each of the given times."""
    lab = await create_lab(course, items=[("Seat", "Rest.")])

    async def send_views(*times):
        for time in times:
            response = await client.put(f"/labs/{lab.id}/briefing-view", json={"viewedAt": time})
            response.raise_for_status()

    return send_views


async def fetch_streak(client):
    return (await client.get("/home/week")).json()["streakDayCount"]


@pytest.mark.parametrize(
    ("january_days", "expected_count"),
    [
        pytest.param([], 0, id="no activity"),
        pytest.param([10, 12, 13], 2, id="yesterday and today"),
        pytest.param([11, 12], 2, id="ended yesterday"),
        pytest.param([10, 11], 0, id="ended two days ago"),
    ],
)
async def test_streak_counts_days_ending_today_or_yesterday(
    client, view_briefing, january_days, expected_count
):
    await view_briefing(*(f"2027-01-{day}T08:00Z" for day in january_days))

    assert await fetch_streak(client) == expected_count


async def test_streak_spans_a_day_of_23_hours(client, view_briefing, time_machine):
    client.headers["X-Time-Zone"] = "Europe/Athens"
    time_machine.move_to(datetime.fromisoformat("2027-03-28T21:40Z"))

    await view_briefing(
        "2027-03-27T23:30+02:00", "2027-03-28T23:30+03:00", "2027-03-29T00:30+03:00"
    )

    assert await fetch_streak(client) == 3


@pytest.mark.parametrize(("time_zone", "expected_count"), [("Europe/Athens", 2), ("UTC", 1)])
async def test_streak_follows_the_device_time_zone(
    client, view_briefing, time_machine, time_zone, expected_count
):
    client.headers["X-Time-Zone"] = time_zone
    time_machine.move_to(datetime.fromisoformat("2027-01-10T22:45Z"))

    await view_briefing("2027-01-10T10:00Z", "2027-01-10T22:30Z")

    assert await fetch_streak(client) == expected_count


async def test_activity_after_local_midnight_on_sunday_is_in_the_next_week(client, view_briefing):
    await view_briefing("2027-01-10T22:30Z")

    week = (await client.get("/home/week")).json()

    assert week["activityDates"] == [week["startDate"]] == ["2027-01-11"]


async def test_repeated_request_counts_once(view_briefing):
    await view_briefing("2027-01-12T08:00Z", "2027-01-12T08:00Z")

    assert [day.items for day in await list_records(ActivityDay)] == [1]


async def test_calendar_covers_five_weeks(client, view_briefing):
    await view_briefing("2027-01-13T08:00Z", "2026-12-14T08:00Z", "2026-12-13T08:00Z")

    week = (await client.get("/home/week")).json()

    assert week["calendarStartDate"] == "2026-12-14"
    assert week["activityDates"] == ["2026-12-14", "2027-01-13"]


async def test_streak_extends_beyond_the_calendar(client, view_briefing):
    await view_briefing(*(f"2026-12-{day}T08:00Z" for day in range(10, 32)))
    await view_briefing(*(f"2027-01-{day:02}T08:00Z" for day in range(1, 14)))

    assert await fetch_streak(client) == 35
