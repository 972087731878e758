from uuid import uuid4

import pytest

from tests.assessments.factories import (
    CORRECT_INDEX,
    INCORRECT_INDEX,
    OPTIONS,
    build_definition,
    build_question,
    create_assessment,
    fetch_attempt,
    fetch_chosen_indexes,
    replace_assessment,
    save_answers,
    start_attempt,
    submit_answers,
)


def edit_second_question(questions, **fields):
    first, second, third = questions
    return [first, second | fields, third]


async def test_saved_assessment_reads_back_with_its_totals(admin_client, course):
    assessment_id = str(uuid4())
    definition = build_definition(course, closesAt="2027-01-17T21:59:00Z")
    await admin_client.put(f"/admin/assessments/{assessment_id}", json=definition)

    response = await admin_client.get(f"/admin/assessments/{assessment_id}")

    assert response.json() == definition | {"id": assessment_id, "questionCount": 3, "maxScore": 7}


async def test_admin_list_includes_drafts(admin_client, course):
    await create_assessment(admin_client, course, status="draft", questions=[])

    response = await admin_client.get(f"/admin/courses/{course.id}/assessments")

    assert [assessment["status"] for assessment in response.json()] == ["draft"]


async def test_publishing_a_draft_shows_it_to_students(admin_client, client, course):
    draft = await create_assessment(admin_client, course, status="draft")

    await replace_assessment(admin_client, draft, status="published")

    assert (await client.get(f"/assessments/{draft['id']}")).status_code == 200


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"correctIndex": 4}, "needs a correctIndex from 0 to 3, not 4"),
        ({"correctIndex": -1}, "needs a correctIndex from 0 to 3, not -1"),
        ({"options": ["Only"]}, "needs 2 to 10 options, not 1"),
        ({"options": list("ABCDEFGHIJK")}, "needs 2 to 10 options, not 11"),
        ({"options": ["Same", "Same"]}, "has an empty or duplicate option"),
        ({"options": ["Text", " "]}, "has an empty or duplicate option"),
    ],
)
async def test_invalid_question_is_rejected_by_name(
    admin_client, assessment, fields, expected_message
):
    questions = edit_second_question(assessment["questions"], **fields)

    response = await replace_assessment(admin_client, assessment, questions=questions)

    assert response.status_code == 422
    assert f'Question 2 ("Second stem") {expected_message}' in response.json()["message"]


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        (
            {"opensAt": "2027-02-02T09:00:00Z", "closesAt": "2027-02-01T09:00:00Z"},
            "closesAt must be later than opensAt",
        ),
        ({"questions": []}, "needs at least one question"),
        ({"questions": [build_question()] * 2}, "has a duplicate id"),
        ({"questions": [build_question(options=["A\0", "B"])]}, "NUL"),
        ({"timeLimitMin": 0}, "timeLimitMin"),
        ({"maxAttempts": 0}, "maxAttempts"),
    ],
)
async def test_invalid_definition_is_rejected(admin_client, assessment, fields, expected_message):
    response = await replace_assessment(admin_client, assessment, **fields)

    assert response.status_code == 422
    assert expected_message in response.json()["message"]


async def test_questions_can_be_replaced_before_any_attempt(admin_client, assessment):
    questions = [assessment["questions"][2], build_question("New stem")]

    response = await replace_assessment(admin_client, assessment, questions=questions)

    assert response.json()["questions"] == questions


@pytest.mark.parametrize(
    ("edit_questions", "expected_message"),
    [
        (lambda questions: [*questions, build_question("New")], '4 ("New") cannot be added'),
        (lambda questions: questions[:2], '3 ("Third stem") cannot be removed'),
        (lambda questions: questions[::-1], '1 ("First stem") cannot be moved'),
    ],
)
async def test_question_list_is_fixed_once_an_attempt_exists(
    admin_client, assessment, attempt, edit_questions, expected_message
):
    questions = edit_questions(assessment["questions"])

    response = await replace_assessment(admin_client, assessment, questions=questions)

    assert response.status_code == 409
    assert expected_message in response.json()["message"]


@pytest.mark.parametrize(
    "options", [[*OPTIONS, "New"], OPTIONS[:3], OPTIONS[::-1], ["New", *OPTIONS[:3]]]
)
async def test_option_list_is_fixed_once_an_attempt_exists(
    admin_client, assessment, attempt, options
):
    questions = edit_second_question(assessment["questions"], options=options)

    response = await replace_assessment(admin_client, assessment, questions=questions)

    assert response.status_code == 409
    assert 'Question 2 ("Second stem") cannot have options' in response.json()["message"]


async def test_rewording_a_question_keeps_its_answers(admin_client, client, assessment, attempt):
    await save_answers(client, attempt, [0, 3])
    questions = edit_second_question(
        assessment["questions"], stem="Reworded", options=["Too low", *OPTIONS[1:]]
    )

    response = await replace_assessment(admin_client, assessment, questions=questions)

    assert response.json()["questions"] == questions
    assert await fetch_chosen_indexes(client, attempt) == [0, 3]


@pytest.mark.parametrize(
    ("fields", "expected_scores"),
    [({"correctIndex": INCORRECT_INDEX}, (1, 7)), ({"points": 10}, (11, 15))],
)
async def test_correction_rescores_submitted_attempts(
    admin_client, client, assessment, attempt, fields, expected_scores
):
    await submit_answers(client, attempt, [CORRECT_INDEX, CORRECT_INDEX])
    questions = edit_second_question(assessment["questions"], **fields)

    await replace_assessment(admin_client, assessment, questions=questions)

    result = await fetch_attempt(client, attempt)
    assert (result["score"], result["maxScore"]) == expected_scores


async def test_replacement_leaves_an_attempt_in_progress_unscored(
    admin_client, client, assessment, attempt
):
    await save_answers(client, attempt, [CORRECT_INDEX])

    await replace_assessment(admin_client, assessment, title="Renamed")

    assert (await fetch_attempt(client, attempt))["score"] is None


async def test_longer_time_limit_extends_an_attempt_in_progress(
    admin_client, client, assessment, attempt
):
    await replace_assessment(admin_client, assessment, timeLimitMin=10)

    assert (await fetch_attempt(client, attempt))["deadlineAt"] == "2027-01-13T09:10:00Z"


async def test_closing_time_in_the_past_ends_an_untimed_attempt_now(admin_client, client, course):
    assessment = await create_assessment(admin_client, course, timeLimitMin=None)
    attempt = await start_attempt(client, assessment)

    await replace_assessment(admin_client, assessment, closesAt="2027-01-01T00:00:00Z")

    assert (await fetch_attempt(client, attempt))["deadlineAt"] == "2027-01-13T09:00:00Z"


async def test_unpublishing_during_an_attempt_is_refused(admin_client, assessment, attempt):
    response = await replace_assessment(admin_client, assessment, status="draft")

    assert response.json()["code"] == "assessment_has_attempts"
