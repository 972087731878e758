from datetime import datetime

import pytest

from tests.factories import create_course, create_user
from tests.labs.factories import create_lab
from tests.progress.factories import (
    NOW,
    create_completed_assessment,
    create_completed_lab,
    create_completed_lesson,
)


async def fetch_progress(client, course):
    return (await client.get(f"/courses/{course.id}/progress")).raise_for_status().json()


def list_counts(buckets):
    return [bucket["completedItemCount"] for bucket in buckets]


async def test_totals_count_lessons_labs_and_assessments(client, course, user):
    await create_completed_lesson(user, course, NOW)
    await create_completed_lab(user, course, NOW)
    await create_completed_assessment(user, course, NOW)
    await create_lab(course)

    progress = await fetch_progress(client, course)

    assert (progress["completedItemCount"], progress["totalItemCount"]) == (3, 4)


@pytest.mark.parametrize(
    ("period", "expected_dates"),
    [("weeks", ("2026-12-07", "2027-01-11")), ("months", ("2026-08-01", "2027-01-01"))],
)
async def test_buckets_end_with_the_current_one(client, course, period, expected_dates):
    buckets = (await fetch_progress(client, course))[period]

    assert (buckets[0]["startDate"], buckets[-1]["startDate"]) == expected_dates


@pytest.mark.parametrize(
    ("period", "completed_at", "expected_counts"),
    [
        ("weeks", "2026-10-01T12:00+03:00", [1, 1, 1, 1, 1, 1]),
        ("weeks", "2027-01-10T23:59+02:00", [0, 0, 0, 0, 1, 1]),
        ("weeks", "2027-01-11T00:00+02:00", [0, 0, 0, 0, 0, 1]),
        ("months", "2026-12-31T23:59+02:00", [0, 0, 0, 0, 1, 1]),
        ("months", "2027-01-01T00:00+02:00", [0, 0, 0, 0, 0, 1]),
    ],
)
async def test_completion_counts_from_its_local_bucket_onwards(
    client, course, user, period, completed_at, expected_counts
):
    await create_completed_lab(user, course, datetime.fromisoformat(completed_at))

    assert list_counts((await fetch_progress(client, course))[period]) == expected_counts


async def test_items_of_another_course_are_not_counted(create_student_client, institution, course):
    other_course = await create_course(institution, "Pharmacology")
    user = await create_user(institution, courses=[course, other_course])
    await create_completed_lab(user, other_course, NOW)

    progress = await fetch_progress(create_student_client(user), course)

    assert progress["totalItemCount"] == 0
    assert list_counts(progress["weeks"]) == [0] * 6


async def test_course_without_an_enrolment_returns_404(client, institution):
    other_course = await create_course(institution)

    assert (await client.get(f"/courses/{other_course.id}/progress")).status_code == 404
