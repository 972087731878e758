import asyncio

import pytest

from chiron.assessments.models import Attempt
from tests.assessments.factories import (
    CORRECT_INDEX,
    create_assessment,
    request_start,
    save_answers,
    start_attempt,
    submit_answers,
)
from tests.factories import list_records


async def test_course_list_describes_an_assessment_without_its_questions(
    client, course, assessment
):
    response = await client.get(f"/courses/{course.id}/assessments")

    assert response.json() == [
        {
            "id": assessment["id"],
            "courseId": str(course.id),
            "courseTitle": course.title,
            "title": "Vital signs check",
            "questionCount": 3,
            "timeLimitMin": 2,
            "maxAttempts": 2,
            "opensAt": None,
            "closesAt": None,
            "availability": "open",
            "attempts": [],
            "serverTime": "2027-01-13T09:00:00Z",
        }
    ]


async def test_assessment_lists_earlier_results(client, assessment, attempt):
    await submit_answers(client, attempt, [None, CORRECT_INDEX])

    response = await client.get(f"/assessments/{assessment['id']}")

    [result] = response.json()["attempts"]
    assert (result["state"], result["score"], result["maxScore"]) == ("submitted", 2, 7)


@pytest.mark.parametrize(
    ("time_limit_min", "closes_at", "expected_deadline"),
    [
        (2, None, "2027-01-13T09:02:00Z"),
        (2, "2027-01-13T09:00:01Z", "2027-01-13T09:02:00Z"),
        (None, "2027-01-14T12:00:00Z", "2027-01-14T12:00:00Z"),
        (None, None, None),
    ],
)
async def test_deadline_follows_the_time_limit_or_else_the_closing_time(
    admin_client, client, course, time_limit_min, closes_at, expected_deadline
):
    assessment = await create_assessment(
        admin_client, course, timeLimitMin=time_limit_min, closesAt=closes_at
    )

    attempt = await start_attempt(client, assessment)

    assert attempt["deadlineAt"] == expected_deadline


@pytest.mark.parametrize(
    ("window", "expected_code"),
    [
        ({"opensAt": "2027-01-13T09:00:01Z"}, "assessment_not_open"),
        ({"closesAt": "2027-01-13T09:00:00Z"}, "assessment_closed"),
    ],
)
async def test_start_outside_the_window_is_refused(
    admin_client, client, course, window, expected_code
):
    assessment = await create_assessment(admin_client, course, **window)

    response = await request_start(client, assessment)

    assert (response.status_code, response.json()["code"]) == (409, expected_code)


async def test_start_past_max_attempts_is_refused(admin_client, client, course):
    assessment = await create_assessment(admin_client, course, maxAttempts=1)
    await submit_answers(client, await start_attempt(client, assessment))

    response = await request_start(client, assessment)

    assert (response.status_code, response.json()["code"]) == (409, "no_attempts_left")


async def test_twenty_parallel_starts_make_one_attempt(client, assessment):
    attempts = await asyncio.gather(*(start_attempt(client, assessment) for _ in range(20)))

    [stored_attempt] = await list_records(Attempt)
    assert {attempt["id"] for attempt in attempts} == {str(stored_attempt.id)}


async def test_second_device_resumes_from_the_saved_answers(client, assessment, attempt):
    saved = (await save_answers(client, attempt, [3, 0], revision=5)).json()

    resumed = await start_attempt(client, assessment)

    assert (resumed["id"], resumed["revision"]) == (attempt["id"], 5)
    assert resumed["answers"] == saved["answers"]
