import asyncio
from uuid import uuid4

import pytest
from hypothesis import HealthCheck, given, settings, strategies

from chiron.progress.models import ActivityDay
from tests.assessments.factories import (
    CORRECT_INDEX,
    INCORRECT_INDEX,
    OPTIONS,
    build_answer_set,
    build_question,
    create_assessment,
    fetch_attempt,
    fetch_chosen_indexes,
    save_answers,
    start_attempt,
    submit_answers,
)
from tests.factories import list_records

option_indexes = strategies.integers(0, len(OPTIONS) - 1)
answered_questions = strategies.tuples(
    strategies.integers(1, 1000), option_indexes, strategies.none() | option_indexes
)


async def test_flag_is_saved_without_a_choice(client, attempt):
    answers = [{"questionId": attempt["questions"][1]["id"], "chosenIndex": None, "flagged": True}]

    await client.put(f"/attempts/{attempt['id']}/answers", json={"revision": 1, "answers": answers})

    assert (await fetch_attempt(client, attempt))["answers"] == answers


async def test_newer_revision_replaces_only_the_answers_that_it_lists(client, attempt):
    await save_answers(client, attempt, [0, 0, 0], revision=1)

    await save_answers(client, attempt, [3, None], revision=2)

    assert await fetch_chosen_indexes(client, attempt) == [3, None, 0]


@pytest.mark.parametrize("send_answers", [save_answers, submit_answers])
@pytest.mark.parametrize("delayed_revision", [1, 2])
async def test_delayed_write_never_replaces_a_newer_one(
    client, attempt, send_answers, delayed_revision
):
    await save_answers(client, attempt, [2], revision=2)

    stored = (await send_answers(client, attempt, [1], revision=delayed_revision)).json()

    assert (stored["revision"], stored["answers"][0]["chosenIndex"]) == (2, 2)


async def test_parallel_saves_keep_the_highest_revision(client, attempt):
    await asyncio.gather(
        *(save_answers(client, attempt, [index], revision=index + 1) for index in (1, 3, 0, 2))
    )

    assert await fetch_chosen_indexes(client, attempt) == [3]


@pytest.mark.parametrize(
    "fields", [{"chosenIndex": 4}, {"chosenIndex": -1}, {"questionId": str(uuid4())}]
)
async def test_invalid_answer_rejects_the_whole_set(client, attempt, fields):
    answer_set = build_answer_set(attempt, [0, 0], revision=1)
    answer_set["answers"][1] |= fields

    response = await client.put(f"/attempts/{attempt['id']}/answers", json=answer_set)

    assert response.status_code == 422
    assert await fetch_chosen_indexes(client, attempt) == []


async def test_submission_scores_the_set_that_it_carries(client, attempt):
    await save_answers(client, attempt, [INCORRECT_INDEX], revision=1)

    result = (await submit_answers(client, attempt, [CORRECT_INDEX], revision=2)).json()

    assert (result["state"], result["score"]) == ("submitted", 1)


async def test_repeated_parallel_submissions_return_the_same_result(client, attempt):
    responses = await asyncio.gather(
        *(submit_answers(client, attempt, [CORRECT_INDEX]) for _ in range(10))
    )

    assert [response.json()["score"] for response in responses] == [1] * 10


async def test_differing_parallel_submissions_give_one_score(client, attempt):
    responses = await asyncio.gather(
        *(
            submit_answers(client, attempt, [CORRECT_INDEX] * count, revision=count)
            for count in (1, 2, 3)
        )
    )

    reported_scores = {response.json()["score"] for response in responses if response.is_success}
    assert reported_scores == {(await fetch_attempt(client, attempt))["score"]}


@pytest.mark.parametrize("order", [("save", "submit"), ("submit", "save")])
async def test_answer_that_races_a_submission_is_scored_or_refused(client, attempt, order):
    requests = {
        "save": save_answers(client, attempt, [CORRECT_INDEX], revision=2),
        "submit": submit_answers(client, attempt, [INCORRECT_INDEX], revision=1),
    }

    responses = await asyncio.gather(*(requests[name] for name in order))

    save_status = responses[order.index("save")].status_code
    score = (await fetch_attempt(client, attempt))["score"]
    assert (save_status, score) in {(200, 1), (409, 0)}


@pytest.mark.parametrize("send_answers", [save_answers, submit_answers])
@pytest.mark.parametrize("is_automatic", [False, True])
async def test_answers_cannot_change_after_submission(
    client, attempt, move_past_deadline, send_answers, is_automatic
):
    move_past_deadline(attempt, seconds=1)
    await submit_answers(client, attempt, [INCORRECT_INDEX], is_automatic=is_automatic)

    response = await send_answers(client, attempt, [CORRECT_INDEX], revision=2)

    assert (response.status_code, response.json()["code"]) == (409, "attempt_closed")


async def test_submission_counts_as_one_activity(client, attempt):
    await submit_answers(client, attempt)
    await submit_answers(client, attempt)

    assert [day.items for day in await list_records(ActivityDay)] == [1]


# Each example creates its own assessment, so the examples can share the fixtures.
@settings(max_examples=25, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(cases=strategies.lists(answered_questions, min_size=1, max_size=12))
async def test_score_is_the_sum_of_points_of_correct_answers(admin_client, client, course, cases):
    questions = [
        build_question(points=points, correctIndex=correct) for points, correct, _ in cases
    ]
    assessment = await create_assessment(admin_client, course, questions=questions)
    attempt = await start_attempt(client, assessment)

    result = (await submit_answers(client, attempt, [chosen for _, _, chosen in cases])).json()

    assert result["score"] == sum(points for points, correct, chosen in cases if chosen == correct)
    assert result["maxScore"] == sum(points for points, _, _ in cases)
