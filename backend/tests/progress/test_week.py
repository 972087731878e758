from datetime import datetime, timedelta

import pytest

from tests.factories import create_course, create_user
from tests.labs.factories import create_completion, create_lab
from tests.lessons.factories import create_lesson, create_progress
from tests.progress.factories import (
    NOW,
    create_assessment,
    create_attempt,
    create_completed_assessment,
    create_completed_lab,
    create_completed_lesson,
)
from tests.queries import count_queries

HOUR = timedelta(hours=1)
WEEK = timedelta(weeks=1)


async def fetch_week(client):
    return (await client.get("/home/week")).raise_for_status().json()


@pytest.mark.parametrize(
    ("time_zone", "expected_dates"),
    [("Europe/Athens", ("2027-01-11", "2027-01-17")), ("UTC", ("2027-01-04", "2027-01-10"))],
)
async def test_week_runs_monday_to_sunday_in_the_device_time_zone(
    client, time_machine, time_zone, expected_dates
):
    client.headers["X-Time-Zone"] = time_zone
    time_machine.move_to(datetime.fromisoformat("2027-01-10T22:30Z"))

    week = await fetch_week(client)

    assert (week["startDate"], week["endDate"]) == expected_dates


@pytest.mark.parametrize(
    ("due_at", "expected_count"),
    [
        ("2027-01-10T23:59+02:00", 0),
        ("2027-01-11T00:00+02:00", 1),
        ("2027-01-17T23:59+02:00", 1),
        ("2027-01-18T00:00+02:00", 0),
    ],
)
async def test_lab_is_due_within_the_local_week(client, course, due_at, expected_count):
    await create_lab(course, due_at=datetime.fromisoformat(due_at))

    assert len((await fetch_week(client))["labsDue"]) == expected_count


async def test_week_with_a_clock_change_ends_at_local_midnight(client, course, time_machine):
    time_machine.move_to(datetime.fromisoformat("2027-03-24T10:00Z"))
    await create_lab(course, due_at=datetime.fromisoformat("2027-03-29T00:30+03:00"))

    assert (await fetch_week(client))["labsDue"] == []


async def test_labs_due_are_the_incomplete_labs_by_due_date(client, course, user):
    await create_lab(course, "Later", due_at=NOW + 2 * HOUR)
    viewed_lab = await create_lab(course, "Viewed", due_at=NOW + HOUR)
    await create_completion(user, viewed_lab, briefing_viewed_at=NOW)
    await create_completed_lab(user, course, NOW, due_at=NOW + HOUR)
    await create_lab(course, "Undated")
    await create_assessment(course, closes_at=NOW + HOUR)

    assert [lab["title"] for lab in (await fetch_week(client))["labsDue"]] == ["Viewed", "Later"]


async def test_completed_items_are_of_every_type_latest_first(client, course, user):
    await create_completed_lesson(user, course, NOW - 2 * HOUR)
    await create_completed_lab(user, course, NOW - 3 * HOUR)
    await create_completed_assessment(user, course, NOW - HOUR)

    items = (await fetch_week(client))["completedItems"]

    assert [item["type"] for item in items] == ["assessment", "lesson", "lab"]


async def test_item_completed_last_week_is_not_counted(client, course, user):
    await create_completed_lab(user, course, NOW - WEEK, due_at=NOW)

    assert (await fetch_week(client))["completedItems"] == []


async def test_retake_does_not_complete_an_assessment_again(client, course, user):
    assessment = await create_assessment(course)
    await create_attempt(user, assessment, submitted_at=NOW - WEEK)
    await create_attempt(user, assessment, submitted_at=NOW)

    assert (await fetch_week(client))["completedItems"] == []


@pytest.mark.parametrize(("deadline_at", "expected_count"), [(NOW + HOUR, 0), (NOW - HOUR, 1)])
async def test_unsubmitted_attempt_counts_once_it_is_overdue(
    client, course, user, deadline_at, expected_count
):
    assessment = await create_assessment(course)
    await create_attempt(user, assessment, state="in_progress", deadline_at=deadline_at)

    assert len((await fetch_week(client))["completedItems"]) == expected_count


@pytest.mark.parametrize(
    ("due_at", "closes_at", "expected_type"),
    [
        (NOW + HOUR, NOW + 2 * HOUR, "lab"),
        (NOW + 2 * HOUR, NOW + HOUR, "assessment"),
        (NOW - HOUR, NOW + 3 * WEEK, "assessment"),
    ],
)
async def test_next_deadline_is_the_earliest_future_one(
    client, course, due_at, closes_at, expected_type
):
    await create_lab(course, due_at=due_at)
    await create_assessment(course, closes_at=closes_at)

    assert (await fetch_week(client))["nextDeadline"]["type"] == expected_type


async def test_completed_item_is_not_a_deadline(client, course, user):
    await create_completed_lab(user, course, NOW, due_at=NOW + HOUR)

    assert (await fetch_week(client))["nextDeadline"] is None


async def test_unfinished_lesson_is_the_latest_incomplete_one(client, course, user):
    await create_progress(user, await create_lesson(course, "Older"), updated_at=NOW - WEEK)
    await create_progress(user, await create_lesson(course, "Latest"), updated_at=NOW - HOUR)
    await create_progress(user, await create_lesson(course, status="draft"), updated_at=NOW)
    await create_completed_lesson(user, course, NOW)

    assert (await fetch_week(client))["unfinishedLesson"]["title"] == "Latest"


async def test_unfinished_lesson_has_its_slide_position(client, course, user):
    await create_progress(user, await create_lesson(course, slide_count=5), last_slide_index=2)

    lesson = (await fetch_week(client))["unfinishedLesson"]

    assert (lesson["slideIndex"], lesson["slideCount"]) == (2, 5)


async def test_week_omits_records_that_the_student_may_not_see(client, institution, course):
    expected_week = await fetch_week(client)
    await create_lab(course, due_at=NOW + HOUR, status="hidden")
    await create_assessment(course, closes_at=NOW + HOUR, status="draft")
    await create_lab(await create_course(institution), due_at=NOW + HOUR)

    assert await fetch_week(client) == expected_week


async def test_week_omits_the_progress_of_a_classmate(client, institution, course):
    expected_week = await fetch_week(client)
    classmate = await create_user(institution, courses=[course])
    await create_completed_lab(classmate, course, NOW)
    await create_completed_assessment(classmate, course, NOW)
    await create_progress(classmate, await create_lesson(course))

    assert await fetch_week(client) == expected_week


@pytest.mark.parametrize("path_template", ["/home/week", "/courses", "/courses/{}/progress"])
async def test_query_count_does_not_grow_with_rows(client, course, user, path_template):
    path = path_template.format(course.id)
    expected_count = await count_queries(client, path)
    await create_completed_lab(user, course, NOW)
    await create_completed_assessment(user, course, NOW)
    await create_progress(user, await create_lesson(course))

    assert await count_queries(client, path) == expected_count
