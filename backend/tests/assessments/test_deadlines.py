from contextlib import asynccontextmanager

import pytest

from chiron.assessments.models import Attempt
from chiron.assessments.tasks import submit_overdue_attempts
from chiron.auth.dependencies import Caller
from tests.assessments.factories import (
    CORRECT_INDEX,
    INCORRECT_INDEX,
    create_assessment,
    fetch_attempt,
    save_answers,
    start_attempt,
    submit_answers,
)
from tests.factories import list_records


@pytest.fixture
def delay_next_transaction(monkeypatch):
    """Make the next request await `callback` first, as if it waited for a pooled connection."""
    open_transaction = Caller.open_transaction

    def set_delay(callback):
        @asynccontextmanager
        async def open_delayed_transaction(caller):
            monkeypatch.setattr(Caller, "open_transaction", open_transaction)
            await callback()
            async with open_transaction(caller) as session_and_student:
                yield session_and_student

        monkeypatch.setattr(Caller, "open_transaction", open_delayed_transaction)

    return set_delay


@pytest.mark.parametrize("send_answers", [save_answers, submit_answers])
@pytest.mark.parametrize(("seconds", "expected_status"), [(29, 200), (30, 200), (31, 409)])
async def test_write_is_accepted_only_within_the_grace_period(
    client, attempt, move_past_deadline, send_answers, seconds, expected_status
):
    move_past_deadline(attempt, seconds=seconds)

    response = await send_answers(client, attempt, [CORRECT_INDEX])

    assert response.status_code == expected_status


async def test_refusal_counts_the_answers_that_were_late(client, attempt, move_past_deadline):
    await save_answers(client, attempt, [0, 0], revision=1)
    move_past_deadline(attempt, seconds=31)

    error = (await save_answers(client, attempt, [0, 1, 1], revision=2)).json()

    assert (error["code"], error["lateAnswerCount"]) == ("attempt_closed", 2)


async def test_untimed_attempt_ends_at_the_closing_time(
    admin_client, client, course, move_past_deadline
):
    assessment = await create_assessment(
        admin_client, course, timeLimitMin=None, closesAt="2027-01-14T12:00:00Z"
    )
    attempt = await start_attempt(client, assessment)
    move_past_deadline(attempt, seconds=31)

    result = await fetch_attempt(client, attempt)

    assert (result["state"], result["submittedAt"]) == ("auto_submitted", "2027-01-14T12:00:00Z")


@pytest.mark.parametrize("send_answers", [save_answers, submit_answers])
async def test_write_that_arrived_in_time_is_scored_after_the_worker_closed_the_attempt(
    client, attempt, move_past_deadline, delay_next_transaction, send_answers
):
    async def run_worker():
        move_past_deadline(attempt, seconds=40)
        await submit_overdue_attempts()

    move_past_deadline(attempt, seconds=29)
    delay_next_transaction(run_worker)

    response = await send_answers(client, attempt, [CORRECT_INDEX])

    assert response.status_code == 200
    assert (await fetch_attempt(client, attempt))["score"] == 1


async def test_write_that_waited_until_a_retake_began_leaves_the_score(
    client, assessment, attempt, move_past_deadline, delay_next_transaction
):
    async def start_retake():
        move_past_deadline(attempt, seconds=40)
        await start_attempt(client, assessment)

    await save_answers(client, attempt, [CORRECT_INDEX], revision=1)
    delay_next_transaction(start_retake)

    response = await save_answers(client, attempt, [CORRECT_INDEX] * 2, revision=2)

    assert response.status_code == 409
    assert (await fetch_attempt(client, attempt))["score"] == 1


@pytest.mark.parametrize(
    ("seconds", "expected_state"), [(-1, "in_progress"), (0, "auto_submitted")]
)
async def test_automatic_submission_closes_the_attempt_only_from_the_deadline(
    client, attempt, move_past_deadline, seconds, expected_state
):
    move_past_deadline(attempt, seconds=seconds)

    result = (await submit_answers(client, attempt, [0], is_automatic=True)).json()

    assert (result["state"], result["revision"]) == (expected_state, 1)


@pytest.mark.parametrize(
    ("seconds", "expected"), [(29, ("in_progress", None)), (31, ("auto_submitted", 2))]
)
async def test_worker_scores_the_saved_answers_after_the_grace_period(
    client, attempt, move_past_deadline, seconds, expected
):
    await save_answers(client, attempt, [INCORRECT_INDEX, CORRECT_INDEX])
    move_past_deadline(attempt, seconds=seconds)

    await submit_overdue_attempts()

    [stored_attempt] = await list_records(Attempt)
    assert (stored_attempt.state, stored_attempt.score) == expected


@pytest.mark.parametrize(
    "path",
    [
        "/attempts/{id}",
        "/assessments/{assessmentId}",
        "/courses/{courseId}/assessments",
        "/me/export",
    ],
)
async def test_read_scores_an_overdue_attempt_without_the_worker(
    client, attempt, move_past_deadline, path
):
    await save_answers(client, attempt, [INCORRECT_INDEX, CORRECT_INDEX])
    move_past_deadline(attempt, seconds=31)

    response = await client.get(path.format(**attempt))

    assert "auto_submitted" in response.text
    assert [stored_attempt.score for stored_attempt in await list_records(Attempt)] == [2]


async def test_start_after_an_overdue_attempt_begins_a_new_one(
    client, assessment, attempt, move_past_deadline
):
    move_past_deadline(attempt, seconds=31)

    retake = await start_attempt(client, assessment)

    assert retake["id"] != attempt["id"]


@pytest.mark.parametrize(("seconds", "expected_count"), [(29, 0), (31, 1)])
async def test_course_progress_counts_an_overdue_attempt_without_the_worker(
    client, attempt, move_past_deadline, seconds, expected_count
):
    move_past_deadline(attempt, seconds=seconds)

    [course] = (await client.get("/courses")).json()

    assert course["completedItemCount"] == expected_count
